import fc from 'fast-check'
import { expect, it } from 'vitest'
import {
  buildClosing,
  buildDocument,
  buildTask,
  buildThread,
  buildUser,
} from '../../../../dev/sample/build-records'
import { canViewClosing } from '../closings/permissions'
import { USER_ROLES } from '../records/user'
import { listAwaitingReplies } from './awaiting-replies'
import { filterOwnDeadlines, listDeadlines } from './deadlines'
import { listOutstandingDocuments } from './outstanding-documents'

const TODAY = '2027-12-28'
const WINDOW_END = '2028-01-04'
const DEADLINE_FIELDS = {
  option: 'optionPeriodEnd',
  appraisal: 'appraisalDate',
  financing: 'financingDeadline',
  walkthrough: 'walkthroughDate',
  signing: 'signingDate',
  funding: 'fundingDate',
}

const dateArbitrary = fc.constantFrom(
  null,
  '2027-06-01',
  '2027-12-27',
  TODAY,
  '2027-12-31',
  WINDOW_END,
  '2028-01-05',
)
const scheduleFields = {
  dueDate: dateArbitrary,
  anchorDate: fc.constantFrom(null, null, 'effective', 'option', 'funding'),
  offsetDays: fc.integer({ min: -2, max: 2 }),
  createdAt: fc.nat(9),
}
const closingArbitrary = fc.record({
  fields: fc.record({
    workspaceId: fc.constantFrom('workspace', 'workspace', 'workspace', 'other'),
    memberIds: fc.subarray(['user', 'teammate'], { minLength: 1 }),
    status: fc.constantFrom('active', 'active', 'active', 'closed', 'cancelled'),
    metDates: fc.subarray(Object.keys(DEADLINE_FIELDS)),
    effectiveDate: dateArbitrary,
    ...Object.fromEntries(Object.values(DEADLINE_FIELDS).map((field) => [field, dateArbitrary])),
  }),
  tasks: fc.array(
    fc.record({
      ...scheduleFields,
      done: fc.boolean(),
      contractDeadline: fc.boolean(),
      assigneeId: fc.constantFrom(null, 'user', 'teammate'),
    }),
  ),
  documents: fc.array(
    fc.record({ ...scheduleFields, status: fc.constantFrom('requested', 'received', 'approved') }),
  ),
  threads: fc.array(
    fc.record({ hasPendingDraft: fc.boolean(), unreadCount: fc.nat(2), lastMessageAt: fc.nat(9) }),
    { maxLength: 4 },
  ),
})

function buildRecords({ fields, tasks, documents, threads }, closingIndex) {
  const closing = buildClosing({ ...fields, id: `closing${closingIndex}` })
  // IDs repeat across closings, as subcollection IDs can.
  const buildAll = (build, rows) =>
    rows.map((row, index) => build(closing, { ...row, id: `item${index}` }))
  return {
    closing,
    tasks: buildAll(buildTask, tasks),
    documents: buildAll(buildDocument, documents),
    threads: buildAll(buildThread, threads),
  }
}

/** Calls `check` with Today's sections, and the records that the access and status rules allow. */
function assertTodayProperty(check) {
  const property = fc.property(
    fc.array(closingArbitrary, { maxLength: 6 }),
    fc.constantFrom(...USER_ROLES),
    (generated, role) => {
      const records = generated.map(buildRecords)
      const [allClosings, tasks, documents, threads] = [
        'closing',
        'tasks',
        'documents',
        'threads',
      ].map((key) => records.flatMap((record) => record[key]))
      const closings = allClosings.filter((closing) =>
        canViewClosing(buildUser({ id: 'user', role }), closing),
      )
      const threadReads = threads.map((thread) => ({
        ...thread,
        threadId: thread.id,
        threadTitle: thread.title,
      }))
      check({
        deadlines: listDeadlines({ closings, tasks, documents }, TODAY),
        outstanding: listOutstandingDocuments(closings, documents),
        replies: listAwaitingReplies(closings, threads, threadReads),
        allowed: records.filter(
          ({ closing }) =>
            closing.status === 'active' &&
            closing.workspaceId === 'workspace' &&
            (role === 'owner' || closing.memberIds.includes('user')),
        ),
      })
    },
  )
  fc.assert(property, { seed: 2027, numRuns: 120 })
}

