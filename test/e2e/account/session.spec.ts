import { getUserRef } from '../../../apps/functions/src/database'
import { createTestUser } from '../../support/workspace'
import {
  expect,
  getButton,
  getRow,
  getSheet,
  getText,
  openTab,
  signIn,
  submitSignIn,
  test,
} from '../fixtures'
import { readCacheText, waitForCachedView } from '../today/device'
import { seedClosing } from '../today/seed'
import { countPushTokens } from './push-tokens'

test('sign-in recovers from a wrong password and a network failure', async ({
  page,
  context,
  workspace,
}) => {
  const { email, password } = workspace.agent
  await page.goto('/')
  await submitSignIn(page, { email, password: 'incorrect' })
  await expect(page.getByRole('alert')).toHaveText('Email or password is incorrect.')

  await getButton(page, 'Forgot password?').click()
  await getButton(page, 'Send link').click()
  await expect(getSheet(page)).toContainText(`If ${email} has an account`)
  await getButton(page, 'Done').click()

  await context.setOffline(true)
  await submitSignIn(page, { email: ` ${email.toUpperCase()} `, password })
  await expect(getText(page, "You're offline")).toBeVisible()
  await context.setOffline(false)
  await getButton(page, 'Retry').click()
  await expect(getText(page, 'Nothing needs attention.')).toBeVisible()
})

test('signing out leaves no data or push token for the next user', async ({ page, workspace }) => {
  const { coordinator } = workspace
  const nextUser = await createTestUser({ workspaceId: workspace.id })
  await seedClosing(workspace)
  await signIn(page, coordinator)
  await waitForCachedView(page, 'today')
  await expect.poll(() => countPushTokens(coordinator.id)).toBe(1)

  await openTab(page, 'Account')
  await getButton(page, 'Sign out').click()
  await expect.poll(() => readCacheText(page)).toBe('')
  expect(await countPushTokens(coordinator.id)).toBe(0)

  await submitSignIn(page, nextUser)
  await expect(getText(page, 'Nothing needs attention.')).toBeVisible()
  expect(await page.content()).not.toContain('Tern Hollow')
})

test('an owner who is demoted loses the closing that they have open', async ({
  page,
  workspace,
}) => {
  const closing = await seedClosing(workspace)
  await signIn(page, workspace.owner, `/closings/${closing.id}`)
  await waitForCachedView(page, `closing:${closing.id}`)

  await getUserRef(workspace.owner.id).update({ role: 'agent' })

  await expect(getText(page, 'Not found or no access.')).toBeVisible()
  await expect.poll(() => readCacheText(page)).not.toContain('Tern Hollow')
})

test('Account shows the profile, and its toggle turns notifications off', async ({
  page,
  workspace,
}) => {
  const { titleOfficer } = workspace
  await signIn(page, titleOfficer, '/account')
  await expect(getRow(page, '')).toContainText([
    'Elena Vasquez',
    'Cedar Realty',
    'Title and escrow',
  ])
  await expect.poll(() => countPushTokens(titleOfficer.id)).toBe(1)

  await page.getByRole('switch', { name: 'Notifications' }).click()

  await expect.poll(() => countPushTokens(titleOfficer.id)).toBe(0)
  expect((await getUserRef(titleOfficer.id).get()).get('pushEnabled')).toBe(false)
})

test.describe('with the notification permission denied', () => {
  // Chromium denies every permission that the list omits.
  test.use({ permissions: ['local-network-access'] })

  test('Account says how to enable notifications', async ({ page, workspace }) => {
    await signIn(page, workspace.agent, '/account')
    await expect(getText(page, 'Notifications off — enable in Settings.')).toBeVisible()
    await expect(page.getByRole('switch', { name: 'Notifications' })).not.toBeChecked()
  })
})
