// Lets a Node script run the app's own source, with the tests' doubles as its native libraries.
const path = require('node:path');
const { headlessDoubles } = require('../frontend/mobile/test/doubles');

globalThis.__DEV__ = true;

require('@babel/register')({
  cwd: path.join(__dirname, '..'),
  extensions: ['.js', '.jsx'],
  ignore: [/node_modules\/(?!react-native-sqlite-storage)/],
  plugins: [['module-resolver', { alias: headlessDoubles }, 'doubles']],
});
