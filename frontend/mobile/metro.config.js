const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const ICONS = '@react-native-vector-icons/material-design-icons';

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  watchFolders: [path.join(__dirname, '../..')],
  server: {
    // A debug build asks for each screen as a bundle of its own. Metro cannot serve one from outside
    // this folder, and runs out of memory after some thirty, so it serves the app whole.
    rewriteRequestUrl: url => url.replace('lazy=true', 'lazy=false'),
  },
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
