import { buildListedBot, buildPage } from './botDetailFixtures';
import { getMinutesAgo } from './timeFixtures';

// Values for the harness option `hostStatus`.
export const ON_ANDROID = {
  kind: 'phone',
  runsInBackground: true,
  state: 'online',
  deviceId: 'phone'
};
export const ON_IPHONE = { ...ON_ANDROID, runsInBackground: false };

export const buildPhone = overrides => ({
  id: 'phone',
  kind: 'phone',
  name: 'Pixel 9',
  runsInBackground: true,
  backupDeviceId: null,
  isOnline: true,
  lastHeartbeatAt: getMinutesAgo(0.05),
  ...overrides
});

export const buildComputer = overrides =>
  buildPhone({
    id: 'computer',
    kind: 'computer',
    name: 'Studio PC',
    lastHeartbeatAt: getMinutesAgo(0.4),
    ...overrides
  });

export const PHONE_HOST = { hostType: 'client', hostDeviceId: 'phone' };
export const COMPUTER_HOST = { hostType: 'computer', hostDeviceId: 'computer' };

/** The lease of `bot`, held by its host unless `overrides` says otherwise. */
const buildLease = (bot, overrides) => ({
  botId: bot.id,
  isOnServer: !bot.hostDeviceId,
  deviceId: bot.hostDeviceId ?? null,
  hasServerCover: false,
  silentSince: null,
  ...overrides
});

export const HOSTED_BOTS = [
  buildListedBot(PHONE_HOST),
  buildListedBot({
    id: 'bot-2',
    name: 'Funding Fade',
    modelName: 'DeepSeek Chat'
  }),
  buildListedBot({
    id: 'bot-3',
    name: 'News Breakout',
    modelName: 'GPT-5 Mini',
    ...COMPUTER_HOST
  })
];

/** `leases` maps a bot's id to the overrides of its lease. */
export const buildHostReplies = ({
  bots = HOSTED_BOTS,
  devices = [buildComputer(), buildPhone()],
  leases = {}
} = {}) => ({
  'GET /bots': buildPage(bots),
  'GET /devices': buildPage(devices),
  'GET /leases': buildPage(
    bots
      .filter(({ state }) => state === 'running')
      .map(bot => buildLease(bot, leases[bot.id]))
  )
});
