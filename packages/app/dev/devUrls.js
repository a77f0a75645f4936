import Constants from 'expo-constants';

// The servers run on the machine that serves the bundle, which a phone reaches over the LAN.
const { hostname } = new URL(`http://${Constants.expoConfig.hostUri}`);

export const devUrls = {
  apiUrl: `http://${hostname}:8000`,
  standInUrl: `http://${hostname}:8100`
};
