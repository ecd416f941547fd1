import * as z from 'zod'
import { LIMITS } from '../limits'
import { collapseWhitespace } from '../text/text'

/** Milliseconds since the Unix epoch. Stored as a Firestore `Timestamp`. */
export type Instant = number

/** One path segment. Firestore reserves IDs that start with two underscores. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/, 'That item is not valid.')

export const calendarDateSchema = z.iso
  .date('Enter a date such as 3/20/2027 or Mar 20.')
  .startsWith('20', 'Enter a date between 2000 and 2099.')

/** A required single line. `fieldLabel` includes its article, as in "a title". */
export function createLineSchema(fieldLabel: string): z.ZodString {
  return z
    .string()
    .overwrite(collapseWhitespace)
    .min(1, `Enter ${fieldLabel}.`)
    .max(LIMITS.nameLength, `Use at most ${LIMITS.nameLength} characters.`)
}

export const reasonSchema = z
  .string()
  .overwrite(collapseWhitespace)
  .max(LIMITS.reasonLength, `Use at most ${LIMITS.reasonLength} characters for the reason.`)

export const messageBodySchema = z
  .string()
  .trim()
  .min(1, 'Enter a message.')
  .max(LIMITS.messageLength, 'A message holds at most 8,000 characters.')

/** Accepts pasted forms such as `Dana <dana@example.com>` and `mailto:dana@example.com`. */
export function normalizeEmail(text: string): string {
  return collapseWhitespace(text)
    .toLowerCase()
    .replace(/[;,.]$/, '')
    .replace(/^[^<@]*<([^<>]*)>$/, '$1')
    .replace(/^mailto:/, '')
}

export function createEmailSchema(multipleAddressesMessage: string): z.ZodString {
  return z
    .string()
    .overwrite(normalizeEmail)
    .max(LIMITS.nameLength, `Use at most ${LIMITS.nameLength} characters.`)
    .refine((text) => text.split('@').length <= 2, multipleAddressesMessage)
    .regex(z.regexes.email, 'Enter an email address such as name@example.com.')
}

export interface OwnedRecord {
  id: string
  ownerId: string
  createdAt: Instant
}

/** Copied from the closing, because a collection-group rule cannot read the parent document. */
export interface AccessFields {
  closingId: string
  workspaceId: string
  memberIds: string[]
  closingActive: boolean
}
