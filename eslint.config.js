import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const APP = [
  'index.js',
  'src/**',
  'web/index.js',
  'dev/{browser,phone}/index.js',
  'dev/overlay/**',
];
const APP_TESTS = ['test/app/**'];

const forbid = (target, from) => ({ target, from });

// Imports run one way, and nothing that ships reaches dev/, test/ or bench/.
const zones = [
  forbid(['./index.js', './src', './web', './server', './rules'], ['./dev', './test', './bench']),
  forbid('./rules', ['./src', './server/src']),
  forbid('./src', './server/src'),
  forbid('./server', './src'),
  forbid('./src/components', ['./src/screens', './src/navigation']),
  forbid('./src/hooks', ['./src/screens', './src/components']),
  forbid('./src/services', ['./src/screens', './src/components', './src/hooks']),
  forbid('./src/stores', ['./src/screens', './src/components', './src/hooks', './src/services']),
  forbid('./src/!(platform)/**', './src/platform/**'),
  forbid('./server/src/*/service.js', './server/src/*/routes.js'),
  forbid('./server/src/*/queries.js', './server/src/*/{routes,service}.js'),
  forbid('./server/src/*/routes.js', './server/src/*/queries.js'),
  forbid('./server/src/core/**', './server/src/!(core)/**'),
];

const NOT_IN_HERMES = 'Hermes lacks this. Use date-fns or expo-crypto.';

export default [
  { ignores: ['**/dist/', '**/.expo/', '.data/', 'test-results/', 'android/', 'ios/'] },
  js.configs.recommended,
  {
    plugins: { import: importPlugin },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'prefer-const': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/named': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
    },
  },
  { ignores: [...APP, 'rules/**'], languageOptions: { globals: globals.node } },
  {
    files: [...APP, ...APP_TESTS],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: {
      globals: { ...globals['shared-node-browser'], FileReader: 'readonly', process: 'readonly' },
    },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: [...APP, 'rules/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'date-fns',
          message: 'Import each function by its own path, or all of them are bundled.',
        },
      ],
      'no-restricted-globals': ['error', { name: 'crypto', message: NOT_IN_HERMES }],
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'RelativeTimeFormat', message: NOT_IN_HERMES },
        { object: 'Intl', property: 'PluralRules', message: NOT_IN_HERMES },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "Property[key.name='fontWeight']",
          message: 'Android drops a custom font that is given a weight. Use a family from `fonts`.',
        },
      ],
    },
  },
  {
    files: ['src/platform/browser/**', 'web/index.js', 'dev/browser/index.js', 'test/e2e/**'],
    languageOptions: { globals: globals.browser },
  },
  { files: APP_TESTS, languageOptions: { globals: globals.jest } },
];
