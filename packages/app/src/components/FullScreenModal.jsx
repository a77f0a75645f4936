import { Modal } from 'react-native';

// Without these, an iPhone held sideways turns the screen upright when the modal opens.
const ORIENTATIONS = ['portrait', 'portrait-upside-down', 'landscape'];

/** A Modal that reaches under the system bars, like the app itself. */
export const FullScreenModal = props => (
  <Modal
    statusBarTranslucent
    navigationBarTranslucent
    supportedOrientations={ORIENTATIONS}
    animationType="fade"
    {...props}
  />
);
