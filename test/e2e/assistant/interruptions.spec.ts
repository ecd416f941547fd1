import { ASSISTANT_TIMEOUT_MESSAGE, getRequestMessageId, LIMITS } from '@keyday/shared'
import { buildTextMessage } from '../../../dev/sample/build-records'
import { writeClosing } from '../../../dev/sample/write-records'
import { failRequest, holdResponse } from '../documents/callables'
import { seedClosing } from '../documents/seed'
import { expect, getButton, getRow, getText, signIn, test } from '../fixtures'
import { getComposer, sendText } from './composer'

test("a teammate's request shows the typing indicator, then the timeout with Retry", async ({
  page,
  workspace,
}) => {
  const { closing, thread, threadPath } = await seedClosing(workspace)
  const run = {
    id: 'run',
    userId: workspace.coordinator.id,
    request: { type: 'whatsLeft' },
  } as const
  const writeRun = (deadlineAt: number) =>
    writeClosing(closing, { threads: [{ ...thread, run: { ...run, deadlineAt } }] })
  await writeClosing(closing, {
    messages: [buildTextMessage(thread, { id: getRequestMessageId(run.id) })],
  })
  await signIn(page, workspace.agent, threadPath)

  await writeRun(Date.now() + LIMITS.assistantTimeoutMs)
  await expect(page.getByLabel('The assistant is typing')).toBeVisible()
  await Promise.all([page.waitForResponse('**/expireRun'), writeRun(Date.now())])
  await expect(getText(page, ASSISTANT_TIMEOUT_MESSAGE)).toBeVisible()

  await getButton(page, 'Retry').click()
  await expect(page.getByTestId('message')).toHaveText([
    /Left to do: 1 document/,
    /Jordan.*What's left/,
  ])
})

test('Retry of a request that never reached the server stores one question and one reply', async ({
  page,
  workspace,
}) => {
  const { threadPath } = await seedClosing(workspace)
  await signIn(page, workspace.agent, threadPath)
  await failRequest(page, 'assistantReply')

  await sendText(page, 'Who is the lender?')
  await expect(getText(page, /^Can't reach Keyday/)).toBeVisible()
  await getButton(page, 'Retry').click()

  await expect(page.getByTestId('message')).toHaveText([/Lender: Marcus/, /Who is the lender\?/])
})

test('text typed while a request is in flight survives leaving the thread', async ({
  page,
  workspace,
}) => {
  const { threadPath } = await seedClosing(workspace)
  await signIn(page, workspace.agent, threadPath)
  const releaseResponse = await holdResponse(page, 'assistantReply')

  await sendText(page, 'Who is the lender?')
  await expect(getText(page, /^Lender: Marcus/)).toBeVisible()
  await getComposer(page).fill('When is the')
  const response = page.waitForResponse('**/assistantReply')
  releaseResponse()
  await response
  await getButton(page, 'Back').click()
  await getRow(page, 'Weekly check').click()

  await expect(getComposer(page)).toHaveValue('When is the')
})
