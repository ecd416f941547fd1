import { type Closing, KeydayError, type User } from '@keyday/shared'
import type { DocumentReference, Transaction } from 'firebase-admin/firestore'
import { ClosingTransaction } from '../callable/closing-transaction'
import { defineCallable } from '../callable/define-callable'
import { type DeletingClosing, loadVisibleClosing } from '../callable/define-closing-callable'
import { getFormerClosingRef } from '../closings/tombstones'
import { decodeDocument, getClosingRef, getUserRef, runTransaction } from '../database'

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

/** Returns `null` for a deleted closing. Throws `not-found` if `caller` never had access. */
async function loadCurrentOrFormerClosing(
  transaction: Transaction,
  closingId: string,
  caller: User,
): Promise<Closing | DeletingClosing | null> {
  const formerClosing = await transaction.get(getFormerClosingRef(caller.id, closingId))
  if (!formerClosing.exists) return loadVisibleClosing(transaction, closingId, caller)
  return decodeDocument(await transaction.get(getClosingRef(closingId)))
}

/**
 * Cleans up after an upload whose `attachFile` outcome the app never received. Only the uploader
 * knows `fileKey`, so they may still call this after losing access to the closing.
 */
export const discardUnattachedFile = defineCallable(
  'discardUnattachedFile',
  ({ closingId, fileKey }, caller) =>
    runTransaction(async (firestoreTransaction) => {
      const closing = await loadCurrentOrFormerClosing(firestoreTransaction, closingId, caller)
      assertFileInClosing(fileKey, closingId)
      if (closing === null || closing.status === 'deleting') {
        firestoreTransaction.set(getDiscardedFileRef(caller.id, fileKey), { fileKey })
        return
      }
      const transaction = new ClosingTransaction(firestoreTransaction, closing, caller, Date.now())
      const documents = await transaction.listChildren('documents', { fileKey })
      if (documents.length === 0) discardFile(transaction, fileKey)
    }),
)
