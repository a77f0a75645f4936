import { screen } from 'storybook/test';

import { BotDetailScreen } from '../src/screens/botDetail/BotDetailScreen';
import { SettingsScreen } from '../src/screens/settings/SettingsScreen';
import { TradeScreen } from '../src/screens/trade/TradeScreen';
import { connectedAccountReplies } from '../testing/accountFixtures';
import {
  buildBotReplies,
  buildListedBot,
  buildOverview,
  buildSummary
} from '../testing/botDetailFixtures';
import { createStory, pressButton } from '../testing/createStory';
import { getMinutesAgo } from '../testing/decisionFixtures';
import {
  buildComputer,
  buildHostReplies,
  buildPhone,
  COMPUTER_HOST,
  HOSTED_BOTS,
  ON_ANDROID,
  ON_IPHONE,
  PHONE_HOST
} from '../testing/hostFixtures';

export default { title: 'Hosts' };

const PREFERENCES = { isNotificationStepSkipped: true };
const SILENT = { silentSince: getMinutesAgo(14) };
const OFFLINE_COMPUTER = buildComputer({
  isOnline: false,
  lastHeartbeatAt: SILENT.silentSince
});
const IPHONE = buildPhone({ name: 'iPhone', runsInBackground: false });

const createTradeStory = (hosts, options) =>
  createStory(TradeScreen, {
    tab: 'Trade',
    preferences: PREFERENCES,
    hostStatus: ON_ANDROID,
    replies: buildBotReplies(
      {},
      {
        'GET /overview': buildOverview(
          HOSTED_BOTS.map(({ id }) =>
            buildSummary({ botId: id, openPositionCount: 0 })
          )
        ),
        ...buildHostReplies(hosts)
      }
    ),
    ...options
  });

const createBotStory = (bot, hosts, options) =>
  createStory(BotDetailScreen, {
    params: { botId: 'bot-1' },
    preferences: PREFERENCES,
    hostStatus: ON_ANDROID,
    replies: buildBotReplies(
      bot,
      buildHostReplies({ bots: [buildListedBot(bot)], ...hosts })
    ),
    ...options
  });

const openSelector = pressButton(/^Runs on/);

export const Trade = createTradeStory();
export const TradeWithBackup = createTradeStory({
  leases: { 'bot-3': { deviceId: 'phone' } }
});
export const TradeWithSilentHost = createTradeStory({
  bots: [...HOSTED_BOTS].reverse(),
  leases: { 'bot-3': SILENT }
});
export const BotWithSilentHost = createBotStory(COMPUTER_HOST, {
  leases: { 'bot-1': SILENT }
});
export const SelectorOnAndroid = createBotStory(
  PHONE_HOST,
  {},
  { play: openSelector }
);
export const TradeOnComputer = createTradeStory(
  { devices: [buildComputer(), buildPhone()] },
  { hostStatus: { ...ON_ANDROID, kind: 'computer', deviceId: 'computer' } }
);
export const SelectorOnIphone = createBotStory(
  PHONE_HOST,
  {
    devices: [OFFLINE_COMPUTER, IPHONE],
    leases: { 'bot-1': { hasServerCover: true } }
  },
  { hostStatus: ON_IPHONE, play: openSelector }
);
export const SelectorInBrowser = createBotStory(
  {},
  { devices: [] },
  { hostStatus: {}, play: openSelector }
);
export const StartOnIphone = createBotStory(
  { state: 'stopped' },
  { devices: [IPHONE] },
  { hostStatus: ON_IPHONE, play: pressButton('Start Trend Rider') }
);
export const StartWithNotificationsOff = createBotStory(
  { state: 'stopped' },
  {},
  {
    play: async context => {
      await pressButton('Start Trend Rider')(context);
      // The menu opens only after the browser has answered the permission request.
      await screen.findByText('Notifications are off', {}, { timeout: 20000 });
    }
  }
);
export const SignOut = createStory(SettingsScreen, {
  tab: 'Settings',
  hostStatus: { ...ON_ANDROID, isBackup: true },
  replies: { ...connectedAccountReplies, ...buildHostReplies() },
  play: pressButton('Sign out')
});
