import { KeydayError, type User } from '@keyday/shared'
import {
  collection,
  doc,
  type Firestore,
  getDocFromServer,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore'

export interface Writer {
  firestore: Firestore
  user: User
}

export function createId({ firestore }: Pick<Writer, 'firestore'>): string {
  return doc(collection(firestore, 'closings')).id
}

export function throwWriteRefused(): never {
  throw new KeydayError(
    'permission-denied',
    "That wasn't saved. The closing or your access may have just changed. Try again.",
  )
}

/** Idempotent: the rules refuse a second write to `path`, which counts as success if the first was stored. */
export async function createOwnedRecord(
  { firestore, user }: Writer,
  path: string,
  fields: object,
): Promise<void> {
  const ref = doc(firestore, path)
  try {
    await setDoc(ref, { ...fields, ownerId: user.id, createdAt: serverTimestamp() })
  } catch {
    const stored = await getDocFromServer(ref).catch(throwWriteRefused)
    // The snapshot includes the local write of any other attempt that is still pending.
    if (stored.metadata.hasPendingWrites || stored.get('ownerId') !== user.id) throwWriteRefused()
  }
}
