import type { AccessFields } from '@keyday/shared'
import type { DocumentReference, Transaction } from 'firebase-admin/firestore'
import { getClosingRef } from '../database'

const ACCESS_FIELD_COLLECTIONS = ['parties', 'tasks', 'documents', 'threads', 'threadReads']

/** Returns every child document that stores a copy of the closing's `AccessFields`. */
export async function listAccessFieldRefs(
  transaction: Transaction,
  closingId: string,
): Promise<DocumentReference[]> {
  const snapshots = await Promise.all(
    ACCESS_FIELD_COLLECTIONS.map((collection) =>
      transaction.get(getClosingRef(closingId).collection(collection).select()),
    ),
  )
  return snapshots.flatMap(({ docs }) => docs.map(({ ref }) => ref))
}

export function updateAccessFields(
  transaction: Transaction,
  refs: DocumentReference[],
  changes: Partial<AccessFields>,
): void {
  for (const ref of refs) transaction.update(ref, changes)
}
