import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LeaderboardControls } from './LeaderboardControls';
import { useBotRanking } from './useBotRanking';
import { useModelRanking } from './useModelRanking';
import { useSearchText } from './useSearchText';
import { IconButton, Screen, useIsWide } from '../../components';
import { useOpenRoute } from '../../navigation/actions';

const DEFAULT_FILTERS = {
  view: 'bots',
  period: '30d',
  sort: 'roi',
  modelRow: null,
  isSearching: false
};

export const LeaderboardScreen = () => {
  const { t } = useTranslation();
  const isWide = useIsWide();
  const isFocused = useIsFocused();
  const openRoute = useOpenRoute();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const { text, setText, search } = useSearchText();
  const { view, period, sort, modelRow, isSearching } = filters;

  const changeFilters = change =>
    setFilters(current => ({ ...current, ...change }));
  const changeFiltersAndClearSearch = change => {
    setText('');
    changeFilters({ view: 'bots', ...change });
  };
  const toggleSearch = () =>
    changeFiltersAndClearSearch({ isSearching: !isSearching });

  const botRanking = useBotRanking({
    params: { sort, period, search, model: modelRow?.model },
    isActive: isFocused && view === 'bots',
    onChangeSort: value => changeFilters({ sort: value }),
    onClearFilters: () =>
      changeFiltersAndClearSearch({ modelRow: null, isSearching: false })
  });
  const modelRanking = useModelRanking({
    period,
    isActive: isFocused && view === 'models',
    onChooseModel: row => changeFiltersAndClearSearch({ modelRow: row })
  });

  return (
    <Screen
      isLarge
      title={t('leaderboard.title')}
      maxWidth={1080}
      // Android's back button closes the search.
      onBack={isSearching ? toggleSearch : undefined}
      right={
        <>
          {!isWide && (
            <IconButton
              variant="filled"
              icon={isSearching ? 'x' : 'search'}
              label={t(
                isSearching
                  ? 'leaderboard.closeSearch'
                  : 'leaderboard.openSearch'
              )}
              onPress={toggleSearch}
            />
          )}
          <IconButton
            variant="filled"
            icon="columns"
            label={t('leaderboard.compare')}
            onPress={() => openRoute('Compare')}
          />
        </>
      }
      header={
        <LeaderboardControls
          filters={filters}
          searchText={text}
          onChange={changeFilters}
          onChangeSearchText={setText}
        />
      }
      {...(view === 'bots' ? botRanking : modelRanking)}
    />
  );
};
