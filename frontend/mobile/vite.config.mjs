import path from 'node:path';
import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';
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

export default defineConfig(({ mode }) => ({
  root: path.join(import.meta.dirname, 'web'),
  plugins: [ownSource],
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
