import { addresses } from '../support/addresses.js';
import { controlProcess, queueDecision } from '../support/controls.js';
import { expect, test } from '../support/devices.js';
import { getButton, getText } from '../support/locators.js';
import { createBot } from '../support/owners.js';

const CONNECTION_ERROR = /net::ERR_|WebSocket/;
const CONNECT_PACKET_PREFIX = '40';
const API_URLS = `${addresses.api}/**`;

/** Reloads `page` with its sockets passing through the returned switch. */
const interceptSockets = async page => {
  const openSockets = [];
  let isBlocked = false;
  await page.routeWebSocket(/socket\.io/, socket => {
    if (isBlocked) return socket.close();
    socket.connectToServer().onMessage(message => {
      socket.send(message);
      if (message.startsWith(CONNECT_PACKET_PREFIX)) openSockets.push(socket);
    });
  });
  await page.reload();
  await expect.poll(() => openSockets.length).toBe(1);
  return {
    getConnectionCount: () => openSockets.length,
    block: () => {
      isBlocked = true;
      return Promise.all(openSockets.map(socket => socket.close()));
    },
    unblock: () => {
      isBlocked = false;
    }
  };
};

const cutOffApi = async pageOrContext => {
  await pageOrContext.route(API_URLS, route => route.abort());
  await pageOrContext.routeWebSocket(/socket\.io/, socket => socket.close());
};

test.beforeEach(({ expectedConsoleErrors }) => {
  expectedConsoleErrors.push(CONNECTION_ERROR);
});

test('a dropped socket reconnects and catches up', async ({
  phone,
  connectedOwner
}) => {
  const sockets = await interceptSockets(phone);
  await sockets.block();
  await createBot(connectedOwner, { name: 'Missed while away' });

  sockets.unblock();

  await expect.poll(sockets.getConnectionCount).toBe(2);
  await expect(getText(phone, 'Missed while away')).toBeVisible({
    timeout: 5000
  });
});

test('polling delivers a change while the socket stays blocked', async ({
  phone,
  connectedOwner
}) => {
  const sockets = await interceptSockets(phone);
  await expect(getText(phone, 'Trend Rider')).toBeVisible();
  await sockets.block();

  await createBot(connectedOwner, { name: 'Found by polling' });

  await expect(getText(phone, 'Found by polling')).toBeVisible();
});

test('history stays readable with its age after an offline reload', async ({
  phone,
  bot,
  connectedOwner
}) => {
  await phone.goto(`/bots/${bot.id}`);
  await queueDecision(connectedOwner.apiKey, {
    summary: 'No edge after fees.',
    actions: []
  });
  await connectedOwner.api.post(`/bots/${bot.id}/start`);
  await expect(getText(phone, 'No edge after fees.')).toBeVisible();
  await connectedOwner.api.post(`/bots/${bot.id}/stop`);

  await cutOffApi(phone);
  await phone.reload();

  await expect(getText(phone, 'Waiting for network')).toBeVisible();
  await expect(getText(phone, 'Last updated')).toBeVisible();
  await expect(getText(phone, 'No edge after fees.')).toBeVisible();
});

test('an offline Start fails at once and is not sent later', async ({
  phone,
  bot,
  connectedOwner
}) => {
  await cutOffApi(phone);
  await phone.reload();

  await getButton(phone, 'Start Trend Rider').click();
  await expect(
    getText(phone, 'The request did not reach Tickwell')
  ).toBeVisible();
  await phone.unroute(API_URLS);
  await expect(getText(phone, 'Waiting for network')).toBeHidden();

  expect(await connectedOwner.api.get(`/bots/${bot.id}`)).toMatchObject({
    state: 'stopped'
  });
});

test('a prompt typed offline is uploaded after its editor has closed', async ({
  phone,
  bot,
  connectedOwner
}) => {
  await cutOffApi(phone);
  await phone.goto(`/bots/${bot.id}/edit`);
  await phone
    .getByRole('textbox', { name: 'Prompt' })
    .fill('Typed without a network.');
  await getButton(phone, 'Back').click();
  await expect(getText(phone, 'Waiting for network')).toBeVisible();

  await phone.unroute(API_URLS);

  await expect
    .poll(
      async () =>
        (await connectedOwner.api.get(`/drafts/${bot.id}`)).values.prompt
    )
    .toBe('Typed without a network.');
});

test('two offline tabs keep each other’s edits to one draft', async ({
  computer,
  bot
}) => {
  const editorPath = `/bots/${bot.id}/edit`;
  const getField = (page, name) => page.getByRole('textbox', { name });
  await computer.goto(editorPath);
  await expect(getField(computer, 'Prompt')).toBeVisible();
  await cutOffApi(computer.context());
  await computer.reload();
  const secondTab = await computer.context().newPage();
  await secondTab.goto(editorPath);
  await expect(getText(secondTab, 'Waiting for network')).toBeVisible();

  await getField(computer, 'Prompt').fill('Typed in the first tab.');
  await expect(getField(secondTab, 'Prompt')).toHaveValue(/first tab/);
  await getField(secondTab, 'Name').fill('Named in the second');
  await secondTab.reload();

  await expect(getField(secondTab, 'Name')).toHaveValue('Named in the second');
  await expect(getField(secondTab, 'Prompt')).toHaveValue(
    'Typed in the first tab.'
  );
});

test(
  'both devices recover after the server restarts',
  { tag: '@exclusive' },
  async ({ phone, computer, connectedOwner }) => {
    await controlProcess('api', 'kill');
    try {
      await expect(getText(phone, 'Waiting for network')).toBeVisible();
    } finally {
      await controlProcess('api', 'start');
    }

    await createBot(connectedOwner, { name: 'After the restart' });

    for (const page of [phone, computer]) {
      await expect(getText(page, 'After the restart')).toBeVisible();
      await expect(getText(page, 'Waiting for network')).toBeHidden();
    }
  }
);
