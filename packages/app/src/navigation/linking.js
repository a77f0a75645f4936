import { createURL } from 'expo-linking';

import { isTab } from './tabs';

const mapPaths = routes =>
  Object.fromEntries(
    routes.map(({ name, path }) => [name, path.replace(/^\//, '')])
  );

export const createLinking = routes => ({
  prefixes: [createURL('/'), 'tickwell://'],
  config: {
    // A deep link opens above the tabs, so Back stays inside the app.
    initialRouteName: 'Tabs',
    screens: {
      Tabs: { screens: mapPaths(routes.filter(({ name }) => isTab(name))) },
      ...mapPaths(routes.filter(({ name }) => !isTab(name)))
    }
  }
});
