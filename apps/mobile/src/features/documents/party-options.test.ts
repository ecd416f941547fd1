import { expect, it } from 'vitest'
import { buildClosing, buildParty } from '../../../../../dev/sample/build-records'
import { listPartyOptions, listSourceOptions, resolveSource } from './party-options'

const closing = buildClosing()
const parties = [
  buildParty(closing, { id: 'marcus', name: 'Marcus', role: 'lender' }),
  buildParty(closing, { id: 'dana', name: 'Dana', role: 'buyer' }),
]

function listSources(initialSource) {
  return listSourceOptions(parties, initialSource).map(({ value }) => value)
}

it('lists parties in role order', () => {
  expect(listPartyOptions(parties).map(({ label }) => label)).toEqual([
    'Dana, buyer',
    'Marcus, lender',
  ])
})

it('offers a role only if it has no party', () => {
  expect(listSources(null)).toContain('seller')
  expect(listSources(null)).not.toContain('buyer')
})

it('keeps the role that the document is already requested from', () => {
  expect(listSources('buyer')).toContain('buyer')
})

it.each([
  ['marcus', 'marcus', 'lender'],
  ['seller', null, 'seller'],
  ['removed-party', null, null],
  [null, null, null],
])('resolves the source %j', (source, requestedFromPartyId, requestedFromRole) => {
  expect(resolveSource(source, parties)).toEqual({ requestedFromPartyId, requestedFromRole })
})
