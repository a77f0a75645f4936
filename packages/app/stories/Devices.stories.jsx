import { screen } from 'storybook/test';

import { DevicesScreen } from '../src/screens/devices/DevicesScreen';
import { buildListedBot } from '../testing/botDetailFixtures';
import {
  createStory,
  pendingReply,
  serverErrorReply
} from '../testing/createStory';
import {
  buildComputer,
  buildHostReplies,
  buildPhone,
  COMPUTER_HOST,
  ON_ANDROID,
  ON_IPHONE
} from '../testing/hostFixtures';
import { LONG_NAME, UNBROKEN_NAME } from '../testing/longContent';
import { getMinutesAgo } from '../testing/timeFixtures';

export default { title: 'Devices' };

const BACKED_UP = {
  devices: [buildComputer({ backupDeviceId: 'phone' }), buildPhone()]
};

const createDevicesStory = (hosts, { replies, ...options } = {}) =>
  createStory(DevicesScreen, {
    hostStatus: ON_ANDROID,
    replies: { ...buildHostReplies(hosts), ...replies },
    ...options
  });

const chooseOption =
  name =>
  async ({ canvas, userEvent }) => {
    await userEvent.click(
      await canvas.findByRole('button', { name: 'Options for Studio PC' })
    );
    await userEvent.click(await screen.findByText(name));
  };

export const List = createDevicesStory(BACKED_UP);
export const SilentComputer = createDevicesStory(
  {
    devices: [
      buildComputer({
        name: 'Workstation in the upstairs office by the window',
        isOnline: false,
        lastHeartbeatAt: getMinutesAgo(14)
      }),
      buildPhone({ name: 'iPhone', runsInBackground: false })
    ],
    leases: { 'bot-3': { silentSince: getMinutesAgo(14) } }
  },
  { hostStatus: ON_IPHONE }
);
export const Rename = createDevicesStory(BACKED_UP, {
  play: chooseOption('Rename')
});
export const Remove = createDevicesStory(BACKED_UP, {
  play: chooseOption('Remove')
});
export const Empty = createDevicesStory(
  { devices: [], bots: [] },
  { hostStatus: {} }
);
export const Loading = createDevicesStory(
  {},
  { replies: { 'GET /devices': pendingReply } }
);
export const Failed = createDevicesStory(
  {},
  {
    replies: {
      'GET /devices': serverErrorReply
    }
  }
);
export const Offline = createDevicesStory(BACKED_UP, {
  isOffline: true,
  hostStatus: { ...ON_ANDROID, state: 'waitingForNetwork' }
});
export const LongContent = createDevicesStory({
  devices: [
    buildComputer({ name: UNBROKEN_NAME, backupDeviceId: 'phone' }),
    buildPhone({
      name: 'The phone that stays on the kitchen shelf beside the charger'
    })
  ],
  bots: Array.from({ length: 12 }, (_, index) =>
    buildListedBot({
      id: `bot-${index}`,
      name: index % 2 ? LONG_NAME : UNBROKEN_NAME,
      ...COMPUTER_HOST
    })
  )
});
