import { Gesture } from 'react-native-gesture-handler';

/** A drag that reports its x position and leaves vertical movement to the enclosing scroll view. */
export const createHorizontalDrag = onMove =>
  Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onStart(({ x }) => onMove(x))
    .onUpdate(({ x }) => onMove(x));
