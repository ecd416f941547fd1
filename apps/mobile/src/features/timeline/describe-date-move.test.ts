import { type ClosingDates, planDateMove } from '@keyday/shared'
import { expect, test } from 'vitest'
import { buildClosing } from '../../../../../dev/sample/build-records'
import { describeDateMove } from './describe-date-move'

test.each<[Partial<ClosingDates>, object]>([
  [
    { fundingDate: '2027-03-31' },
    { title: 'Move funding to Wed, Mar 31?', subtitle: '5 days later' },
  ],
  [{ fundingDate: '2027-03-25' }, { subtitle: '1 day earlier' }],
  [{ fundingDate: null }, { title: 'Clear funding?', submitLabel: 'Clear date' }],
  [
    { signingDate: '2027-03-25' },
    { title: 'Set signing to Thu, Mar 25?', submitLabel: 'Set date' },
  ],
  [{ signingDate: '2027-03-25', fundingDate: null }, { title: 'Change 2 key dates?' }],
  [{ holidays: 'texas' }, { title: 'Count with Texas holidays?' }],
  [{ fundingDate: '2027-03-26' }, { title: 'These dates are already set' }],
])('describes the move %j', (changes, expected) => {
  const closing = buildClosing({ fundingDate: '2027-03-26' })
  const move = planDateMove({ closing, tasks: [], documents: [] }, changes)
  expect(describeDateMove(move, '2027-03-10')).toMatchObject(expected)
})
