/** Whether the daily loss limit still refuses Start. Cached data can be older than the reset. */
export const isStartBlocked = (dailyLoss, now) =>
  Boolean(dailyLoss?.isReached) && now < new Date(dailyLoss.resetsAt).getTime();
