import {
  type AssistantRequest,
  canChaseDocument,
  type ClosingContents,
  type ClosingDocument,
  type DraftMessage,
  findOwingParties,
  type Instant,
  listDocumentsOwedBy,
} from '@keyday/shared'
import { findChaseRecipientId, isReachable } from '../chase/recipients'

/** Returns the request that replaces a stale `draft`, or `null` if nothing is left to ask for. */
export function getRedraftRequest(
  { request }: DraftMessage,
  { documents, parties }: ClosingContents,
): AssistantRequest | null {
  if (request.type !== 'chase') return request
  const outstanding = request.documentIds.flatMap(
    (id) =>
      documents.find((document) => document.id === id && document.status === 'requested') ?? [],
  )
  const [firstDocument] = outstanding
  if (!firstDocument) return null

  const stillOwed = outstanding.filter((document) => {
    const owingParties = findOwingParties(document, parties)
    return (owingParties.length > 0 ? owingParties : parties).some(
      (party) => party.id === request.partyId && isReachable(party),
    )
  })
  if (stillOwed.length > 0) return { ...request, documentIds: stillOwed.map(({ id }) => id) }
  return {
    type: 'chase',
    documentIds: [firstDocument.id],
    partyId: findChaseRecipientId(firstDocument, parties),
  }
}

/** Returns the document of a chase `request` whose recipient the user must choose first. */
export function findUnaddressedDocument(
  request: AssistantRequest,
  { documents }: ClosingContents,
): ClosingDocument | undefined {
  if (request.type !== 'chase' || request.partyId !== null) return undefined
  return documents.find(({ id }) => id === request.documentIds[0])
}

/** Returns the other documents that the recipient of a chase owes and that can be chased now. */
export function listAlsoOwed(
  { request }: DraftMessage,
  { documents, parties }: ClosingContents,
  now: Instant,
): ClosingDocument[] {
  if (request.type !== 'chase' || request.partyId === null) return []
  return listDocumentsOwedBy(request.partyId, documents, parties).filter(
    (document) => canChaseDocument(document, now) && !request.documentIds.includes(document.id),
  )
}
