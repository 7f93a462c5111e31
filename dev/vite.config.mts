import { defineConfig } from 'vite';
import { createPdfPlugin } from './server/pdfPlugin.mts';
import { createWorkletsPlugin } from './server/workletsPlugin.mts';

const LOOPBACK_HOST = '127.0.0.1';

// Libraries publish their browser builds as `.web.*` files.
const extensions = [
  ...['.web.mjs', '.web.js', '.web.ts', '.web.tsx'],
  ...['.mjs', '.js', '.ts', '.tsx', '.json'],
];

// React Native libraries publish JSX in `.js` files.
const moduleTypes = { '.js': 'jsx' } as const;

// The worklets plugin is expected to take most of the build time.
const checks = { bundlerTimings: false };

export default defineConfig(({ mode }) => {
  const define = {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode === 'development'),
  };

  return {
    root: import.meta.dirname,
    clearScreen: false,
    define,
    plugins: [createWorkletsPlugin(), createPdfPlugin()],
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    oxc: { jsx: { runtime: 'automatic' } },
    worker: { format: 'es', rolldownOptions: { checks } },
    server: {
      host: LOOPBACK_HOST,
      cors: false,
      // Screens load lazily, and Vite skips its dependency scan when it has a cache.
      warmup: {
        clientFiles: [
          './main.tsx',
          './BrowserApp.tsx',
          './sampleBooks/loadSampleBooks.ts',
          '../src/screens/**/*.tsx',
        ],
      },
    },
    preview: { host: LOOPBACK_HOST },
    optimizeDeps: {
      // The scan must find every dependency: a late one reloads the page.
      entries: ['index.html', '**/*.worker.ts'],
      // It locates its `.wasm` file relative to its own module URL.
      exclude: ['@sqlite.org/sqlite-wasm'],
      rolldownOptions: {
        moduleTypes,
        resolve: { extensions },
        transform: { define, jsx: { runtime: 'automatic' } },
        plugins: [createWorkletsPlugin()],
      },
    },
    build: {
      outDir: '../build/browser',
      emptyOutDir: true,
      reportCompressedSize: false,
      // The build is served on loopback only, where download size is irrelevant.
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {
        moduleTypes,
        checks,
        // Prints only the warnings about the app's own code.
        onLog(level, log, printLog) {
          if (!log.id?.includes('node_modules')) {
            printLog(level, log);
          }
        },
      },
    },
  };
});
