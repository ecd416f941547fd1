import type { Closing } from '@keyday/shared'
import { expect, test } from 'vitest'
import {
  buildClosing,
  buildDocument,
  buildParty,
  buildTask,
} from '../../../../../dev/sample/build-records'
import {
  describeDeletion,
  describeFunding,
  describeOpenItems,
  isReadyToClose,
} from './closing-summary'

const closing = buildClosing()
const emptyRecord = { closing, parties: [], tasks: [], documents: [], threads: [] }

test.each<[Partial<Closing>, string]>([
  [{}, 'No funding date'],
  [{ fundingDate: '2027-03-26' }, 'Funds in 16 days'],
  [{ fundingDate: '2027-03-10' }, 'Funds today'],
  [{ fundingDate: '2027-03-08' }, 'Funding 2 days late'],
  [{ fundingDate: '2027-03-08', metDates: ['funding'] }, 'Funded Mar 8'],
  [{ fundingDate: '2027-03-08', status: 'closed' }, 'Funded Mar 8'],
  [{ fundingDate: '2027-03-08', status: 'cancelled' }, 'Contract cancelled'],
])('describes the funding of %j as %j', (fields, expected) => {
  expect(describeFunding(buildClosing(fields), '2027-03-10')).toBe(expected)
})

test.each<[Partial<Closing>, boolean]>([
  [{ fundingDate: '2027-03-10', metDates: ['funding'] }, true],
  [{ fundingDate: '2027-03-10' }, false],
  [{ fundingDate: '2027-03-11', metDates: ['funding'] }, false],
  [{ fundingDate: '2027-03-10', metDates: ['funding'], status: 'closed' }, false],
])('a closing with %j is ready to close: %s', (fields, expected) => {
  expect(isReadyToClose(buildClosing(fields), '2027-03-10')).toBe(expected)
})

test('counts only the items that are still open', () => {
  const tasks = [buildTask(closing), buildTask(closing, { done: true })]
  const documents = [buildDocument(closing), buildDocument(closing, { status: 'received' })]
  expect(describeOpenItems({ closing, tasks, documents })).toBe('1 task and 1 document request')
})

test('lists the children and files that a deletion removes', () => {
  const parties = [buildParty(closing), buildParty(closing)]
  const documents = [buildDocument(closing), buildDocument(closing, { fileKey: 'key' })]
  expect(describeDeletion({ ...emptyRecord, parties, documents })).toContain(
    'along with 2 parties, 2 documents and 1 uploaded file.',
  )
})

test('lists no children for an empty closing', () => {
  expect(describeDeletion(emptyRecord)).toBe(
    "This deletes the closing and its history for the whole team. It can't be undone.",
  )
})
