import { expect, test } from 'vitest'
import { buildClosing } from '../../../../../dev/sample/build-records'
import { searchClosings, sortByNextKeyDate } from './closing-list'

const ALDER = '15 Alder Ct, Austin, TX 78712'
const PENA = "1200 Peña O'Neil Road, Kyle, TX 78640"
const OAK = '12 Oak St, Buda, TX 78610'

test.each([
  ['12', [OAK, PENA, ALDER]],
  ['', [ALDER, PENA, OAK]],
  ['  OAK,  buda ', [OAK]],
  ['oak street', [OAK]],
  ['oak stre', [OAK]],
  ['pena oneil rd.', [PENA]],
  ['oak kyle', []],
])('searching %j finds %j', (searchText, expected) => {
  const closings = [ALDER, PENA, OAK].map((address) => buildClosing({ address }))
  expect(searchClosings(closings, searchText).map(({ address }) => address)).toEqual(expected)
})

test('sorts by the first unmet deadline, with undated closings last', () => {
  const closings = [
    buildClosing({ id: 'undated', effectiveDate: '2027-01-04' }),
    buildClosing({
      id: 'april',
      appraisalDate: '2027-03-01',
      metDates: ['appraisal'],
      fundingDate: '2027-04-01',
    }),
    buildClosing({ id: 'march', fundingDate: '2027-03-20' }),
  ]
  expect(sortByNextKeyDate(closings).map(({ id }) => id)).toEqual(['march', 'april', 'undated'])
})
