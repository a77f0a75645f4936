import { useTranslation } from 'react-i18next';

import { useStopAll } from './controls/useStopAll';
import { Banner } from '../../components';
import { joinDetails } from '../decision/describeDecision';

/** What is running and open across all bots, with the action that ends it. */
export const ActivityBanner = ({ bots, summaries }) => {
  const { t } = useTranslation();
  const { stopAll, isStopping } = useStopAll();
  const runningCount = bots.filter(({ state }) => state === 'running').length;
  const positionCount = summaries.reduce(
    (sum, summary) => sum + summary.openPositionCount,
    0
  );

  if (isStopping)
    return <Banner icon="loader" message={t('trade.stopAll.pending')} />;
  if (runningCount === 0 && positionCount === 0) return null;
  return (
    <Banner
      icon="activity"
      message={joinDetails([
        t('trade.stopAll.running', { count: runningCount }),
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
