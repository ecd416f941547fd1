import { findStaleReason } from '@keyday/shared'
import { describe, expect, it } from 'vitest'
import {
  buildClosing,
  buildDocument,
  buildParty,
  buildTask,
} from '../../../../dev/sample/build-records'
import { buildContext } from '../../test/build-context'
import { draftClientUpdate } from './client-update'

const closing = buildClosing({
  effectiveDate: '2027-02-25',
  optionPeriodEnd: '2027-03-04',
  appraisalDate: '2027-03-09',
  signingDate: '2027-04-01',
  fundingDate: '2027-04-02',
  metDates: ['option'],
})
const sam = buildParty(closing, { name: 'Sam Okafor', role: 'buyer', email: 'sam@mail.example' })
const lena = buildParty(closing, { name: 'Lena Okafor', role: 'buyer', email: 'lena@mail.example' })
const seller = buildParty(closing, {
  name: 'Gail Brandt',
  role: 'seller',
  email: 'gail@mail.example',
})
const context = buildContext(closing, {
  parties: [sam, lena, seller],
  tasks: [
    buildTask(closing, {
      title: 'Title commitment due',
      dueDate: '2027-03-17',
      contractDeadline: true,
    }),
    buildTask(closing, { title: 'Send commission instructions', dueDate: '2027-03-17' }),
  ],
  documents: [
    buildDocument(closing, { name: 'Survey', status: 'approved' }),
    buildDocument(closing, {
      name: 'Insurance binder',
      requestedFromRole: 'buyer',
      dueDate: '2027-03-15',
    }),
    buildDocument(closing, { name: 'Payoff authorization', requestedFromRole: 'seller' }),
  ],
})
const changeContext = (closingFields, contextFields = {}) => ({
  ...context,
  closing: { ...closing, ...closingFields },
  ...contextFields,
})

it('states what is done, what is next, what the client owes and who to call', () => {
  expect(draftClientUpdate(context).body).toBe(`Hi Sam and Lena,

Here's a quick update on your purchase of 4108 Larkspur Bend.

Done so far:
• The option period has ended.
• We've received the survey.

We're still confirming:
• Tuesday, March 9: Appraisal

Coming up:
• Wednesday, March 17: Title commitment due
• Thursday, April 1: Signing the closing papers
• Friday, April 2: Funding, when the sale becomes final

What we need from you:
• Insurance binder, by Monday, March 15

If you have any questions, call me or just reply here.

Thank you,
Jordan Reyes, Reyes Realty`)
})

it('puts deadlines of the same day on one line', () => {
  expect(draftClientUpdate(changeContext({ appraisalDate: '2027-03-17' })).body).toContain(
    '• Wednesday, March 17: Appraisal; Title commitment due',
  )
})

describe('stages', () => {
  it.each([
    ['just signed', '2027-02-26', { metDates: [] }, 'is under contract!'],
    ['weeks in with no date marked met', '2027-03-17', { metDates: [] }, 'a quick update'],
    ['in its final week', '2027-03-25', {}, 'the final week'],
    ['signed', '2027-04-01', { metDates: ['signing'] }, 'Funding is the last big step'],
    ['funded', '2027-04-02', { metDates: ['funding'] }, 'Congratulations!'],
    ['closed', '2027-04-02', { status: 'closed' }, 'Congratulations!'],
    ['cancelled', '2027-03-10', { status: 'cancelled' }, 'has been cancelled'],
  ])('opens for a closing that is %s', (_stage, today, fields, expected) => {
    expect(draftClientUpdate(changeContext(fields, { today })).body).toContain(expected)
  })

  it('does not announce funding only because its date has passed', () => {
    expect(draftClientUpdate(changeContext({}, { today: '2027-04-05' })).body).not.toContain(
      'funded',
    )
  })

  it.each(['closed', 'cancelled'])('lists no work for a %s closing', (status) => {
    expect(draftClientUpdate(changeContext({ status })).body).not.toContain('•')
  })
})

describe('recipients', () => {
  it.each([
    ['buyer', 'sam@mail.example, lena@mail.example'],
    ['seller', 'gail@mail.example'],
  ])('addresses only the %s side', (side, expected) => {
    expect(draftClientUpdate(changeContext({ side })).draftTo).toBe(expected)
  })

  it('asks for the side if it is unknown', () => {
    expect(draftClientUpdate(changeContext({ side: null }))).toMatchObject({
      kind: 'text',
      links: [{ kind: 'side' }],
    })
  })

  it('asks for the client if there is none', () => {
    expect(draftClientUpdate({ ...context, parties: [seller] })).toMatchObject({
      kind: 'text',
      links: [{ label: 'Add the buyer' }],
    })
  })

  it('flags an unreachable client instead of greeting them', () => {
    expect(
      draftClientUpdate({ ...context, parties: [sam, { ...lena, email: null }] }),
    ).toMatchObject({ body: expect.stringMatching(/^Hi Sam,/), links: [{ targetId: lena.id }] })
  })
})

it.each([
  [{ signingDate: '2027-04-02' }, 'The date for “Signing” moved.'],
  [{ metDates: ['option', 'appraisal'] }, '“Appraisal” is now marked met.'],
  [{ side: 'seller' }, "The closing's side changed."],
])('becomes stale after the change %j', (fields, expected) => {
  expect(findStaleReason(draftClientUpdate(context), changeContext(fields))).toBe(expected)
})

it('mentions received documents that share a name once', () => {
  const documents = ['first', 'second'].map((id) =>
    buildDocument(closing, { id, name: 'Addendum', status: 'received' }),
  )
  expect(draftClientUpdate({ ...context, documents }).body).toContain(
    "We've received the addendum.",
  )
})
