import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.25;

/** True if the phone's text size is too large for equal columns. A browser zooms instead. */
export const useHasLargeText = () =>
  useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
