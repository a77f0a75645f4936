import { Modal } from 'react-native';

import { MAX_FONT_SCALE, MaxFontScaleContext } from './FixedArea';

// Without these, an iPhone held sideways turns the screen upright when the modal opens.
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/** A Modal that reaches under the system bars, like the app itself. */
export const FullScreenModal = props => (
  // A modal that an action bar opens is not part of that fixed area.
  <MaxFontScaleContext value={MAX_FONT_SCALE}>
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={ORIENTATIONS}
      animationType="fade"
      {...props}
    />
  </MaxFontScaleContext>
);
