import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{apps,packages,dev,scripts}/**/*.test.ts'],
        },
      },
      {
        test: {
          name: 'backend',
          include: ['test/{rules,functions}/**/*.test.ts'],
          // The Functions emulator starts a new process for the first call to each function.
          testTimeout: 60_000,
          hookTimeout: 60_000,
          // The emulator locks a collection name that a transaction queries, across all closings.
          fileParallelism: false,
          isolate: false,
        },
      },
      {
        test: {
          name: 'faults',
          include: ['test/faults/**/*.test.ts'],
          // Restarts the functions, so it runs after every other project.
          sequence: { groupOrder: 1 },
        },
      },
      { test: { name: 'release', include: ['test/release/*.test.ts'], testTimeout: 60_000 } },
    ],
  },
})
