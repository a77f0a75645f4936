import { useTranslation } from 'react-i18next';

import { LimitUsage } from './LimitUsage';
import { PositionRow } from './PositionRow';
import { useClosePosition } from './useClosePosition';
import {
  Button,
  ListCard,
  ListRow,
  QueryState,
  SkeletonRows
} from '../../../components';

const CloseButton = ({ position }) => {
  const { t } = useTranslation();
  const { closePosition, isClosing } = useClosePosition(position);
  const { symbol, status } = position.trade;
  const actionName = status === 'pending' ? 'cancel' : 'close';

  return (
    <Button
      variant="secondary"
      size="small"
      label={t(`botDetail.positions.${actionName}`)}
      aria-label={t(`botDetail.positions.${actionName}For`, { symbol })}
      isLoading={isClosing}
      onPress={closePosition}
    />
  );
};

export const PositionsSection = ({ bot, query }) => {
  const { t } = useTranslation();
  return (
    <QueryState
      isCompact
      showsAge={false}
      query={query}
      skeleton={<SkeletonRows rowCount={2} />}
    >
      {exposure => (
        <ListCard>
          {exposure.positions.length === 0 && (
            <ListRow tone="secondary" title={t('botDetail.positions.none')} />
          )}
          {exposure.positions.map(position => (
            <PositionRow
              key={position.trade.id}
              position={position}
              action={<CloseButton position={position} />}
            />
          ))}
          <LimitUsage bot={bot} exposure={exposure} />
        </ListCard>
      )}
    </QueryState>
  );
};
