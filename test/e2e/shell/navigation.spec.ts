import { buildParty } from '../../../dev/sample/build-records'
import { writeClosing } from '../../../dev/sample/write-records'
import { buildTeamClosing } from '../../support/workspace'
import { expect, getButton, getText, openTab, signIn, test } from '../fixtures'

test("the browser's Back button returns to the previous tab", async ({ page, workspace }) => {
  await signIn(page, workspace.agent)
  await openTab(page, 'Closings')
  await expect(page).toHaveURL('/closings')
  await page.goBack()
  await expect(getText(page, 'Nothing needs attention.')).toBeVisible()
})

test('a screen that crashes offers a way back to Today', async ({ page, workspace }) => {
  const closing = buildTeamClosing(workspace)
  // An object in a string field makes the party's row throw while rendering.
  await writeClosing(closing, {
    parties: [buildParty(closing, { name: { invalid: true } as never })],
  })
  await signIn(page, workspace.agent, `/closings/${closing.id}?segment=parties`)
  await expect(getText(page, 'Something went wrong')).toBeVisible()
  await getButton(page, 'Go to Today').click()
  await expect(getText(page, 'Nothing needs attention.')).toBeVisible()
})
