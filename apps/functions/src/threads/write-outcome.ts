import type { Reply } from '@keyday/assistant'
import {
  encodeFields,
  type ErrorMessage,
  getStreet,
  getThreadPath,
  type Message,
  type Thread,
} from '@keyday/shared'
import { FieldValue } from 'firebase-admin/firestore'
import type { ClosingTransaction } from '../callable/closing-transaction'
import { notifyMembers } from '../notifications/notify'
import { getLastMessageFields } from './thread-state'
import { incrementUnreadCounts, type ThreadReaders } from './unread-counts'

export type RunOutcome = Reply | Pick<ErrorMessage, 'kind' | 'body' | 'links' | 'request'>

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
