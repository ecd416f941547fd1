import js from '@eslint/js'
import reactHooks from 'eslint-plugin-react-hooks'
import { defineConfig, globalIgnores } from 'eslint/config'
import globals from 'globals'
import tseslint from 'typescript-eslint'

const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  '**/*.spec.ts',
  'test/{support,rules,functions,faults,e2e,phone,bench}/**',
]

const NO_TOOLING = {
  regex: '^(\\.\\./)+(dev|test)/|^@keyday/dev',
  message: 'Shipped code must not import dev/ or test/.',
}
const NO_FIREBASE = {
  group: ['firebase', 'firebase/*'],
  allowTypeImports: true,
  message: 'Only src/data and src/auth import Firebase.',
}
const NO_FRAMEWORK = {
  group: ['react', 'react-native*', 'expo*', 'firebase*', '**/apps/**'],
  message: 'Packages contain pure logic only.',
}

function forbidLayers(...layers) {
  return {
    regex: `^(\\.\\./)+(src/)?(${layers.join('|')})(/|$)`,
    message: 'Imports point from routes to features to lower layers.',
  }
}

function restrictImports(files, ...patterns) {
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { patterns: [NO_TOOLING, ...patterns] },
      ],
    },
  }
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/expo-env.d.ts', 'dev/.state', 'test/output']),
  js.configs.recommended,
  tseslint.configs.recommended,
  { files: ['**/*.{js,cjs}'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    languageOptions: {
      parserOptions: { project: './tsconfig.eslint.json', tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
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
  { files: ['apps/mobile/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  restrictImports('packages/**/*.ts', NO_FRAMEWORK),
  restrictImports('apps/**/*.{ts,tsx}'),
  restrictImports('apps/mobile/app/**/*.tsx', NO_FIREBASE, forbidLayers('data', 'auth', 'storage')),
  restrictImports('apps/mobile/src/features/**/*.{ts,tsx}', NO_FIREBASE, forbidLayers('app')),
  restrictImports('apps/mobile/src/shell/**/*.{ts,tsx}', NO_FIREBASE, forbidLayers('features')),
  restrictImports(
    'apps/mobile/src/{data,auth}/**/*.{ts,tsx}',
    forbidLayers('features', 'shell', 'ui'),
  ),
  restrictImports(
    'apps/mobile/src/{ui,theme,storage,services}/**/*.{ts,tsx}',
    NO_FIREBASE,
    forbidLayers('features', 'shell', 'data', 'auth'),
  ),
)
