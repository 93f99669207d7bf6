import { defineConfig } from 'vitest/config';

const sharedOptions = {
  // The files of a run share one database, which is emptied before each test.
  globalSetup: 'tests/helpers/globalSetup.ts',
  setupFiles: 'tests/helpers/emptyDatabase.ts',
  fileParallelism: false,
  isolate: false,
  testTimeout: 60_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 30_000 } },
};

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          ...sharedOptions,
          name: 'default',
          include: ['tests/*.test.ts', 'tests/faults/*.test.ts'],
        },
      },
      {
        test: {
          ...sharedOptions,
          name: 'integration',
          include: ['tests/integration/*.test.ts'],
          // The locked SDK version supports Node 20; the notice concerns later versions.
          env: { AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED: 'true' },
        },
      },
    ],
  },
});
