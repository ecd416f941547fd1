import { expect, it } from 'vitest'
import { buildClosing, buildDocument, buildParty } from '../../../../../dev/sample/build-records'
import { findChaseRecipientId } from './recipients'

const closing = buildClosing()
const document = buildDocument(closing, { requestedFromRole: 'lender' })

it.each([
  ['one lender with an email', [{ id: 'marcus' }], 'marcus'],
  [
    'one lender with only a phone',
    [{ id: 'marcus', email: null, phone: '+15125550142' }],
    'marcus',
  ],
  ['one lender with no contact details', [{ email: null }], null],
  ['two lenders', [{}, {}], null],
  ['no lender', [{ role: 'buyer' }], null],
])('finds the recipient for a closing with %s', (_, partyFields, expected) => {
  const parties = partyFields.map((fields) => buildParty(closing, fields))
  expect(findChaseRecipientId(document, parties)).toBe(expected)
})
