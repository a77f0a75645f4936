import Constants from 'expo-constants';

/** The API runs on the machine that serves the bundle, which a phone reaches over the LAN. */
export const getDevApiUrl = () => {
  const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);
  return `http://${hostname}:8000`;
};
