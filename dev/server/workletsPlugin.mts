import { transformAsync } from '@babel/core';
import type { Plugin } from 'vite';

const SOURCE_FILE = /\.[jt]sx?$/;

// Pre-bundled dependencies were transformed while they were bundled.
const PREBUNDLED_FILE = /node_modules\/\.vite\//;

// The directive, and the calls whose callbacks Babel converts without one.
const WORKLET_CODE = [
  /['"]worklet['"]/,
  /\b(useAnimated\w+|useDerivedValue|useFrameCallback)\s*[(<]/,
  /\b(with(Timing|Spring|Decay|Repeat|Callback)|(run|schedule)OnUI\w*)\s*[(<]/,
  /\bGesture\.[A-Z]/,
];

/** Runs the worklets Babel plugin, which is slow, only on files that need it. */
export function createWorkletsPlugin(): Plugin {
  return {
    name: 'sumleaf:worklets',
    transform: {
      filter: {
        id: { include: SOURCE_FILE, exclude: PREBUNDLED_FILE },
        code: WORKLET_CODE,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          sourceMaps: true,
          parserOpts: {
            plugins: filename.endsWith('.ts')
              ? ['typescript']
              : ['jsx', 'typescript'],
          },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code: result?.code ?? code, map: result?.map };
      },
    },
  };
}
