import { describe, expect, it } from 'vitest'
import { buildClosing, buildParty } from '../../../../dev/sample/build-records'
import { addressDraft, hasRecentContactChange } from './recipients'

const closing = buildClosing()
const emailOnly = buildParty(closing, { email: 'a@example.com' })
const phoneOnly = buildParty(closing, { email: null, phone: '(512) 555-0142' })
const emailAndPhone = buildParty(closing, { email: 'b@example.com', phone: '(512) 555-0143' })

describe('addressDraft', () => {
  it('prefers email', () => {
    expect(addressDraft([emailAndPhone], [])).toMatchObject({
      draftChannel: 'email',
      draftTo: 'b@example.com',
    })
  })

  it('uses a text message if that reaches more parties', () => {
    expect(addressDraft([phoneOnly, emailAndPhone], [])).toMatchObject({
      draftChannel: 'sms',
      draftTo: '(512) 555-0142, (512) 555-0143',
    })
  })

  it('omits a party that the channel cannot reach', () => {
    expect(addressDraft([emailOnly, phoneOnly], []).draftRecipients).toMatchObject([
      { partyId: emailOnly.id },
    ])
  })

  it.each([
    [{ name: 'Other Person', role: 'lender' }, emailOnly.createdAt],
    [{ name: emailOnly.name.toUpperCase(), role: 'other' }, emailOnly.createdAt],
    [{ name: 'Other Person', role: 'seller' }, null],
  ])('derives contactChangedAt after the removal of %j', (removedParty, expected) => {
    expect(addressDraft([emailOnly], [removedParty]).draftRecipients[0].contactChangedAt).toBe(
      expected,
    )
  })
})

it('flags a contact change for 7 days', () => {
  const weekMs = 7 * 86_400_000
  expect(hasRecentContactChange({ contactChangedAt: 0 }, weekMs - 1)).toBe(true)
  expect(hasRecentContactChange({ contactChangedAt: 0 }, weekMs)).toBe(false)
})
