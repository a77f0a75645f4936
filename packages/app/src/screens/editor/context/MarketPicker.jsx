import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { MarketRow } from './MarketRow';
import { searchMarkets } from './searchMarkets';
import {
  Banner,
  Button,
  EmptyState,
  Icon,
  ListCard,
  QueryState,
  SearchField,
  Sheet,
  SkeletonRows
} from '../../../components';
import { formatCompactUsd } from '../../../format';
import { MAX_SYMBOL_COUNT } from '../form/fields';

// The exchange lists hundreds of markets, and a sheet does not virtualize its rows.
const PAGE_SIZE = 30;

export const MarketPicker = ({ query, symbols, onToggle, onClose }) => {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const isFull = symbols.length >= MAX_SYMBOL_COUNT;

  const renderRow = market => {
    const isSelected = symbols.includes(market.symbol);
    return (
      <MarketRow
        key={market.symbol}
        role="checkbox"
        aria-checked={isSelected}
        disabled={isFull && !isSelected}
        symbol={market.symbol}
        subtitle={t('editor.markets.volume', {
          volume: formatCompactUsd(market.volume24hUsd)
        })}
        market={market}
        right={
          <Icon
            name={isSelected ? 'check-circle' : 'plus-circle'}
            size={20}
            tone={isSelected ? 'primary' : 'secondary'}
          />
        }
        onPress={() => onToggle(market.symbol)}
      />
    );
  };

  const renderMatches = matches =>
    matches.length === 0 ? (
      <EmptyState
        isCompact
        icon="search"
        tone="secondary"
        title={t('editor.markets.noMatchTitle')}
        message={t('editor.markets.noMatchMessage')}
      />
    ) : (
      <>
        <ListCard>{matches.slice(0, rowCount).map(renderRow)}</ListCard>
        {matches.length > rowCount && (
          <Button
            variant="secondary"
            size="medium"
            label={t('editor.markets.showMore')}
            onPress={() => setRowCount(rowCount + PAGE_SIZE)}
          />
        )}
      </>
    );

  return (
    <Sheet
      isOpen
      isTall
      title={t('editor.fields.symbols')}
      subtitle={t('editor.markets.pickerSubtitle', {
        count: symbols.length,
        max: MAX_SYMBOL_COUNT
      })}
      header={
        <>
          <SearchField
            placeholder={t('editor.markets.search')}
            value={searchText}
            onChangeText={setSearchText}
          />
          {isFull && (
            <Banner
              message={t('editor.markets.full', { max: MAX_SYMBOL_COUNT })}
            />
          )}
        </>
      }
      onClose={onClose}
    >
      <QueryState
        isCompact
        query={query}
        skeleton={<SkeletonRows rowCount={6} />}
      >
        {markets => renderMatches(searchMarkets(markets, searchText))}
      </QueryState>
    </Sheet>
  );
};
