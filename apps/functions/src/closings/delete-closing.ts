import {
  canManageClosing,
  canViewClosing,
  type ClosingDocument,
  describeManagers,
  KeydayError,
} from '@keyday/shared'
import { type CollectionReference, getFirestore } from 'firebase-admin/firestore'
import { defineCallable } from '../callable/define-callable'
import { type DeletingClosing, loadVisibleClosing } from '../callable/define-closing-callable'
import { decodeDocuments, getClosingRef, listWorkspaceUsers, runTransaction } from '../database'
import { getDiscardedFileRef } from '../documents/discarded-files'
import { logFailure } from '../log-failure'
import { listAccessFieldRefs, updateAccessFields } from './access-fields'
import { recordLostAccess } from './tombstones'

const DELETE_BATCH_SIZE = 500

/** Uses one commit for each batch, where `recursiveDelete` would use one for each document. */
async function deleteCollection(collection: CollectionReference): Promise<void> {
  const refs = await collection.listDocuments()
  while (refs.length > 0) {
    const batch = getFirestore().batch()
    for (const ref of refs.splice(0, DELETE_BATCH_SIZE)) batch.delete(ref)
    await batch.commit()
  }
}

/** Each step is idempotent, and the closing is deleted last, so an interrupted run can be repeated. */
async function finishDeletion({
  id,
  deletedBy,
}: Pick<DeletingClosing, 'id' | 'deletedBy'>): Promise<void> {
  const firestore = getFirestore()
  const closingRef = getClosingRef(id)

  const batch = firestore.batch()
  for (const { fileKey } of decodeDocuments<ClosingDocument>(
    await closingRef.collection('documents').get(),
  )) {
    if (fileKey !== null) batch.set(getDiscardedFileRef(deletedBy, fileKey), { fileKey })
  }
  await batch.commit()

  const collections = await closingRef.listCollections()
  await Promise.all(collections.map(deleteCollection))
  await closingRef.delete()
}

export async function finishInterruptedDeletions(): Promise<void> {
  const snapshot = await getFirestore()
    .collection('closings')
    .where('status', '==', 'deleting')
    .get()
  for (const closing of decodeDocuments<DeletingClosing>(snapshot)) {
    await finishDeletion(closing).catch((error: unknown) => logFailure('finishDeletion', error))
  }
}

export const deleteClosing = defineCallable('deleteClosing', async ({ closingId }, caller) => {
  const deletedBy = await runTransaction(async (transaction) => {
    const closing = await loadVisibleClosing(transaction, closingId, caller)
    if (!canManageClosing(caller, closing)) {
      throw new KeydayError('permission-denied', describeManagers('delete it'))
    }
    if (closing.status === 'deleting') return closing.deletedBy

    const [childRefs, users] = await Promise.all([
      listAccessFieldRefs(transaction, closingId),
      listWorkspaceUsers(closing.workspaceId),
    ])
    // A deactivated member counts too, because their account can be reactivated.
    const viewers = users.filter((user) => canViewClosing({ ...user, active: true }, closing))
    recordLostAccess(transaction, closingId, viewers)
    // Empty access fields hide the children from every query until they are deleted.
    updateAccessFields(transaction, childRefs, {
      workspaceId: '',
      memberIds: [],
      closingActive: false,
    })
    transaction.update(getClosingRef(closingId), { status: 'deleting', deletedBy: caller.id })
    return caller.id
  })
  await finishDeletion({ id: closingId, deletedBy })
})
