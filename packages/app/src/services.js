import Constants from 'expo-constants';
import { createContext, useContext } from 'react';

/**
 * What an entry point hands to the app.
 *
 * @typedef {object} Services
 * @property {string} apiUrl
 * @property {import('react').ComponentType} [AlternativeSignIn] Shown below the e-mail form.
 */

/** @returns {Services} */
export const createServices = () => ({
  apiUrl: Constants.expoConfig.extra.apiUrl
});

export const ServicesContext = createContext(null);

/** @returns {Services} */
export const useServices = () => useContext(ServicesContext);
