import type { Reply } from '@keyday/assistant'
import {
  canViewClosing,
  encodeFields,
  type ErrorMessage,
  getAccessFields,
  getStreet,
  getThreadPath,
  getThreadReadId,
  type Message,
  type Thread,
  type ThreadRead,
  type User,
} from '@keyday/shared'
import { FieldValue } from 'firebase-admin/firestore'
import type { ClosingTransaction } from '../callable/closing-transaction'
import { listWorkspaceUsers } from '../database'
import { notifyMembers } from '../notifications/notify'
import { getLastMessageFields } from './thread-state'

export type RunOutcome = Reply | Pick<ErrorMessage, 'kind' | 'body' | 'links' | 'request'>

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

function incrementUnreadCounts(
  transaction: ClosingTransaction,
  thread: Thread,
  { users, threadReads }: ThreadReaders,
): void {
  const { closing, now } = transaction
  for (const user of users) {
    const threadRead = threadReads.find(({ userId }) => userId === user.id)
    // An existing count is maintained while its user is deactivated, so it is right on their return.
    if (!threadRead && !canViewClosing(user, closing)) continue
    transaction.setChild('threadReads', {
      ...getAccessFields(closing),
      id: getThreadReadId(thread.id, user.id),
      threadId: thread.id,
      userId: user.id,
      threadTitle: thread.title,
      lastMessageAt: now,
      lastReadAt: threadRead?.lastReadAt ?? now - 1,
      unreadCount: (threadRead?.unreadCount ?? 0) + 1,
    })
  }
}

function buildMessage(
  { closing, caller, now }: ClosingTransaction,
  thread: Thread,
  runId: string,
  outcome: RunOutcome,
): Message {
  const userId = thread.run?.id === runId ? thread.run.userId : caller.id
  const fields = {
    id: runId,
    closingId: closing.id,
    threadId: thread.id,
    author: 'assistant',
    userId,
    createdAt: now,
  } as const
  if (outcome.kind !== 'draft') return { ...outcome, ...fields }
  return { ...outcome, ...fields, draftStatus: 'pending', draftRevision: 1, approval: null }
}

/** Writes the assistant message of run `runId` and everything derived from it, `thread` included. */
export function writeOutcome(
  transaction: ClosingTransaction,
  {
    thread,
    readers,
    runId,
    outcome,
  }: { thread: Thread; readers: ThreadReaders; runId: string; outcome: RunOutcome },
): void {
  const { id, ...message } = buildMessage(transaction, thread, runId, outcome)
  // Clients write `lastReadAt` with Firestore's clock, so `createdAt` must use the same clock.
  transaction.firestoreTransaction.set(transaction.getCollection('messages').doc(id), {
    ...encodeFields(message),
    createdAt: FieldValue.serverTimestamp(),
  })

  const isDraft = outcome.kind === 'draft'
  transaction.setChild('threads', {
    ...thread,
    ...getLastMessageFields(transaction, isDraft ? `Draft: ${outcome.draftSubject}` : outcome.body),
    hasPendingDraft: thread.hasPendingDraft || isDraft,
    run: thread.run?.id === runId ? null : thread.run,
  })
  incrementUnreadCounts(transaction, thread, readers)
  if (!isDraft) return

  for (const documentId of outcome.draftDocumentIds) {
    transaction.updateChild('documents', documentId, { pendingDraftId: runId })
  }
  notifyMembers(transaction, readers.users, {
    kind: 'draft',
    title: 'A draft needs approval',
    body: `${thread.title} · ${getStreet(thread.closingAddress)}`,
    link: getThreadPath(thread.closingId, thread.id),
  })
}
