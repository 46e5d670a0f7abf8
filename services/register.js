const path = require('node:path');

// Left alone, Babel keeps its cache under the caller's folder or in their home.
process.env.BABEL_CACHE_PATH ??= path.join(
  __dirname,
  '../node_modules/.cache/services.json',
);

require('@babel/register')({
  cwd: __dirname,
  configFile: false,
  babelrc: false,
  browserslistConfigFile: false,
  only: [path.join(__dirname, '*/src')],
  plugins: require('./babelPlugins'),
});
