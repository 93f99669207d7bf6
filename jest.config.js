const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

process.env.TZ = 'Africa/Lagos';

/** Prefixes of the packages that ship ES modules, JSX or Flow. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'gifted-charts-core',
  'sql-template-tag',
  'uuid',
];

const common = {
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/tests'],
  transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  setupFilesAfterEnv: ['<rootDir>/tests/setup/failOnConsole.ts'],
};

function createPlatformProject({ watchPlugins, ...preset }, testPatterns) {
  return {
    ...preset,
    ...common,
    transform: { ...preset.transform, '\\.css$': 'jest-expo/src/preset/assetFileTransformer.js' },
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: [...common.setupFilesAfterEnv, '<rootDir>/tests/setup/nativeLibraries.ts'],
    testMatch: testPatterns.map((pattern) => `<rootDir>/${pattern}`),
  };
}

const BOTH_PLATFORM_TESTS = [
  'tests/{acceptance,platform}/**/*.test.tsx',
  'src/device/**/*.test.{ts,tsx}',
];

module.exports = {
  testTimeout: 120_000,
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  projects: [
    {
      ...common,
      displayName: 'Node',
      transform: {
        '\\.[jt]s$': ['babel-jest', { configFile: false, presets: ['babel-preset-expo'] }],
      },
      testMatch: ['**/*.test.ts', '!**/src/device/**'],
    },
    createPlatformProject(androidPreset, [...BOTH_PLATFORM_TESTS, 'tests/screens/**/*.test.tsx']),
    createPlatformProject(iosPreset, BOTH_PLATFORM_TESTS),
  ],
};
