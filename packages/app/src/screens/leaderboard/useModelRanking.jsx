import { useTranslation } from 'react-i18next';

import { Rank } from './BotRow';
import { NoPublicBots } from './NoPublicBots';
import { useModelRankings } from '../../api/arena';
import {
  ListCardItem,
  ListRow,
  QueryState,
  SkeletonRows,
  Text
} from '../../components';
import { formatSignedPercent, joinDetails } from '../../format';
import { describeSignedValue } from '../../theme/classes';
import { CaptionedFigure } from '../trade/CaptionedFigure';

const ModelRow = ({ row, rank, onPress }) => {
  const { t } = useTranslation();
  return (
    <ListRow
      left={<Rank rank={rank} />}
      title={row.modelName}
      subtitle={joinDetails([
        t('leaderboard.models.botCount', { count: row.botCount }),
        t('leaderboard.models.profitable', { count: row.profitableBotCount })
      ])}
      detail={
        <CaptionedFigure
          {...describeSignedValue(row.medianRoiPct, formatSignedPercent)}
          caption={t('leaderboard.models.median')}
        />
      }
      onPress={onPress}
    />
  );
};

/** The Models view, as the `children`, `list` and `onRefresh` props of a Screen. */
export const useModelRanking = ({ period, isActive, onChooseModel }) => {
  const { t } = useTranslation();
  const query = useModelRankings(period, { enabled: isActive });
  const rows = query.data ?? [];

  return {
    onRefresh: query.refetch,
    children: (
      <QueryState query={query} skeleton={<SkeletonRows rowCount={6} />}>
        {() =>
          rows.length === 0 ? (
            <NoPublicBots />
          ) : (
            <Text variant="small" tone="secondary">
              {t('leaderboard.models.intro')}
            </Text>
          )
        }
      </QueryState>
    ),
    list: {
      data: rows,
      keyExtractor: row => row.model,
      renderItem: ({ item, index }) => (
        <ListCardItem isFirst={index === 0} isLast={index === rows.length - 1}>
          <ModelRow
            row={item}
            rank={index + 1}
            onPress={() => onChooseModel(item)}
          />
        </ListCardItem>
      ),
      ListFooterComponent:
        rows.length === 0 ? null : (
          <Text variant="caption" tone="secondary" className="px-1 pt-3">
            {t('leaderboard.models.note')}
          </Text>
        )
    }
  };
};
