const SRC = '^frontend/mobile/src';

// Top to bottom: a layer may import only the layers after it.
const LAYERS = [
  'navigation',
  'screens',
  'hooks',
  'store',
  'services',
  'api|repositories',
  'device',
  'models',
  'utils|config',
];

const forbid = (name, from, to) => ({ name, severity: 'error', from, to });
const inFolders = names => ({ path: `${SRC}/(${names})/` });

const twins = process.env.TARGET === 'web' ? ['web'] : ['android', 'ios'];

module.exports = {
  forbidden: [
    forbid('no-cycles', {}, { circular: true }),
    forbid(
      'no-missing-module',
      {},
      { couldNotResolve: true, pathNot: ['^@env$', '\\?(url|worker)$'] },
    ),
    ...LAYERS.slice(1).map((layer, index) =>
      forbid(
        `${layer}-imports-downward`,
        inFolders(layer),
        inFolders(LAYERS.slice(0, index + 1).join('|')),
      ),
    ),
    forbid(
      'views-use-hooks',
      inFolders('navigation|screens|components'),
      inFolders('store|services|api|repositories|device'),
    ),
    forbid(
      'logic-draws-nothing',
      inFolders(LAYERS.slice(2).join('|')),
      inFolders('components'),
    ),
    forbid('models-are-pure', inFolders('models'), {
      path: 'node_modules/(@?react|@shopify)',
    }),
    forbid('background-never-disturbs-the-car', inFolders('background'), {
      path: `${SRC}/api/(carData|carWake|tokenBroker)\\.js$`,
      reachable: true,
    }),
    forbid(
      'one-way-to-wake',
      { pathNot: `${SRC}/services/status/wakeService\\.js$` },
      { path: `${SRC}/api/carWake\\.js$` },
    ),
    // `callFleet` takes any path and `send` any address, so either could make every call.
    forbid(
      'only-the-three-calls-reach-the-car-service',
      { pathNot: `${SRC}/api/car(State|Data|Wake)\\.js$` },
      { path: `${SRC}/api/fleetApi\\.js$` },
    ),
    forbid(
      'requests-are-made-in-api',
      { pathNot: `${SRC}/api/` },
      { path: `${SRC}/api/send\\.js$` },
    ),
    forbid(
      'one-http-client',
      { pathNot: `${SRC}/api/send\\.js$` },
      { path: 'node_modules/axios/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: {
      path: [
        '\\.test\\.jsx?$',
        '^frontend/mobile/(android|ios|dist|test|node_modules/\\.)',
        '\\.config\\.m?js$',
      ],
    },
    webpackConfig: { fileName: 'tools/importAliases.js' },
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'react-native', 'default'],
      extensions: [
        ...twins.flatMap(twin => [`.${twin}.js`, `.${twin}.jsx`]),
        '.js',
        '.jsx',
        '.json',
      ],
    },
  },
};
