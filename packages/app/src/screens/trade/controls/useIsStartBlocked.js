import moment from 'moment';

import { useNow } from '../../../format';

const CHECK_INTERVAL_MS = 10000;

/** Whether the daily loss limit still refuses Start. Cached data can be older than the reset. */
export const useIsStartBlocked = dailyLoss => {
  const isReached = Boolean(dailyLoss?.isReached);
  const now = useNow(isReached ? CHECK_INTERVAL_MS : null);
  return isReached && moment(now).isBefore(dailyLoss.resetsAt);
};
