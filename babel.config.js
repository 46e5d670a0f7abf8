const path = require('node:path');

const inProject = folder => path.join(__dirname, folder);

const services = {
  test: inProject('services'),
  presets: [['@babel/preset-env', { targets: { node: '20' } }]],
  plugins: require('./services/babel.config').plugins,
};

// Jest and the command-line tools. Metro and Vite have their own configuration in frontend/mobile.
module.exports = api => ({
  overrides: [
    services,
    {
      exclude: services.test,
      presets: api.caller(caller => caller?.rendersScreens)
        ? ['module:@react-native/babel-preset']
        : services.presets,
      plugins: [
        ...require('./frontend/mobile/babel.config').plugins,
        ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
        '@babel/plugin-transform-dynamic-import',
      ],
    },
  ],
});
