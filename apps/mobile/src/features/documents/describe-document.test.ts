import { expect, it } from 'vitest'
import { buildClosing, buildDocument, buildParty } from '../../../../../dev/sample/build-records'
import {
  describeFile,
  describeNeededBy,
  describeOwingParty,
  formatFileSize,
  formatProgress,
} from './describe-document'

const closing = buildClosing()

it.each([
  [1, '1 KB'],
  [840 * 1024, '840 KB'],
  [1024 * 1024 - 1, '1.0 MB'],
  [25 * 1024 * 1024, '25.0 MB'],
])('formats %i bytes as %s', (sizeBytes, expected) => {
  expect(formatFileSize(sizeBytes)).toBe(expected)
})

it('formats progress in the unit of the total', () => {
  expect(formatProgress(512 * 1024, 3_250_000)).toBe('0.5 of 3.1 MB')
})

it.each([
  ['application/pdf', 'PDF · 2 KB'],
  ['image/heic', 'Photo · 2 KB'],
])('describes a file of type %s', (mimeType, expected) => {
  expect(describeFile(buildDocument(closing, { mimeType, sizeBytes: 2048 }))).toBe(expected)
})

it.each([
  [0, 'Lender'],
  [1, 'Marcus Oyelaran, lender'],
  [2, 'Lender'],
])('describes who owes a document when %i parties have its role', (partyCount, expected) => {
  const parties = Array.from({ length: partyCount }, () => buildParty(closing))
  const document = buildDocument(closing, { requestedFromRole: 'lender' })
  expect(describeOwingParty(document, parties)).toBe(expected)
})

it.each([
  ['2027-03-09', '1 day late'],
  ['2027-03-10', 'today'],
  ['2027-03-12', 'by Fri, Mar 12'],
])('describes the needed-by date %s as %j', (dueDate, expected) => {
  expect(describeNeededBy(dueDate, '2027-03-10')).toBe(expected)
})
