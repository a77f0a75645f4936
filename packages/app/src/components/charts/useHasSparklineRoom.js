import { useWindowDimensions } from 'react-native';

const MIN_WIDTH_AT_DEFAULT_TEXT_SIZE = 350;

/** False on a narrow screen or with large text, where a row's name needs the sparkline's room. */
export const useHasSparklineRoom = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WIDTH_AT_DEFAULT_TEXT_SIZE;
};
