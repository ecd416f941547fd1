import { getClosingPath, NOT_FOUND_MESSAGE } from '@keyday/shared'
import type { Page } from '@playwright/test'
import { buildParty, buildTask } from '../../../dev/sample/build-records'
import { writeClosing } from '../../../dev/sample/write-records'
import { buildTeamClosing } from '../../support/workspace'
import { expect, getButton, getSheet, getText, signIn } from '../fixtures'
import { chooseMenuItem, openSegment, readClosings, test } from './support'

/** Records whether `text` is ever in the DOM, which a polling assertion can miss. */
function observeText(page: Page, text: string) {
  return page.evaluateHandle((observedText) => {
    const observation = { wasRendered: false }
    new MutationObserver(() => {
      if (document.body.textContent.includes(observedText)) observation.wasRendered = true
    }).observe(document.body, { childList: true, subtree: true })
    return observation
  }, text)
}

test('marking a closing closed names what is open and moves it to Closed', async ({
  page,
  workspace,
}) => {
  // The server checks the funding date against its own clock.
  const closing = buildTeamClosing(workspace, { fundingDate: '2025-02-07' })
  await writeClosing(closing, { tasks: [buildTask(closing)] })
  await signIn(page, workspace.agent, getClosingPath(closing.id))

  await chooseMenuItem(page, 'Mark closed')
  await expect(getSheet(page)).toContainText('Still open: 1 key date and 1 task.')
  await getButton(page, 'Mark closed').click()
  await expect(getSheet(page)).toBeHidden()

  await getButton(page, 'Back').click()
  await openSegment(page, 'Closed')
  await expect(page.getByTestId('closing-card')).toHaveText(/4108 Larkspur Bend.*Closed/)
})

test('deleting a closing returns to the list without showing "Not found"', async ({
  page,
  workspace,
}) => {
  const closing = buildTeamClosing(workspace)
  await writeClosing(closing, { parties: [buildParty(closing)], tasks: [buildTask(closing)] })
  await signIn(page, workspace.coordinator, getClosingPath(closing.id))
  const notFoundObservation = await observeText(page, NOT_FOUND_MESSAGE)

  await chooseMenuItem(page, 'Delete closing')
  await expect(getSheet(page)).toContainText('along with 1 party and 1 task')
  await getButton(page, 'Delete closing').click()

  await expect(getText(page, 'Deleted 4108 Larkspur Bend')).toBeVisible()
  await expect(getText(page, 'No closings yet')).toBeVisible()
  expect(await notFoundObservation.jsonValue()).toEqual({ wasRendered: false })
  expect(await readClosings(workspace.id)).toEqual([])
})
