import path from 'node:path'
import androidPreset from 'jest-expo/android/jest-preset.js'
import iosPreset from 'jest-expo/ios/jest-preset.js'

/** Packages that resolve to Flow, TypeScript or ES modules on a phone. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  'standard-navigation',
  'lucide-react-native',
  'firebase/',
  '@firebase/util',
  'file-type',
  'strtok3',
  'token-types',
  'uint8array-extras',
  '@tokenizer',
  '@borewit',
]

function createProject(preset, platform) {
  const babelOptions = {
    presets: ['babel-preset-expo'],
    plugins: [path.join(import.meta.dirname, 'support/transform-dynamic-import.cjs')],
    caller: { name: 'metro', bundler: 'jest', engine: 'hermes', platform },
  }
  return {
    displayName: platform,
    rootDir: path.join(import.meta.dirname, '../..'),
    roots: ['<rootDir>/test/phone'],
    testMatch: ['**/*.test.tsx'],
    testEnvironment: '<rootDir>/test/phone/support/environment.js',
    haste: preset.haste,
    resolver: preset.resolver,
    moduleFileExtensions: preset.moduleFileExtensions,
    setupFiles: preset.setupFiles,
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
    transform: {
      ...preset.transform,
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
      '\\.mjs$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      // Already CommonJS, and slow to transform.
      '/node_modules/expo-router/build/',
    ],
    clearMocks: true,
  }
}

export default {
  projects: [createProject(iosPreset, 'ios'), createProject(androidPreset, 'android')],
  maxWorkers: 2,
  // With a cold cache, the first render of a file also transforms React Native's lazy modules.
  testTimeout: 120_000,
}
