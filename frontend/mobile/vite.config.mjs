import path from 'node:path';
import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';
import { VitePWA } from 'vite-plugin-pwa';
import aliases from '../../tools/importAliases.js';
import babelConfig from './babel.config.js';

const extensions = ['.web.jsx', '.web.js', '.mjs', '.js', '.jsx', '.json'];

// Vite resolves the aliases itself, so that it can choose the browser twins.
const [, ...sharedPlugins] = babelConfig.plugins;

const ownSource = {
  name: 'own-source',
  enforce: 'pre',
  transform: {
    filter: { id: { include: /\.jsx?$/, exclude: /node_modules/ } },
    async handler(source, filename) {
      const { code, map } = await transformAsync(source, {
        filename,
        cwd: import.meta.dirname,
        configFile: false,
        sourceMaps: true,
        plugins: [
          ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
          ...sharedPlugins,
        ],
      });
      return { code, map };
    },
  },
};

// The browser has no native animation driver, and warns when Paper asks for it.
const paperAnimations = {
  name: 'paper-animations',
  transform: {
    filter: { id: /react-native-paper/, code: 'useNativeDriver: true' },
    handler: code =>
      code.replaceAll('useNativeDriver: true', 'useNativeDriver: false'),
  },
};

// A phone holds the whole app. A service worker gives the browser the same copy for when the network goes.
const offlineCopy = VitePWA({
  injectRegister: false,
  manifest: false,
  workbox: {
    globPatterns: ['index.html', 'favicon.svg', 'assets/*'],
    maximumFileSizeToCacheInBytes: 16 * 2 ** 20,
    clientsClaim: true,
    skipWaiting: true,
    // With a network the page itself always comes from the server, so a new build shows at once.
    directoryIndex: null,
    navigateFallback: null,
    runtimeCaching: [
      {
        urlPattern: ({ request, url }) =>
          request.mode === 'navigate' && !url.pathname.startsWith('/stand-in'),
        handler: 'NetworkOnly',
        options: { precacheFallback: { fallbackURL: 'index.html' } },
      },
    ],
  },
});

export default defineConfig(({ mode }) => ({
  root: path.join(import.meta.dirname, 'web'),
  plugins: [ownSource, paperAnimations, offlineCopy],
  define: { global: 'globalThis', __DEV__: mode === 'development' },
  resolve: {
    extensions,
    alias: [
      { find: /^react-native$/, replacement: 'react-native-web' },
      ...Object.entries(aliases.resolve.alias).map(([find, replacement]) => ({
        find,
        replacement,
      })),
    ],
  },
  assetsInclude: ['**/*.tflite'],
  worker: { format: 'es' },
  build: {
    outDir: path.join(import.meta.dirname, '../../dist'),
    emptyOutDir: true,
    reportCompressedSize: false,
  },
}));
