import type { DraftMessage } from '../records/message'
import { collapseWhitespace } from '../text/text'

export const WIRE_FRAUD_WARNING =
  'We never send or change wiring instructions by email or text. Before you send money, call the title company on a number you already know.'

type OutgoingDraft = Pick<
  DraftMessage,
  'body' | 'draftChannel' | 'draftSubject' | 'draftRecipients'
>

/** The warning is appended here, not stored in `body`, so that an edit cannot remove it. */
export function getOutgoingBody(draft: OutgoingDraft): string {
  return draft.draftChannel === 'email' ? `${draft.body}\n\n${WIRE_FRAUD_WARNING}` : draft.body
}

/** `encodeURIComponent` throws on a lone surrogate, and Hermes may lack `toWellFormed`. */
function encodeText(text: string): string {
  const characters = [...text].map((character) =>
    /^[\uD800-\uDFFF]$/.test(character) ? '\uFFFD' : character,
  )
  return encodeURIComponent(characters.join(''))
}

function encodeEmail(email: string): string {
  return email.split('@').map(encodeText).join('@')
}

function splitPhone(phone: string): string[] {
  return phone.split('ext.').map((part) => part.replace(/[^\d+]/g, ''))
}

export function buildCallUrl(phone: string): string {
  // A comma makes the dialer pause before the extension.
  return `tel:${splitPhone(phone).join(',')}`
}

function joinSmsNumbers(phones: string[]): string {
  return phones.map((phone) => splitPhone(phone)[0]).join(',')
}

export function buildSmsUrl(phones: string[]): string {
  return `sms:${joinSmsNumbers(phones)}`
}

/** Messages on iOS expects `&` before the body, and multiple recipients in `addresses`. */
function buildSmsDraftUrl(phones: string[], body: string, platform: string): string {
  const bodyParameter = `body=${encodeText(body)}`
  if (platform !== 'ios') return `${buildSmsUrl(phones)}?${bodyParameter}`
  if (phones.length === 1) return `${buildSmsUrl(phones)}&${bodyParameter}`
  return `sms://open?addresses=${joinSmsNumbers(phones)}&${bodyParameter}`
}

export function buildEmailUrl(emails: string[]): string {
  return `mailto:${emails.map(encodeEmail).join(',')}`
}

/** Builds an RFC 6068 or RFC 5724 URL. All text is percent-encoded, so it cannot add a header. */
export function buildOutgoingUrl(draft: OutgoingDraft, platform: string): string {
  const addresses = draft.draftRecipients.map(({ address }) => address)
  const body = getOutgoingBody(draft)
  if (draft.draftChannel === 'sms') return buildSmsDraftUrl(addresses, body, platform)
  const subject = encodeText(collapseWhitespace(draft.draftSubject))
  return `${buildEmailUrl(addresses)}?subject=${subject}&body=${encodeText(body.replace(/\r\n?|\n/g, '\r\n'))}`
}
