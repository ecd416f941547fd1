import { expect, test } from 'vitest'
import { buildParty, buildTask, buildThread } from '../../../dev/sample/build-records'
import { createTestWorkspace } from '../../support/workspace'
import { getResultCode } from '../support/call'
import { setClock } from '../support/clock'
import { createTestClosing, NOW } from '../support/test-closing'

const workspace = await createTestWorkspace()
const NOTE_INPUT = { threadId: 'thread', messageId: 'note', body: 'The seller is anxious.' }

test("What's left names every open item and unmet date, and nothing done", async () => {
  const closing = await createTestClosing(workspace, { metDates: ['appraisal'] })
  await closing.writeChildren({
    tasks: [
      buildTask(closing.record, { title: 'Order keys' }),
      buildTask(closing.record, { done: true }),
    ],
  })
  setClock(NOW)

  const { links } = await closing.askAssistant({ type: 'whatsLeft' })

  expect(links.map(({ label }) => label).sort()).toEqual([
    'Appraisal report',
    'Funding',
    'Order keys',
    'Transfer utilities',
  ])
})

test("a quick action stores the user's message before the reply", async () => {
  const closing = await createTestClosing(workspace)

  await closing.askAssistant({ type: 'whatsLeft' }, { runId: 'run' }, workspace.agent)

  expect(await closing.listMessages()).toMatchObject([
    { author: 'user', userId: workspace.agent.id, body: "What's left?" },
    { author: 'assistant', id: 'run', kind: 'text' },
  ])
  expect(await closing.readChild('threads', 'thread')).toMatchObject({
    run: null,
    hasPendingDraft: false,
  })
})

test('a client update is a pending draft to both buyers and no one else', async () => {
  const closing = await createTestClosing(workspace)
  await closing.writeChildren({
    parties: [
      buildParty(closing.record, { role: 'buyer', email: 'lee@buyer.example', createdAt: NOW }),
      buildParty(closing.record, { role: 'seller', email: 'pat@seller.example' }),
    ],
  })

  expect(await closing.askAssistant({ type: 'clientUpdate' })).toMatchObject({
    kind: 'draft',
    draftStatus: 'pending',
    draftTo: 'dana@buyer.example, lee@buyer.example',
    approval: null,
  })
  expect((await closing.readChild('threads', 'thread')).hasPendingDraft).toBe(true)
})

test('a client update holds no internal task or note', async () => {
  const closing = await createTestClosing(workspace)
  setClock(NOW)
  await closing.call('addNote', NOTE_INPUT)

  const { body } = await closing.askAssistant({ type: 'clientUpdate' })

  expect(body).toContain('March 20')
  expect(body).not.toMatch(/utilities|anxious/i)
})

test('a client update asks for the side if it is unknown', async () => {
  const closing = await createTestClosing(workspace, { side: null })
  expect(await closing.askAssistant({ type: 'clientUpdate' })).toMatchObject({
    kind: 'text',
    links: [{ kind: 'side' }],
  })
})

test('with no model, a typed question is answered from the record', async () => {
  const closing = await createTestClosing(workspace)
  setClock(NOW)
  const { body } = await closing.askAssistant({ type: 'text', text: 'When is funding?' })
  expect(body).toContain('March 20')
})

test('only a chase may omit the thread', async () => {
  const closing = await createTestClosing(workspace)
  expect(await getResultCode(closing.askAssistant({ type: 'whatsLeft' }, { threadId: null }))).toBe(
    'invalid-argument',
  )
})

test('a run ID cannot be reused in another thread', async () => {
  const closing = await createTestClosing(workspace)
  await closing.writeChildren({ threads: [buildThread(closing.record, { id: 'other' })] })
  await closing.askAssistant({ type: 'whatsLeft' }, { runId: 'run' })

  const call = closing.askAssistant({ type: 'whatsLeft' }, { runId: 'run', threadId: 'other' })
  expect(await getResultCode(call)).toBe('not-found')
})

test('a note gets no reply and is not counted as unread', async () => {
  const closing = await createTestClosing(workspace)

  await closing.call('addNote', NOTE_INPUT)

  expect(await closing.listMessages()).toMatchObject([{ kind: 'note', author: 'user' }])
  expect((await closing.readChild('threads', 'thread')).lastMessagePreview).toBe(
    'Note: The seller is anxious.',
  )
  expect(await closing.readUnreadCount(workspace.agent)).toBe(0)
})
