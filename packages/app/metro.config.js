const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');

const config = {
  ...getDefaultConfig(__dirname),
  // The web build inlines app.config.js, and Metro's cache would otherwise keep an old API_URL.
  cacheVersion: JSON.stringify(require('./app.config'))
};

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true
});
