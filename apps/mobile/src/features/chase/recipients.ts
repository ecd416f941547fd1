import { type ClosingDocument, findSoleOwingParty, type Party } from '@keyday/shared'

export function isReachable({ email, phone }: Party): boolean {
  return email !== null || phone !== null
}

/** Returns the ID of the one party that owes `document` and has contact details, or `null`. */
export function findChaseRecipientId(document: ClosingDocument, parties: Party[]): string | null {
  const party = findSoleOwingParty(document, parties)
  return party && isReachable(party) ? party.id : null
}
