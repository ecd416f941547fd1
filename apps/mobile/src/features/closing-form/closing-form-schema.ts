import {
  type ClosingFields,
  closingFieldsSchema,
  formatList,
  formatPrice,
  KEY_DATES,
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

const TYPED_FIELDS = [
  { field: 'address', label: 'Property address' },
  { field: 'price', label: 'Purchase price' },
  ...Object.values(KEY_DATES),
]

/** Names `invalidFields` in form order, because their own messages may be scrolled out of view. */
export function describeInvalidFields(invalidFields: string[]): string | null {
  const labels = TYPED_FIELDS.filter(({ field }) => invalidFields.includes(field)).map(
    ({ label }) => label,
  )
  return labels.length > 0 ? `Check ${formatList(labels)} above.` : null
}