const getKey = ({ closingId, id }) => `${closingId}/${id}`
const listSortedKeys = (rows) => rows.map(getKey).sort()
const isInWindow = (date) => date !== null && date <= WINDOW_END

function listExpectedDeadlines({ closing, tasks }) {
  const keyDates = Object.entries(DEADLINE_FIELDS)
    .filter(([name, field]) => isInWindow(closing[field]) && !closing.metDates.includes(name))
    .map(([id]) => ({ closingId: closing.id, id }))
  return [...keyDates, ...tasks.filter(({ done, dueDate }) => !done && isInWindow(dueDate))]
}

it('lists exactly the unmet dates and open tasks that are overdue or due within 7 days', () => {
  assertTodayProperty(({ deadlines, allowed }) => {
    expect(listSortedKeys(deadlines)).toEqual(
      listSortedKeys(allowed.flatMap(listExpectedDeadlines)),
    )
  })
})

it('orders deadlines by date, with key dates and contract deadlines before tasks', () => {
  assertTodayProperty(({ deadlines }) => {
    const sortKeys = deadlines.map(
      ({ date, kind, contractDeadline }) =>
        `${date} ${kind === 'keyDate' || contractDeadline ? 0 : 1}`,
    )
    expect(sortKeys).toEqual(sortKeys.toSorted())
  })
})

it('counts the open items that are anchored to a key date and due by then', () => {
  expect.hasAssertions()
  assertTodayProperty(({ deadlines, allowed }) => {
    for (const row of deadlines.filter(({ kind }) => kind === 'keyDate')) {
      const { tasks, documents } = allowed.find(({ closing }) => closing.id === row.closingId)
      const openItems = [
        ...tasks.filter(({ done }) => !done),
        ...documents.filter(({ status }) => status === 'requested'),
      ]
      expect(row.openItemCount).toBe(
        openItems.filter((item) => item.anchorDate === row.id && item.offsetDays <= 0).length,
      )
    }
  })
})

it("hides only other users' tasks under Mine", () => {
  assertTodayProperty(({ deadlines, allowed }) => {
    const expected = allowed
      .flatMap(listExpectedDeadlines)
      .filter(({ assigneeId }) => assigneeId !== 'teammate')
    expect(listSortedKeys(filterOwnDeadlines(deadlines, 'user'))).toEqual(listSortedKeys(expected))
  })
})

it('lists exactly the requested documents, by needed-by date and then by age', () => {
  const getSortKey = ({ dueDate, createdAt }) => Date.parse(dueDate ?? '2100-01-01') + createdAt
  assertTodayProperty(({ outstanding, allowed }) => {
    const expected = allowed
      .flatMap(({ documents }) => documents)
      .filter(({ status }) => status === 'requested')
      .sort((left, right) => getSortKey(left) - getSortKey(right))
    expect(outstanding.map(getKey)).toEqual(expected.map(getKey))
  })
})

it('lists each thread with a draft or unread replies once, with its unread count', () => {
  const formatRows = (rows) =>
    rows.map((row) => `${getKey(row)} ${row.unreadCount} ${row.hasPendingDraft}`).sort()
  assertTodayProperty(({ replies, allowed }) => {
    const expected = allowed
      .flatMap(({ threads }) => threads)
      .filter((thread) => thread.hasPendingDraft || thread.unreadCount > 0)
    expect(formatRows(replies)).toEqual(formatRows(expected))
  })
})

it('orders drafts before unread replies', () => {
  assertTodayProperty(({ replies }) => {
    const ranks = replies.map(({ hasPendingDraft }) => (hasPendingDraft ? 0 : 1))
    expect(ranks).toEqual(ranks.toSorted())
  })
})
