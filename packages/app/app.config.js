const { version } = require('./package.json');

module.exports = {
  name: 'Tickwell',
  slug: 'tickwell',
  scheme: 'tickwell',
  version,
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.tickwell', supportsTablet: true },
  android: { package: 'app.tickwell' },
  web: { bundler: 'metro', output: 'single' },
  plugins: ['expo-font', 'expo-notifications', 'expo-secure-store'],
  extra: { apiUrl: process.env.API_URL }
};
