const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.spec.ts'];

/** Directories of mobile/src, from the top layer down. A layer imports only itself and lower ones. */
const LAYERS = [
  ['screens'],
  ['components', 'hooks', 'store'],
  ['services', 'catalog', 'guides', 'tax-calendar', 'calculators', 'design-system'],
  ['rate-pack', 'formatting', 'i18n', 'api'],
];

const toSourcePath = (directory) => `./mobile/src/${directory}`;

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(toSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(toSourcePath),
  message: 'A lower layer must not import a higher one. See docs/architecture.md.',
}));

const releaseZone = {
  target: './mobile',
  from: ['./dev', './e2e'],
  message: 'The app must build with dev/ and e2e/ deleted.',
};

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/.venv/',
    '**/dist/',
    'mobile/android/',
    'mobile/ios/',
    'mobile/src/api/',
    'server/**/*.min.js',
    'test-results/',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommended],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      // tsc checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['*.js', 'mobile/*.js', 'dev/**/*.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, releaseZone] },
      ],
      'no-restricted-globals': [
        'error',
        { name: 'Intl', message: 'Hermes lacks parts of Intl. Use src/formatting.' },
      ],
      'no-restricted-properties': [
        'error',
        ...['toLocaleString', 'toLocaleDateString', 'toLocaleTimeString'].map((property) => ({
          property,
          message: 'The output depends on the device locale. Use src/formatting.',
        })),
      ],
      'no-restricted-imports': [
        'error',
        ...['date-fns', '@expo/vector-icons', '@expo-google-fonts/inter'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Import by subpath: Metro bundles everything that the package index exports.',
        })),
      ],
    },
  },
  {
    files: ['mobile/src/{calculators,rate-pack,formatting}/**/*.ts'],
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@react|@expo|@reduxjs)|/(store|services|design-system)(/|$)',
              message: 'This directory is pure TypeScript and also runs under Node.',
            },
          ],
        },
      ],
    },
  },
  {
    // These files run under Node, where nothing inlines process.env.
    files: ['dev/**/*.ts', 'e2e/**/*.ts'],
    ignores: ['dev/preview/**'],
    rules: { 'expo/no-dynamic-env-var': 'off', 'expo/no-env-var-destructuring': 'off' },
  },
  {
    files: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': 'off' },
  },
  {
    // Playwright names a fixture's callback `use` and reads its dependencies from an object pattern.
    files: ['e2e/**/*.ts'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);
