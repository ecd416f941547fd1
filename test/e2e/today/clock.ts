// `page.clock` is not usable west of UTC: its `Date` drops subclasses, so `UTCDate` turns local.
import type { Page } from '@playwright/test'

/** Starts the page's clock at `isoTime` on each load. Timers keep running in real time. */
export async function installClock(page: Page, isoTime: string) {
  await page.addInitScript((startTime) => {
    Date.now = () => startTime + Math.floor(performance.now())
    globalThis.Date = new Proxy(Date, {
      construct: (target, dateArguments, newTarget) =>
        Reflect.construct(
          target,
          dateArguments.length > 0 ? dateArguments : [Date.now()],
          newTarget,
        ),
    })
  }, Date.parse(isoTime))
}

/** Moves an installed clock to `isoTime`, and returns the app to the foreground. */
export async function resumeAppAt(page: Page, isoTime: string) {
  await page.evaluate((resumeTime) => {
    const startTime = resumeTime - Math.floor(performance.now())
    Date.now = () => startTime + Math.floor(performance.now())
    document.dispatchEvent(new Event('visibilitychange'))
  }, Date.parse(isoTime))
}
