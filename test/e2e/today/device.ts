import type { Page } from '@playwright/test'
import { TEST_WEB_URL } from '../../emulator/test-environment'
import { expect, getText } from '../fixtures'

export function getOfflineBanner(page: Page) {
  return getText(page, 'Offline — showing saved data.')
}

/** Returns the stored text of the cache entries whose keys end with `keySuffix`. */
export function readCacheText(page: Page, keySuffix = '') {
  return page.evaluate(
    (suffix) =>
      Object.entries(localStorage)
        .filter(([key]) => key.startsWith('keyday:cache:') && key.endsWith(suffix))
        .join('\n'),
    keySuffix,
  )
}

export async function waitForCachedView(page: Page, viewName: string) {
  await expect.poll(() => readCacheText(page, `:${viewName}`)).not.toBe('')
}

/** Reloads with no network. The app's own files still load, as they do on a phone. */
export async function relaunchOffline(page: Page) {
  await page.route(`${TEST_WEB_URL}/**`, async (route) => {
    const response = await fetch(route.request().url())
    await route.fulfill({
      contentType: response.headers.get('content-type') ?? undefined,
      body: Buffer.from(await response.arrayBuffer()),
    })
  })
  await page.context().setOffline(true)
  await page.reload()
}
