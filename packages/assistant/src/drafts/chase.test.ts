import { describe, expect, it } from 'vitest'
import { buildClosing, buildDocument, buildParty } from '../../../../dev/sample/build-records'
import { buildContext, NOW } from '../../test/build-context'
import { draftChase } from './chase'

// 8 p.m. on March 1 in Chicago.
const createdAt = Date.parse('2027-03-02T02:00:00Z')
const closing = buildClosing({
  createdAt,
  appraisalDate: '2027-03-18',
  financingDeadline: '2027-03-19',
  signingDate: '2027-04-01',
})
const lender = buildParty(closing)
const buildRequest = (fields) =>
  buildDocument(closing, { name: 'Loan approval letter', requestedFromRole: 'lender', ...fields })

function chaseDocuments(documents, parties = [lender], partyId = null) {
  return draftChase(
    { type: 'chase', documentIds: documents.map(({ id }) => id), partyId },
    buildContext(closing, { documents, parties }),
  )
}

describe('wording', () => {
  it('states the document, due date, first request and dependent deadline', () => {
    expect(
      chaseDocuments([buildRequest({ anchorDate: 'financing', offsetDays: -2 })]),
    ).toMatchObject({
      draftTo: lender.email,
      draftSubject: '4108 Larkspur Bend: loan approval letter',
      body: [
        'Hi Marcus,',
        'Could you send the loan approval letter for 4108 Larkspur Bend by Wednesday, March 17? We first asked on Monday, March 1.',
        'The financing deadline is Friday, March 19, and we need this to stay on schedule.',
        'Thank you,\nJordan Reyes, Reyes Realty',
      ].join('\n\n'),
    })
  })

  it('cites signing, not an unrelated key date, for an unanchored document', () => {
    expect(chaseDocuments([buildRequest({})]).body).toContain('Signing is Thursday, April 1')
  })

  it('says that a late document was due', () => {
    expect(chaseDocuments([buildRequest({ dueDate: '2027-03-08' })]).body).toContain(
      'as soon as you can? It was due Monday, March 8.',
    )
  })

  it.each([
    ['Page 2 is unsigned', 'Page 2 is unsigned.'],
    ['Wrong borrower?', 'Wrong borrower?'],
  ])('gives the return reason %j', (returnedReason, expected) => {
    expect(chaseDocuments([buildRequest({ returnedReason })]).body).toContain(
      `We sent the last copy back: ${expected}\n`,
    )
  })

  it('lists several documents by urgency', () => {
    expect(
      chaseDocuments([buildRequest({}), buildRequest({ name: 'Rate lock', dueDate: '2027-03-08' })])
        .body,
    ).toContain(
      '• Rate lock: was due Monday, March 8; first asked on Monday, March 1.\n• Loan approval letter: first asked',
    )
  })

  it.each([
    ['HOA resale certificate', 'HOA resale certificate'],
    ["Seller's disclosure", "seller's disclosure"],
    ['The Survey', 'Survey'],
    ['T-47 affidavit', 'T-47 affidavit'],
    ['Texas flood notice', 'Texas flood notice'],
  ])('writes the name %j as %j', (name, expected) => {
    expect(chaseDocuments([buildRequest({ name })]).body).toContain(`send the ${expected} for`)
  })

  it.each(['Lone Star Credit Union', 'Dr. Ana Ruiz', 'J. Ana Ruiz', 'Sam & Lena Okafor'])(
    'greets %s by full name',
    (name) => {
      expect(chaseDocuments([buildRequest({})], [{ ...lender, name }]).body).toContain(
        `Hi ${name},`,
      )
    },
  )

  it('keeps the subject within the limit for an edit', () => {
    expect(chaseDocuments([buildRequest({ name: 'x'.repeat(200) })]).draftSubject).toHaveLength(200)
  })
})

describe('refusals', () => {
  it.each([
    [{ status: 'received' }, 'has already arrived'],
    [{ pendingDraftId: 'draft' }, 'already waiting for approval'],
    [{ lastChasedAt: NOW - 5 * 3_600_000 }, 'chase it again in 19 h'],
  ])('refuses a document with %j', (fields, message) => {
    expect(chaseDocuments([buildRequest(fields)])).toMatchObject({
      kind: 'text',
      body: expect.stringContaining(message),
    })
  })

  it.each([
    ['This closing has no lender yet', [], null],
    ['Who should I ask', [lender, buildParty(closing)], null],
    ['I need an email or phone number', [{ ...lender, email: null }], null],
    ['That party is no longer on this closing', [lender], 'removed'],
  ])('replies %j if there is no single reachable recipient', (message, parties, partyId) => {
    expect(chaseDocuments([buildRequest({})], parties, partyId)).toMatchObject({
      kind: 'text',
      body: expect.stringContaining(message),
    })
  })

  it('omits a document in its cooldown from a combined chase', () => {
    const documents = [buildRequest({}), buildRequest({ lastChasedAt: NOW })]
    expect(chaseDocuments(documents).draftDocumentIds).toEqual([documents[0].id])
  })

  it('refuses a body over the message limit', () => {
    expect(chaseDocuments(Array.from({ length: 200 }, () => buildRequest({}))).body).toContain(
      'at most 8,000 characters',
    )
  })
})
