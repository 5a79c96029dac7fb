const NATIVE_MODULES = [
  '@bam.tech/react-native-image-resizer',
  '@invertase/react-native-apple-authentication',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  'react-native-image-picker',
  'react-native-keychain',
];
const NATIVE_MESSAGE = 'Use it through a service in src/services/native/.';

const DEV_IMPORTS = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Release code must not import development code.',
};
const ICON_BARREL = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>: the barrel adds 2 MB.',
};

// Node and Chromium have these and Hermes does not, so no test would notice their use.
const HERMES_MESSAGE = 'Hermes does not have it.';
const MISSING_GLOBALS = [
  'crypto',
  'document',
  'localStorage',
  'location',
  'navigator',
  'structuredClone',
  'window',
  'Buffer',
  'TextDecoder',
];
const MISSING_STATICS = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  Promise: ['withResolvers'],
};
const MISSING_METHODS = [
  'formatRange',
  'formatToParts',
  'isWellFormed',
  'throwIfAborted',
  'toSorted',
  'toWellFormed',
];

function restrictImports(paths) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths, patterns: [DEV_IMPORTS] },
    ],
  };
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['@typescript-eslint'],
  ignorePatterns: ['/build/', '/server/', '/src/api/schema.d.ts'],
  rules: {
    'sort-imports': [
      'error',
      { ignoreCase: true, ignoreDeclarationSort: true },
    ],
  },
  overrides: [
    {
      files: ['src/**', './index.js'],
      excludedFiles: ['*.test.*'],
      rules: {
        ...restrictImports([
          ICON_BARREL,
          ...NATIVE_MODULES.map(name => ({ name, message: NATIVE_MESSAGE })),
          {
            name: 'react-native',
            importNames: ['Linking', 'Share'],
            message: NATIVE_MESSAGE,
          },
        ]),
        'no-restricted-globals': [
          'error',
          { name: '__DEV__', message: 'Pass the difference in as a service.' },
          ...MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
        ],
        'no-restricted-properties': [
          'error',
          ...Object.entries(MISSING_STATICS).flatMap(([object, properties]) =>
            properties.map(property => ({
              object,
              property,
              message: HERMES_MESSAGE,
            })),
          ),
          ...MISSING_METHODS.map(property => ({
            property,
            message: HERMES_MESSAGE,
          })),
        ],
      },
    },
    {
      files: ['src/services/native/**'],
      excludedFiles: ['*.test.*'],
      rules: restrictImports([ICON_BARREL]),
    },
    { files: ['test/**'], env: { jest: true } },
    {
      files: ['*.mjs'],
      env: { node: true, es2022: true },
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module' },
    },
  ],
};
