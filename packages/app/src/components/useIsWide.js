import { useWindowDimensions } from 'react-native';

const WIDE_LAYOUT_MIN_WIDTH = 1024;

export const useIsWide = () =>
  useWindowDimensions().width >= WIDE_LAYOUT_MIN_WIDTH;
