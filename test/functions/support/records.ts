import { CLOSING_CALLABLES } from '@keyday/shared'
import {
  decodeDocument,
  decodeDocuments,
  getUserRef,
  getWorkspaceRef,
  listWorkspaceUsers,
} from '../../../apps/functions/src/database'

export async function readRecord(documentRef) {
  return decodeDocument(await documentRef.get())
}

export async function listRecords(query) {
  return decodeDocuments(await query.get())
}

/** Returns the data of the document and of all its children, by path. */
export async function readDocumentTree(documentRef) {
  const [root, collections] = await Promise.all([documentRef.get(), documentRef.listCollections()])
  const children = await Promise.all(collections.map((collection) => collection.get()))
  const snapshots = [root, ...children.flatMap(({ docs }) => docs)].filter(({ exists }) => exists)
  return Object.fromEntries(snapshots.map((snapshot) => [snapshot.ref.path, snapshot.data()]))
}

export function listNotifications(user) {
  return listRecords(getUserRef(user.id).collection('notifications').orderBy('createdAt'))
}

/** Returns the records that callable `name` changes: the closing's, or else the workspace's. */
export async function readAffectedRecords(name, closing) {
  if (name in CLOSING_CALLABLES) return closing.readTree()
  const { workspaceId } = closing.record
  return {
    workspace: await readRecord(getWorkspaceRef(workspaceId)),
    users: await listWorkspaceUsers(workspaceId),
  }
}
