import { scaleBand, scaleLinear } from 'd3-scale';
import { View } from 'react-native';
import Svg, { G, Line, Rect } from 'react-native-svg';

import { Text, useLayoutWidth } from '../../../components';
import { formatDateTime, formatPrice } from '../../../format';
import { useTheme } from '../../../theme/useTheme';

const HEIGHT = 160;
const AXIS_WIDTH = 66;
const LABEL_HALF_HEIGHT = 8;

/** `candles` holds one array per column, oldest first. `label` is what a screen reader announces. */
export const CandleChart = ({ label, candles }) => {
  const { colors } = useTheme();
  const [width, onLayout] = useLayoutWidth();
  const { openTime, open, high, low, close } = candles;
  const plotWidth = Math.max(width - AXIS_WIDTH, 0);
  const x = scaleBand(openTime, [0, plotWidth]).padding(0.3);
  const y = scaleLinear(
    [Math.min(...low), Math.max(...high)],
    [HEIGHT - LABEL_HALF_HEIGHT, LABEL_HALF_HEIGHT]
  );
  const ticks = y.ticks(3);

  const renderCandle = (time, index) => {
    const color = colors[close[index] >= open[index] ? 'gain' : 'loss'];
    const centerX = x(time) + x.bandwidth() / 2;
    return (
      <G key={time}>
        <Line
          x1={centerX}
          x2={centerX}
          y1={y(high[index])}
          y2={y(low[index])}
          stroke={color}
        />
        <Rect
          x={x(time)}
          y={y(Math.max(open[index], close[index]))}
          width={x.bandwidth()}
          height={Math.max(Math.abs(y(open[index]) - y(close[index])), 1)}
          fill={color}
        />
      </G>
    );
  };

  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="gap-1"
      onLayout={onLayout}
    >
      <Svg width={plotWidth} height={HEIGHT}>
        {ticks.map(tick => (
          <Line
            key={tick}
            x1={0}
            x2={plotWidth}
            y1={y(tick)}
            y2={y(tick)}
            stroke={colors.border}
          />
        ))}
        {openTime.map(renderCandle)}
      </Svg>
      {ticks.map(tick => (
        <Text
          key={tick}
          variant="caption"
          tone="secondary"
          allowFontScaling={false}
          className="absolute right-0"
          style={{ top: y(tick) - LABEL_HALF_HEIGHT }}
        >
          {formatPrice(tick)}
        </Text>
      ))}
      <View
        className="flex-row justify-between gap-2"
        style={{ marginRight: AXIS_WIDTH }}
      >
        {[openTime[0], openTime[openTime.length - 1]].map(
          (epochSeconds, index) => (
            <Text
              key={index}
              variant="caption"
              tone="secondary"
              maxFontSizeMultiplier={1.3}
              className="shrink"
            >
              {formatDateTime(epochSeconds * 1000)}
            </Text>
          )
        )}
      </View>
    </View>
  );
};
