export const EVENT_APPEARANCES = {
  orderFilled: { icon: 'check', tone: 'gain' },
  stopHit: { icon: 'shield', tone: 'warning' },
  liquidation: { icon: 'alert-octagon', tone: 'loss' },
  error: { icon: 'alert-triangle', tone: 'loss' },
  botStopped: { icon: 'stop-circle', tone: 'secondary' },
  haltedByLimit: { icon: 'pause', tone: 'warning' },
  hostOffline: { icon: 'wifi-off', tone: 'warning' },
  apiWalletExpiring: { icon: 'key', tone: 'warning' },
  dailySummary: { icon: 'bar-chart-2', tone: 'primary' }
};

/** Returns the `[name, params]` of the route that a notification opens. */
export const getNotificationRoute = ({ event, decisionId, botId }) => {
  if (decisionId) return ['DecisionDetail', { decisionId }];
  if (botId) return ['BotDetail', { botId }];
  return [event === 'apiWalletExpiring' ? 'ExchangeConnection' : 'Trade'];
};
