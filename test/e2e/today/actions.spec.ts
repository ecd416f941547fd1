import { buildParty } from '../../../dev/sample/build-records'
import { writeClosing } from '../../../dev/sample/write-records'
import { TEST_PORTS } from '../../emulator/test-environment'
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
import { seedClosing } from './seed'

test("a reschedule, a tick, its undo and a met date reach a teammate's Today", async ({
  page,
  workspace,
  openSecondBrowser,
}) => {
  await seedClosing(workspace)
  const [agentPage] = await Promise.all([
    openSecondBrowser(workspace.agent),
    signIn(page, workspace.coordinator),
  ])
  const agentTaskRow = getRow(agentPage, 'Book the inspection')
  await expect(agentTaskRow).toContainText('Unassigned')

  await getButton(page, /Reschedule or reassign/).click()
  await getButton(page, 'Tomorrow').click()
  await chooseOption(page, 'Priya')
  await getButton(page, 'Save').click()
  await expect(agentTaskRow).toHaveText(/You.*Tomorrow/)

  await page.getByRole('checkbox', { name: 'Book the inspection' }).click()
  await expect(agentTaskRow).toBeHidden()
  await getButton(page, 'Undo').click()
  await expect(agentTaskRow).toBeVisible()

  await page.getByRole('checkbox', { name: 'Mark met: Appraisal' }).click()
  await expect(getRow(agentPage, 'Tern Hollow')).toHaveText([/Book the inspection/, /Survey/])
})

test('a tick shows at once, and reverts with an error if the call fails', async ({
  page,
  workspace,
}) => {
  await seedClosing(workspace)
  await signIn(page, workspace.coordinator)
  const taskRow = getRow(page, 'Book the inspection')
  await page.route(`http://*:${TEST_PORTS.functions}/**`, async (route) => {
    await expect(taskRow).toBeHidden()
    await route.abort()
  })

  await taskRow.getByRole('checkbox').click()

  await expect(page.getByRole('alert')).toContainText("Can't reach Keyday.")
  await expect(taskRow).toBeVisible()
  await expect(getButton(page, 'Undo')).toBeHidden()
})

test('a chase takes two taps', async ({ page, workspace }) => {
  const closing = await seedClosing(workspace)
  await writeClosing(closing, { parties: [buildParty(closing, { role: 'lender' })] })
  await signIn(page, workspace.agent)

  await getButton(page, 'Chase: Survey').click()
  await getButton(page, 'Approve & send').click()

  await expect(getText(getSheet(page), 'Sent')).toBeVisible()
  await expect(getRow(page, 'Survey')).toContainText('Chase in 24 h')
})
