import { type DraftMessage, formatList, formatPartyRole } from '@keyday/shared'

export function describeRecipients({ draftRecipients }: DraftMessage): string {
  const roles = [...new Set(draftRecipients.map(({ role }) => formatPartyRole(role)))]
  return `To ${formatList(draftRecipients.map(({ name }) => name))}, ${formatList(roles)}`
}

export function getAppName({ draftChannel }: DraftMessage): string {
  return draftChannel === 'email' ? 'mail app' : 'messages app'
}
