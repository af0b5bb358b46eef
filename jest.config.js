const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

// Packages published as ES modules, Flow or JSX. Each entry matches the start of a package name.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@formatjs',
  '@reduxjs',
  '@shopify/flash-list',
  'gifted-charts-core',
  'immer',
  'react-redux',
];

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/tests', '<rootDir>/dev'],
  modulePathIgnorePatterns: ['<rootDir>/dev/(data|preview)/'],
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/@react-native/babel-preset/',
  ],
};

// babel.config.js is not used: its NativeWind preset is slow and yields no styles under Jest.
function createTransform(platform) {
  return {
    '\\.[jt]sx?$': [
      'babel-jest',
      {
        configFile: false,
        presets: ['babel-preset-expo'],
        caller: { name: 'metro', bundler: 'jest', platform },
      },
    ],
    '\\.(css|jpg|png|ttf)$': 'jest-expo/src/preset/assetFileTransformer.js',
  };
}

function createPhoneProject(platform, preset, testMatch) {
  return {
    ...sharedConfig,
    displayName: platform,
    testMatch,
    haste: preset.haste,
    resolver: preset.resolver,
    testEnvironment: preset.testEnvironment,
    moduleFileExtensions: preset.moduleFileExtensions,
    moduleNameMapper: preset.moduleNameMapper,
    transform: createTransform(platform),
    setupFiles: [...preset.setupFiles, '<rootDir>/tests/support/jest/libraryMocks.js'],
    setupFilesAfterEnv: [
      '<rootDir>/tests/support/jest/setup.ts',
      '<rootDir>/tests/support/jest/setupRendering.ts',
    ],
  };
}

module.exports = {
  globalSetup: '<rootDir>/tests/support/jest/globalSetup.ts',
  globalTeardown: '<rootDir>/tests/support/jest/globalTeardown.ts',
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
      transform: createTransform('android'),
      setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setup.ts'],
    },
    createPhoneProject('android', androidPreset, ['**/*.test.tsx']),
    createPhoneProject('ios', iosPreset, ['**/tests/acceptance/**/*.test.tsx']),
  ],
};
