const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each layer imports only the layers after it. */
const LAYERS = ['app', 'components', 'hooks', 'store', 'services', 'utils'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
}));

module.exports = defineConfig([
  globalIgnores([
    'server',
    '**/dist',
    '**/.expo',
    'playwright-report',
    'src/services/api/generated.ts',
  ]),
  expoConfig,
  { settings: { 'import/resolver': { typescript: true } } },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/ban-ts-comment': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'max-lines': ['error', 300],
      // tsc checks these.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.{ts,tsx}'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['./src', './index.tsx'], from: ['./dev', './test', './e2e', './server'] },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'date-fns',
          message: "Import 'date-fns/<function>': Metro bundles the whole index.",
        },
        { name: '@expo/vector-icons', message: 'Use Icon: this index bundles every icon font.' },
        {
          name: 'react-native',
          importNames: ['Modal', 'Alert'],
          message: 'Use BottomSheet or showDialog: iOS cannot present two sibling modals.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.tsx'],
    ignores: ['**/*.test.tsx'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colours belong in src/constants/theme.ts.',
        },
        {
          selector: 'JSXText[value=/[A-Za-z]/]',
          message: 'User-visible text belongs in src/locales.',
        },
      ],
    },
  },
  // Playwright fixtures take a destructured object and a `use` callback that is not React's.
  {
    files: ['e2e/**', 'bench/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
