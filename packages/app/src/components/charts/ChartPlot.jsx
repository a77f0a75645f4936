import { LinearGradient } from 'expo-linear-gradient';
import { Fragment } from 'react';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import { ChartAxes } from './ChartAxes';
import { findNearestPoint, toEpochMs } from './chartLayout';
import { useTheme } from '../../theme/useTheme';

const MAX_DOT_RADIUS = 6;

export const ChartPlot = ({
  layout,
  width,
  height,
  backdrop,
  markers,
  cursorPoints,
  hasAxes
}) => {
  const { colors } = useTheme();
  const { x, y, right, bottom, lines, baselineY } = layout;
  const [firstLine] = lines;
  const hasFill = lines.length === 1;
  const fillColor = colors[firstLine.tone];
  // The line starts at the left edge, which would clip a dot on its first point.
  const getCenter = ({ time, value }) => ({
    cx: Math.max(x(time), MAX_DOT_RADIUS),
    cy: y(value)
  });
  const cursorX = cursorPoints && x(cursorPoints[0].time);
  const visibleMarkers = markers.filter(
    ({ at }) => toEpochMs(at) >= x.domain()[0]
  );

  // The gradient is a rectangle; the area above the line is painted over it in the backdrop's colour.
  return (
    <>
      {hasFill && firstLine.points.length > 1 && (
        <LinearGradient
          colors={[`${fillColor}38`, `${fillColor}00`]}
          style={{
            position: 'absolute',
            left: 1,
            top: 1,
            width: right - 1,
            height: bottom - 1
          }}
        />
      )}
      <Svg width={width} height={height} style={{ position: 'absolute' }}>
        {hasFill && (
          <Path
            d={firstLine.areaAbovePath}
            fill={colors[backdrop]}
            stroke={colors[backdrop]}
          />
        )}
        <Line
          x1={0}
          x2={right}
          y1={baselineY}
          y2={baselineY}
          stroke={colors.secondary}
          strokeOpacity={0.5}
          strokeDasharray="2 4"
        />
        {hasAxes && <ChartAxes layout={layout} />}
        {lines.map(({ path, tone, lastPoint }, index) => (
          <Fragment key={index}>
            <Path
              d={path}
              fill="none"
              stroke={colors[tone]}
              strokeWidth={2}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
            <Circle {...getCenter(lastPoint)} r={3.5} fill={colors[tone]} />
          </Fragment>
        ))}
        {visibleMarkers.map(({ at, tone = 'primary' }, index) => (
          <Circle
            key={index}
            {...getCenter(findNearestPoint(firstLine.points, toEpochMs(at)))}
            r={4}
            fill={colors[tone]}
            stroke={colors[backdrop]}
            strokeWidth={1.5}
          />
        ))}
        {cursorPoints && (
          <Line
            x1={cursorX}
            x2={cursorX}
            y1={0}
            y2={bottom}
            stroke={colors.secondary}
          />
        )}
        {cursorPoints?.map((point, index) => (
          <Circle
            key={index}
            {...getCenter(point)}
            r={5}
            fill={colors.surface}
            stroke={colors[lines[index].tone]}
            strokeWidth={2}
          />
        ))}
      </Svg>
    </>
  );
};
