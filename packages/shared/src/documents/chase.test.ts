import { describe, expect, it } from 'vitest'
import { buildClosing, buildDocument, buildParty } from '../../../../dev/sample/build-records'
import {
  canChaseDocument,
  findOwingParties,
  formatCooldown,
  getChaseCooldownMs,
  listDocumentsOwedBy,
} from './chase'

const NOW = Date.parse('2027-03-10T15:00:00Z')
const HOUR_MS = 3_600_000
const closing = buildClosing()

it.each([
  ['was never chased', {}, true],
  ['was chased 24 hours ago', { lastChasedAt: NOW - 24 * HOUR_MS }, true],
  ['was chased just under 24 hours ago', { lastChasedAt: NOW - 24 * HOUR_MS + 1 }, false],
  ['has a pending draft', { pendingDraftId: 'draft' }, false],
  ['has arrived', { status: 'received' }, false],
])('decides whether to allow a chase of a document that %s', (_description, fields, expected) => {
  expect(canChaseDocument(buildDocument(closing, fields), NOW)).toBe(expected)
})

it('caps the cooldown at 24 hours if the device clock is behind', () => {
  expect(getChaseCooldownMs({ lastChasedAt: NOW + HOUR_MS }, NOW)).toBe(24 * HOUR_MS)
})

it.each([
  [1, '1 min'],
  [HOUR_MS, '60 min'],
  [18.5 * HOUR_MS, '19 h'],
])('rounds a cooldown of %i ms up to %s', (cooldownMs, expected) => {
  expect(formatCooldown(cooldownMs)).toBe(expected)
})

describe('owing parties', () => {
  const lenders = [buildParty(closing), buildParty(closing)]
  const parties = [...lenders, buildParty(closing, { role: 'seller' })]
  const roleRequest = buildDocument(closing, { requestedFromRole: 'lender' })
  const namedRequest = buildDocument(closing, {
    requestedFromRole: 'lender',
    requestedFromPartyId: lenders[1].id,
  })

  it('prefers the named party', () => {
    expect(findOwingParties(namedRequest, parties)).toEqual([lenders[1]])
  })

  it('finds every party with the requested role', () => {
    expect(findOwingParties(roleRequest, parties)).toEqual(lenders)
  })

  it('lists only the outstanding documents of one party', () => {
    const documents = [roleRequest, namedRequest, { ...roleRequest, status: 'received' }]
    expect(listDocumentsOwedBy(lenders[0].id, documents, parties)).toEqual([roleRequest])
  })
})
