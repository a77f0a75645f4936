import { useEffect, useEffectEvent } from 'react';
import { screen } from 'storybook/test';

import { BotDetailScreen } from '../src/screens/botDetail/BotDetailScreen';
import { useExplainPhoneProblem } from '../src/screens/hosts/usePreparePhone';
import { SettingsScreen } from '../src/screens/settings/SettingsScreen';
import { TradeScreen } from '../src/screens/trade/TradeScreen';
import { connectedAccountReplies } from '../testing/accountFixtures';
import {
  buildBotHistory,
  buildBotReplies,
  buildListedBot,
  buildOverview,
  buildOverviewHistory,
  buildSummary
} from '../testing/botDetailFixtures';
import {
  createStory,
  pendingReply,
  pressButton,
  serverErrorReply
} from '../testing/createStory';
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
import { getMinutesAgo } from '../testing/timeFixtures';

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
        'GET /overview/history': buildOverviewHistory(
          HOSTED_BOTS.map(({ id }) => buildBotHistory(id))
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
  bots: [buildListedBot(COMPUTER_HOST), ...HOSTED_BOTS.slice(1, 2)],
  leases: { 'bot-1': SILENT }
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

const createSelectorStory = (devicesReply, options) =>
  createBotStory(
    {},
    {},
    {
      replies: buildBotReplies({}, { 'GET /devices': devicesReply }),
      play: openSelector,
      ...options
    }
  );

export const SelectorLoading = createSelectorStory(pendingReply);
export const SelectorFailed = createSelectorStory(serverErrorReply);
export const SelectorOffline = createBotStory(
  PHONE_HOST,
  {},
  { isOffline: true, play: openSelector }
);

const LONG_DEVICES = [
  buildComputer({
    name: 'Workstation'.padEnd(60, 'W'),
    backupDeviceId: 'tablet'
  }),
  buildPhone({
    id: 'tablet',
    name: 'The old tablet on the kitchen shelf, next to the coffee mill',
    isOnline: false
  }),
  buildPhone()
];

export const SelectorLongContent = createBotStory(
  COMPUTER_HOST,
  { devices: LONG_DEVICES },
  { play: openSelector }
);
export const BotLongContent = createBotStory(COMPUTER_HOST, {
  devices: LONG_DEVICES,
  leases: { 'bot-1': SILENT }
});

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

// A browser reports no battery restriction, so the story opens the menu itself.
const BotWithBatteryMenu = props => {
  const explainProblem = useEffectEvent(useExplainPhoneProblem());
  useEffect(() => {
    explainProblem('batteryRestricted');
  }, []);
  return <BotDetailScreen {...props} />;
};

export const StartWithBatteryRestricted = createStory(BotWithBatteryMenu, {
  params: { botId: 'bot-1' },
  preferences: PREFERENCES,
  hostStatus: ON_ANDROID,
  replies: buildBotReplies(
    { state: 'stopped' },
    buildHostReplies({ bots: [buildListedBot({ state: 'stopped' })] })
  )
});
export const SignOut = createStory(SettingsScreen, {
  tab: 'Settings',
  hostStatus: { ...ON_ANDROID, isBackup: true },
  replies: { ...connectedAccountReplies, ...buildHostReplies() },
  play: pressButton('Sign out')
});
