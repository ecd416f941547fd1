import { DATE_MOVE_CONFLICT_MESSAGE, getClosingPath, getKeyDatePath } from '@keyday/shared'
import { buildDocument, buildTask } from '../../../dev/sample/build-records'
import { writeClosing } from '../../../dev/sample/write-records'
import { buildTeamClosing } from '../../support/workspace'
import { expect, getButton, getRow, getSheet, getText, signIn } from '../fixtures'
import { getField, previewDateMove, readClosings, readTasks, test } from './support'

test('acceptance 3: moving funding lists its task and shifts it', async ({ page, workspace }) => {
  const closing = buildTeamClosing(workspace, { fundingDate: '2027-03-20' })
  const task = buildTask(closing, { title: 'Wire funds', anchorDate: 'funding', offsetDays: -2 })
  await writeClosing(closing, { tasks: [task] })
  await signIn(page, workspace.coordinator, getKeyDatePath(closing.id, 'funding'))

  await previewDateMove(page, '3/25')
  await expect(getRow(getSheet(page), 'Wire funds')).toContainText('Mar 18 → Mar 23')
  await getField(page, 'Reason (optional)').fill('Lender delay')
  await getButton(page, 'Move dates').click()

  await expect(page.getByRole('region', { name: 'Tasks' })).toContainText('Tue, Mar 23')
  await expect(getRow(page, 'moved from Mar 20 to Mar 25')).toContainText('“Lender delay”')
  expect(await readTasks(closing.id)).toMatchObject([{ dueDate: '2027-03-23' }])
})

test('acceptance 4: tapping the appraisal lists its 2 tasks and 1 document', async ({
  page,
  workspace,
}) => {
  const closing = buildTeamClosing(workspace, { appraisalDate: '2027-03-12' })
  await writeClosing(closing, {
    tasks: [
      buildTask(closing, { title: 'Review the value', anchorDate: 'appraisal', offsetDays: 3 }),
      buildTask(closing, { title: 'Confirm access', anchorDate: 'appraisal', offsetDays: -1 }),
      buildTask(closing, { title: 'Wire funds', anchorDate: 'funding', offsetDays: -2 }),
    ],
    documents: [buildDocument(closing, { name: 'Valuation', anchorDate: 'appraisal' })],
  })
  await signIn(page, workspace.agent, getClosingPath(closing.id))

  await getRow(page, /Appraisal.*2 tasks · 1 document/).click()

  await expect(getRow(page, /./)).toHaveText([/Confirm access/, /Review the value/, /Valuation/])
})

test('acceptance 11: title can edit the funding date but not the appraisal', async ({
  page,
  workspace,
}) => {
  const closing = buildTeamClosing(workspace, {
    appraisalDate: '2027-03-12',
    fundingDate: '2027-03-26',
  })
  await writeClosing(closing)
  await signIn(page, workspace.titleOfficer, `${getClosingPath(closing.id)}/edit`)

  await expect(getField(page, 'Appraisal')).not.toBeEditable()
  await getField(page, 'Funding').fill('3/31')
  await getButton(page, 'Save').click()
  await getButton(page, 'Move dates').click()
  await expect(getText(page, 'Funds in 21 days')).toBeVisible()

  await getRow(page, 'Appraisal').click()
  await expect(getText(page, /^Only an agent, a coordinator or the owner/)).toBeVisible()
  await expect(getButton(page, 'Change date')).toBeHidden()
})

test('a task is waiting, dated and waiting again as its anchor is set and cleared', async ({
  page,
  workspace,
}) => {
  const closing = buildTeamClosing(workspace)
  await writeClosing(closing, {
    tasks: [buildTask(closing, { anchorDate: 'walkthrough', offsetDays: -1 })],
  })
  await signIn(page, workspace.agent, getKeyDatePath(closing.id, 'walkthrough'))
  const tasksSection = page.getByRole('region', { name: 'Tasks' })
  await expect(tasksSection).toContainText('Waiting on date')

  await previewDateMove(page, '3/25')
  await getButton(getSheet(page), 'Set date').click()
  await expect(tasksSection).toContainText('Wed, Mar 24')

  await getButton(page, 'Change date').click()
  await getButton(page, 'Clear date').click()
  await expect(getSheet(page)).toContainText('Mar 24 → Waiting')
  await getButton(page, 'Clear date').click()
  await expect(tasksSection).toContainText('Waiting on date')
})

test('the order warning is in view above a long list and does not block the move', async ({
  page,
  workspace,
}) => {
  const closing = buildTeamClosing(workspace, {
    appraisalDate: '2027-03-22',
    signingDate: '2027-03-25',
    walkthroughDate: '2027-03-24',
    fundingDate: '2027-03-26',
  })
  const tasks = Array.from({ length: 30 }, () => buildTask(closing, { anchorDate: 'funding' }))
  await writeClosing(closing, { tasks })
  await signIn(page, workspace.owner, getKeyDatePath(closing.id, 'funding'))

  await previewDateMove(page, '3/20')
  await expect(getText(page, 'Funding falls before the appraisal date.')).toBeInViewport()
  await expect(getText(page, 'Mar 20 is a Saturday.').first()).toBeInViewport()
  await page.getByRole('checkbox', { name: 'Signing' }).click()
  await getButton(page, 'Move dates').click()

  await expect(getSheet(page)).toBeHidden()
  expect(await readClosings(workspace.id)).toMatchObject([
    { fundingDate: '2027-03-20', signingDate: '2027-03-19', walkthroughDate: '2027-03-24' },
  ])
})

test('the confirmation asks again if a teammate anchors another task meanwhile', async ({
  page,
  workspace,
}) => {
  const closing = buildTeamClosing(workspace, { fundingDate: '2027-03-26' })
  await writeClosing(closing)
  await signIn(page, workspace.coordinator, getKeyDatePath(closing.id, 'funding'))
  await previewDateMove(page, '3/31')
  await expect(getSheet(page)).toContainText('No tasks or documents change.')

  await writeClosing(closing, {
    tasks: [buildTask(closing, { title: 'Hand over keys', anchorDate: 'funding' })],
  })
  await getButton(page, 'Move dates').click()
  await expect(getText(page, DATE_MOVE_CONFLICT_MESSAGE)).toBeVisible()
  await expect(getRow(getSheet(page), 'Hand over keys')).toContainText('Mar 26 → Mar 31')

  await getButton(page, 'Move dates').click()
  await expect(getSheet(page)).toBeHidden()
  expect(await readTasks(closing.id)).toMatchObject([{ dueDate: '2027-03-31' }])
})
