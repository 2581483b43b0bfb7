const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const globals = require('globals');

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'art/', 'test-results/'] },
  expo,
  {
    // tsc and dependency-cruiser already follow imports, and do it far faster.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['{core,app,server,scripts}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      'no-restricted-imports': [
        'error',
        {
          name: 'react',
          importNames: ['useEffectEvent'],
          message: 'React 19.2 never updates it inside memo(). Use useLatest.',
        },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}', 'tests/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['app/src/**/*.tsx', 'app/src/**/use*.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ":function :function MemberExpression[computed=false] > TSNonNullExpression.object > :matches(Identifier, MemberExpression[computed=false][property.name!='current'])",
          message:
            'The React Compiler reads this while rendering, when it may be missing. Check it instead.',
        },
      ],
    },
  },
  { files: ['app/public/sw.js'], languageOptions: { globals: globals.serviceworker } },
  {
    files: ['e2e/**', 'bench/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  { files: ['tests/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
