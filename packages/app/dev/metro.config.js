const { getDefaultConfig } = require('expo/metro-config');
const { withNativeWind } = require('nativewind/metro');
const path = require('path');

// Re-exporting the parent's configuration would serve the production entry.
module.exports = withNativeWind(getDefaultConfig(__dirname), {
  input: path.join(__dirname, '../global.css'),
  configPath: path.join(__dirname, '../tailwind.config.js'),
  inlineRem: 16,
  disableTypeScriptGeneration: true
});
