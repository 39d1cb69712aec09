import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}', '*.config.{ts,mts}'];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.cache/',
    '**/test-results/',
    '**/*.generated.ts',
    '*/src/locales/catalogs/',
  ]),
  js.configs.recommended,
  { files: ['app/**', 'web/**', '**/*.tsx'], extends: [expo] },
  {
    files: ['**/*.{ts,mts,tsx}'],
    extends: [typescript.configs.strict, typescript.configs.stylistic],
    rules: {
      // A valibot schema and its inferred type share one name.
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.strictTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  { files: ['**/*.{js,cjs}'], languageOptions: { sourceType: 'commonjs' } },
  { rules: { curly: ['error', 'multi-line'], eqeqeq: 'error', 'no-nested-ternary': 'error' } },
);
