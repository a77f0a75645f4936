import { Text } from '../../components';
import { formatUsd } from '../../format';

// A longer figure fills a small phone's width at the default text size.
const MAX_SCALABLE_LENGTH = 11;

export const EquityFigure = ({ equityUsd }) => {
  const text = formatUsd(equityUsd);
  return (
    <Text
      variant="figure"
      allowFontScaling={text.length <= MAX_SCALABLE_LENGTH}
    >
      {text}
    </Text>
  );
};
