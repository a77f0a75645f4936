import { randomUUID } from 'node:crypto';

import { addresses } from './addresses.js';
import { control, receiveSignInLink } from './controls.js';
import { createHttpClient } from './httpClient.js';

const publicApi = createHttpClient(addresses.api);

export const generateEmail = () => `owner-${randomUUID()}@tickwell.test`;

/** Requests a sign-in mail and returns the token of its link. */
export const requestSignInToken = async email => {
  const link = await receiveSignInLink(email, () =>
    publicApi.post('/auth/request', { email })
  );
  return new URL(link).searchParams.get('token');
};

/** Creates a user who has accepted the risk warning. `api` calls the API as that user. */
export const createOwner = async () => {
  const email = generateEmail();
  const { sessionToken } = await publicApi.post('/auth/verify', {
    token: await requestSignInToken(email)
  });
  const api = createHttpClient(addresses.api, {
    Authorization: `Bearer ${sessionToken}`
  });
  await api.patch('/me', { riskAccepted: true });
  return { email, api };
};

/** Returns `owner` with a verified exchange account and a tested AI key. */
export const connectOwner = async owner => {
  const { api } = owner;
  const { accountAddress, apiWalletPrivateKey } = await control.post(
    '/accounts',
    { equityUsd: 10_000 }
  );
  await api.put('/exchange-connection', {
    accountAddress,
    apiWalletPrivateKey
  });

  const apiKey = `dev-${randomUUID()}`;
  const { id: providerKeyId } = await api.post('/provider-keys', {
    provider: 'openai',
    label: 'Main key',
    key: apiKey
  });
  await api.post(`/provider-keys/${providerKeyId}/test`);
  const models = await api.get(`/provider-keys/${providerKeyId}/models`);
  const model = models.items[0].id;
  return { ...owner, accountAddress, apiKey, providerKeyId, model };
};

/** Creates a stopped bot that uses the owner's AI key, if there is one. */
export const createBot = (owner, settings = {}) =>
  owner.api.post('/bots', {
    name: 'Trend follower',
    prompt: 'Follow the four-hour trend and exit when it reverses.',
    symbols: ['BTC'],
    providerKeyId: owner.providerKeyId,
    model: owner.model,
    ...settings
  });
