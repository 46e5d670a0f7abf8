const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  watchFolders: [path.join(__dirname, '../..')],
  resolver: { assetExts: [...defaults.resolver.assetExts, 'tflite'] },
});
