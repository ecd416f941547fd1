import { KeydayError } from '@keyday/shared'
import type { DocumentReference } from 'firebase-admin/firestore'
import type { ClosingTransaction } from '../callable/closing-transaction'
import { defineClosingCallable } from '../callable/define-closing-callable'
import { getClosingRef, getUserRef } from '../database'

function toDocumentId(fileKey: string): string {
  return fileKey.replace('/', ':')
}

export function getDiscardedFileRef(userId: string, fileKey: string): DocumentReference {
  return getUserRef(userId).collection('discardedFiles').doc(toDocumentId(fileKey))
}

/** Server only. It outlives the queue entry, which the app deletes once the file is removed. */
function getTombstoneRef(closingId: string, fileKey: string): DocumentReference {
  return getClosingRef(closingId).collection('fileTombstones').doc(toDocumentId(fileKey))
}

/** Only the app has a `FileStore`, so the server queues `fileKey` for the caller's app to remove. */
export function discardFile(
  { firestoreTransaction, closing, caller }: ClosingTransaction,
  fileKey: string | null,
): void {
  if (fileKey === null) return
  firestoreTransaction.set(getDiscardedFileRef(caller.id, fileKey), { fileKey })
  firestoreTransaction.set(getTombstoneRef(closing.id, fileKey), { fileKey })
}

/** A delayed or repeated `attachFile` must not reference a file that the app has removed. */
export async function assertNotDiscarded(
  { firestoreTransaction, closing }: ClosingTransaction,
  fileKey: string,
): Promise<void> {
  const tombstone = await firestoreTransaction.get(getTombstoneRef(closing.id, fileKey))
  if (tombstone.exists) {
    throw new KeydayError('failed-precondition', 'That file was removed. Upload it again.')
  }
}

export function assertFileInClosing(fileKey: string, closingId: string): void {
  if (!fileKey.startsWith(`${closingId}/`)) {
    throw new KeydayError('invalid-argument', 'That file belongs to another closing.')
  }
}

/** Cleans up after an upload whose `attachFile` outcome the app never received. */
export const discardUnattachedFile = defineClosingCallable(
  'discardUnattachedFile',
  async ({ closingId, fileKey }, transaction) => {
    assertFileInClosing(fileKey, closingId)
    const documents = await transaction.listChildren('documents', { fileKey })
    if (documents.length === 0) discardFile(transaction, fileKey)
  },
)
