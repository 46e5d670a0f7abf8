const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const ICONS = '@react-native-vector-icons/material-design-icons';

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  watchFolders: [path.join(__dirname, '../..')],
  resolver: {
    assetExts: [...defaults.resolver.assetExts, 'tflite'],
    // Gradle and CocoaPods already ship the icon font. The package's main entry, which Paper asks for, would add it again.
    resolveRequest: (context, name, platform) =>
      context.resolveRequest(
        context,
        name === ICONS ? `${ICONS}/static` : name,
        platform,
      ),
  },
});
