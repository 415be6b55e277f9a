const fs = require('node:fs');
const path = require('node:path');

const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** A layer imports only from the layers after it. */
const LAYERS = [
  ['app'],
  ['screens'],
  ['components'],
  ['sync'],
  ['store'],
  ['api'],
  ['services', 'catalog'],
  ['domain', 'constants'],
];

const layerZones = LAYERS.slice(1).flatMap((layer, index) =>
  layer.map((name) => ({
    target: `./src/${name}`,
    from: LAYERS.slice(0, index + 1)
      .flat()
      .map((higherName) => `./src/${higherName}`),
  })),
);

const screenZones = fs.readdirSync(path.join(__dirname, 'src/screens')).map((name) => ({
  target: `./src/screens/${name}`,
  from: './src/screens',
  except: [`./${name}`],
}));

const releaseZone = {
  target: ['./src', './index.tsx'],
  from: ['./dev', './test', './e2e', './scripts'],
};

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

module.exports = defineConfig([
  {
    ignores: [
      'server/',
      'output/',
      '**/dist/',
      '**/.expo/',
      '**/*.generated.ts',
      'src/api/schema.d.ts',
    ],
  },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // TypeScript checks imports, and much faster.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@{,dev,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/constants/theme.ts'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...screenZones, releaseZone] },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Take colors from constants/theme.ts.',
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@react-native*'] }],
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Pass the time in.' },
      ],
    },
  },
]);
