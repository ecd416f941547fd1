import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants'
import type { ClosingDocument } from '../records/document'
import type { Instant } from '../records/fields'
import type { Party } from '../records/party'

/** Returns the milliseconds until the document may be chased again, or 0. */
export function getChaseCooldownMs(
  { lastChasedAt }: Pick<ClosingDocument, 'lastChasedAt'>,
  now: Instant,
): number {
  if (lastChasedAt === null) return 0
  // The device clock can be behind the server's.
  const elapsedMs = Math.max(0, now - lastChasedAt)
  return Math.max(0, millisecondsInDay - elapsedMs)
}

/** "19 h" or "40 min", rounded up. */
export function formatCooldown(cooldownMs: number): string {
  return cooldownMs > millisecondsInHour
    ? `${Math.ceil(cooldownMs / millisecondsInHour)} h`
    : `${Math.ceil(cooldownMs / millisecondsInMinute)} min`
}

/** Returns the party that the request names, or else every party with the requested role. */
export function findOwingParties(
  document: Pick<ClosingDocument, 'requestedFromPartyId' | 'requestedFromRole'>,
  parties: Party[],
): Party[] {
  const namedParty = parties.find((party) => party.id === document.requestedFromPartyId)
  return namedParty
    ? [namedParty]
    : parties.filter((party) => party.role === document.requestedFromRole)
}

export function canChaseDocument(document: ClosingDocument, now: Instant): boolean {
  return (
    document.status === 'requested' &&
    document.pendingDraftId === null &&
    getChaseCooldownMs(document, now) === 0
  )
}

export function listDocumentsOwedBy(
  partyId: string,
  documents: ClosingDocument[],
  parties: Party[],
): ClosingDocument[] {
  return documents.filter(
    (document) =>
      document.status === 'requested' &&
      findOwingParties(document, parties).some((party) => party.id === partyId),
  )
}

/** Returns `undefined` unless exactly one party owes `document`. */
export function findSoleOwingParty(document: ClosingDocument, parties: Party[]): Party | undefined {
  const owingParties = findOwingParties(document, parties)
  return owingParties.length === 1 ? owingParties[0] : undefined
}
