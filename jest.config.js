const ESM_ONLY_PACKAGES = [
  'uuid',
  'uqr',
  'htmlparser2',
  'domhandler',
  'domutils',
  'domelementtype',
  'dom-serializer',
  'entities',
  '@exodus/bytes',
];

const NATIVE_ADAPTERS = '<rootDir>/src/services/device/native/';

function getTransformIgnorePattern(transformedPackages) {
  return `node_modules/(?!(.*/node_modules/)?(${transformedPackages.join('|')})/)`;
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testEnvironment: 'node',
      roots: ['src', 'test', 'dev', 'scripts'].map(name => `<rootDir>/${name}`),
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: [NATIVE_ADAPTERS],
      transform: {
        '\\.m?[jt]s$': [
          'babel-jest',
          {
            configFile: false,
            presets: [
              ['@babel/preset-env', { targets: { node: 'current' } }],
              '@babel/preset-typescript',
            ],
          },
        ],
      },
      transformIgnorePatterns: [getTransformIgnorePattern(ESM_ONLY_PACKAGES)],
    },
    {
      displayName: 'native',
      preset: '@react-native/jest-preset',
      testMatch: [`${NATIVE_ADAPTERS}**/*.test.{ts,tsx}`],
      transform: {
        '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer',
      },
      resolver: 'react-native-reanimated/jest/resolver',
      // Metro follows this package's "react-native" field, and Jest does not.
      moduleNameMapper: {
        '^react-native-pdf-renderer$': 'react-native-pdf-renderer/src',
      },
      // The tests run each library's own JavaScript over a fake native module.
      transformIgnorePatterns: [
        getTransformIgnorePattern([
          ...ESM_ONLY_PACKAGES,
          '(@[^/]+/)?[^/]*react-native[^/]*',
          '@gorhom',
          '@op-engineering',
          '@react-navigation',
          '@shopify',
          'victory-[^/]+',
        ]),
      ],
    },
  ],
};
