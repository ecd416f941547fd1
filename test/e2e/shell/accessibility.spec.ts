import AxeBuilder from '@axe-core/playwright'
import type { Locator, Page } from '@playwright/test'
import { buildDocument, buildParty, buildTask } from '../../../dev/sample/build-records'
import { writeClosing } from '../../../dev/sample/write-records'
import { buildTeamClosing } from '../../support/workspace'
import { getDateFromToday } from '../dates'
import { expect, getButton, getRow, getSheet, openTab, signIn, test } from '../fixtures'

test.beforeEach(async ({ workspace }) => {
  const closing = buildTeamClosing(workspace, { appraisalDate: getDateFromToday(0) })
  await writeClosing(closing, {
    parties: [buildParty(closing), buildParty(closing, { role: 'buyer', name: 'Dana Whitlock' })],
    tasks: [buildTask(closing, { anchorDate: 'appraisal', offsetDays: -2 })],
    documents: [buildDocument(closing, { name: 'Survey', requestedFromRole: 'lender' })],
  })
})

async function expectAccessible(visibleElement: Locator) {
  await expect(visibleElement).toBeVisible()
  const { violations } = await new AxeBuilder({ page: visibleElement.page() })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze()
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 300)}`)
  expect.soft(seriousViolations).toEqual([])
}

async function checkEveryScreen(page: Page) {
  const openSegment = (name: string) => page.getByRole('tab', { name }).click()

  await expectAccessible(getRow(page, 'Book the inspection'))
  await getButton(page, 'Chase: Survey').click()
  await expectAccessible(getButton(page, 'Approve & send'))
  await getButton(page, 'Close').click()

  await openTab(page, 'Closings')
  await expectAccessible(page.getByTestId('closing-card'))
  await getButton(page, 'New closing').click()
  await expectAccessible(page.getByLabel('Property address'))
  await getButton(page, 'Back').click()
  await page.getByTestId('closing-card').click()
  await expectAccessible(getRow(page, 'Walkthrough'))
  await getRow(page, 'Appraisal').click()
  await expectAccessible(getButton(page, 'Change date'))
  await getButton(page, 'Add a task').click()
  await expectAccessible(getSheet(page))
  await getButton(page, 'Close').click()
  await getButton(page, 'Back').click()
  await openSegment('Parties')
  await expectAccessible(getRow(page, 'Dana Whitlock'))
  await openSegment('Tasks')
  await expectAccessible(getRow(page, 'Book the inspection'))
  await openSegment('Documents')
  await expectAccessible(getRow(page, 'Survey'))
  await getRow(page, 'Survey').click()
  await expectAccessible(getButton(page, 'Document menu'))
  await getButton(page, 'Back').click()
  await getButton(page, 'Closing menu').click()
  await getButton(page, 'History').click()
  await expectAccessible(getRow(page, 'Added the closing'))
  await getButton(page, 'Back').click()
  await getButton(page, 'Back').click()

  await openTab(page, 'Threads')
  await expectAccessible(getRow(page, 'Draft:'))
  await getRow(page, 'Draft:').click()
  await expectAccessible(getButton(page, 'Approve & send'))
  await getButton(page, 'Back').click()
  await openTab(page, 'Account')
  await expectAccessible(getButton(page, 'Sign out'))
  await getRow(page, 'Manage workspace').click()
  await expectAccessible(getButton(page, 'Add member'))
}

for (const { width, colorScheme } of [
  { width: 320, colorScheme: 'light' },
  { width: 1280, colorScheme: 'dark' },
] as const) {
  test(`axe finds no serious violation at ${width} wide in ${colorScheme} mode`, async ({
    page,
    workspace,
  }) => {
    test.slow()
    await page.setViewportSize({ width, height: 800 })
    await page.emulateMedia({ colorScheme })
    await page.goto('/')
    await expectAccessible(getButton(page, 'Sign in'))
    await signIn(page, workspace.owner)
    await checkEveryScreen(page)
  })
}

async function tabTo(target: Locator) {
  await expect(target).toBeVisible()
  for (let pressCount = 0; pressCount < 60; pressCount += 1) {
    await target.page().keyboard.press('Tab')
    if (await target.evaluate((element) => element === document.activeElement)) return
  }
  throw new Error(`The Tab key did not reach ${target}.`)
}

test('the keyboard alone completes a task', async ({ page, workspace }) => {
  await signIn(page, workspace.coordinator)
  await tabTo(page.getByRole('checkbox', { name: 'Book the inspection' }))
  await page.keyboard.press('Space')
  await expect(getRow(page, 'Book the inspection')).toBeHidden()
})

test('Escape closes a sheet and returns focus to its button', async ({ page, workspace }) => {
  await signIn(page, workspace.coordinator)
  await tabTo(page.getByRole('link', { name: 'Closings' }))
  await page.keyboard.press('Enter')
  await tabTo(page.getByTestId('closing-card'))
  await page.keyboard.press('Enter')
  await tabTo(getButton(page, 'Closing menu'))
  await page.keyboard.press('Enter')
  await expect(getSheet(page)).toBeVisible()
  await page.keyboard.press('Escape')
  await expect(getButton(page, 'Closing menu')).toBeFocused()
})
