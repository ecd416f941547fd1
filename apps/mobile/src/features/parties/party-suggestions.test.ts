import { expect, test } from 'vitest'
import { buildClosing, buildParty } from '../../../../../dev/sample/build-records'
import { suggestParties } from './party-suggestions'

const NOW = Date.parse('2027-03-10T18:00:00Z')
const closing = buildClosing()

function buildParties(...names: string[]) {
  return names.map((name) => buildParty(closing, { name }))
}

test('matches part of a name, ignoring case and diacritics', () => {
  expect(suggestParties(buildParties('José Peña', 'Dana'), [], 'PENA', NOW)).toMatchObject([
    { name: 'José Peña' },
  ])
})

test('suggests only the most recent party of each name', () => {
  const parties = buildParties('Dana', 'dana')
  expect(suggestParties(parties, [], '', NOW)).toEqual([parties[0]])
})

test('omits a party that is already on the closing', () => {
  expect(suggestParties(buildParties('Dana'), buildParties('Dana'), '', NOW)).toEqual([])
})

test('omits contact details that changed recently', () => {
  const party = buildParty(closing, { contactChangedAt: NOW - 1000 })
  expect(suggestParties([party], [], '', NOW)).toEqual([])
})

test('suggests at most 3 parties', () => {
  expect(suggestParties(buildParties('Ana', 'Ben', 'Cy', 'Dana'), [], '', NOW)).toHaveLength(3)
})
