import js from '@eslint/js';
import imports from 'eslint-plugin-import';
import jest from 'eslint-plugin-jest';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

// Each layer may import those after it, and never those before it.
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'context', 'services', 'stores'];
const SHARED = ['types', 'theme', 'i18n', 'config', 'assets'];
const PRODUCT = [
  './index.js',
  './launch.tsx',
  './App.tsx',
  './src',
  './domain',
  './functions',
  './web',
];
const TESTS = ['**/__tests__/**', 'test/**'];

const inSrc = folders => folders.map(folder => `./src/${folder}`);

const zones = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: inSrc([layer]),
    from: inSrc(LAYERS.slice(0, index + 1)),
  })),
  { target: inSrc([...SHARED, 'native']), from: inSrc(LAYERS) },
  { target: ['./App.tsx', ...inSrc([...LAYERS, ...SHARED])], from: './src/native' },
  { target: './domain', from: ['./src', './functions', './web'] },
  { target: './src', from: ['./functions', './web'] },
  { target: ['./functions', './web'], from: './src' },
  { target: PRODUCT, from: ['./dev', './test'] },
];

export default defineConfig(
  globalIgnores(['android', 'ios', 'vendor', '**/lib', '**/dist', '**/build']),
  js.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { import: imports, 'react-hooks': reactHooks },
    settings: { 'import/resolver': { node: { extensions: ['.js', '.ts', '.tsx'] } } },
    rules: {
      eqeqeq: 'error',
      'import/no-restricted-paths': ['error', { zones }],
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true, allowedNames: ['themedStyles'] },
      ],
    },
  },
  {
    files: ['*.config.js', 'dev/phone/mapboxToken.js'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['index.js', 'launch.tsx', 'App.tsx', 'src/**'],
    rules: { 'no-restricted-globals': ['error', '__DEV__', 'window', 'document'] },
  },
  {
    files: ['domain/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'firebase*', 'node:*'] }] },
  },
  {
    files: TESTS,
    extends: [jest.configs['flat/recommended']],
    rules: {
      'import/no-restricted-paths': 'off',
      '@typescript-eslint/explicit-function-return-type': 'off',
    },
  },
);
