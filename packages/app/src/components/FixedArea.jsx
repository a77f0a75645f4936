import { createContext } from 'react';
import { View } from 'react-native';

export const MAX_FONT_SCALE = 2;
const FIXED_MAX_FONT_SCALE = 1.3;

export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

/** A View that does not scroll away. Its text grows less, which leaves room for the content. */
export const FixedArea = props => (
  <MaxFontScaleContext value={FIXED_MAX_FONT_SCALE}>
    <View {...props} />
  </MaxFontScaleContext>
);
