const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');

const testFiles = ['**/*.test.{ts,tsx}', 'e2e/**'];

module.exports = defineConfig([
  globalIgnores([
    '**/generated/',
    '**/dist/',
    '**/.expo/',
    '.data/',
    'screenshots/',
    'apps/server/',
  ]),
  expoConfig,
  {
    // TypeScript checks these, far more quickly.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}'],
    ignores: testFiles,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['label', 'title', 'message', 'hint', 'placeholder', 'aria-label'],
          },
          // An identifier, such as a color or an icon name, or text with no letters.
          words: { exclude: [/^[a-z][\w-]*$/, /^[^\p{L}]+$/u] },
          callees: { exclude: ['.*'] },
          'object-properties': { include: ['label', 'title', 'message'] },
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'date-fns', message: 'Import by subpath to keep the bundle small.' },
            { name: '@expo/vector-icons', message: 'Use @/components/Icon.' },
            {
              name: 'react-native',
              importNames: ['Text', 'Alert'],
              message: 'Use @/components/Text or @/components/ActionSheet.',
            },
          ],
          patterns: [
            {
              group: ['**/dev/**', '**/e2e/**'],
              message: 'The app must build without dev/ and e2e/.',
            },
          ],
        },
      ],
    },
  },
]);
