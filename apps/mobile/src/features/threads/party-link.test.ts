import { QUICK_ACTION_LABELS } from '@keyday/shared'
import { expect, test } from 'vitest'
import { buildClosing, buildParty } from '../../../../../dev/sample/build-records'
import { resolvePartyLink } from './party-link'

const closing = buildClosing({ side: 'buyer' })
const buyer = buildParty(closing, { role: 'buyer', email: 'dana@mail.example' })
const unreachableBuyer = { ...buyer, email: null, phone: null }
const updateRequest = { body: QUICK_ACTION_LABELS.clientUpdate }

test('adding a missing client resumes the update', () => {
  expect(resolvePartyLink(null, { closing, parties: [] }, [])).toEqual({
    type: 'editParty',
    party: undefined,
    resumesClientUpdate: true,
  })
})

test('the prompt drafts the update once the client exists', () => {
  expect(resolvePartyLink(null, { closing, parties: [buyer] }, [])).toEqual({
    type: 'draftClientUpdate',
  })
})

test('the prompt edits a client who was added without contact details', () => {
  expect(resolvePartyLink(null, { closing, parties: [unreachableBuyer] }, [])).toMatchObject({
    party: unreachableBuyer,
  })
})

test.each([
  [[updateRequest], true],
  [[], false],
])("after %j, adding the client's contact details resumes the update: %s", (messages, expected) => {
  expect(
    resolvePartyLink(buyer.id, { closing, parties: [unreachableBuyer] }, messages),
  ).toMatchObject({ resumesClientUpdate: expected })
})

test("adding a lender's contact details does not resume the update", () => {
  const lender = buildParty(closing, { role: 'lender', email: null, phone: null })
  expect(
    resolvePartyLink(lender.id, { closing, parties: [lender] }, [updateRequest]),
  ).toMatchObject({ resumesClientUpdate: false })
})

test('a link to a reachable party shows that party', () => {
  expect(resolvePartyLink(buyer.id, { closing, parties: [buyer] }, [])).toEqual({
    type: 'showParty',
  })
})
