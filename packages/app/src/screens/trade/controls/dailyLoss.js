import moment from 'moment';

/** Whether the daily loss limit still refuses Start. Cached data can be older than the reset. */
export const isStartBlocked = (dailyLoss, now) =>
  Boolean(dailyLoss?.isReached) && moment(now).isBefore(dailyLoss.resetsAt);
