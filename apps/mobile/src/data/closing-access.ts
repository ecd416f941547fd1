import { doc, type Firestore, type FirestoreError, getDocFromServer } from 'firebase/firestore'

/** Resolves to true only if the server denies the read, as it also does for a deleted closing. */
export function isClosingDenied(firestore: Firestore, closingId: string): Promise<boolean> {
  return getDocFromServer(doc(firestore, 'closings', closingId)).then(
    () => false,
    (error: FirestoreError) => error.code === 'permission-denied',
  )
}
