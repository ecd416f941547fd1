// Firestore's client resends a write whose acknowledgement was lost, however late. Rules check these
// server-only documents, so that a resent create cannot restore a deleted record.
import type { DocumentReference, Transaction } from 'firebase-admin/firestore'
import type { ClosingTransaction } from '../callable/closing-transaction'
import { getClosingRef, getUserRef } from '../database'

export function deleteWithTombstone(
  transaction: ClosingTransaction,
  collection: 'parties' | 'tasks' | 'documents',
  id: string,
): void {
  const tombstoneRef = getClosingRef(transaction.closing.id).collection('recordTombstones').doc(id)
  transaction.deleteChild(collection, id)
  transaction.firestoreTransaction.set(tombstoneRef, {})
}

/** Exists once `userId` has lost access to `closingId`, by leaving its team or by its deletion. */
export function getFormerClosingRef(userId: string, closingId: string): DocumentReference {
  return getUserRef(userId).collection('formerClosings').doc(closingId)
}

export function recordLostAccess(
  transaction: Transaction,
  closingId: string,
  users: { id: string }[],
): void {
  for (const { id } of users) transaction.set(getFormerClosingRef(id, closingId), {})
}
