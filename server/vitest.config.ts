import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The files of a run share one database, which is emptied before each test.
    fileParallelism: false,
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'default',
          include: ['tests/*.test.ts', 'tests/faults/*.test.ts'],
          globalSetup: 'tests/helpers/globalSetup.ts',
          setupFiles: 'tests/helpers/emptyDatabase.ts',
        },
      },
      { extends: true, test: { name: 'integration', include: ['tests/integration/*.test.ts'] } },
    ],
  },
});
