import { create, isCancel } from 'axios';

import { ApiError, createSessionEndedError } from './ApiError';
import { useNetwork } from '../store/network';
import { endSession, useSession } from '../store/session';

export const apiClient = create({ timeout: 30000 });

export const setApiUrl = apiUrl => {
  if (!apiUrl)
    throw new Error(
      'apiUrl is empty: set the API_URL environment variable when building the app'
    );
  apiClient.defaults.baseURL = apiUrl;
};

const getAuthorization = () => {
  const { token } = useSession.getState();
  return token ? `Bearer ${token}` : null;
};

apiClient.interceptors.request.use(config => {
  if (!config.isAnonymous) config.headers.Authorization = getAuthorization();
  return config;
});

const isFromEndedSession = ({ headers: { Authorization } }) =>
  Boolean(Authorization) && Authorization !== getAuthorization();

apiClient.interceptors.response.use(
  response => {
    useNetwork.getState().setReachable(true);
    // Its caller would store or show one account's data for the device's next user.
    if (isFromEndedSession(response.config) && !response.config.endsSession)
      throw createSessionEndedError();
    return response;
  },
  async axiosError => {
    if (isCancel(axiosError)) throw axiosError;

    const error = new ApiError(axiosError);
    useNetwork.getState().setReachable(!error.isNetworkError);

    // A late 401 for a previous token must not end the current session.
    const sentAuthorization = axiosError.config?.headers.Authorization;
    if (
      error.status === 401 &&
      sentAuthorization &&
      sentAuthorization === getAuthorization()
    ) {
      await endSession(error.reason);
    }
    throw error;
  }
);

const getBody = response => response.data;

/**
 * Like axios, but each call resolves to the response body. In `config`, `isAnonymous` omits the
 * token, and `endsSession` accepts a response that arrives after the session has ended.
 */
export const api = {
  get: (path, config) => apiClient.get(path, config).then(getBody),
  post: (path, body, config) =>
    apiClient.post(path, body, config).then(getBody),
  put: (path, body, config) => apiClient.put(path, body, config).then(getBody),
  patch: (path, body, config) =>
    apiClient.patch(path, body, config).then(getBody),
  delete: (path, config) => apiClient.delete(path, config).then(getBody)
};
