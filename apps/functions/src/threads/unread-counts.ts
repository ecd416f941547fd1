import {
  canViewClosing,
  encodeFields,
  getAccessFields,
  getThreadReadId,
  type Message,
  type Thread,
  type ThreadRead,
  type User,
} from '@keyday/shared'
import { FieldValue, type PartialWithFieldValue } from 'firebase-admin/firestore'
import type { ClosingTransaction } from '../callable/closing-transaction'
import { listWorkspaceUsers } from '../database'

export interface ThreadReaders {
  users: User[]
  threadReads: ThreadRead[]
}

export async function loadThreadReaders(
  transaction: ClosingTransaction,
  threadId: string,
): Promise<ThreadReaders> {
  const [users, threadReads] = await Promise.all([
    listWorkspaceUsers(transaction.closing.workspaceId),
    transaction.listChildren('threadReads', { threadId }),
  ])
  return { users, threadReads }
}

/** The change is relative, because one transaction can both add and remove a message. */
function changeUnreadCount(
  transaction: ClosingTransaction,
  threadReadId: string,
  delta: number,
  fields: PartialWithFieldValue<ThreadRead> = {},
): void {
  transaction.firestoreTransaction.set(
    transaction.getCollection('threadReads').doc(threadReadId),
    { ...encodeFields(fields), unreadCount: FieldValue.increment(delta) },
    { merge: true },
  )
}

export function incrementUnreadCounts(
  transaction: ClosingTransaction,
  thread: Thread,
  { users, threadReads }: ThreadReaders,
): void {
  const { closing, now } = transaction
  for (const user of users) {
    const threadRead = threadReads.find(({ userId }) => userId === user.id)
    // An existing count is maintained while its user is deactivated, so it is right on their return.
    if (!threadRead && !canViewClosing(user, closing)) continue
    changeUnreadCount(transaction, getThreadReadId(thread.id, user.id), 1, {
      ...getAccessFields(closing),
      threadId: thread.id,
      userId: user.id,
      threadTitle: thread.title,
      lastMessageAt: FieldValue.serverTimestamp(),
      lastReadAt: threadRead?.lastReadAt ?? now - 1,
    })
  }
}

/** Removes `deletedMessage` from the count of each user who has not read it. */
export function decrementUnreadCounts(
  transaction: ClosingTransaction,
  deletedMessage: Message,
  { threadReads }: ThreadReaders,
): void {
  for (const { id, lastReadAt, unreadCount } of threadReads) {
    if (unreadCount > 0 && lastReadAt < deletedMessage.createdAt)
      changeUnreadCount(transaction, id, -1)
  }
}
