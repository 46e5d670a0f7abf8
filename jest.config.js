const {
  headlessDoubles,
  nativeDoubles,
} = require('./frontend/mobile/test/doubles');

const shipsUncompiled = [
  '@?react-native',
  '@react-navigation',
  '@shopify',
  '@litertjs',
  '@noble',
  '@scure',
  'country-to-currency',
  'd3-',
  'internmap',
  'react-error-boundary',
  'uuid',
];

const app = {
  roots: ['frontend', 'database', 'tools', 'bench'],
  transformIgnorePatterns: [`node_modules/(?!${shipsUncompiled.join('|')})`],
  setupFilesAfterEnv: ['./frontend/mobile/test/freshPhone.js'],
  // Looking a global up through Jest's sandbox is slow, and the simulations do little else.
  sandboxInjectedGlobals: ['Math', 'Number', 'Object', 'Array', 'JSON'],
};
const assets = {
  '\\.(ttf|png|tflite|wav)$': './frontend/mobile/test/assetTransform.js',
};

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    {
      ...app,
      displayName: 'logic',
      testMatch: ['**/*.test.js'],
      transform: { '\\.m?jsx?$': 'babel-jest', ...assets },
      moduleNameMapper: headlessDoubles,
    },
    {
      ...app,
      displayName: 'screens',
      preset: '@react-native/jest-preset',
      testMatch: ['**/*.test.jsx'],
      testEnvironment: '@shopify/react-native-skia/jestEnv.js',
      resolver: 'react-native-reanimated/jest/resolver.js',
      transform: {
        '\\.m?[jt]sx?$': ['babel-jest', { caller: { rendersScreens: true } }],
        ...assets,
      },
      moduleNameMapper: nativeDoubles,
      setupFiles: [
        '@shopify/react-native-skia/jestSetup.js',
        '@shopify/flash-list/jestSetup.js',
        'react-native-gesture-handler/jestSetup.js',
        './frontend/mobile/test/screenSetup.js',
      ],
    },
    {
      displayName: 'services',
      roots: ['services', 'bin'],
      testMatch: ['**/*.spec.js'],
    },
  ],
};
