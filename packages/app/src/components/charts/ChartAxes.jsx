import { Text as SvgText } from 'react-native-svg';

import { listTimeLabels } from './timeLabels';
import tokens from '../../theme/tokens.json';
import { useTheme } from '../../theme/useTheme';

export const ChartAxes = ({ layout: { x, y, right, bottom, ticks } }) => {
  const { colors } = useTheme();
  const textProps = {
    fill: colors.secondary,
    fontFamily: tokens.fonts.normal,
    fontSize: tokens.typeScale.caption.size
  };
  const [start, end] = x.domain().map(Number);

  return (
    <>
      {ticks.map(({ value, label }) => (
        <SvgText key={value} x={right + 10} y={y(value) + 4} {...textProps}>
          {label}
        </SvgText>
      ))}
      {listTimeLabels(start, end).map(({ fraction, anchor, text }) => (
        <SvgText
          key={fraction}
          x={right * fraction}
          y={bottom + 18}
          textAnchor={anchor}
          {...textProps}
        >
          {text}
        </SvgText>
      ))}
    </>
  );
};
