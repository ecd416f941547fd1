import { defineConfig } from 'vitest/config'

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{apps,packages,dev,scripts}/**/*.test.ts'],
          exclude: ['**/node_modules/**', '**/*.phone.test.ts'],
        },
      },
      {
        test: {
          name: 'backend',
          include: ['test/{rules,functions,faults}/**/*.test.ts'],
          // The Functions emulator starts a new process for the first call to each function.
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
})
