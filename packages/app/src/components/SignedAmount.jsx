import { Text } from './Text';
import { formatSignedUsd } from '../format';
import { getSignTone } from '../theme/classes';

/** A gain or loss, shown by sign and colour. Pass `format={formatSignedPercent}` for a percentage. */
export const SignedAmount = ({ value, format = formatSignedUsd, ...props }) => {
  const text = format(value);
  const roundsToZero = !/[1-9]/.test(text);
  return (
    <Text
      weight={props.variant === 'figure' ? 'bold' : 'semibold'}
      tone={getSignTone(roundsToZero ? 0 : value)}
      {...props}
    >
      {text}
    </Text>
  );
};
