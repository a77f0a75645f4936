import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { ChartPlot } from './ChartPlot';
import { ChartTooltip } from './ChartTooltip';
import { computeChartLayout, findNearestPoint } from './chartLayout';
import { formatDateTime, formatNumber, formatUsd } from '../../format';
import { createHorizontalDrag } from '../horizontalDrag';
import { useLayoutWidth } from '../useLayoutWidth';

const formatUsdTick = value =>
  formatUsd(value, { decimals: formatNumber(value).includes('.') ? 2 : 0 });

/**
 * A line chart that a drag or a hover scrubs.
 *
 * @param {object} props
 * @param {string} props.label What a screen reader announces.
 * @param {{at: string | number, value: number}[]} [props.points] One series, oldest first.
 * @param {{points: object[], tone?: string, label?: string}[]} [props.series] Several, in place of `points`.
 * @param {number} [props.baseline] The dashed line; by default the first value.
 * @param {{at: string | number, tone?: string}[]} [props.markers] Dots on the first series.
 * @param {'background' | 'surface'} [props.backdrop] The colour behind the chart: 'surface' in a Card.
 * @param {(point: object | null) => void} [props.onScrub]
 */
export const EquityChart = ({
  label,
  points,
  series,
  tone,
  baseline,
  markers = [],
  height = 120,
  backdrop = 'background',
  hasAxes = false,
  hasTooltip = true,
  formatValue = formatUsd,
  formatTick = formatUsdTick,
  onScrub
}) => {
  const [width, onLayout] = useLayoutWidth();
  const [cursorTime, setCursorTime] = useState(null);

  const layout = useMemo(() => {
    const drawableSeries = (series ?? [{ points, tone }]).filter(
      entry => entry.points.length > 0
    );
    if (width === 0 || drawableSeries.length === 0) return null;
    return computeChartLayout({
      series: drawableSeries,
      baseline,
      width,
      height,
      hasAxes,
      formatTick
    });
  }, [series, points, tone, baseline, width, height, hasAxes, formatTick]);

  const moveCursor = x => {
    if (!layout) return;
    const point = findNearestPoint(
      layout.lines[0].points,
      layout.x.invert(x).getTime()
    );
    setCursorTime(point.time);
    onScrub?.(point);
  };
  const hideCursor = () => {
    setCursorTime(null);
    onScrub?.(null);
  };
  const drag = createHorizontalDrag(moveCursor).onEnd(hideCursor);
  const hover = Gesture.Hover()
    .runOnJS(true)
    .onUpdate(({ x }) => moveCursor(x))
    .onFinalize(hideCursor);

  const cursorPoints =
    layout && cursorTime !== null
      ? layout.lines.map(line => findNearestPoint(line.points, cursorTime))
      : null;
  const describeCursor = () => {
    const values = cursorPoints.map(({ value }, index) =>
      [layout.lines[index].label, formatValue(value)].filter(Boolean).join(' ')
    );
    return [...values, formatDateTime(cursorTime)].join(
      values.length > 1 ? '\n' : ' · '
    );
  };

  return (
    <GestureDetector
      gesture={Gesture.Simultaneous(drag, hover)}
      touchAction="pan-y"
    >
      <View
        accessible
        collapsable={false}
        role="img"
        aria-label={label}
        style={{ height }}
        onLayout={onLayout}
      >
        {layout && (
          <ChartPlot
            {...{
              layout,
              width,
              height,
              backdrop,
              markers,
              cursorPoints,
              hasAxes
            }}
          />
        )}
        {cursorPoints && hasTooltip && (
          <ChartTooltip
            x={layout.x(cursorTime)}
            chartWidth={width}
            text={describeCursor()}
          />
        )}
      </View>
    </GestureDetector>
  );
};
