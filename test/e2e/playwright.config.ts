import path from 'node:path'
import { defineConfig } from '@playwright/test'
import { TEST_OUTPUT_DIRECTORY, TEST_WEB_URL } from '../emulator/test-environment'
import { getChromiumLaunchOptions } from './chromium'
import { TEST_TIME_ZONE } from './dates'

export default defineConfig({
  outputDir: path.join(TEST_OUTPUT_DIRECTORY, 'playwright'),
  fullyParallel: true,
  workers: 2,
  reporter: 'list',
  timeout: 90_000,
  // The Functions emulator starts a new process for the first call to each function.
  expect: { timeout: 20_000 },
  use: {
    baseURL: TEST_WEB_URL,
    viewport: { width: 390, height: 844 },
    timezoneId: TEST_TIME_ZONE,
    actionTimeout: 20_000,
    permissions: ['local-network-access', 'notifications', 'clipboard-read', 'clipboard-write'],
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
})
