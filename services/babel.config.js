// All that Node needs to run NestJS written in plain JavaScript. Decorated fields need the second plugin.
module.exports = {
  plugins: [
    ['@babel/plugin-proposal-decorators', { version: 'legacy' }],
    '@babel/plugin-transform-class-properties',
    '@babel/plugin-transform-modules-commonjs',
  ],
};
