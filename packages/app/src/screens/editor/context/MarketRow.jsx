import { useWindowDimensions, View } from 'react-native';

import {
  Avatar,
  ListRow,
  SignedAmount,
  Text,
  useHasLargeText
} from '../../../components';
import { formatPrice, formatSignedPercent } from '../../../format';

// A narrower row has no room for the change beside the price.
const INLINE_MIN_WIDTH = 360;

const Quote = ({ market }) => {
  const { width } = useWindowDimensions();
  const hasLargeText = useHasLargeText();
  const isStacked = width < INLINE_MIN_WIDTH && !hasLargeText;
  return (
    <View
      className={
        isStacked ? 'items-end' : 'flex-row flex-wrap items-baseline gap-x-2'
      }
    >
      <Text>{formatPrice(market.markPrice)}</Text>
      <SignedAmount
        variant="small"
        weight="medium"
        value={market.change24hPct}
        format={formatSignedPercent}
        className="min-w-[52px] text-right"
      />
    </View>
  );
};

/** `market` is missing while prices load, and for a delisted symbol. Takes ListRow's props. */
export const MarketRow = ({ symbol, market, ...props }) => (
  <ListRow
    title={symbol}
    titleWeight="semibold"
    hasChevron={false}
    left={<Avatar name={symbol} size={28} />}
    className="py-2"
    detail={market && <Quote market={market} />}
    {...props}
  />
);
