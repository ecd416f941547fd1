import {
  type ClosingFields,
  closingFieldsSchema,
  formatPrice,
  parsePriceCents,
} from '@keyday/shared'
import * as z from 'zod'

const priceTextSchema = z
  .string()
  .trim()
  .transform((text, context) => {
    const cents = text === '' ? 0 : parsePriceCents(text)
    if (cents !== null) return cents
    context.addIssue(
      'That price is unclear. Enter dollars below $10 billion, such as $450,000 or 450k.',
    )
    return z.NEVER
  })

export const closingFormSchema = closingFieldsSchema
  .omit({ purchasePriceCents: true })
  .extend({ price: priceTextSchema })
  .transform(({ price, ...fields }): ClosingFields => ({ ...fields, purchasePriceCents: price }))
export type ClosingFormValues = z.input<typeof closingFormSchema>

export const EMPTY_CLOSING_FORM: ClosingFormValues = {
  address: '',
  price: '',
  status: 'active',
  side: null,
  holidays: 'federal',
  effectiveDate: null,
  optionPeriodEnd: null,
  appraisalDate: null,
  financingDeadline: null,
  walkthroughDate: null,
  signingDate: null,
  fundingDate: null,
}

export function toClosingFormValues(closing: ClosingFields): ClosingFormValues {
  const { purchasePriceCents, ...fields } = closingFieldsSchema.parse(closing)
  return { ...fields, price: formatPrice(purchasePriceCents) }
}
