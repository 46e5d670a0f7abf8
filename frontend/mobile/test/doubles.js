const fs = require('node:fs');
const path = require('node:path');

const folder = path.join(__dirname, 'natives');

/** Package name pattern to file: natives/<package name>.js stands in for that package. */
const nativeDoubles = Object.fromEntries(
  fs
    .readdirSync(folder, { recursive: true })
    .filter(file => /\.jsx?$/.test(file))
    .map(file => [
      `^${file.replace(/\.jsx?$/, '').replaceAll(path.sep, '/')}$`,
      path.join(folder, file),
    ]),
);

/** Code that draws nothing needs only a sliver of React Native itself. */
const headlessDoubles = {
  ...nativeDoubles,
  '^react-native$': path.join(__dirname, 'headlessReactNative.js'),
};

module.exports = { headlessDoubles, nativeDoubles };
