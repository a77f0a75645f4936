import { View } from 'react-native';

import { Avatar, ListRow, SignedAmount, Text } from '../../../components';
import { formatPrice, formatSignedPercent } from '../../../format';

/** `market` is missing while prices load, and for a delisted symbol. Takes ListRow's props. */
export const MarketRow = ({ symbol, market, ...props }) => (
  <ListRow
    title={symbol}
    titleWeight="semibold"
    hasChevron={false}
    left={<Avatar name={symbol} size={28} />}
    className="py-2"
    detail={
      market && (
        <View className="max-w-full items-end min-[360px]:flex-row min-[360px]:flex-wrap min-[360px]:items-baseline min-[360px]:gap-x-2">
          <Text>{formatPrice(market.markPrice)}</Text>
          <SignedAmount
            variant="small"
            weight="medium"
            value={market.change24hPct}
            format={formatSignedPercent}
            className="min-w-[52px] text-right"
          />
        </View>
      )
    }
    {...props}
  />
);
