import type { ClosingDocument } from '@keyday/shared'
import { expect, test } from 'vitest'
import { buildClosing, buildDocument } from '../../../../../dev/sample/build-records'
import { describeDocument, describeKeyDate, describeTask } from './row-details'
import { buildTodayData } from './today-data'

const TODAY = '2025-03-10'
const STREET = '9 Elm St'
const DEADLINE = { closingId: 'closing', title: 'Title', date: TODAY }

function describeRequest(fields: Partial<ClosingDocument>) {
  const closing = buildClosing()
  const documents = [buildDocument(closing, fields)]
  const data = buildTodayData(
    { closings: [closing], documents, tasks: [], threads: [], threadReads: [] },
    TODAY,
  )
  return describeDocument(data.documents[0]!, STREET, TODAY)
}

test.each([
  [0, '9 Elm St · Nothing\u00A0open'],
  [2, '9 Elm St · 2\u00A0items\u00A0open'],
])('a key date gives its %i open items as one unbreakable phrase', (openItemCount, expected) => {
  const keyDate = { ...DEADLINE, kind: 'keyDate', id: 'funding', openItemCount } as const
  expect(describeKeyDate(keyDate, STREET)).toBe(expected)
})

test.each([
  [{ assigneeId: 'priya', contractDeadline: false }, '9 Elm St · Priya'],
  [{ assigneeId: null, contractDeadline: true }, '9 Elm St · Unassigned · Contract\u00A0deadline'],
])('a task with %o reads "%s"', (fields, expected) => {
  const task = { ...DEADLINE, ...fields, kind: 'task', id: 'task' } as const
  expect(describeTask(task, STREET, () => 'Priya')).toBe(expected)
})

test('a document names the role that owes it', () => {
  expect(describeRequest({ requestedFromRole: 'lender', dueDate: TODAY })).toBe('9 Elm St · Lender')
})

test.each([
  ['2025-03-03T12:00', '9 Elm St · requested\u00A0Mar\u00A03'],
  ['2025-03-10T12:00', '9 Elm St · requested\u00A0today'],
])('a document with no needed-by date gives its request date, %s', (localTime, expected) => {
  expect(describeRequest({ createdAt: Date.parse(localTime) })).toBe(expected)
})
