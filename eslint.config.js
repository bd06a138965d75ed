const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

const forbid = (message, ...group) => ({ group, message });
const layers = (...names) => names.flatMap((name) => [`**/${name}`, `**/${name}/**`]);

const noTooling = forbid('The app never imports its tooling.', ...layers('dev', 'test', 'bench'));
const noServer = forbid('The app shares only src/contract with the server.', ...layers('backend'), 'node:*');
const noAdapters = forbid('Entry points hand services in.', ...layers('services/device', 'services/http'));
const noReact = forbid('Rules run without React or Expo.', 'react', 'react-native*', 'expo*', '@react-*');
const noVictory = forbid('Use components/charts.', 'victory*');
const inwardOnly = (...names) => forbid('Imports point inward.', ...layers(...names));

const heavyRoots = ['@expo/vector-icons', '@expo-google-fonts/inter'].map((name) => ({
  name,
  message: 'Import by subpath: the root ships everything.',
}));

const layer = (files, ...patterns) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { paths: heavyRoots, patterns: [noTooling, ...patterns] }] },
});
const appLayer = (folder, ...patterns) => layer([`src/frontend/${folder}/**`], noServer, ...patterns);

const notInHermes = 'Missing in Hermes, the engine on phones.';
const missingIntl = ['PluralRules', 'RelativeTimeFormat', 'Segmenter', 'ListFormat', 'DisplayNames'];
const phoneProperties = [
  ...['toSorted', 'formatToParts'].map((property) => ({ property, message: notInHermes })),
  ...['Object', 'Map'].map((object) => ({ object, property: 'groupBy', message: notInHermes })),
  ...missingIntl.map((property) => ({ object: 'Intl', property, message: notInHermes })),
  { object: 'Alert', property: 'alert', message: 'Use a sheet.' },
];
const phoneSyntax = [
  { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: 'Missing in Hermes on iOS.' },
];
const comesWithTheAction = "Take the time and ids from the action's stamp.";

module.exports = defineConfig([
  { ignores: ['**/dist/**', '**/.expo/**', 'test-results/**', 'screenshots/**'] },
  expo,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescript.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // tsc checks these, and far sooner.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: ['test/native/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['{src,dev,bench}/**/*.{ts,tsx}', 'App.tsx', 'index.ts'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['src/{frontend,contract}/**', 'App.tsx', 'index.ts'],
    rules: {
      'no-restricted-properties': ['error', ...phoneProperties],
      'no-restricted-syntax': ['error', ...phoneSyntax],
      'no-restricted-globals': [
        'error',
        ...['window', 'document', 'navigator', 'location', 'localStorage', 'indexedDB', 'crypto'],
      ],
    },
  },
  {
    files: ['src/frontend/{domain,application}/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...phoneProperties,
        { object: 'Date', property: 'now', message: comesWithTheAction },
        { object: 'Math', property: 'random', message: comesWithTheAction },
      ],
      'no-restricted-syntax': [
        'error',
        ...phoneSyntax,
        { selector: 'NewExpression[callee.name="Date"][arguments.length=0]', message: comesWithTheAction },
      ],
    },
  },
  layer(['App.tsx'], noAdapters),
  layer(['index.ts']),
  layer(['src/contract/**'], noReact, inwardOnly('frontend', 'backend')),
  layer(['src/backend/**'], noReact, inwardOnly('frontend')),
  appLayer('{screens,navigation,i18n,theme}', noAdapters, noVictory),
  appLayer('services', inwardOnly('application', 'components', 'hooks', 'screens')),
  appLayer(
    'domain',
    noReact,
    inwardOnly('application', 'services', 'components', 'hooks', 'screens', 'i18n'),
  ),
  appLayer('application', noReact, noAdapters, inwardOnly('components', 'hooks', 'screens')),
  appLayer('hooks', noAdapters, noVictory, inwardOnly('screens')),
  appLayer('components', noAdapters, noVictory, inwardOnly('application', 'hooks', 'screens')),
  appLayer('components/charts', noAdapters, inwardOnly('application', 'hooks', 'screens')),
]);
