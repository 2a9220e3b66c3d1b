const js = require('@eslint/js');
const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');
const typescript = require('typescript-eslint');

const tests = ['**/*.{spec,test}.{ts,tsx}', '**/{test,tests,e2e}/**'];

module.exports = defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '.data/',
    '**/generated/',
    'test-results/',
  ]),
  js.configs.recommended,
  {
    files: ['frontend/**/*.{ts,tsx}'],
    extends: [expo],
    // tsc and dependency-cruiser already resolve every import.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescript.configs.recommended],
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'Identifier[name="forwardRef"][parent.parent.source.value="@nestjs/common"]',
          message: 'Modules import one way; register a listener instead.',
        },
      ],
    },
  },
  {
    files: tests,
    rules: {
      '@typescript-eslint/explicit-function-return-type': 'off',
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
);
