import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SORTS } from './describeRow';
import { useModelRankings } from '../../api/arena';
import {
  Chip,
  ListCard,
  QueryState,
  RadioRow,
  SectionHeader,
  Sheet,
  Skeleton
} from '../../components';

const ModelChips = ({ period, selection, onChange }) => {
  const { t } = useTranslation();
  const query = useModelRankings(period);
  return (
    <QueryState
      isCompact
      showsAge={false}
      query={query}
      skeleton={<Skeleton className="h-20" />}
    >
      {rows => (
        <View role="radiogroup" className="flex-row flex-wrap gap-2">
          {[null, ...rows].map(row => (
            <Chip
              key={row?.model ?? ''}
              role="radio"
              label={row?.modelName ?? t('leaderboard.sheet.allModels')}
              isSelected={row?.model === selection?.model}
              onPress={() => onChange(row)}
            />
          ))}
        </View>
      )}
    </QueryState>
  );
};

/** `filters` are `{sort, period, modelRow}`. A choice applies at once and closes the sheet. */
export const FilterSheet = ({ isOpen, onClose, filters, onChange }) => {
  const { t } = useTranslation();
  const applyChange = change => {
    onChange(change);
    onClose();
  };
  return (
    <Sheet title={t('leaderboard.sheet.title')} {...{ isOpen, onClose }}>
      <ListCard role="radiogroup" aria-label={t('leaderboard.sheet.sort')}>
        {SORTS.map(sort => (
          <RadioRow
            key={sort}
            title={t(`leaderboard.measures.${sort}`)}
            subtitle={t(`leaderboard.sheet.hints.${sort}`)}
            isSelected={sort === filters.sort}
            onPress={() => applyChange({ sort })}
          />
        ))}
      </ListCard>
      <SectionHeader title={t('leaderboard.sheet.model')} />
      <ModelChips
        period={filters.period}
        selection={filters.modelRow}
        onChange={modelRow => applyChange({ modelRow })}
      />
    </Sheet>
  );
};
