// Direct writes to documents that only their owner may change.
import { type Checklist, type ThreadRead, type User } from '@keyday/shared'
import { deleteDoc, doc, serverTimestamp, updateDoc } from 'firebase/firestore'
import { createOwnedRecord, throwWriteRefused, type Writer } from './writer'

export function updatePreferences(
  { firestore, user }: Writer,
  changes: Partial<Pick<User, 'pushEnabled' | 'timeZone'>>,
): Promise<void> {
  return updateDoc(doc(firestore, 'users', user.id), changes).catch(throwWriteRefused)
}

export function markThreadRead(
  { firestore }: Writer,
  { closingId, id }: Pick<ThreadRead, 'closingId' | 'id'>,
): Promise<void> {
  const ref = doc(firestore, 'closings', closingId, 'threadReads', id)
  return updateDoc(ref, { lastReadAt: serverTimestamp(), unreadCount: 0 }).catch(throwWriteRefused)
}

export function acknowledgeDiscardedFile(
  { firestore, user }: Writer,
  fileId: string,
): Promise<void> {
  return deleteDoc(doc(firestore, 'users', user.id, 'discardedFiles', fileId)).catch(
    throwWriteRefused,
  )
}

function getChecklistPath({ user }: Writer, checklistId: string): string {
  return `workspaces/${user.workspaceId}/checklists/${checklistId}`
}

export function createChecklist(
  writer: Writer,
  checklistId: string,
  checklist: Checklist,
): Promise<void> {
  return createOwnedRecord(writer, getChecklistPath(writer, checklistId), checklist)
}

export function updateChecklist(
  writer: Writer,
  checklistId: string,
  checklist: Checklist,
): Promise<void> {
  return updateDoc(doc(writer.firestore, getChecklistPath(writer, checklistId)), checklist).catch(
    throwWriteRefused,
  )
}

export function deleteChecklist(writer: Writer, checklistId: string): Promise<void> {
  return deleteDoc(doc(writer.firestore, getChecklistPath(writer, checklistId))).catch(
    throwWriteRefused,
  )
}
