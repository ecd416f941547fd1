import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants'
import { beforeEach, expect, test } from 'vitest'
import { buildDocument, buildParty } from '../../../dev/sample/build-records'
import { createTestWorkspace } from '../../support/workspace'
import { setClock } from '../support/clock'
import { CHASE_REQUEST, createTestClosing, NOW } from '../support/test-closing'

let workspace

beforeEach(async () => {
  // New users keep the file's requests within the per-user rate limit.
  workspace = await createTestWorkspace()
})

test("a chase with no thread creates the document's thread, and later reuses it", async () => {
  const closing = await createTestClosing(workspace)

  const draft = await closing.askAssistant(CHASE_REQUEST, { threadId: null })
  expect(draft).toMatchObject({ draftStatus: 'pending', draftTo: 'marcus@lender.example' })
  expect(await closing.readChild('threads', draft.threadId)).toMatchObject({
    title: 'Appraisal report',
    hasPendingDraft: true,
  })

  await closing.call('discardDraft', { messageId: draft.id })
  expect((await closing.askAssistant(CHASE_REQUEST, { threadId: null })).threadId).toBe(
    draft.threadId,
  )
})

test('a chase returns the pending draft, also from another thread', async () => {
  const closing = await createTestClosing(workspace)
  const draft = await closing.askAssistant(CHASE_REQUEST)
  const treeBefore = await closing.readTree()

  const output = await closing.call(
    'assistantReply',
    { threadId: null, runId: 'second', request: CHASE_REQUEST },
    workspace.agent,
  )

  expect(output).toEqual({ threadId: 'thread', messageId: draft.id })
  expect(await closing.readTree()).toEqual(treeBefore)
})

test('the 24 hours start at approval', async () => {
  const closing = await createTestClosing(workspace)
  const approvedAt = NOW + 5 * millisecondsInHour
  setClock(NOW)
  const draft = await closing.askAssistant(CHASE_REQUEST)
  setClock(approvedAt)
  await closing.approveDraft(draft)

  setClock(approvedAt + millisecondsInDay - 1)
  await expect(closing.askAssistant(CHASE_REQUEST)).rejects.toThrow('chased in the last 24 hours')

  setClock(approvedAt + millisecondsInDay)
  expect((await closing.askAssistant(CHASE_REQUEST)).draftStatus).toBe('pending')
})

test('the 24 hours also apply to a typed chase', async () => {
  const closing = await createTestClosing(workspace)
  await closing.approveDraft(await closing.askAssistant(CHASE_REQUEST))

  expect(
    await closing.askAssistant({ type: 'text', text: 'Chase the appraisal report' }),
  ).toMatchObject({ kind: 'text', body: expect.stringContaining('24 hours') })
})

test('discarding starts no cooldown', async () => {
  const closing = await createTestClosing(workspace)
  const draft = await closing.askAssistant(CHASE_REQUEST)

  await closing.call('discardDraft', { messageId: draft.id })

  expect(await closing.readChild('documents', 'appraisal')).toMatchObject({
    lastChasedAt: null,
    pendingDraftId: null,
  })
  expect((await closing.askAssistant(CHASE_REQUEST)).draftStatus).toBe('pending')
})

test('approval starts the cooldown of every included document', async () => {
  const closing = await createTestClosing(workspace)
  await closing.writeChildren({
    documents: [
      buildDocument(closing.record, {
        id: 'loan',
        name: 'Loan approval',
        requestedFromRole: 'lender',
      }),
    ],
  })
  setClock(NOW)

  await closing.approveDraft(
    await closing.askAssistant({ ...CHASE_REQUEST, documentIds: ['appraisal', 'loan'] }),
  )

  const chasedFields = { lastChasedAt: NOW, pendingDraftId: null }
  expect(await closing.listChildren('documents')).toMatchObject([chasedFields, chasedFields])
})

test('the chase after a return gives the reason, even if an older draft was pending', async () => {
  const closing = await createTestClosing(workspace)
  const olderDraft = await closing.askAssistant(CHASE_REQUEST)
  const fileKey = await closing.attachFile('a.pdf')
  await closing.call('removeFile', {
    documentId: 'appraisal',
    fileKey,
    returnedReason: 'The last page is unsigned',
  })

  expect((await closing.askAssistant(CHASE_REQUEST)).body).toContain('last page is unsigned')
  expect((await closing.readChild('messages', olderDraft.id)).draftStatus).toBe('discarded')
})

test('a party with only a phone number gets a text message', async () => {
  const closing = await createTestClosing(workspace)
  await closing.call('updateParty', {
    partyId: 'lender',
    changes: { email: null, phone: '(512) 555-0142' },
  })
  expect(await closing.askAssistant(CHASE_REQUEST)).toMatchObject({
    draftChannel: 'sms',
    draftTo: '(512) 555-0142',
  })
})

test('a role with two parties needs a chosen recipient', async () => {
  const closing = await createTestClosing(workspace)
  await closing.writeChildren({
    parties: [buildParty(closing.record, { id: 'processor', email: 'ana@lender.example' })],
  })
  await closing.call('updateDocument', {
    documentId: 'appraisal',
    changes: { requestedFromPartyId: null },
  })

  await expect(closing.askAssistant(CHASE_REQUEST)).rejects.toThrow('Who should I ask')
  expect((await closing.askAssistant({ ...CHASE_REQUEST, partyId: 'processor' })).draftTo).toBe(
    'ana@lender.example',
  )
})

test.each([
  ['has already arrived', (closing) => closing.attachFile('a.pdf')],
  [
    'no longer on this closing',
    (closing) => closing.call('deleteDocument', { documentId: 'appraisal' }),
  ],
  ['no lender yet', (closing) => closing.call('deleteParty', { partyId: 'lender' })],
  [
    'need an email or phone number',
    (closing) => closing.call('updateParty', { partyId: 'lender', changes: { email: null } }),
  ],
])('a chase refused with "%s" stores nothing', async (message, changeClosing) => {
  const closing = await createTestClosing(workspace)
  await changeClosing(closing)
  const treeBefore = await closing.readTree()

  await expect(closing.askAssistant(CHASE_REQUEST, { threadId: null })).rejects.toThrow(message)
  expect(await closing.readTree()).toEqual(treeBefore)
})
