import { Text } from './Text';
import { formatSignedUsd } from '../format';
import { describeSignedValue } from '../theme/classes';

/** A gain or loss, shown by sign and colour. Pass `format={formatSignedPercent}` for a percentage. */
export const SignedAmount = ({ value, format = formatSignedUsd, ...props }) => {
  const { text, tone } = describeSignedValue(value, format);
  return (
    <Text
      weight={props.variant === 'figure' ? 'bold' : 'semibold'}
      tone={tone}
      {...props}
    >
      {text}
    </Text>
  );
};
