import moment from 'moment';

import { EVENT_APPEARANCES } from '../src/screens/notifications/events';

const getPastTime = minutes =>
  moment().subtract(minutes, 'minutes').toISOString();

export const buildNotification = ({ ageMinutes = 3, ...fields } = {}) => ({
  id: 'notification-9',
  event: 'orderFilled',
  title: 'Order filled',
  body: 'Trend Rider: Bought 0.0103 BTC at $97,012.',
  botId: 'bot-1',
  decisionId: 'decision-1',
  createdAt: getPastTime(ageMinutes),
  isRead: false,
  ...fields
});

export const notifications = [
  buildNotification(),
  buildNotification({
    id: 'notification-8',
    event: 'haltedByLimit',
    title: 'Bot halted: daily loss limit',
    body: 'Night Scalper: The daily loss limit was reached. You can start again from 00:00 UTC. Open positions stay open, with their stops.',
    ageMinutes: 14
  }),
  buildNotification({
    id: 'notification-7',
    event: 'stopHit',
    title: 'Stop hit',
    body: 'Night Scalper: Sold 12.4 SOL at $181.2. Loss before fees: $46.10.',
    ageMinutes: 15,
    isRead: true
  }),
  buildNotification({
    id: 'notification-6',
    event: 'dailySummary',
    title: 'Daily summary for Jan 9',
    body: '$84.20 gain after fees from 5 closed trades. Best: Trend Rider, $112.40 gain. Worst: Night Scalper, $28.20 loss. 1 position still open.',
    botId: null,
    decisionId: null,
    ageMinutes: 1400,
    isRead: true
  }),
  buildNotification({
    id: 'notification-5',
    event: 'error',
    title: 'Bot stopped after repeated errors',
    body: 'Mean Reverter: 3 decisions in a row failed. Your OpenAI account has no credit left.',
    ageMinutes: 4000,
    isRead: true
  })
];

export const buildPreferences = (changes = {}) => ({
  items: Object.keys(EVENT_APPEARANCES).map(event => ({
    event,
    push: true,
    messenger: true,
    ...changes[event]
  }))
});

export const linkCode = {
  code: 'K7QMX-2XDP9',
  expiresInSeconds: 600,
  botUsername: 'tickwell_bot',
  chatUrl: 'https://t.me/tickwell_bot?start=K7QMX-2XDP9'
};

export const openTrades = [
  {
    id: 'trade-1',
    status: 'open',
    side: 'long',
    symbol: 'BTC',
    size: 0.0103,
    entryPrice: 97012,
    stopPrice: 95072,
    unrealizedPnlUsd: 18.42,
    unprotectedSince: null
  },
  { id: 'trade-2', status: 'pending', side: 'short', symbol: 'ETH', size: 0 }
];

export const deletedBots = [
  ['bot-1', 'Night Scalper', 2],
  ['bot-2', 'A mean reverter with a rather long name', 27]
].map(([id, name, ageDays]) => ({
  id,
  name,
  deletedAt: moment().subtract(ageDays, 'days').toISOString(),
  purgeAt: moment()
    .add(30 - ageDays, 'days')
    .toISOString()
}));
