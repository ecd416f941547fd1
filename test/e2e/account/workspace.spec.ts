import { getSegmentPath } from '@keyday/shared'
import { listWorkspaceUsers } from '../../../apps/functions/src/database'
import { sendReminders } from '../../../apps/functions/src/notifications/send-reminders'
import { writeClosing } from '../../../dev/sample/write-records'
import { buildTeamClosing } from '../../support/workspace'
import { getDateFromToday } from '../dates'
import {
  chooseOption,
  expect,
  getButton,
  getRow,
  getSheet,
  getText,
  signIn,
  test,
} from '../fixtures'
import { readCacheText } from '../today/device'
import { seedClosing } from '../today/seed'
import { countPushTokens } from './push-tokens'

test('an agent whom the owner adds sets a password, joins a closing and gets its reminder', async ({
  page: agentPage,
  workspace,
  openSecondBrowser,
}) => {
  const email = `sam@${workspace.id}.example`
  const closing = buildTeamClosing(workspace, { appraisalDate: getDateFromToday(1) })
  await writeClosing(closing)
  const ownerPage = await openSecondBrowser(workspace.owner, '/account')

  await test.step('the owner adds the agent', async () => {
    await getRow(ownerPage, 'Manage workspace').click()
    await getButton(ownerPage, 'Add member').click()
    const sheet = getSheet(ownerPage)
    await sheet.getByLabel('Name').fill('Sam Okafor')
    await sheet.getByLabel('Email').fill(workspace.coordinator.email)
    await getButton(sheet, 'Add member').click()
    await expect(sheet).toContainText('That email already has a sign-in.')
    await sheet.getByLabel('Email').fill(email)
    await getButton(sheet, 'Add member').click()
  })

  await test.step('the agent sets a password and is signed in', async () => {
    await agentPage.goto(await ownerPage.getByLabel('Password link').inputValue())
    await agentPage.getByLabel('New password').fill('correct horse')
    await getButton(agentPage, 'Set password and sign in').click()
    await expect(getText(agentPage, 'Nothing needs attention.')).toBeVisible()
  })

  await test.step('the owner adds the agent to the closing', async () => {
    await ownerPage.goto(getSegmentPath(closing.id, 'parties'))
    await getButton(ownerPage, 'Add teammate').click()
    await ownerPage.getByRole('checkbox', { name: 'Sam Okafor' }).click()
    await getButton(ownerPage, 'Add to team').click()
    await expect(getRow(agentPage, 'Appraisal')).toContainText('Tomorrow')
  })

  await test.step('the reminder opens the date', async () => {
    const users = await listWorkspaceUsers(workspace.id)
    const agent = users.find((user) => user.email === email)!
    await expect.poll(() => countPushTokens(agent.id)).toBe(1)
    await sendReminders(await listWorkspaceUsers(workspace.id), Date.now())
    await expect(getText(agentPage, 'Tomorrow: Appraisal')).toBeVisible()
    await getButton(agentPage, 'View').click()
    await expect(agentPage).toHaveURL(`/closings/${closing.id}/dates/appraisal`)
  })
})

test('a role change, deactivation and reactivation take effect in an open app', async ({
  page,
  workspace,
  openSecondBrowser,
}) => {
  await seedClosing(workspace)
  const [agentPage] = await Promise.all([
    openSecondBrowser(workspace.agent),
    signIn(page, workspace.owner, '/workspace'),
  ])
  const markMetCheckbox = agentPage.getByRole('checkbox', { name: 'Mark met: Appraisal' })
  await expect(markMetCheckbox).toBeVisible()

  await getRow(page, 'Priya Raman').click()
  await chooseOption(page, 'Title and escrow')
  await getButton(page, 'Save').click()
  await expect(markMetCheckbox).toBeHidden()

  await getRow(page, 'Priya Raman').click()
  await getButton(page, 'Deactivate account').click()
  await getButton(page, 'Deactivate').click()
  await expect(getText(agentPage, 'This account has no access')).toBeVisible()
  await expect.poll(() => readCacheText(agentPage)).toBe('')

  await getRow(page, 'Priya Raman').click()
  await getButton(page, 'Reactivate account').click()
  await getButton(page, 'Reactivate').click()
  await expect(getRow(agentPage, 'Book the inspection')).toBeVisible()
})

test('the only owner can rename the workspace but cannot give up the role', async ({
  page,
  workspace,
}) => {
  await signIn(page, workspace.owner, '/workspace')
  await getButton(page, 'Rename workspace').click()
  await page.getByLabel('Workspace name').fill('Juniper Realty')
  await getButton(page, 'Save').click()
  await expect(page.getByRole('heading', { name: 'Juniper Realty' })).toBeVisible()

  await getRow(page, 'Morgan Hale').click()
  await chooseOption(page, 'Agent')
  await getButton(page, 'Save').click()
  await expect(getSheet(page).getByRole('alert')).toContainText('A workspace needs an owner.')
})
