import { expect } from '@playwright/test';

import { addresses } from './addresses.js';
import { createHttpClient } from './httpClient.js';

/** The stand-ins' development controls, such as `control.post('/prices', { BTC: '97000' })`. */
export const control = createHttpClient(`${addresses.standins}/control`);

const processControl = createHttpClient(addresses.processControl);

/**
 * Resolves once the action is complete. Only for tests tagged `@exclusive`.
 * @param {'api' | 'worker' | 'beat' | 'redis'} name
 * @param {'start' | 'stop' | 'kill' | 'restart'} action
 */
export const controlProcess = (name, action) =>
  processControl.post(`/${name}/${action}`);

/** Makes the model answer the next request of `apiKey` with this decision. */
export const queueDecision = (apiKey, decision) =>
  control.post('/replies', { apiKey, text: JSON.stringify(decision) });

/** The stand-in's `positions`, `openOrders` and `orders` of an exchange account. */
export const getExchangeAccount = ({ accountAddress }) =>
  control.get(`/accounts/${accountAddress}`);

/** The texts that the model has received with `apiKey`, oldest first. */
export const listModelInputs = async apiKey => {
  const { items } = await control.get(`/providers/requests?apiKey=${apiKey}`);
  return items.map(({ system, user }) => `${system}\n${user}`);
};

const listMail = async email =>
  (await control.get(`/mail?to=${encodeURIComponent(email)}`)).items;

/** Runs `requestLink` and returns the link in the mail that it causes. */
export const receiveSignInLink = async (email, requestLink) => {
  const previousCount = (await listMail(email)).length;
  await requestLink();
  await expect.poll(() => listMail(email)).toHaveLength(previousCount + 1);
  const [newestMail] = await listMail(email);
  return newestMail.text.match(/http\S+token=\S+/)[0];
};
