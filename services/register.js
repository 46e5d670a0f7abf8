const path = require('node:path');

require('@babel/register')({
  cwd: __dirname,
  configFile: false,
  babelrc: false,
  cache: false,
  only: [path.join(__dirname, '*/src')],
  plugins: require('./babelPlugins'),
});
