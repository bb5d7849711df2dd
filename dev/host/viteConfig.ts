import path from 'node:path';
import { transformAsync } from '@babel/core';
import type { InlineConfig, Plugin } from 'vite';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const BASE_EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];
const EXTENSIONS = [
  ...BASE_EXTENSIONS.map(extension => `.web${extension}`),
  ...BASE_EXTENSIONS,
  '.json',
];
/** React Native libraries publish JSX in `.js` files. */
const MODULE_TYPES = { '.js': 'jsx' } as const;

/** A swipe row's buttons stay disabled unless its worklets are compiled, as Metro does. */
const workletsPlugin: Plugin = {
  name: 'swipeable-worklets',
  transform: {
    filter: {
      id: /react-native-gesture-handler\/.*ReanimatedSwipeable.*\.js$/,
    },
    async handler(source, filename) {
      const result = await transformAsync(source, {
        filename,
        cwd: PROJECT_DIRECTORY,
        babelrc: false,
        configFile: false,
        parserOpts: { plugins: ['jsx'] },
        plugins: ['react-native-worklets/plugin'],
      });
      return { code: result?.code ?? source, map: null };
    },
  },
};

export function createViteConfig(
  buildDirectory: string,
  isProduction: boolean,
  hostPlugin: Plugin,
): InlineConfig {
  return {
    configFile: false,
    root: path.join(PROJECT_DIRECTORY, 'dev'),
    cacheDir: path.join(buildDirectory, 'dependencies'),
    logLevel: 'warn',
    plugins: [workletsPlugin, hostPlugin],
    define: { __DEV__: String(!isProduction), global: 'globalThis' },
    oxc: { jsx: { runtime: 'automatic' } },
    resolve: {
      alias: [{ find: /^react-native$/, replacement: 'react-native-web' }],
      extensions: EXTENSIONS,
    },
    optimizeDeps: {
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        moduleTypes: MODULE_TYPES,
        plugins: [workletsPlugin],
      },
    },
    build: {
      outDir: path.join(buildDirectory, 'bundle'),
      emptyOutDir: true,
      sourcemap: true,
      chunkSizeWarningLimit: Infinity,
      reportCompressedSize: false,
      rolldownOptions: {
        moduleTypes: MODULE_TYPES,
        // The libraries' "use client" matters only to server components.
        checks: { moduleLevelDirective: false },
      },
    },
  };
}
