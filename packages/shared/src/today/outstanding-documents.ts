import { compareDates } from '../calendar/calendar-date'
import type { Closing } from '../records/closing'
import type { ClosingDocument } from '../records/document'
import { getActiveClosingIds } from './deadlines'

export type OutstandingDocument = Pick<
  ClosingDocument,
  'id' | 'closingId' | 'name' | 'dueDate' | 'requestedFromRole' | 'lastChasedAt' | 'pendingDraftId'
>

type DueItem = Pick<ClosingDocument, 'dueDate' | 'createdAt'>

/** Earliest due date first and undated last; oldest first on a tie. */
export function compareByDueDate(left: DueItem, right: DueItem): number {
  return compareDates(left.dueDate, right.dueDate) || left.createdAt - right.createdAt
}

export function listOutstandingDocuments(
  closings: Closing[],
  documents: ClosingDocument[],
): OutstandingDocument[] {
  const activeClosingIds = getActiveClosingIds(closings)
  return documents
    .filter(({ status, closingId }) => status === 'requested' && activeClosingIds.has(closingId))
    .sort(compareByDueDate)
    .map(({ id, closingId, name, dueDate, requestedFromRole, lastChasedAt, pendingDraftId }) => ({
      id,
      closingId,
      name,
      dueDate,
      requestedFromRole,
      lastChasedAt,
      pendingDraftId,
    }))
}
