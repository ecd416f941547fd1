import { expect, it } from 'vitest'
import { buildClosing } from '../../../../dev/sample/build-records'
import { listDateOrderWarnings } from './key-dates'

const BEFORE_APPRAISAL = 'Funding falls before the appraisal date.'
const BEFORE_OPTION = 'Funding falls before the option period ends.'

it.each([
  [null, []],
  ['2027-03-12', []],
  ['2027-03-08', [BEFORE_APPRAISAL]],
  ['2027-03-07', [BEFORE_APPRAISAL, BEFORE_OPTION]],
])('lists the order warnings for funding on %s', (fundingDate, expected) => {
  const closing = buildClosing({
    optionPeriodEnd: '2027-03-08',
    appraisalDate: '2027-03-12',
    fundingDate,
  })
  expect(listDateOrderWarnings(closing)).toEqual(expected)
})
