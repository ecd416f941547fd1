import { beforeEach, expect, test } from 'vitest'
import { createTestWorkspace } from '../../support/workspace'
import { setClock } from '../support/clock'
import { CHASE_REQUEST, createTestClosing, NOW } from '../support/test-closing'

const UPDATE_REQUEST = { type: 'clientUpdate' }
let workspace, closing

beforeEach(async () => {
  // New users keep the file's requests within the per-user rate limit.
  workspace = await createTestWorkspace()
  setClock(NOW)
  closing = await createTestClosing(workspace)
})

const updateLender = (changes) => closing.call('updateParty', { partyId: 'lender', changes })
const updateTask = (changes) => closing.call('updateTask', { taskId: 'utilities', changes })

async function expectStaleDraft(draft, reason) {
  await expect(closing.approveDraft(draft)).rejects.toMatchObject({
    code: 'aborted',
    message: expect.stringContaining(reason),
  })
  expect((await closing.readChild('messages', draft.id)).draftStatus).toBe('pending')
}

test.each([
  ['the document arrived', 'has arrived', () => closing.attachFile('a.pdf')],
  [
    'the document was deleted',
    'was deleted',
    () => closing.call('deleteDocument', { documentId: 'appraisal' }),
  ],
  ['its due date moved', 'moved', () => closing.moveDates({ appraisalDate: '2025-03-14' })],
  [
    'the key date that it names moved',
    'moved',
    () => closing.moveDates({ fundingDate: '2025-03-25' }),
  ],
  ["the party's email changed", 'changed', () => updateLender({ email: 'new@lender.example' })],
  ["the party's name changed", 'changed', () => updateLender({ name: 'Ana Ruiz' })],
  ["the party's role changed", 'changed', () => updateLender({ role: 'seller' })],
  [
    'the party was removed',
    'was removed',
    () => closing.call('deleteParty', { partyId: 'lender' }),
  ],
  [
    'the address changed',
    'address changed',
    () => closing.call('updateClosing', { changes: { address: '12 Oak St' } }),
  ],
  [
    'the closing was cancelled',
    'status changed',
    () => closing.call('setClosingStatus', { status: 'cancelled' }),
  ],
  [
    'a teammate edited it',
    'edited this draft',
    ({ id }) =>
      closing.call(
        'updateDraft',
        { messageId: id, expectedRevision: 1, changes: { body: 'Any news?' } },
        workspace.agent,
      ),
  ],
  [
    'the document is requested from another party',
    'The party for',
    () =>
      closing.call('updateDocument', {
        documentId: 'appraisal',
        changes: { requestedFromPartyId: 'buyer' },
      }),
  ],
])('a chase is stale once %s', async (_title, reason, changeClosing) => {
  const draft = await closing.askAssistant(CHASE_REQUEST)
  await changeClosing(draft)
  await expectStaleDraft(draft, reason)
})

test.each([
  ['a key date moved', 'moved', () => closing.moveDates({ fundingDate: '2025-03-25' })],
  ['a contract deadline was completed', 'now done', () => updateTask({ done: true })],
  ['a contract deadline moved', 'moved', () => updateTask({ rescheduleTo: '2025-03-19' })],
  [
    'a date was met',
    'marked met',
    () =>
      closing.call('setDateMet', { keyDate: 'appraisal', expectedDate: '2025-03-12', met: true }),
  ],
  [
    'the side changed',
    'side changed',
    () => closing.call('updateClosing', { changes: { side: 'seller' } }),
  ],
])('a client update is stale once %s', async (_title, reason, changeClosing) => {
  await updateTask({ contractDeadline: true })
  const draft = await closing.askAssistant(UPDATE_REQUEST)
  await changeClosing()
  await expectStaleDraft(draft, reason)
})

test('an unrelated change leaves a draft current', async () => {
  const draft = await closing.askAssistant(CHASE_REQUEST)
  await updateTask({ done: true })

  await closing.approveDraft(draft)

  expect((await closing.readChild('messages', draft.id)).draftStatus).toBe('sent')
})

test('a stale draft can be discarded and redrafted from its stored request', async () => {
  const staleDraft = await closing.askAssistant(CHASE_REQUEST)
  await updateLender({ email: 'new@lender.example' })
  await closing.call('discardDraft', { messageId: staleDraft.id })

  const draft = await closing.askAssistant(staleDraft.request)
  await closing.approveDraft(draft)

  expect(await closing.readChild('messages', draft.id)).toMatchObject({
    draftStatus: 'sent',
    draftTo: 'new@lender.example',
  })
})
