// Writes records through the Admin SDK, which bypasses the security rules.
import {
  type ChildCollection,
  type ChildRecords,
  type Closing,
  encodeFields,
  type User,
  type Workspace,
} from '@keyday/shared'
import { getAuth } from 'firebase-admin/auth'
import { getFirestore } from 'firebase-admin/firestore'

export type ClosingChildren = { [Name in ChildCollection]?: ChildRecords[Name][] }

export async function writeWorkspace({ id, name }: Workspace): Promise<void> {
  await getFirestore().collection('workspaces').doc(id).set({ name })
}

export async function writeAccount({ id, ...user }: User, password: string): Promise<void> {
  await getAuth().createUser({ uid: id, email: user.email, password })
  await getFirestore().collection('users').doc(id).set(user)
}

export async function writeClosing(
  { id: closingId, ...closing }: Closing,
  children: ClosingChildren = {},
): Promise<void> {
  const closingRef = getFirestore().collection('closings').doc(closingId)
  const batch = getFirestore().batch().set(closingRef, encodeFields(closing))
  for (const [collection, records] of Object.entries(children)) {
    for (const { id, ...fields } of records)
      batch.set(closingRef.collection(collection).doc(id), encodeFields(fields))
  }
  await batch.commit()
}
