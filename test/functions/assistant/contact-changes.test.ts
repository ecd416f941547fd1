import { beforeEach, expect, test } from 'vitest'
import { buildParty } from '../../../dev/sample/build-records'
import { createTestWorkspace } from '../../support/workspace'
import { setClock } from '../support/clock'
import { CHASE_REQUEST, createTestClosing, NOW } from '../support/test-closing'

const workspace = await createTestWorkspace()
const NEW_EMAIL = 'marcus@other.example'
let closing

beforeEach(async () => {
  setClock(NOW)
  closing = await createTestClosing(workspace)
})

function updateParty(partyId, changes) {
  return closing.call('updateParty', { partyId, changes })
}

function addParty(fields) {
  return closing.writeChildren({
    parties: [buildParty(closing.record, { id: 'added', ...fields })],
  })
}

async function readContactChangedAt(partyId) {
  const { draftRecipients } = await closing.askAssistant({ ...CHASE_REQUEST, partyId })
  return draftRecipients[0].contactChangedAt
}

test.each([
  [{ email: NEW_EMAIL }, NOW],
  [{ phone: '(512) 555-0142' }, NOW],
  [{ name: 'Marc Oyelaran' }, null],
])('after the edit %j, a draft has contactChangedAt %s', async (changes, expectedTime) => {
  await updateParty('lender', changes)
  expect(await readContactChangedAt('lender')).toBe(expectedTime)
})

test("a party's first contact details are not flagged", async () => {
  await addParty({ name: 'Ana Ruiz', role: 'inspector', email: null })
  await updateParty('added', { email: 'ana@inspector.example' })
  expect(await readContactChangedAt('added')).toBeNull()
})

test('an email that was cleared and later set is flagged from when it was set', async () => {
  setClock('2025-02-01T00:00:00Z')
  await updateParty('lender', { email: null })
  setClock(NOW)
  await updateParty('lender', { email: NEW_EMAIL })

  expect(await readContactChangedAt('lender')).toBe(NOW)
})

test.each([
  ['the same role', { name: 'Ana Ruiz', role: 'lender' }],
  ['the same name', { name: 'MARCUS Oyelaran', role: 'other' }],
])('a party removed and added with %s is flagged', async (_title, fields) => {
  await closing.call('deleteParty', { partyId: 'lender' })
  await addParty({ ...fields, email: NEW_EMAIL, createdAt: NOW })
  expect(await readContactChangedAt('added')).toBe(NOW)
})

test('a replacement added with no details is flagged from when it gets them', async () => {
  await closing.call('deleteParty', { partyId: 'lender' })
  await addParty({ email: null, createdAt: Date.parse('2025-02-01T00:00:00Z') })
  await updateParty('added', { email: NEW_EMAIL })

  expect(await readContactChangedAt('added')).toBe(NOW)
})

test('a recipient chosen in an edit is flagged', async () => {
  const draft = await closing.askAssistant(CHASE_REQUEST)
  await updateParty('buyer', { email: NEW_EMAIL })

  await closing.call('updateDraft', {
    messageId: draft.id,
    expectedRevision: 1,
    changes: { partyIds: ['buyer'] },
  })

  expect((await closing.readChild('messages', draft.id)).draftRecipients).toMatchObject([
    { address: NEW_EMAIL, contactChangedAt: NOW },
  ])
})
