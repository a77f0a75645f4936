import { scaleLinear, scaleTime } from 'd3-scale';
import { area, line } from 'd3-shape';

import { getSignTone } from '../../theme/classes';

const EDGE_PADDING = 6;
const MIN_Y_AXIS_WIDTH = 64;
const TICK_CHARACTER_WIDTH = 7;
const TICK_MARGIN = 14;
const X_AXIS_HEIGHT = 22;
// The value axis spans at least this fraction of the highest value, and this many of its units.
const MIN_SPAN_FRACTION = 0.002;
const MIN_SPAN = 1;

export const toEpochMs = time => new Date(time).getTime();

const getExtent = values => [Math.min(...values), Math.max(...values)];

/** The extent of `values`, widened around its middle so that a change of a few cents looks flat. */
export const getValueDomain = values => {
  const [min, max] = getExtent(values);
  const minSpan = Math.max(Math.abs(max) * MIN_SPAN_FRACTION, MIN_SPAN);
  const padding = Math.max(minSpan - (max - min), 0) / 2;
  return [min - padding, max + padding];
};

export const findNearestPoint = (points, time) =>
  points.reduce((nearest, point) =>
    Math.abs(point.time - time) < Math.abs(nearest.time - time)
      ? point
      : nearest
  );

const getYAxisWidth = ticks =>
  Math.max(
    MIN_Y_AXIS_WIDTH,
    ...ticks.map(
      ({ label }) => label.length * TICK_CHARACTER_WIDTH + TICK_MARGIN
    )
  );

/** Scales and SVG paths for `series`, each of which has at least one point. */
export const computeChartLayout = ({
  series,
  baseline,
  width,
  height,
  hasAxes,
  formatTick
}) => {
  const bottom = height - (hasAxes ? X_AXIS_HEIGHT : EDGE_PADDING);
  const timedSeries = series.map(entry => ({
    ...entry,
    points: entry.points.map(point => ({ ...point, time: toEpochMs(point.at) }))
  }));
  const allPoints = timedSeries.flatMap(({ points }) => points);
  const baselineValue = baseline ?? allPoints[0].value;

  const y = scaleLinear(
    getValueDomain([baselineValue, ...allPoints.map(({ value }) => value)]),
    [bottom, EDGE_PADDING]
  );
  const ticks = hasAxes
    ? y.ticks(4).map(value => ({ value, label: formatTick(value) }))
    : [];
  const right = width - (hasAxes ? getYAxisWidth(ticks) : EDGE_PADDING);
  const x = scaleTime(getExtent(allPoints.map(({ time }) => time)), [1, right]);
  const getX = ({ time }) => x(time);
  const getY = ({ value }) => y(value);

  const lines = timedSeries.map(({ points, tone, label }) => {
    const lastPoint = points[points.length - 1];
    return {
      points,
      label,
      lastPoint,
      tone: tone ?? getSignTone(lastPoint.value - baselineValue),
      path: line(getX, getY)(points),
      areaAbovePath: area(getX, () => 0, getY)(points)
    };
  });

  return { x, y, right, bottom, ticks, lines, baselineY: y(baselineValue) };
};
