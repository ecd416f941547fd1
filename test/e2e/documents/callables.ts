import type { CallableName } from '@keyday/shared'
import type { Page } from '@playwright/test'

/** The next call reaches the server. Its response waits until the returned function is called. */
export async function holdResponse(page: Page, name: CallableName) {
  let releaseResponse = () => {}
  const released = new Promise<void>((resolve) => (releaseResponse = resolve))
  await page.route(
    `**/${name}`,
    async (route) => {
      const response = await route.fetch()
      await released
      await route.fulfill({ response })
    },
    { times: 1 },
  )
  return releaseResponse
}

/** The next call fails without reaching the server. */
export async function failRequest(page: Page, name: CallableName) {
  await page.route(`**/${name}`, (route) => route.abort(), { times: 1 })
}
