import { useTranslation } from 'react-i18next';

import { useStopAll } from './controls/useStopAll';
import { Banner } from '../../components';
import { joinDetails } from '../../format';
import { DEVICE_ICONS } from '../hosts/placement';
import { usePlacementLookup, useThisDevice } from '../hosts/usePlacement';

const describeRunningBots = ({ hereCount, elsewhereCount, kind, t }) =>
  hereCount === 0
    ? [t('trade.stopAll.running', { count: elsewhereCount })]
    : [
        t(`hosts.runningHere.${kind}`, { count: hereCount }),
        elsewhereCount > 0 &&
          t('hosts.runningElsewhere', { count: elsewhereCount })
      ];

/** What is running and open across all bots, with the action that ends it. */
export const ActivityBanner = ({ bots, summaries }) => {
  const { t } = useTranslation();
  const { stopAll, isStopping } = useStopAll();
  const { kind } = useThisDevice();
  const findPlacement = usePlacementLookup();
  const placements = bots
    .filter(({ state }) => state === 'running')
    .map(findPlacement);
  const runningCount = placements.length;
  const pausedCount = placements.filter(({ isPaused }) => isPaused).length;
  const hereCount = placements.filter(
    ({ isHere, isPaused }) => isHere && !isPaused
  ).length;
  const elsewhereCount = runningCount - pausedCount - hereCount;
  const positionCount = summaries.reduce(
    (sum, summary) => sum + summary.openPositionCount,
    0
  );

  if (isStopping)
    return <Banner icon="loader" message={t('trade.stopAll.pending')} />;
  if (runningCount === 0 && positionCount === 0) return null;
  return (
    <Banner
      icon={hereCount > 0 ? DEVICE_ICONS[kind] : 'activity'}
      message={joinDetails([
        ...describeRunningBots({ hereCount, elsewhereCount, kind, t }),
        pausedCount > 0 && t('hosts.pausedCount', { count: pausedCount }),
        positionCount > 0 &&
          t('trade.stopAll.positions', { count: positionCount })
      ])}
      actionLabel={t(
        runningCount > 0 ? 'trade.stopAll.label' : 'trade.stopAll.closeLabel'
      )}
      onAction={stopAll}
    />
  );
};
