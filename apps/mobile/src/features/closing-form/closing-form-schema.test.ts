import { closingFieldsSchema } from '@keyday/shared'
import { expect, test } from 'vitest'
import { buildClosing } from '../../../../../dev/sample/build-records'
import {
  closingFormSchema,
  describeInvalidFields,
  EMPTY_CLOSING_FORM,
  toClosingFormValues,
} from './closing-form-schema'

function parsePrice(price: string) {
  return closingFormSchema.safeParse({ ...EMPTY_CLOSING_FORM, address: '12 Oak St', price })
}

test.each(['$450,000', '450000.00', ' 450,000 ', '450k'])('parses the price %j', (price) => {
  expect(parsePrice(price).data?.purchasePriceCents).toBe(45_000_000)
})

test('stores a blank price as 0', () => {
  expect(parsePrice('  ').data?.purchasePriceCents).toBe(0)
})

test.each(['TBD', '450-475k', '-5'])('refuses the price %j', (price) => {
  expect(parsePrice(price).error?.issues).toMatchObject([
    { path: ['price'], message: expect.stringContaining('unclear') },
  ])
})

test.each([0, 45_000_050])('round-trips a closing priced at %i cents', (purchasePriceCents) => {
  const closing = buildClosing({ purchasePriceCents, fundingDate: '2027-03-20' })
  expect(closingFormSchema.parse(toClosingFormValues(closing))).toEqual(
    closingFieldsSchema.parse(closing),
  )
})

test.each([
  [['fundingDate', 'address'], 'Check Property address and Funding above.'],
  [[], null],
])('describes the invalid fields %j as %j', (fields, expected) => {
  expect(describeInvalidFields(fields)).toBe(expected)
})
