const path = require('node:path');
const { resolve } = require('../../tools/importAliases');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['module-resolver', { alias: resolve.alias }],
    [
      'module:react-native-dotenv',
      { path: path.join(__dirname, '.env'), quiet: true },
    ],
    'react-native-worklets/plugin',
  ],
};
