import { getSegmentPath } from '@keyday/shared'
import { buildTask } from '../../../dev/sample/build-records'
import { writeClosing } from '../../../dev/sample/write-records'
import { buildTeamClosing } from '../../support/workspace'
import { expect, getButton, getRow, getSheet, signIn } from '../fixtures'
import { getField, test } from './support'

test('tasks typed before the first one is saved all reach a teammate', async ({
  page,
  workspace,
  openSecondBrowser,
}) => {
  const titles = ['Order the survey', '<b>Call</b> title 🏠', 'إرسال العقد', 'Order the survey']
  const closing = buildTeamClosing(workspace)
  const tasksPath = getSegmentPath(closing.id, 'tasks')
  await writeClosing(closing)
  await signIn(page, workspace.coordinator, tasksPath)
  let releaseWrites = () => {}
  const writesReleased = new Promise<void>((resolve) => (releaseWrites = resolve))
  await page.route(/Firestore\/Write\//, (route) => writesReleased.then(() => route.continue()))

  await getField(page, 'New task title').pressSequentially(`${titles.join('\n')}\n`)
  await expect(getField(page, 'New task title')).toBeEmpty()
  releaseWrites()

  const agentPage = await openSecondBrowser(workspace.agent, tasksPath)
  await expect(getRow(agentPage, 'Jordan')).toContainText(titles)
})

test('a checklist that is applied again offers only the unticked item', async ({
  page,
  workspace,
}) => {
  const closing = buildTeamClosing(workspace, { holidays: 'texas' })
  await writeClosing(closing)
  await signIn(page, workspace.agent, getSegmentPath(closing.id, 'tasks'))

  await getButton(page, 'Add a checklist').click()
  await page.getByRole('checkbox', { name: 'Option fee due' }).click()
  await getButton(page, /^Add \d+ items$/).click()
  await expect(getSheet(page)).toBeHidden()
  await getButton(page, 'Add a checklist').click()

  await expect(getSheet(page).getByRole('checkbox')).toHaveText([/^Option fee due/])
  await expect(getButton(page, 'Add 1 item')).toBeEnabled()
})

test('Catch up completes overdue tasks but leaves a contract deadline open', async ({
  page,
  workspace,
}) => {
  const closing = buildTeamClosing(workspace)
  const dueDate = '2027-03-08'
  const tasks = [
    buildTask(closing, { dueDate, title: 'Open title' }),
    buildTask(closing, { dueDate, title: 'Welcome the client' }),
    buildTask(closing, { dueDate, title: 'Earnest money due', contractDeadline: true }),
  ]
  await writeClosing(closing, { tasks })
  await signIn(page, workspace.agent, getSegmentPath(closing.id, 'tasks'))

  await getButton(page, 'Catch up').click()
  await getButton(page, 'Mark 2 tasks done').click()

  await expect(getRow(page, '2 days late')).toHaveText([/Earnest money due/])
})
