import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MarketPicker } from './MarketPicker';
import { MarketRow } from './MarketRow';
import { useMarkets } from '../../../api/markets';
import {
  DataAge,
  Field,
  IconButton,
  ListCard,
  ListRow
} from '../../../components';
import { MAX_SYMBOL_COUNT } from '../form/fields';

const PRICE_INTERVAL_MS = 15000;

export const MarketsField = () => {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ name: 'symbols' });
  const query = useMarkets({ refetchInterval: PRICE_INTERVAL_MS });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const symbols = field.value;

  const toggleSymbol = symbol =>
    field.onChange(
      symbols.includes(symbol)
        ? symbols.filter(item => item !== symbol)
        : [...symbols, symbol]
    );

  const renderRow = symbol => {
    const market = query.data?.find(item => item.symbol === symbol);
    return (
      <MarketRow
        key={symbol}
        symbol={symbol}
        market={market}
        subtitle={
          query.data && !market ? t('editor.markets.delisted') : undefined
        }
        right={
          <IconButton
            icon="x"
            iconSize={17}
            tone="secondary"
            label={t('editor.markets.remove', { symbol })}
            className="-my-2 -ml-2.5 -mr-3"
            onPress={() => toggleSymbol(symbol)}
          />
        }
      />
    );
  };

  return (
    <Field
      label={t('editor.fields.symbols')}
      hint={t('editor.markets.count', {
        count: symbols.length,
        max: MAX_SYMBOL_COUNT
      })}
      help={query.isError ? t('editor.markets.pricesUnavailable') : undefined}
      error={fieldState.error?.message}
    >
      <ListCard>
        {symbols.map(renderRow)}
        <ListRow
          icon="search"
          tone="primary"
          title={t('editor.markets.add')}
          titleWeight="medium"
          hasChevron={false}
          onPress={() => setIsPickerOpen(true)}
        />
      </ListCard>
      <DataAge query={query} />
      {isPickerOpen && (
        <MarketPicker
          query={query}
          symbols={symbols}
          onToggle={toggleSymbol}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
};
