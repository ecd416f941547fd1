import { describe, expect, it } from 'vitest'
import {
  buildClosing,
  buildDocument,
  buildParty,
  buildTask,
} from '../../../../dev/sample/build-records'
import { buildContext, NOW } from '../../test/build-context'
import { DRAFT_PHRASINGS } from '../../test/draft-phrasings'
import { LIST_PHRASINGS } from '../../test/list-phrasings'
import { LOOKUP_PHRASINGS } from '../../test/lookup-phrasings'
import { UNSUPPORTED_PHRASINGS } from '../../test/unsupported-phrasings'
import { answerQuestion } from './answer-question'
import { CAPABILITIES_REPLY } from './answers'

const closing = buildClosing({
  effectiveDate: '2027-02-25',
  optionPeriodEnd: '2027-03-04',
  appraisalDate: '2027-03-11',
  financingDeadline: '2027-03-19',
  walkthroughDate: '2027-03-31',
  signingDate: '2027-04-01',
  fundingDate: '2027-04-02',
  metDates: ['option'],
})
const context = buildContext(closing, {
  parties: [
    ['dana', 'Dana Whitlock', 'buyer'],
    ['sam', 'Sam Whitlock', 'buyer'],
    ['russell', 'Russell Amadi', 'seller'],
    ['marcus', 'Marcus Oyelaran', 'lender'],
    ['elena', 'Elena Vasquez', 'title'],
    ['renee', 'Renée Dubois', 'listing_agent'],
  ].map(([id, name, role]) => buildParty(closing, { id, name, role, email: `${id}@mail.example` })),
  tasks: [
    { id: 'earnest', title: 'Earnest money due', dueDate: '2027-03-01', done: true },
    {
      id: 'warranty',
      title: 'Order the home warranty',
      dueDate: '2027-03-09',
      assigneeId: 'priya',
    },
    {
      id: 'utilities',
      title: 'Remind the client to transfer utilities',
      dueDate: '2027-03-10',
      assigneeId: 'jordan',
    },
  ].map((fields) => buildTask(closing, fields)),
  documents: [
    ['survey', 'Survey', 'seller', '2027-03-07', { lastChasedAt: NOW - 2 * 86_400_000 }],
    ['report', 'Appraisal report', 'lender', '2027-03-12'],
    ['binder', 'Insurance binder', 'buyer', '2027-03-16', { requestedFromPartyId: 'dana' }],
    ['resale', 'HOA resale certificate', 'hoa', '2027-03-18'],
    ['cd', 'Signed Closing Disclosure', 'title', '2027-03-29'],
    ['form', 'Walkthrough form', 'buyer', '2027-03-31', { requestedFromPartyId: 'dana' }],
    ['commitment', 'Title commitment', 'title', null, { status: 'approved' }],
    ['disclosure', "Seller's disclosure", 'seller', null, { status: 'received' }],
    ['inspection', 'Inspection report', 'inspector', null, { status: 'received' }],
  ].map(([id, name, requestedFromRole, dueDate, fields]) =>
    buildDocument(closing, { id, name, requestedFromRole, dueDate, ...fields }),
  ),
})

function listCases(phrasings) {
  return Object.entries(phrasings).flatMap(([expected, texts]) =>
    texts.map((text) => [text, expected]),
  )
}

it.each([...listCases(LOOKUP_PHRASINGS), ...listCases(LIST_PHRASINGS)])(
  'answers %j with %s',
  (text, expected) => {
    const { links } = answerQuestion(text, context)
    expect(links.map(({ targetId }) => targetId).sort()).toEqual(expected.split(' '))
  },
)

it.each(listCases(DRAFT_PHRASINGS))('drafts %j as %s', (text, expected) => {
  const { draftDocumentIds, draftRecipients } = answerQuestion(text, context)
  const recipientIds = draftRecipients.map(({ partyId }) => partyId)
  expect(`${draftDocumentIds.join(' ') || 'update'} to ${recipientIds.join(' ')}`).toBe(expected)
})

it.each(UNSUPPORTED_PHRASINGS)('lists its capabilities for %j', (text) => {
  expect(answerQuestion(text, context)).toEqual(CAPABILITIES_REPLY)
})

describe('a chase that names no document', () => {
  function answerFollowUp(firstText, followUpText) {
    return answerQuestion(followUpText, {
      ...context,
      lastReply: answerQuestion(firstText, context),
    })
  }

  it.each([
    'chase it',
    'OK, chase it up please',
    'can you follow up on that?',
    'chase that document',
    'remind him',
  ])('chases the one document of the last reply for %j', (text) => {
    expect(answerFollowUp('do we have the survey', text).draftDocumentIds).toEqual(['survey'])
  })

  it('chases the document of the last draft', () => {
    expect(answerFollowUp('chase the survey', 'chase it').draftDocumentIds).toEqual(['survey'])
  })

  it('says that the document of the last reply has arrived', () => {
    expect(answerFollowUp('do we have the title commitment', 'chase it').body).toBe(
      '“Title commitment” has already arrived.',
    )
  })

  it.each([
    ["what's left", 'chase it'],
    ['who is the lender', 'chase it'],
    ['do we have the survey', 'chase them all'],
    ['do we have the survey', 'chase a document'],
  ])('asks which document after %j and %j', (firstText, followUpText) => {
    expect(answerFollowUp(firstText, followUpText).body).toBe('Which document should I chase?')
  })
})

describe('wording', () => {
  it.each([
    ['when is the appraisal', 'Appraisal: Thursday, March 11 (tomorrow).'],
    ['when did the option end', 'Option period ends: Thursday, March 4 (met).'],
    ['who is the lender', 'Lender: Marcus Oyelaran, marcus@mail.example'],
    ['who is the attorney', 'This closing has no attorney yet.'],
    ['what is the sales price', 'The purchase price is $615,000.'],
    ["what's the address", 'The property is at 4108 Larkspur Bend, Austin, TX 78745.'],
    ['do we have the title commitment', '“Title commitment” is in and approved.'],
    [
      'do we have the survey',
      '“Survey” has not arrived from Russell Amadi yet. It was due Sunday, March 7. It was last chased Monday, March 8.',
    ],
    ['do we have the termite report', "I can't find a document by that name on this closing."],
    ['do we have the title policy', "I can't find a document by that name on this closing."],
    [
      'when is the inspection',
      'The closest match on this closing:\n“Inspection report” is in and waiting for review.',
    ],
    ["what's due Saturday", 'Nothing is due Sat, Mar 13. 2 earlier items are late.'],
    ['chase it', 'Which document should I chase?'],
    ['chase the title commitment', '“Title commitment” has already arrived.'],
    ['chase the listing agent', 'Renée Dubois owes no documents.'],
    ['send the seller an update', 'I only write updates to your own client, the buyer.'],
  ])('replies to %j', (text, expected) => {
    expect(answerQuestion(text, context).body).toBe(expected)
  })

  it('asks for the side before it updates a buyer who may not be the client', () => {
    const reply = answerQuestion('update the buyers', {
      ...context,
      closing: { ...closing, side: null },
    })
    expect(reply.links).toMatchObject([{ kind: 'side' }])
  })
})
