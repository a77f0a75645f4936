import { View } from 'react-native';

import { Avatar, ListRow, SignedAmount, Text } from '../../../components';
import { formatPrice, formatSignedPercent } from '../../../format';

/** `market` is missing while prices load, and for a delisted symbol. */
export const MarketRow = ({ symbol, market, accessory, ...props }) => (
  <ListRow
    title={symbol}
    titleWeight="semibold"
    hasChevron={false}
    left={<Avatar name={symbol} size={28} />}
    className="py-2"
    right={
      <>
        {market && (
          <View className="max-w-[55%] flex-row flex-wrap items-baseline justify-end gap-x-2">
            <Text>{formatPrice(market.markPrice)}</Text>
            <SignedAmount
              variant="small"
              weight="medium"
              value={market.change24hPct}
              format={formatSignedPercent}
              className="min-w-[52px] text-right"
            />
          </View>
        )}
        {accessory}
      </>
    }
    {...props}
  />
);
