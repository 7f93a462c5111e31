import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

// Imports point down this list only. Directories in one row may use each other.
const LAYERS = [
  ['dev', 'test', 'scripts'],
  ['src/app'],
  ['src/screens'],
  ['src/components'],
  ['src/state'],
  ['src/services'],
  ['src/theme', 'src/i18n', 'src/assets'],
  ['src/domain'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports point down the layers listed in docs/architecture.md.',
}));

// Tests run on Node and Chromium, so only these lists catch what a phone lacks.

const PHONE_ONLY_PACKAGES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/*',
    '@op-engineering/*',
    '@react-native-async-storage/*',
    '@react-native-community/datetimepicker',
    '@react-native-documents/*',
    '@react-native-firebase/*',
    'react-native-background-fetch',
    'react-native-get-random-values',
    'react-native-html-to-pdf',
    'react-native-image-picker',
    'react-native-localize',
    'react-native-pdf-renderer',
    'react-native-share',
  ],
  message: 'Use DeviceServices. Only src/services/device/native imports this.',
};

const NODE_AND_BROWSER_PACKAGES = {
  regex:
    '^(node:.*|react-dom.*|react-native-web.*|styled-components|better-sqlite3)$',
  message: 'This module is for Node or a browser, and does not run on a phone.',
  allowTypeImports: true,
};

const UNAVAILABLE_GLOBALS = [
  'Blob',
  'Buffer',
  'document',
  'DOMParser',
  'FileReader',
  'FinalizationRegistry',
  'indexedDB',
  'localStorage',
  'location',
  'navigator',
  'process',
  'ReadableStream',
  'sessionStorage',
  'structuredClone',
  'window',
].map(name => ({
  name,
  message: 'It is missing or incomplete in React Native.',
}));

// `*` stands for any object.
const UNAVAILABLE_PROPERTIES = [
  '*.encodeInto',
  '*.formatRange',
  '*.formatRangeToParts',
  '*.formatToParts',
  '*.isWellFormed',
  '*.throwIfAborted',
  '*.toSorted',
  '*.toWellFormed',
  'Array.fromAsync',
  'crypto.randomUUID',
  'crypto.subtle',
  'Intl.DisplayNames',
  'Intl.DurationFormat',
  'Intl.ListFormat',
  'Intl.Locale',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Intl.supportedValuesOf',
  'Iterator.from',
  'Map.groupBy',
  'Object.groupBy',
  'Promise.try',
  'RegExp.escape',
  'Uint8Array.fromBase64',
  'URL.canParse',
].map(name => {
  const [object, property] = name.split('.');
  return {
    ...(object !== '*' && { object }),
    property,
    message: 'Hermes lacks it on at least one platform.',
  };
});

const UNAVAILABLE_NUMBER_FORMAT_OPTIONS = [
  'Property[key.name="signDisplay"]',
  'Property[key.name="notation"][value.value="compact"]',
].map(selector => ({
  selector,
  message: 'Hermes on iOS lacks this Intl.NumberFormat option.',
}));

const TEXT_PROP =
  '/^(aria-label|hint|message|placeholder|subtitle|title|description|label|accessibilityHint|.+(Label|Message))$/';

const UNTRANSLATED_TEXT = [
  'JSXText[value=/[A-Za-z]/]',
  'JSXElement > JSXExpressionContainer > Literal[value=/[A-Za-z]/]',
  `JSXAttribute[name.name=${TEXT_PROP}] > Literal[value=/[A-Za-z]/]`,
].map(selector => ({
  selector,
  message: 'Put text for the owner in src/i18n/en, and read it with t().',
}));

export default defineConfig(
  { ignores: ['android', 'ios', 'build', 'test-results', 'playwright-report'] },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.js', '.json'] }),
      ],
    },
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { fixStyle: 'inline-type-imports', disallowTypeAnnotations: false },
      ],
      '@typescript-eslint/no-import-type-side-effects': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true },
      ],
      'import-x/no-restricted-paths': ['error', { zones: layerZones }],
      'import-x/no-duplicates': ['error', { 'prefer-inline': true }],
      'import-x/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true } },
      ],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['src/**'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'no-restricted-globals': ['error', ...UNAVAILABLE_GLOBALS],
      'no-restricted-properties': ['error', ...UNAVAILABLE_PROPERTIES],
      'no-restricted-syntax': [
        'error',
        ...UNAVAILABLE_NUMBER_FORMAT_OPTIONS,
        ...UNTRANSLATED_TEXT,
      ],
      'no-restricted-imports': [
        'error',
        { patterns: [NODE_AND_BROWSER_PACKAGES, PHONE_ONLY_PACKAGES] },
      ],
    },
  },
  {
    files: ['src/services/device/native/**'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [NODE_AND_BROWSER_PACKAGES] },
      ],
    },
  },
  {
    // tsc excludes the tests, so only this rule finds an undefined name in them.
    files: ['test/**/*.ts', '**/*.test.{ts,tsx}'],
    languageOptions: { globals: { ...globals.jest, ...globals.browser } },
    rules: { 'no-undef': 'error' },
  },
  {
    // Unit tests sit beside their code and use the helpers in test/.
    files: ['src/**/*.test.{ts,tsx}'],
    rules: { 'import-x/no-restricted-paths': 'off' },
  },
  {
    files: [
      '**/*.js',
      '**/*.cjs',
      '**/*.test.{ts,tsx}',
      'test/nativeModules/**',
    ],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
);
