import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';

import { ExchangeConnectionScreen } from './ExchangeConnectionScreen';
import { ReplaceApiWalletScreen } from './ReplaceApiWalletScreen';
import {
  ACCOUNT_ADDRESS,
  API_WALLET_KEY,
  buildConnection,
  buildFailedConnection,
  RECOVERY_PHRASE
} from '../../../testing/credentialFixtures';
import {
  chooseMenuOption,
  errorReply,
  renderScreen
} from '../../../testing/renderScreen';

const ADDRESS_LABEL = 'Account address';
const KEY_LABEL = 'API wallet private key';

// Validation is asynchronous, and `act` waits for it.
const enterText = async (label, text) => {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
};
const pressButton = async name => {
  fireEvent.press(await screen.findByRole('button', { name }));
};

const submitForm = async ({
  address = ACCOUNT_ADDRESS,
  key = API_WALLET_KEY
} = {}) => {
  await enterText(ADDRESS_LABEL, address);
  await enterText(KEY_LABEL, key);
  await pressButton('Verify');
};

const renderForm = reply =>
  renderScreen(ExchangeConnectionScreen, {
    replies: { 'PUT /exchange-connection': reply }
  });

const renderConnected = (
  connection,
  replies,
  Component = ExchangeConnectionScreen
) =>
  renderScreen(Component, {
    replies: { 'GET /exchange-connection': connection, ...replies }
  });

describe('connecting', () => {
  test.each(['address', 'key'])(
    'a recovery phrase as the %s is refused before any request',
    async field => {
      const { api } = renderForm(buildConnection());

      await submitForm({ [field]: RECOVERY_PHRASE });

      expect(
        await screen.findByText(/Only an API wallet key is accepted/)
      ).toBeOnTheScreen();
      expect(api.history.put).toEqual([]);
    }
  );

  test('a pasted recovery phrase is called out without pressing Verify', async () => {
    renderForm(buildConnection());
    getStringAsync.mockResolvedValueOnce(RECOVERY_PHRASE);

    fireEvent.press(
      (await screen.findAllByRole('button', { name: 'Paste' }))[1]
    );

    expect(
      await screen.findByText(/looks like a recovery phrase/)
    ).toBeOnTheScreen();
  });

  test('a private key in the address field is not sent', async () => {
    const { api } = renderForm(buildConnection());

    await submitForm({ address: API_WALLET_KEY });

    expect(
      await screen.findByText(/looks like a private key/)
    ).toBeOnTheScreen();
    expect(api.history.put).toEqual([]);
  });

  test('pasted values are sent in their clean form', async () => {
    const { api } = renderForm(
      buildFailedConnection('authorization', { isSaved: false })
    );

    await submitForm({
      address: ` "${ACCOUNT_ADDRESS.toUpperCase()}"\u200b`,
      key: `${API_WALLET_KEY.slice(2)}\n`
    });
    await screen.findByText('API wallet not authorized');

    expect(JSON.parse(api.history.put[0].data)).toEqual({
      accountAddress: ACCOUNT_ADDRESS,
      apiWalletPrivateKey: API_WALLET_KEY
    });
  });

  test('a verified account shows its equity', async () => {
    const { api } = renderForm(() => {
      api.onGet('/exchange-connection').reply(200, buildConnection());
      return [200, buildConnection()];
    });

    await submitForm();

    expect(await screen.findByText('$12,486.55')).toBeOnTheScreen();
  });

  test('Done leaves the screen once the account is connected', async () => {
    const { api, navigations } = renderForm(() => {
      api.onGet('/exchange-connection').reply(200, buildConnection());
      return [200, buildConnection()];
    });
    await submitForm();

    await pressButton('Done');

    expect(navigations).toEqual([{ name: 'Tabs' }]);
  });

  test('a failed check says how to fix it and keeps the key', async () => {
    renderForm(buildFailedConnection('authorization', { isSaved: false }));

    await submitForm();

    expect(
      await screen.findByText(/choose Authorize next to this wallet/)
    ).toBeOnTheScreen();
    expect(screen.getByLabelText(KEY_LABEL)).toHaveDisplayValue(API_WALLET_KEY);
  });

  test('the server’s refusal of a main wallet key appears at the field', async () => {
    renderForm(
      errorReply(422, 'Refused', {
        fields: { apiWalletPrivateKey: 'This is a main wallet key.' }
      })
    );

    await submitForm();

    expect(
      await screen.findByText('This is a main wallet key.')
    ).toBeOnTheScreen();
  });

  test('an exchange outage fails no check', async () => {
    renderForm(errorReply(503, 'The exchange is not answering.'));

    await submitForm();

    expect(
      await screen.findByText('The exchange is not answering.')
    ).toBeOnTheScreen();
    expect(screen.getAllByLabelText(/^Not checked yet/)).toHaveLength(3);
  });
});

describe('connected', () => {
  test.each([
    [6, /expires in 6 days/],
    [-1, /has expired/]
  ])(
    'a wallet valid for %i more days is announced',
    async (validDays, expectedText) => {
      renderConnected(buildConnection({ validDays }));

      expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    }
  );

  test('a wallet far from expiry has no warning', async () => {
    renderConnected(buildConnection({ validDays: 60 }));

    await screen.findByText('Connected');

    expect(screen.queryByText(/expire/)).toBeNull();
  });

  test('Verify again reports the result', async () => {
    renderConnected(buildConnection(), {
      'POST /exchange-connection/verify': buildConnection()
    });

    await pressButton('Verify again');

    expect(
      await screen.findByText('All three checks passed')
    ).toBeOnTheScreen();
  });

  test('Disconnect first names the bots that stop', async () => {
    const items = [
      { name: 'Trend Rider', state: 'running' },
      { name: 'Idle', state: 'stopped' }
    ];
    const { api } = renderConnected(buildConnection(), {
      'GET /bots': { items }
    });

    await pressButton('Disconnect');

    expect(await screen.findByText(/^Trend Rider stops\./)).toBeOnTheScreen();
    expect(api.history.delete).toEqual([]);
  });

  test('after disconnecting, the screen says what remains open', async () => {
    const { api } = renderConnected(buildConnection(), {
      'GET /bots': { items: [] },
      'DELETE /exchange-connection': () => {
        api.onGet('/exchange-connection').reply(200, null);
        return [200, { notes: ['A long position of 0.1 BTC is still open.'] }];
      }
    });

    await pressButton('Disconnect');
    await chooseMenuOption('Disconnect');

    expect(await screen.findByText(/0\.1 BTC is still open/)).toBeOnTheScreen();
  });
});

describe('replacing', () => {
  const renderReplacement = reply =>
    renderConnected(
      buildConnection(),
      { 'PUT /exchange-connection': reply },
      ReplaceApiWalletScreen
    );

  test('a verified wallet for the same account closes the form', async () => {
    const { navigations } = renderReplacement(buildConnection());

    await submitForm();

    await waitFor(() =>
      expect(navigations).toEqual([{ name: 'ExchangeConnection' }])
    );
  });

  test('a failed replacement says that the current wallet is unchanged', async () => {
    renderReplacement(
      buildFailedConnection('authorization', { isSaved: false })
    );

    await submitForm();

    expect(
      await screen.findByText(/current wallet is unchanged/)
    ).toBeOnTheScreen();
  });

  test('another account needs a confirmation', async () => {
    const { api } = renderReplacement(buildConnection());

    await submitForm({ address: `0x${'9'.repeat(40)}` });

    expect(
      await screen.findByText('Switch to another account?')
    ).toBeOnTheScreen();
    expect(api.history.put).toEqual([]);
  });
});
