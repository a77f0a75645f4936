import Constants from 'expo-constants';
import { createContext, useContext } from 'react';

import { createPushChannel } from './platform/push/pushChannel';

/**
 * What an entry point hands to the app.
 *
 * @typedef {object} Services
 * @property {string} apiUrl
 * @property {import('./platform/push/pushChannel').PushChannel} pushChannel
 * @property {import('react').ComponentType} [AlternativeSignIn] Shown below the e-mail form.
 */

/** @returns {Services} */
export const createServices = () => ({
  apiUrl: Constants.expoConfig.extra.apiUrl,
  pushChannel: createPushChannel()
});

export const ServicesContext = createContext(null);

/** @returns {Services} */
export const useServices = () => useContext(ServicesContext);
