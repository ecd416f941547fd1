import { decodeRecord, type User } from '@keyday/shared'
import {
  type DocumentReference,
  type DocumentSnapshot,
  getFirestore,
  type Query,
  type QuerySnapshot,
} from 'firebase-admin/firestore'

export function getUserRef(userId: string): DocumentReference {
  return getFirestore().collection('users').doc(userId)
}

export function getWorkspaceRef(workspaceId: string): DocumentReference {
  return getFirestore().collection('workspaces').doc(workspaceId)
}

export function getClosingRef(closingId: string): DocumentReference {
  return getFirestore().collection('closings').doc(closingId)
}

export function decodeDocument<Decoded>(snapshot: DocumentSnapshot): Decoded | null {
  return snapshot.exists ? decodeRecord<Decoded>(snapshot) : null
}

export function decodeDocuments<Decoded>(snapshot: QuerySnapshot): Decoded[] {
  return snapshot.docs.map((document) => decodeRecord<Decoded>(document))
}

export function queryWorkspaceUsers(workspaceId: string): Query {
  return getFirestore().collection('users').where('workspaceId', '==', workspaceId)
}

export async function listWorkspaceUsers(workspaceId: string): Promise<User[]> {
  return decodeDocuments<User>(await queryWorkspaceUsers(workspaceId).get())
}
