import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { createHorizontalDrag } from './horizontalDrag';
import { useLayoutWidth } from './useLayoutWidth';
import { playSelectionHaptic } from '../platform/haptics';

const THUMB_SIZE = 22;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const STEP_DIRECTIONS = {
  increment: 1,
  ArrowRight: 1,
  ArrowUp: 1,
  decrement: -1,
  ArrowLeft: -1,
  ArrowDown: -1
};

const clampValue = (value, min, max) => Math.min(Math.max(value, min), max);

/** `label` and `valueText` are what a screen reader announces. */
export const Slider = ({
  label,
  value,
  valueText,
  min,
  max,
  step = 1,
  onChange
}) => {
  const [width, onLayout] = useLayoutWidth();
  const travel = Math.max(width - THUMB_SIZE, 1);
  const thumbOffset =
    max > min ? clampValue((value - min) / (max - min), 0, 1) * travel : 0;

  const changeValue = rawValue => {
    const steppedValue = min + Math.round((rawValue - min) / step) * step;
    const nextValue = clampValue(Number(steppedValue.toFixed(8)), min, max);
    if (nextValue === value) return;
    playSelectionHaptic();
    onChange(nextValue);
  };
  const moveThumb = x =>
    changeValue(min + ((x - THUMB_SIZE / 2) / travel) * (max - min));
  const stepValue = actionName =>
    changeValue(value + STEP_DIRECTIONS[actionName] * step);
  const handleKeyDown = event => {
    if (!(event.key in STEP_DIRECTIONS)) return;
    event.preventDefault();
    stepValue(event.key);
  };

  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd(({ x }) => moveThumb(x));

  return (
    <GestureDetector
      gesture={Gesture.Race(createHorizontalDrag(moveThumb), tap)}
      touchAction="pan-y"
    >
      <View
        accessible
        collapsable={false}
        role="slider"
        tabIndex={0}
        aria-label={label}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        className="h-11 justify-center rounded-control web:cursor-pointer"
        onAccessibilityAction={event => stepValue(event.nativeEvent.actionName)}
        onKeyDown={handleKeyDown}
        onLayout={onLayout}
      >
        <View className="h-1.5 rounded-full bg-fill">
          <View
            className="h-1.5 rounded-full bg-primary"
            style={{ width: thumbOffset + THUMB_SIZE / 2 }}
          />
        </View>
        <View
          className="absolute rounded-full border-2 border-primary bg-surface"
          style={{ left: thumbOffset, width: THUMB_SIZE, height: THUMB_SIZE }}
        />
      </View>
    </GestureDetector>
  );
};
