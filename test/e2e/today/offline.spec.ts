import { getClosingRef } from '../../../apps/functions/src/database'
import { writeClosing } from '../../../dev/sample/write-records'
import { buildTeamClosing } from '../../support/workspace'
import { TODAY } from '../dates'
import { expect, getButton, getRow, getText, openTab, signIn, test } from '../fixtures'
import { getOfflineBanner, readCacheText, relaunchOffline, waitForCachedView } from './device'
import { seedClosing } from './seed'

test('acceptance 9: an offline relaunch shows saved views, and the offline screen for others', async ({
  page,
  context,
  workspace,
}) => {
  const openedClosing = await seedClosing(workspace)
  await writeClosing(buildTeamClosing(workspace, { address: '9 Elm St', fundingDate: TODAY }))
  await signIn(page, workspace.coordinator)
  await getRow(page, 'Appraisal').click()
  await waitForCachedView(page, `closing:${openedClosing.id}`)
  await getButton(page, 'Back').click()
  await expect(page).toHaveURL('/')
  await relaunchOffline(page)

  await test.step('Today is saved and read-only', async () => {
    await expect(getOfflineBanner(page)).toBeVisible()
    await expect(getText(page, /^Saved \d+:\d\d/)).toBeVisible()
    await expect(getRow(page, 'Book the inspection').getByRole('checkbox')).toBeDisabled()
    await expect(getRow(page, 'Appraisal').getByRole('checkbox')).toBeDisabled()
    for (const name of [/Reschedule or reassign/, 'Chase: Survey', 'Upload: Survey']) {
      await expect(getButton(page, name)).toBeDisabled()
    }
  })

  await test.step('the list and the opened closing are saved', async () => {
    await openTab(page, 'Closings')
    await getButton(page, /77 Tern Hollow/).click()
    await expect(page.getByRole('tab', { name: 'Timeline' })).toBeVisible()
    await expect(getRow(page, 'Book the inspection')).toBeVisible()
    await getButton(page, 'Back').click()
  })

  await test.step('the other closing loads once the connection returns', async () => {
    await getButton(page, /9 Elm St/).click()
    await getButton(page, 'Retry').click()
    await expect(getText(page, "You're offline")).toBeVisible()
    await context.setOffline(false)
    await expect(getRow(page, 'Funding')).toBeVisible()
    await expect(getOfflineBanner(page)).toBeHidden()
  })
})

test('a saved empty Today does not claim that nothing needs attention', async ({
  page,
  workspace,
}) => {
  await signIn(page, workspace.agent)
  await waitForCachedView(page, 'today')
  await relaunchOffline(page)

  await expect(getText(page, 'Nothing was due when this was saved')).toBeVisible()
  await expect(getText(page, 'Nothing needs attention.')).toBeHidden()
})

test('a failed listener shows the banner, and Retry resubscribes', async ({ page, workspace }) => {
  await seedClosing(workspace)
  await signIn(page, workspace.coordinator)
  await waitForCachedView(page, 'today')

  // The rules end each listener that names a workspace other than the user's.
  let requestedWorkspaceId = 'unknown'
  await page.route('**/Listen/channel*', (route) =>
    route.continue({
      postData: route.request().postData()?.replaceAll(workspace.id, requestedWorkspaceId),
    }),
  )
  await page.reload()
  await expect(getOfflineBanner(page)).toBeVisible()
  await expect(getRow(page, 'Book the inspection')).toBeVisible()

  await writeClosing(buildTeamClosing(workspace, { fundingDate: TODAY }))
  requestedWorkspaceId = workspace.id
  await getButton(page, 'Retry').click()
  await expect(getRow(page, 'Funding')).toBeVisible()
  await expect(getOfflineBanner(page)).toBeHidden()
})

test('the app starts with corrupt saved views and full storage', async ({ page, workspace }) => {
  await seedClosing(workspace)
  await signIn(page, workspace.coordinator)
  await waitForCachedView(page, 'today')
  await page.addInitScript(() => {
    const isCacheKey = (key: string) => key.startsWith('keyday:cache:')
    for (const [key, text] of Object.entries(localStorage)) {
      if (isCacheKey(key)) localStorage.setItem(key, text.replace(/"(id|deadlines)"/g, '"x"'))
    }
    const { setItem } = Storage.prototype
    Storage.prototype.setItem = function (key, value) {
      if (isCacheKey(key)) throw new DOMException('Storage is full.', 'QuotaExceededError')
      setItem.call(this, key, value)
    }
  })
  await page.reload()

  await expect(getRow(page, 'Book the inspection')).toBeVisible()
})

test('losing access to a closing wipes its saved copies', async ({ page, workspace }) => {
  const closing = await seedClosing(workspace)
  await signIn(page, workspace.agent)
  await getRow(page, 'Appraisal').click()
  await waitForCachedView(page, `closing:${closing.id}`)
  await getButton(page, 'Back').click()

  await getClosingRef(closing.id).update({ memberIds: [workspace.coordinator.id] })

  await expect(getText(page, 'Nothing needs attention.')).toBeVisible()
  await expect.poll(() => readCacheText(page)).not.toMatch(/Tern Hollow|Book the inspection/)
})

test('a launch wipes a saved list that holds a closed file the user has lost', async ({
  page,
  workspace,
}) => {
  const closing = buildTeamClosing(workspace, { address: '9 Elm St', status: 'closed' })
  await writeClosing(closing)
  await signIn(page, workspace.agent, '/closings')
  await page.getByRole('tab', { name: 'Closed' }).click()
  await waitForCachedView(page, 'closings:closed')
  await page.goto('about:blank')

  await getClosingRef(closing.id).update({ memberIds: [workspace.coordinator.id] })
  await page.goto('/')

  await expect.poll(() => readCacheText(page)).not.toContain('9 Elm St')
})
