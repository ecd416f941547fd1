import { partyFieldsSchema, type PartyRole, type Party } from '@keyday/shared'
import * as z from 'zod'

const optionalTextSchema = z.string().transform((text) => text.trim() || null)

async function normalizePhone(text: string | null): Promise<string | null> {
  if (text === null) return null
  // Imported on demand to keep the phone metadata out of the startup bundle.
  const { formatPhone } = await import('./format-phone')
  // An empty string fails `partyFieldsSchema`, which supplies the message.
  return formatPhone(text) ?? ''
}

export const partyFormSchema = partyFieldsSchema.extend({
  email: optionalTextSchema.pipe(partyFieldsSchema.shape.email),
  phone: optionalTextSchema.transform(normalizePhone).pipe(partyFieldsSchema.shape.phone),
})
export type PartyFormValues = z.input<typeof partyFormSchema>

export const reachablePartyFormSchema = partyFormSchema.refine(
  ({ email, phone }) => email !== null || phone !== null,
  {
    path: ['email'],
    message: 'Enter an email or a phone number.',
  },
)

export function toPartyFormValues(
  party: Party | undefined,
  defaultRole: PartyRole,
): PartyFormValues {
  return {
    name: party?.name ?? '',
    role: party?.role ?? defaultRole,
    email: party?.email ?? '',
    phone: party?.phone ?? '',
  }
}
