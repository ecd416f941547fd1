import { expect, test } from 'vitest'
import { partyFormSchema, reachablePartyFormSchema } from './party-form-schema'

const VALUES = { name: 'Dana', role: 'buyer', email: ' ', phone: ' ' }

test('stores blank contact details as null', async () => {
  expect(await partyFormSchema.parseAsync(VALUES)).toMatchObject({ email: null, phone: null })
})

test.each([
  ['512.555.0142', '(512) 555-0142'],
  ['+1 512-555-0142 x7', '(512) 555-0142 ext. 7'],
  ['cell: 5125550142', '(512) 555-0142'],
  ['\u202A(512) 555-0142\u202C', '(512) 555-0142'],
  ['+525512345678', '+52 55 1234 5678'],
])('formats the phone number %j as %j', async (phone, expected) => {
  expect(await partyFormSchema.parseAsync({ ...VALUES, phone })).toMatchObject({ phone: expected })
})

test.each(['555-0142', 'ask Dana', '512-555-0142 / 512-555-0143'])(
  'refuses the phone number %j',
  async (phone) => {
    const { error } = await partyFormSchema.safeParseAsync({ ...VALUES, phone })
    expect(error?.issues).toMatchObject([{ message: 'Enter one phone number with its area code.' }])
  },
)

test('requires an email or a phone number for a draft recipient', async () => {
  const { error } = await reachablePartyFormSchema.safeParseAsync(VALUES)
  expect(error?.issues).toMatchObject([{ message: 'Enter an email or a phone number.' }])
})
