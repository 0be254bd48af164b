import eslint from '@eslint/js';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import { defineConfig } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

export default defineConfig({ ignores: ['dist'] }, eslint.configs.recommended, {
  files: ['**/*.ts'],
  extends: [typescriptEslint.configs.strictTypeChecked],
  plugins: { 'import-x': importX },
  languageOptions: { parserOptions: { projectService: true } },
  settings: {
    'import-x/extensions': ['.ts'],
    'import-x/parsers': { '@typescript-eslint/parser': ['.ts'] },
    'import-x/resolver-next': [createTypeScriptImportResolver()],
  },
  rules: {
    '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
    '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    'import-x/no-cycle': ['error', { ignoreExternal: true }],
    'import-x/no-restricted-paths': [
      'error',
      {
        zones: [
          { target: './src', from: ['./dev', './test', './bench', './scripts'] },
          { target: './src/modules/**/*.service.ts', from: './src/modules/**/*.router.ts' },
          { target: './src/db', from: ['./src/modules', './src/plugins', './src/socket'] },
        ],
      },
    ],
  },
});
