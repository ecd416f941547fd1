import { getSegmentPath, NOT_FOUND_MESSAGE } from '@keyday/shared'
import { buildTask } from '../../../dev/sample/build-records'
import { writeClosing } from '../../../dev/sample/write-records'
import { buildTeamClosing } from '../../support/workspace'
import { expect, getButton, getRow, getSheet, getText, signIn } from '../fixtures'
import { getField, test } from './support'

test('two addresses in one email field are refused until one is removed', async ({
  page,
  workspace,
}) => {
  const closing = buildTeamClosing(workspace)
  await writeClosing(closing)
  await signIn(page, workspace.agent, getSegmentPath(closing.id, 'parties'))

  await getButton(page, 'Add party').click()
  await getField(page, 'Name').fill('Dana Whitlock')
  await getField(page, 'Email').fill('a@example.com; b@example.com')
  await getField(page, 'Phone').fill('512.555.0142')
  await getButton(getSheet(page), 'Add party').click()
  await expect(getText(page, /Add a second party/)).toBeVisible()

  await getField(page, 'Email').fill('a@example.com')
  await getButton(getSheet(page), 'Add party').click()
  await expect(getButton(page, 'Email Dana Whitlock at a@example.com')).toBeVisible()
  await expect(getButton(page, 'Call Dana Whitlock at (512) 555-0142')).toBeVisible()
})

test('a removed teammate loses the closing in an open app', async ({
  page,
  workspace,
  openSecondBrowser,
}) => {
  const closing = buildTeamClosing(workspace)
  const task = buildTask(closing, { assigneeId: workspace.agent.id })
  await writeClosing(closing, { tasks: [task] })
  const agentPage = await openSecondBrowser(workspace.agent, getSegmentPath(closing.id, 'tasks'))
  await expect(getRow(agentPage, task.title)).toBeVisible()
  await signIn(page, workspace.coordinator, getSegmentPath(closing.id, 'parties'))

  await getButton(page, 'Remove Priya Raman from the team').click()
  await expect(getSheet(page)).toContainText('Their 1 open task will become unassigned.')
  await getButton(page, 'Remove from team').click()

  await expect(getText(agentPage, NOT_FOUND_MESSAGE)).toBeVisible()
})
