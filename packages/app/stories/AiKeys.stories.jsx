import { AddAiKeyScreen } from '../src/screens/aiKeys/AddAiKeyScreen';
import { AiKeysScreen } from '../src/screens/aiKeys/AiKeysScreen';
import {
  createStory,
  pendingReply,
  pressButton,
  serverErrorReply
} from '../testing/createStory';
import {
  buildProviderKey,
  NO_CREDIT_FAILURE
} from '../testing/credentialFixtures';
import { LONG_NAME, LONG_URL, UNBROKEN_NAME } from '../testing/longContent';

export default { title: 'AI keys' };

const TEST_REQUEST = 'POST /provider-keys/key-1/test';

const KEYS = [
  buildProviderKey(),
  buildProviderKey({
    id: 'key-2',
    provider: 'deepseek',
    label: 'Cheap models',
    last4: '91c0'
  }),
  buildProviderKey({
    id: 'key-3',
    provider: 'openrouter',
    label: 'Experiments',
    last4: 'b7e3',
    status: 'untested',
    testedAt: null
  })
];

const FAILED_KEYS = [
  buildProviderKey({
    label: 'Shared with the weekend research group 2',
    status: 'untested',
    failure: NO_CREDIT_FAILURE
  }),
  buildProviderKey({
    id: 'key-2',
    provider: 'anthropic',
    label: 'Work',
    status: 'invalid',
    failure: {
      reason: 'invalid_key',
      message: 'Anthropic does not accept this key.',
      nextStep:
        'It may be incomplete or revoked. Create a new key at Anthropic and add it in AI keys.'
    }
  })
];

const BOTS = [
  { name: 'Trend Rider', state: 'running', providerKeyId: 'key-1' },
  { name: 'Funding Fade', state: 'stopped', providerKeyId: 'key-1' }
];

const createListStory = (reply, options) =>
  createStory(AiKeysScreen, {
    replies: { 'GET /provider-keys': reply, 'GET /bots': { items: BOTS } },
    ...options
  });

const createSubmitStory = replies =>
  createStory(AddAiKeyScreen, {
    replies: {
      'POST /provider-keys': buildProviderKey({ status: 'untested' }),
      'DELETE /provider-keys/key-1': {},
      ...replies
    },
    play: async ({ canvas, userEvent }) => {
      await userEvent.click(await canvas.findByLabelText('API key'));
      await userEvent.paste('sk-example-0123456789');
      await userEvent.click(
        canvas.getByRole('button', { name: 'Save and test' })
      );
    }
  });

export const List = createListStory({ items: KEYS });
export const FailedTests = createListStory({ items: FAILED_KEYS });
export const Delete = createListStory(
  { items: KEYS },
  {
    play: pressButton('Delete Personal')
  }
);
export const Empty = createListStory({ items: [] });
export const Loading = createListStory(pendingReply);
export const Failed = createListStory(serverErrorReply);
export const Offline = createListStory({ items: KEYS }, { isOffline: true });
export const LongContent = createListStory({
  items: Array.from({ length: 12 }, (_, index) =>
    buildProviderKey({
      id: `key-${index}`,
      provider: 'openrouter',
      label: index % 2 ? LONG_NAME : UNBROKEN_NAME,
      failure:
        index === 0
          ? { ...NO_CREDIT_FAILURE, nextStep: `See ${LONG_URL}.` }
          : null
    })
  )
});
export const Add = createStory(AddAiKeyScreen);
export const AddTesting = createSubmitStory({ [TEST_REQUEST]: pendingReply });
export const AddRejected = createSubmitStory({
  [TEST_REQUEST]: buildProviderKey({ status: 'invalid' })
});
export const AddFailed = createSubmitStory({
  'POST /provider-keys': serverErrorReply
});
export const AddOffline = createStory(AddAiKeyScreen, { isOffline: true });
