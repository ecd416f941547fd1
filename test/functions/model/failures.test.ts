import { describe, expect, test, vi } from 'vitest'
import { createTestWorkspace } from '../../support/workspace'
import { stubFailureLog } from '../support/failure-log'
import {
  respondWithStatus,
  respondWithText,
  respondWithToolCall,
  startModelServer,
} from '../support/model-server'
import { createTestClosing } from '../support/test-closing'

stubFailureLog()

const workspace = await createTestWorkspace()
const { coordinator, agent } = workspace
const request = { type: 'text', text: 'What worries you?' }
const UNUSABLE = 'could not be used'

test.each([
  ['an empty answer', UNUSABLE, respondWithText(' ')],
  ['a response with no choices', UNUSABLE, (response) => response.json({ choices: [] })],
  ['an HTML page', UNUSABLE, (response) => response.send('<html></html>')],
  ['an unknown tool', UNUSABLE, respondWithToolCall('send_email')],
  ['invalid tool arguments', UNUSABLE, respondWithToolCall('draft_chase', { documentId: 7 })],
  ['truncated JSON', 'not available', (response) => response.type('json').send('{"choices": [')],
  ['a closed connection', 'not available', (response) => response.destroy()],
  ['status 429', 'busy', respondWithStatus(429)],
  ['status 500', 'not available', respondWithStatus(500)],
])('%s is stored as an error that can be retried', async (_title, message, handler) => {
  const requests = await startModelServer(handler)
  const closing = await createTestClosing(workspace)

  expect(await closing.askAssistant(request)).toMatchObject({
    kind: 'error',
    body: expect.stringContaining(message),
    request,
  })
  expect((await closing.readChild('threads', 'thread')).run).toBeNull()
  expect(requests).toHaveLength(1)
})

describe('Retry', () => {
  const sendRequest = (closing) => closing.askAssistant(request, { runId: 'run' })

  test('replaces the error, and never doubles the request or the draft', async () => {
    const requests = await startModelServer(
      respondWithStatus(500),
      respondWithToolCall('draft_client_update'),
    )
    const closing = await createTestClosing(workspace)
    await sendRequest(closing)

    await sendRequest(closing)
    await sendRequest(closing)

    expect(await closing.listMessages()).toMatchObject([{ author: 'user' }, { kind: 'draft' }])
    expect(requests).toHaveLength(2)
  })

  test('does not count the replaced error as unread', async () => {
    await startModelServer(respondWithStatus(500), respondWithText('Nothing.'))
    const closing = await createTestClosing(workspace)
    await sendRequest(closing)
    await closing.markThreadRead(coordinator)
    await closing.askAssistant({ type: 'whatsLeft' })

    await sendRequest(closing)

    expect(await closing.readUnreadCount(agent)).toBe(2)
    expect(await closing.readUnreadCount(coordinator)).toBe(2)
  })

  test('replaces the error with a composed reply if the model is no longer set', async () => {
    await startModelServer(respondWithStatus(500))
    const closing = await createTestClosing(workspace)
    await sendRequest(closing)
    vi.stubEnv('MODEL_NAME', '')

    expect((await sendRequest(closing)).kind).toBe('text')
    expect(await closing.readUnreadCount(agent)).toBe(1)
  })
})
