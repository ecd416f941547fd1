import fc from 'fast-check'
import { expect, it } from 'vitest'
import { LIMITS } from '../limits'
import { formatPrice, parsePriceCents } from './price'

it.each([
  '$450,000',
  '450000.00',
  ' 450,000 ',
  '450k',
  '$450K',
  '$ 450,000.00',
  '450\u00A0000',
  '0.45m',
  '$.45M',
  '450 thousand',
  'USD 450,000',
  'US$450,000',
  '450,000 dollars',
])('parses %j as 45,000,000 cents', (text) => {
  expect(parsePriceCents(text)).toBe(45_000_000)
})

it.each([
  '',
  '$',
  '.',
  'k',
  'TBD',
  '450.000',
  '45,00',
  '0,450',
  '4,50,000',
  '450.000,00',
  '-450000',
  '450-460k',
  '4.5e5',
  '450kk',
  '10,000,000,000',
])('returns null for %j', (text) => {
  expect(parsePriceCents(text)).toBeNull()
})

it('parses every formatted price to the same cents', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: LIMITS.priceCents }), (cents) => {
      expect(parsePriceCents(formatPrice(cents))).toBe(cents)
    }),
    { seed: 450 },
  )
})

it.each([
  [0, ''],
  [45_000_000, '$450,000'],
  [45_000_050, '$450,000.50'],
])('formats %i cents as %j', (cents, expected) => {
  expect(formatPrice(cents)).toBe(expected)
})
