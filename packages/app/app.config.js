const path = require('path');

const { version } = require('./package.json');
const { palettes } = require('./src/theme/tokens.json');

// Absolute, because dev/ is a second Expo project that shares this configuration.
const getAssetPath = name => path.join(__dirname, 'assets', name);

module.exports = {
  name: 'Tickwell',
  slug: 'tickwell',
  scheme: 'tickwell',
  version,
  icon: getAssetPath('icon.png'),
  userInterfaceStyle: 'automatic',
  ios: { bundleIdentifier: 'app.tickwell', supportsTablet: true },
  android: {
    package: 'app.tickwell',
    // For modules/bot-runner.
    permissions: [
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_SPECIAL_USE',
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
      'WAKE_LOCK'
    ],
    adaptiveIcon: {
      foregroundImage: getAssetPath('adaptive-icon.png'),
      monochromeImage: getAssetPath('adaptive-icon.png'),
      backgroundColor: palettes.light.primary
    }
  },
  web: {
    bundler: 'metro',
    output: 'single',
    favicon: getAssetPath('favicon.png')
  },
  plugins: [
    'expo-background-task',
    'expo-font',
    'expo-secure-store',
    [
      'expo-notifications',
      {
        icon: getAssetPath('notification-icon.png'),
        color: palettes.light.primary
      }
    ],
    [
      'expo-splash-screen',
      {
        image: getAssetPath('splash-icon.png'),
        imageWidth: 96,
        backgroundColor: palettes.light.background,
        dark: { backgroundColor: palettes.dark.background }
      }
    ]
  ],
  extra: { apiUrl: process.env.API_URL }
};
