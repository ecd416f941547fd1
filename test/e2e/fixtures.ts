import {
  test as base,
  type BrowserContext,
  expect,
  type Locator,
  type Page,
} from '@playwright/test'
import { listWorkspaceUsers } from '../../apps/functions/src/database'
import { createTestWorkspace, releaseListeners, type TestWorkspace } from '../support/workspace'

export { expect }

interface Credentials {
  email: string
  password: string
}

export async function submitSignIn(page: Page, { email, password }: Credentials) {
  await page.getByLabel('Email').fill(email)
  await page.getByLabel('Password', { exact: true }).fill(password)
  await getButton(page, 'Sign in').click()
}

/** Opens `path` and signs in through the Sign-in screen. */
export async function signIn(page: Page, user: Credentials, path = '/') {
  await page.goto(path)
  await submitSignIn(page, user)
  await expect(getButton(page, 'Sign in')).toBeHidden()
}

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true })
}

/** Screens lower in the navigation stack stay in the DOM, so only visible rows match. */
export function getRow(scope: Page | Locator, text: string | RegExp) {
  return scope.getByTestId('row').filter({ hasText: text, visible: true })
}

export function getText(scope: Page | Locator, text: string | RegExp) {
  return scope.getByText(text, { exact: true }).filter({ visible: true })
}

/** Returns the topmost sheet or dialog. */
export function getSheet(page: Page) {
  return page.getByRole('dialog').last()
}

export async function openTab(page: Page, name: 'Today' | 'Closings' | 'Threads' | 'Account') {
  await page.getByRole('link', { name }).click()
}

export async function chooseOption(scope: Page | Locator, name: string) {
  await scope.getByRole('radio', { name, exact: true }).click()
}

interface Fixtures {
  workspace: TestWorkspace
  /** Signs `user` in, in a second browser context. */
  openSecondBrowser: (user: Credentials, path?: string) => Promise<Page>
  pageErrors: Error[]
}

export const test = base.extend<Fixtures>({
  // Playwright requires a destructuring pattern as the first parameter.
  // eslint-disable-next-line no-empty-pattern
  workspace: async ({}, use) => {
    const workspace = await createTestWorkspace()
    await use(workspace)
    await releaseListeners(await listWorkspaceUsers(workspace.id))
  },

  pageErrors: [
    async ({ context }, use) => {
      const errors: Error[] = []
      context.on('weberror', (webError) => errors.push(webError.error()))
      await use(errors)
      expect(errors).toEqual([])
    },
    { auto: true },
  ],

  openSecondBrowser: async ({ browser, pageErrors }, use) => {
    const contexts: BrowserContext[] = []
    await use(async (user, path) => {
      const context = await browser.newContext()
      contexts.push(context)
      context.on('weberror', (webError) => pageErrors.push(webError.error()))
      const page = await context.newPage()
      await signIn(page, user, path)
      return page
    })
    await Promise.all(contexts.map((context) => context.close()))
  },
})
