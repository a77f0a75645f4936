import { scaleLinear } from 'd3-scale';
import { line } from 'd3-shape';
import Svg, { Path } from 'react-native-svg';

import { getValueDomain } from './chartLayout';
import { getSignTone } from '../../theme/classes';
import { useTheme } from '../../theme/useTheme';

const STROKE_WIDTH = 1.5;

/** A decorative trend line. Without `tone`, it is coloured by the change from first to last value. */
export const Sparkline = ({ values, tone, width = 52, height = 22 }) => {
  const { colors } = useTheme();
  const points = values.length > 1 ? values : [0, 0];
  const x = scaleLinear(
    [0, points.length - 1],
    [STROKE_WIDTH, width - STROKE_WIDTH]
  );
  const y = scaleLinear(getValueDomain(points), [
    height - STROKE_WIDTH,
    STROKE_WIDTH
  ]);
  const path = line((_, index) => x(index), y)(points);
  const color =
    colors[tone ?? getSignTone(points[points.length - 1] - points[0])];

  return (
    <Svg aria-hidden width={width} height={height}>
      <Path
        d={path}
        fill="none"
        stroke={color}
        strokeWidth={STROKE_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
};
