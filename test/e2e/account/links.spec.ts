import { getClosingPath, getDocumentPath, getThreadPath } from '@keyday/shared'
import { getAuth } from 'firebase-admin/auth'
import { buildDocument, buildTextMessage, buildThread } from '../../../dev/sample/build-records'
import { writeClosing } from '../../../dev/sample/write-records'
import { buildTeamClosing } from '../../support/workspace'
import { expect, getButton, getText, signIn, submitSignIn, test } from '../fixtures'
import { readCacheText, waitForCachedView } from '../today/device'

test('acceptance 10: a link to a thread opens it after sign-in', async ({ page, workspace }) => {
  const closing = buildTeamClosing(workspace)
  const thread = buildThread(closing)
  const message = buildTextMessage(thread, { body: 'Has the survey arrived?' })
  await writeClosing(closing, { threads: [thread], messages: [message] })

  await signIn(page, workspace.agent, getThreadPath(closing.id, thread.id))

  await expect(getText(page, message.body)).toBeVisible()
  await getButton(page, 'Back').click()
  await expect(page).toHaveURL(({ pathname }) => pathname === getClosingPath(closing.id))
})

test('an expired session wipes the saved views and keeps the link', async ({ page, workspace }) => {
  const { agent } = workspace
  const closing = buildTeamClosing(workspace)
  const survey = buildDocument(closing, { name: 'Survey' })
  await writeClosing(closing, { documents: [survey] })
  await signIn(page, agent, getDocumentPath(closing.id, survey.id))
  await waitForCachedView(page, `closing:${closing.id}`)

  // Unlike revocation, disabling also invalidates a token issued within the same second.
  await getAuth().updateUser(agent.id, { disabled: true })
  await page.reload()
  await expect(getButton(page, 'Sign in')).toBeVisible()
  await expect.poll(() => readCacheText(page)).toBe('')

  await getAuth().updateUser(agent.id, { disabled: false })
  await submitSignIn(page, agent)
  await expect(page.getByRole('heading', { name: 'Survey' })).toBeVisible()
})

test('forbidden, unknown and malformed links show the same message', async ({
  page,
  workspace,
}) => {
  const closing = buildTeamClosing(workspace)
  const forbiddenClosing = buildTeamClosing(workspace, { memberIds: [workspace.coordinator.id] })
  await Promise.all([writeClosing(closing), writeClosing(forbiddenClosing)])
  const message = getText(page, 'Not found or no access.')
  await signIn(page, workspace.agent, getClosingPath(forbiddenClosing.id))
  await expect(message).toBeVisible()

  for (const path of [
    getThreadPath(closing.id, 'unknown'),
    getDocumentPath('a%2Fb', '__name__'),
    '/workspace',
  ]) {
    await page.goto(path)
    await expect(message, path).toBeVisible()
  }
})
