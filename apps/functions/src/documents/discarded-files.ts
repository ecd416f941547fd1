import { KeydayError } from '@keyday/shared'
import type { DocumentReference } from 'firebase-admin/firestore'
import type { ClosingTransaction } from '../callable/closing-transaction'
import { defineClosingCallable } from '../callable/define-closing-callable'
import { getUserRef } from '../database'

export function getDiscardedFileRef(userId: string, fileKey: string): DocumentReference {
  return getUserRef(userId).collection('discardedFiles').doc(fileKey.replace('/', ':'))
}

/** Only the app has a `FileStore`, so the server queues `fileKey` for the caller's app to remove. */
export function discardFile(
  { firestoreTransaction, caller }: ClosingTransaction,
  fileKey: string | null,
): void {
  if (fileKey !== null)
    firestoreTransaction.set(getDiscardedFileRef(caller.id, fileKey), { fileKey })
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
