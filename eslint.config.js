const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig } = require('eslint/config');

module.exports = defineConfig([
  { ignores: ['android', 'ios', 'artifacts', 'server', '**/.expo', 'src/api/generated.ts'] },
  expoConfig,
  prettierConfig,
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc reports these faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '{@,@assets,@test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e'] },
            {
              target: './src/utils',
              from: ['./src/screens', './src/components', './src/hooks', './src/store', './src/sync'],
            },
            {
              target: ['./src/api', './src/components', './src/services', './src/store', './src/sync'],
              from: './src/screens',
            },
            { target: ['./src/screens', './src/components'], from: './src/services/native' },
          ],
        },
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message: 'Import from lucide-react-native/icons/<name>: the barrel adds 1.8 MB to the bundle.',
          allowTypeImports: true,
        },
        { name: 'date-fns', message: 'Import from date-fns/<function>: Metro bundles the whole barrel.' },
      ],
    },
  },
]);
