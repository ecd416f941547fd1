import { buildDocument, buildTask, buildThread } from '../../../dev/sample/build-records'
import { writeClosing } from '../../../dev/sample/write-records'
import { buildTeamClosing } from '../../support/workspace'
import { getDateFromToday, TODAY } from '../dates'
import { expect, getButton, getRow, getText, openTab, signIn, test } from '../fixtures'
import { waitForCachedView } from './device'

test('acceptance 1: a new account sees the empty states', async ({ page, workspace }) => {
  await signIn(page, workspace.agent)
  await expect(getText(page, 'Nothing needs attention.')).toBeVisible()
  await openTab(page, 'Closings')
  await expect(getText(page, /^No closings yet/)).toBeVisible()
})

test('hundreds of items leave all three sections and a due key date on the first screen', async ({
  page,
  workspace,
}) => {
  const closing = buildTeamClosing(workspace, { fundingDate: TODAY })
  await writeClosing(closing, {
    tasks: Array.from({ length: 200 }, () => buildTask(closing, { dueDate: getDateFromToday(-2) })),
    documents: Array.from({ length: 100 }, () => buildDocument(closing)),
    threads: [buildThread(closing, { title: 'Update for Dana', hasPendingDraft: true })],
  })
  await signIn(page, workspace.owner)

  for (const width of [1280, 390]) {
    await page.setViewportSize({ width, height: 844 })
    for (const text of ['2 days late', 'Funding', 'Appraisal report', 'Update for Dana']) {
      await expect(getRow(page, text).first()).toBeInViewport()
    }
  }

  await getButton(page, 'Show all: Deadlines').click()
  await expect(getText(page, '201 items')).toBeVisible()
  expect(await page.getByTestId('row').count()).toBeLessThan(100)
})

test('Mine is remembered, and a day narrows the deadlines further', async ({ page, workspace }) => {
  const { agent, coordinator } = workspace
  const closing = buildTeamClosing(workspace)
  await writeClosing(closing, {
    tasks: [
      buildTask(closing, { title: 'Call the lender', dueDate: TODAY, assigneeId: agent.id }),
      buildTask(closing, { title: 'Call the buyer', dueDate: getDateFromToday(1) }),
      buildTask(closing, {
        title: 'Call the seller',
        dueDate: getDateFromToday(2),
        assigneeId: coordinator.id,
      }),
    ],
  })
  await signIn(page, agent)
  const rows = getRow(page, 'Call the')
  await expect(rows).toContainText(['You', 'Unassigned', 'Jordan'])

  await page.getByRole('tab', { name: 'Mine' }).click()
  await waitForCachedView(page, 'todayScope')
  await page.reload()
  await expect(rows).toHaveText([/lender/, /buyer/])

  await page
    .getByRole('checkbox', { name: /, 1 deadline$/ })
    .last()
    .click()
  await expect(rows).toHaveText([/buyer/])
})

test.describe('in Chicago', () => {
  test.use({ timezoneId: 'America/Chicago' })

  test('the day rolls over at local midnight without closing an open sheet', async ({
    page,
    workspace,
  }) => {
    const closing = buildTeamClosing(workspace)
    await writeClosing(closing, {
      tasks: [
        buildTask(closing, { title: 'Call the lender', dueDate: '2025-03-10' }),
        buildTask(closing, { title: 'Call the buyer', dueDate: '2025-03-18' }),
      ],
    })
    await page.clock.install({ time: '2025-03-10T20:30:00-05:00' })
    await signIn(page, workspace.coordinator)
    const rows = getRow(page, 'Call the')
    await expect(rows).toHaveText([/lender.*Today/])
    await getButton(page, /Reschedule or reassign/).click()
    await expect(getButton(page, 'In a week')).toBeVisible()

    await page.clock.setSystemTime('2025-03-10T23:59:30-05:00')
    await page.clock.fastForward('01:00')

    await expect(rows).toHaveText([/lender.*1 day late/, /buyer.*In 7 days/])
    await expect(getButton(page, 'In a week')).toBeVisible()
  })
})
