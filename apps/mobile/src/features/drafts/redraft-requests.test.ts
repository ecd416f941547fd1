import { describe, expect, it } from 'vitest'
import { buildClosing, buildDocument, buildParty } from '../../../../../dev/sample/build-records'
import { findUnaddressedDocument, getRedraftRequest, listAlsoOwed } from './redraft-requests'

const NOW = Date.parse('2027-03-10T15:00:00Z')
const closing = buildClosing()
const marcus = buildParty(closing, { id: 'marcus' })
const report = buildDocument(closing, { id: 'report', requestedFromRole: 'lender' })
const letter = buildDocument(closing, { id: 'letter', requestedFromRole: 'lender' })
const contents = { closing, tasks: [], parties: [marcus], documents: [report, letter] }

function buildChaseDraft(...documentIds) {
  return { request: { type: 'chase', documentIds, partyId: 'marcus' } }
}

describe('getRedraftRequest', () => {
  it('repeats a client update', () => {
    const request = { type: 'clientUpdate' }
    expect(getRedraftRequest({ request }, contents)).toEqual(request)
  })

  it('omits a document that has arrived', () => {
    const documents = [{ ...report, status: 'received' }, letter]
    expect(
      getRedraftRequest(buildChaseDraft('report', 'letter'), { ...contents, documents }),
    ).toEqual(buildChaseDraft('letter').request)
  })

  it('returns null if no document is outstanding', () => {
    expect(getRedraftRequest(buildChaseDraft('deleted'), contents)).toBeNull()
  })

  it('addresses the party who now has the role', () => {
    const parties = [buildParty(closing, { id: 'nadia' })]
    expect(getRedraftRequest(buildChaseDraft('report'), { ...contents, parties }).partyId).toBe(
      'nadia',
    )
  })

  it.each([
    ['was removed', []],
    ['lost their contact details', [{ ...marcus, email: null }]],
  ])('leaves the document unaddressed if the recipient %s', (_, parties) => {
    const request = getRedraftRequest(buildChaseDraft('report'), { ...contents, parties })
    expect(findUnaddressedDocument(request, contents)).toBe(report)
  })
})

describe('listAlsoOwed', () => {
  it("lists the recipient's other documents", () => {
    expect(listAlsoOwed(buildChaseDraft('report'), contents, NOW)).toEqual([letter])
  })

  it.each([
    ['has arrived', { status: 'received' }],
    ['was just chased', { lastChasedAt: NOW - 1000 }],
    ['has a pending draft', { pendingDraftId: 'draft' }],
    ['another party owes', { requestedFromRole: 'seller' }],
  ])('omits a document that %s', (_, fields) => {
    const documents = [report, { ...letter, ...fields }]
    expect(listAlsoOwed(buildChaseDraft('report'), { ...contents, documents }, NOW)).toEqual([])
  })
})
