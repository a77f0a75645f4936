import { Text as SvgText } from 'react-native-svg';

import { formatDate, formatTime } from '../../format';
import tokens from '../../theme/tokens.json';
import { useTheme } from '../../theme/useTheme';

const TWO_DAYS_MS = 2 * 24 * 60 * 60 * 1000;
const TIME_LABELS = [
  { fraction: 0, anchor: 'start' },
  { fraction: 1 / 3, anchor: 'middle' },
  { fraction: 2 / 3, anchor: 'middle' },
  { fraction: 1, anchor: 'end' }
];

export const ChartAxes = ({ layout: { x, y, right, bottom, ticks } }) => {
  const { colors } = useTheme();
  const textProps = {
    fill: colors.secondary,
    fontFamily: tokens.fonts.normal,
    fontSize: tokens.typeScale.caption.size
  };
  const [start, end] = x.domain().map(Number);
  const formatTimeLabel =
    end - start > TWO_DAYS_MS
      ? time => formatDate(time).split(',')[0]
      : formatTime;

  return (
    <>
      {ticks.map(({ value, label }) => (
        <SvgText key={value} x={right + 10} y={y(value) + 4} {...textProps}>
          {label}
        </SvgText>
      ))}
      {TIME_LABELS.map(({ fraction, anchor }) => (
        <SvgText
          key={fraction}
          x={right * fraction}
          y={bottom + 18}
          textAnchor={anchor}
          {...textProps}
        >
          {formatTimeLabel(start + (end - start) * fraction)}
        </SvgText>
      ))}
    </>
  );
};
