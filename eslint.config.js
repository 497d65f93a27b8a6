const reactNativeConfig = require('@react-native/eslint-config/flat');
const typescriptEslint = require('typescript-eslint');

const NETWORK_GLOBALS = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'EventSource',
  'navigator',
];
const GLOBALS_MISSING_IN_HERMES = [
  'TextDecoder',
  'structuredClone',
  'crypto',
  'Buffer',
];
const INDEX_MODULES = [
  'date-fns',
  'es-toolkit',
  'es-toolkit/array',
  'es-toolkit/function',
  'es-toolkit/math',
  'es-toolkit/object',
  'es-toolkit/predicate',
  'es-toolkit/promise',
  'es-toolkit/string',
  'lucide-react-native',
];
const NETWORK_MESSAGE = 'Production code must not use the network.';

module.exports = typescriptEslint.config(
  {ignores: ['android/', 'ios/', 'build/', 'vendor/']},
  ...reactNativeConfig,
  {rules: {'no-void': ['error', {allowAsStatement: true}]}},
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-misused-promises': [
        'error',
        {checksVoidReturn: {attributes: false, properties: false}},
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        {considerDefaultExhaustiveForUnions: true},
      ],
    },
  },
  {
    // Fakes and mocks implement asynchronous interfaces synchronously.
    files: ['dev/**', 'test/**', '**/*.test.*'],
    rules: {'@typescript-eslint/require-await': 'off'},
  },
  {
    name: 'production code',
    ignores: ['dev/**', 'test/**', '**/*.test.*', '*.config.*'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map(name => ({name, message: NETWORK_MESSAGE})),
        ...GLOBALS_MISSING_IN_HERMES.map(name => ({
          name,
          message: 'Hermes does not define it.',
        })),
        {name: '__DEV__', message: 'Pass a fake from dev/ instead.'},
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_GLOBALS.map(property => ({
          property,
          message: NETWORK_MESSAGE,
        })),
      ],
      'no-restricted-imports': [
        'error',
        {
          name: '@dr.pogodin/react-native-fs',
          importNames: ['downloadFile', 'uploadFiles'],
          message: NETWORK_MESSAGE,
        },
        {
          name: 'react-native',
          importNames: ['Networking'],
          message: NETWORK_MESSAGE,
        },
        ...INDEX_MODULES.map(name => ({
          name,
          allowTypeImports: true,
          message: 'Import a subpath: Metro bundles the whole entry module.',
        })),
      ],
    },
  },
);
