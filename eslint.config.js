const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'services',
  'theme',
  'types',
];
const APP = ['src/**', 'App.tsx', 'index.ts'];
const TESTS = ['**/__tests__/**'];

const upwardImports = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((above) => `src/${above}`),
  message: `Imports point down: ${LAYERS.join(' > ')}.`,
}));

const BANNED_IMPORTS = [
  {
    name: 'lucide-react-native',
    message: 'Import lucide-react-native/icons/<name>.',
    allowTypeImports: true,
  },
  { name: 'date-fns', message: 'Import date-fns/<function>.' },
  { name: 'zod', message: 'Import zod/v3, which is a fifth of the size.' },
  { name: '@expo-google-fonts/lexend', message: 'Import one weight, or all nine are bundled.' },
  { name: 'react-native', importNames: ['Alert'], message: 'Use the themed dialog.' },
];
const SQLITE = { regex: '^expo-sqlite', message: 'Only services/database touches SQLite.' };
const REACT = { regex: '^(@?react|@?expo|zustand)', message: 'services/maths knows no React.' };
const banImports = (...patterns) => ({
  'no-restricted-imports': ['error', { paths: BANNED_IMPORTS, patterns }],
});

const HERMES_GAPS = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
].map((gap) => ({ ...gap, message: 'Hermes, the engine on phones, lacks it.' }));

const COLOUR = '/^#([\\da-f]{3,4}|[\\da-f]{6}|[\\da-f]{8})$|\\b(rgb|hsl)a?\\(/i';
const COLOUR_KEY = '/([cC]olor|^fill|^stroke)$/';
const COLOUR_NAME = '/^(black|white|gr[ae]y|red|green|blue|yellow|orange|purple|pink)$/';
const COLOUR_LITERALS = [
  `Literal[value=${COLOUR}]`,
  `TemplateElement[value.raw=${COLOUR}]`,
  `Property[key.name=/[cC]olor$/] > Literal[value=${COLOUR_NAME}]`,
  `JSXAttribute[name.name=${COLOUR_KEY}] > Literal[value=${COLOUR_NAME}]`,
].map((selector) => ({ selector, message: 'Colours come from src/theme.' }));

module.exports = defineConfig([
  globalIgnores(['.cache', '.expo', 'android', 'assets', 'dist', 'ios']),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: 'tsconfig.json' } } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // tsc checks imported names, and these rules would parse every library to do it again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.ts', '**/*.tsx'], rules: { '@typescript-eslint/no-explicit-any': 'error' } },
  { files: ['**/*.js', '**/*.mjs'], languageOptions: { globals: globals.node } },
  {
    files: APP,
    ignores: TESTS,
    rules: {
      ...banImports(SQLITE),
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            ...upwardImports,
            {
              target: ['src', 'App.tsx', 'index.ts'],
              from: ['scripts', 'content', 'bench', 'e2e', 'src/__tests__'],
              message: 'The app reads only what the content compiler writes.',
            },
          ],
        },
      ],
      'no-restricted-properties': ['error', ...HERMES_GAPS],
      'no-eval': 'error',
      'no-implied-eval': 'error',
      'no-new-func': 'error',
    },
  },
  { files: ['src/services/database/**'], rules: banImports() },
  { files: ['src/services/maths/**'], rules: banImports(SQLITE, REACT) },
  {
    files: APP,
    ignores: [...TESTS, 'src/theme/**'],
    rules: { 'no-restricted-syntax': ['error', ...COLOUR_LITERALS] },
  },
]);
