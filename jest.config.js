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

const SCRIPT_PATTERN = '\\.[jt]sx?$';

/** Metro passes the same engine. Without it, Babel also compiles classes and async functions. */
const HERMES_CALLER = { engine: 'hermes' };

function createPlatformProject({ watchPlugins, ...preset }, testPatterns) {
  const [, { caller }] = preset.transform[SCRIPT_PATTERN];
  return {
    ...preset,
    ...common,
    transform: {
      ...preset.transform,
      [SCRIPT_PATTERN]: ['babel-jest', { caller: { ...caller, ...HERMES_CALLER } }],
      '\\.css$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    // React Native's mock components record the props of every render.
    clearMocks: true,
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: [
      ...common.setupFilesAfterEnv,
      '<rootDir>/tests/setup/nativeLibraries.ts',
      '<rootDir>/tests/setup/stackTraceLimit.ts',
    ],
    testMatch: testPatterns.map((pattern) => `<rootDir>/${pattern}`),
  };
}

const BOTH_PLATFORM_TESTS = [
  'tests/{acceptance,platform}/**/*.test.tsx',
  'src/device/**/*.test.{ts,tsx}',
];

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...common,
      displayName: 'Node',
      transform: {
        [SCRIPT_PATTERN]: [
          'babel-jest',
          { caller: HERMES_CALLER, configFile: false, presets: ['babel-preset-expo'] },
        ],
      },
      testMatch: ['**/*.test.ts', '!**/src/device/**'],
    },
    createPlatformProject(iosPreset, BOTH_PLATFORM_TESTS),
    createPlatformProject(androidPreset, [...BOTH_PLATFORM_TESTS, 'tests/screens/**/*.test.tsx']),
  ],
};
