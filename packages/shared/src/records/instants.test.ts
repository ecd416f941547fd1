import { Timestamp } from 'firebase/firestore/lite'
import { expect, it } from 'vitest'
import { decodeRecord, encodeFields } from './instants'

it('decodes nested timestamps to whole milliseconds', () => {
  const data = () => ({
    draftRecipients: [{ contactChangedAt: new Timestamp(1, 700_000) }],
    approval: null,
  })
  expect(decodeRecord({ id: 'draft', data })).toEqual({
    id: 'draft',
    draftRecipients: [{ contactChangedAt: 1000 }],
    approval: null,
  })
})

it('encodes only numbers whose key ends in At', () => {
  expect(encodeFields({ run: { deadlineAt: 1000 }, doneAt: null, sizeBytes: 1000 })).toEqual({
    run: { deadlineAt: new Date(1000) },
    doneAt: null,
    sizeBytes: 1000,
  })
})
