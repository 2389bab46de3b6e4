const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');

const testFiles = ['**/*.test.{ts,tsx}', 'e2e/**'];

const textProps = [
  'alt',
  'aria-label',
  'confirmLabel',
  'description',
  'hint',
  'label',
  'message',
  'placeholder',
  'submitLabel',
  'title',
];
const textPropPattern = `/^(${textProps.join('|')})$/`;
const wordLiteral = 'Literal[value=/[a-z]/i][value=type(string)]';

// What i18next/no-literal-string lets through: a lowercase word, and text outside JSX.
const untranslatedTextSelectors = [
  'JSXText[value=/[a-z]/i]',
  `JSXElement > JSXExpressionContainer > ${wordLiteral}`,
  `JSXElement > JSXExpressionContainer > :matches(ConditionalExpression, LogicalExpression) > ${wordLiteral}`,
  'JSXElement > JSXExpressionContainer > TemplateLiteral > TemplateElement[value.cooked=/[a-z]/i]',
  `JSXAttribute[name.name=${textPropPattern}] > ${wordLiteral}`,
  `CallExpression > ObjectExpression > Property[key.name=${textPropPattern}] > ${wordLiteral}`,
  `CallExpression[callee.name=/^show(Toast|Menu)$/] > ${wordLiteral}:first-child`,
];

// Node has these, so no test would fail on them.
const staticMembersMissingInHermes = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
};
const methodsMissingInHermes = ['formatRange', 'formatRangeToParts', 'toSorted'];
const globalsMissingInHermes = [
  'Atomics',
  'crypto',
  'SharedArrayBuffer',
  'Temporal',
  'WebAssembly',
];
const hermesMessage = 'Hermes, the JavaScript engine on phones, may not implement it.';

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
          'jsx-attributes': { include: textProps },
          // An identifier, such as a color or an icon name, or text with no letters.
          words: { exclude: [/^[a-z][\w-]*$/, /^[^\p{L}]+$/u] },
          callees: { exclude: ['.*'] },
          'object-properties': { include: ['label', 'title', 'message'] },
        },
      ],
      'no-restricted-syntax': [
        'error',
        ...untranslatedTextSelectors.map((selector) => ({
          selector,
          message: 'Translate this text with t().',
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...Object.entries(staticMembersMissingInHermes).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message: hermesMessage })),
        ),
        ...methodsMissingInHermes.map((property) => ({ property, message: hermesMessage })),
      ],
      'no-restricted-globals': [
        'error',
        ...globalsMissingInHermes.map((name) => ({ name, message: hermesMessage })),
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
