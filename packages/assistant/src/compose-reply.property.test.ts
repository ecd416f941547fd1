import {
  addCalendarDays,
  containsBankDetails,
  findStaleReason,
  formatLongDate,
  KEY_DATE_NAMES,
  KEY_DATES,
} from '@keyday/shared'
import fc from 'fast-check'
import { expect, it } from 'vitest'
import {
  buildClosing,
  buildDocument,
  buildParty,
  buildTask,
} from '../../../dev/sample/build-records'
import { buildContext, TODAY } from '../test/build-context'
import { composeReply } from './compose-reply'

const PARAMETERS = { seed: 4108, numRuns: 100 }
const CREATION_DATE = '2027-01-04'
const ROLES = ['buyer', 'seller', 'lender']

const dateArbitrary = fc.option(
  fc.integer({ min: -30, max: 60 }).map((days) => addCalendarDays(TODAY, days)),
)
const scheduleFields = {
  dueDate: dateArbitrary,
  anchorDate: fc.option(fc.constantFrom(...KEY_DATE_NAMES), { freq: 2 }),
  offsetDays: fc.integer({ min: -5, max: 5 }),
}

/** Every name contains a unique token, so any text can be traced to its record. */
function buildGeneratedContext({ serial, fields, tasks, documents }) {
  const createToken = (suffix) => `TOKEN${serial}X${suffix}`
  const closing = buildClosing({
    ...fields,
    address: `${createToken('street')} St, Austin`,
    createdAt: Date.parse(`${CREATION_DATE}T18:00:00Z`),
  })
  return buildContext(closing, {
    parties: ROLES.map((role) =>
      buildParty(closing, {
        id: role,
        role,
        name: createToken(role),
        email: `${createToken(role)}@mail.example`,
      }),
    ),
    tasks: tasks.map((task, index) =>
      buildTask(closing, { ...task, id: `task${index}`, title: createToken(`task${index}`) }),
    ),
    documents: documents.map((document, index) =>
      buildDocument(closing, {
        ...document,
        id: `document${index}`,
        name: createToken(`document${index}`),
      }),
    ),
  })
}

const contextArbitrary = fc
  .record({
    serial: fc.nat(9999),
    fields: fc.record({
      side: fc.constantFrom('buyer', 'seller'),
      metDates: fc.subarray([...KEY_DATE_NAMES], { maxLength: 4 }),
      ...Object.fromEntries(KEY_DATE_NAMES.map((name) => [KEY_DATES[name].field, dateArbitrary])),
    }),
    tasks: fc.array(
      fc.record({ ...scheduleFields, done: fc.boolean(), contractDeadline: fc.boolean() }),
    ),
    documents: fc.array(
      fc.record({
        ...scheduleFields,
        status: fc.constantFrom('requested', 'received', 'approved'),
        requestedFromRole: fc.constantFrom(...ROLES),
      }),
    ),
  })
  .map(buildGeneratedContext)

/** Calls `check` for the client update and a chase of each requested document. */
function assertDraftProperty(check) {
  const property = fc.property(contextArbitrary, (context) => {
    const chases = context.documents
      .filter(({ status }) => status === 'requested')
      .map(({ id }) => ({ type: 'chase', documentIds: [id], partyId: null }))
    for (const request of [{ type: 'clientUpdate' }, ...chases]) {
      const draft = composeReply(request, context)
      expect(draft.kind).toBe('draft')
      check({ draft, context, text: `${draft.draftTo}\n${draft.draftSubject}\n${draft.body}` })
    }
  })
  fc.assert(property, PARAMETERS)
}

it('links every open item and nothing else in the report of what is left', () => {
  fc.assert(
    fc.property(contextArbitrary, (context) => {
      const { closing, tasks, documents } = context
      const expectedIds = [
        ...KEY_DATE_NAMES.filter(
          (name) =>
            name !== 'effective' &&
            closing[KEY_DATES[name].field] &&
            !closing.metDates.includes(name),
        ),
        ...tasks.filter(({ done }) => !done).map(({ id }) => id),
        ...documents.filter(({ status }) => status === 'requested').map(({ id }) => id),
      ]
      const { links } = composeReply({ type: 'whatsLeft' }, context)
      expect(links.map(({ targetId }) => targetId).sort()).toEqual(expectedIds.sort())
    }),
    PARAMETERS,
  )
})

it('names nothing completed in the report of what is left', () => {
  fc.assert(
    fc.property(contextArbitrary, (context) => {
      const completedLabels = [
        ...context.closing.metDates.map((name) => KEY_DATES[name].label),
        ...context.tasks.filter(({ done }) => done).map(({ title }) => title),
        ...context.documents.filter(({ status }) => status !== 'requested').map(({ name }) => name),
      ]
      const report = JSON.stringify(composeReply({ type: 'whatsLeft' }, context))
      expect(completedLabels.filter((label) => report.includes(label))).toEqual([])
    }),
    PARAMETERS,
  )
})

it('names no internal task, other party or record of another closing in a draft', () => {
  assertDraftProperty(({ draft, context, text }) => {
    const chasedDocuments = context.documents.filter(({ id }) =>
      draft.draftDocumentIds.includes(id),
    )
    const recipientRole = chasedDocuments[0]?.requestedFromRole ?? context.closing.side
    const allowedTokens = [
      context.closing.address.split(' ')[0],
      context.parties.find(({ role }) => role === recipientRole).name,
      ...(chasedDocuments.length > 0 ? chasedDocuments : context.documents).map(({ name }) => name),
      ...context.tasks.filter((task) => task.contractDeadline).map(({ title }) => title),
    ]
    expect(allowedTokens).toEqual(expect.arrayContaining(text.match(/TOKEN\w+/gi)))
  })
})

it('states only dates of the closing in a draft', () => {
  assertDraftProperty(({ context: { closing, tasks, documents }, text }) => {
    const allowedDates = [
      CREATION_DATE,
      ...KEY_DATE_NAMES.map((name) => closing[KEY_DATES[name].field]),
      ...[...tasks.filter((task) => task.contractDeadline), ...documents].map(
        ({ dueDate }) => dueDate,
      ),
    ]
      .filter(Boolean)
      .map((date) => formatLongDate(date, TODAY))
    expect(allowedDates).toEqual(expect.arrayContaining(text.match(/\w+day, \w+ \d+/g) ?? []))
  })
})

it('composes drafts that pass the checks at approval', () => {
  assertDraftProperty(({ draft, context, text }) => {
    expect(findStaleReason(draft, context)).toBeNull()
    expect(containsBankDetails(text)).toBe(false)
  })
})
