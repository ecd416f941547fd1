import { getStreet, type Thread } from '@keyday/shared'

/** Omits the street that starts a draft's subject, because the screen already shows it. */
export function describeLastMessage({ lastMessagePreview, closingAddress }: Thread): string {
  return lastMessagePreview.replace(`: ${getStreet(closingAddress)}: `, ': ') || 'No messages yet'
}
