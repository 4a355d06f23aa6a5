const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

module.exports = defineConfig([
  globalIgnores([
    '**/dist',
    '**/.expo',
    'dev/public',
    'server',
    'playwright-report',
    'test-results',
  ]),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './index.ts'], from: './dev' },
            { target: './src/components', from: './src/app' },
            { target: './src/services', from: ['./src/app', './src/components'] },
          ],
        },
      ],
    },
  },
  { files: ['dev/index.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);
