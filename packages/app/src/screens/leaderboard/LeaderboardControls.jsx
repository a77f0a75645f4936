import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FilterSheet } from './FilterSheet';
import { PeriodControl } from './PeriodControl';
import { MAX_SEARCH_LENGTH } from './useSearchText';
import { Chip, SearchField, Tabs, useIsWide } from '../../components';

const VIEWS = ['bots', 'models'];

export const LeaderboardControls = ({
  filters,
  onChange,
  searchText,
  onChangeSearchText
}) => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { view, period, sort, modelRow, isSearching } = filters;
  const showsBots = view === 'bots';

  const searchField = (
    <SearchField
      autoFocus={!isWide}
      maxLength={MAX_SEARCH_LENGTH}
      placeholder={t('leaderboard.search')}
      value={searchText}
      onChangeText={onChangeSearchText}
    />
  );

  return (
    <View className="gap-2.5">
      {isSearching && !isWide ? (
        searchField
      ) : (
        <View className="-mt-1.5">
          <View className="absolute inset-x-0 bottom-0 h-px bg-border" />
          <Tabs
            options={VIEWS.map(value => ({
              value,
              label: t(`leaderboard.views.${value}`)
            }))}
            value={view}
            className="min-w-32 self-start"
            onChange={value => onChange({ view: value })}
          />
        </View>
      )}
      <View className="flex-row items-center gap-2.5">
        <PeriodControl
          value={period}
          className={isWide ? 'w-64' : 'flex-1'}
          onChange={value => onChange({ period: value })}
        />
        {showsBots && (
          <Chip
            label={t(`leaderboard.sortedBy.${sort}`)}
            trailingIcon="chevron-down"
            onPress={() => setIsSheetOpen(true)}
          />
        )}
        {showsBots && isWide && (
          <View className="ml-auto w-80">{searchField}</View>
        )}
      </View>
      {showsBots && modelRow && (
        <Chip
          label={modelRow.modelName}
          aria-label={t('leaderboard.removeModel', {
            model: modelRow.modelName
          })}
          icon="cpu"
          trailingIcon="x"
          className="self-start"
          onPress={() => onChange({ modelRow: null })}
        />
      )}
      <FilterSheet
        isOpen={isSheetOpen}
        {...{ filters, onChange }}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
};
