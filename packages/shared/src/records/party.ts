import * as z from 'zod'
import {
  type AccessFields,
  createEmailSchema,
  createLineSchema,
  type Instant,
  type OwnedRecord,
} from './fields'

export const PARTY_ROLES = [
  'buyer',
  'seller',
  'lender',
  'title',
  'listing_agent',
  'buyer_agent',
  'inspector',
  'attorney',
  'hoa',
  'other',
] as const
export type PartyRole = (typeof PARTY_ROLES)[number]
export const partyRoleSchema = z.enum(PARTY_ROLES)
export const PARTY_ROLE_LABELS: Record<PartyRole, string> = {
  buyer: 'Buyer',
  seller: 'Seller',
  lender: 'Lender',
  title: 'Title',
  listing_agent: 'Listing agent',
  buyer_agent: "Buyer's agent",
  inspector: 'Inspector',
  attorney: 'Attorney',
  hoa: 'HOA',
  other: 'Other',
}

/** Returns the role as a noun for use inside a sentence. */
export function formatPartyRole(role: PartyRole): string {
  if (role === 'hoa') return 'HOA'
  if (role === 'title') return 'title company'
  if (role === 'other') return 'other party'
  return PARTY_ROLE_LABELS[role].toLowerCase()
}

export const partyFieldsSchema = z.object({
  name: createLineSchema('a name'),
  role: partyRoleSchema,
  email: createEmailSchema(
    'Enter one email address. Add a second party for the other one.',
  ).nullable(),
  /** Display format, such as `(512) 555-0142 ext. 7` or `+52 55 1234 5678`. */
  phone: z
    .string()
    .regex(/^[-+\d ()]{10,24}( ext\. \d{1,10})?$/, 'Enter one phone number with its area code.')
    .nullable(),
})
export type PartyFields = z.infer<typeof partyFieldsSchema>

export interface Party extends PartyFields, OwnedRecord, AccessFields {
  contactChangedAt: Instant | null
}
