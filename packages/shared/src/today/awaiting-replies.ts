import type { Closing } from '../records/closing'
import type { Instant } from '../records/fields'
import type { Thread, ThreadRead } from '../records/thread'
import { getActiveClosingIds } from './deadlines'

export interface AwaitingReply {
  /** The thread's ID. */
  id: string
  closingId: string
  title: string
  hasPendingDraft: boolean
  unreadCount: number
  lastMessageAt: Instant
}

/** Returns one row for each thread: drafts before unread replies, then the longest wait first. */
export function listAwaitingReplies(
  closings: Closing[],
  threads: Thread[],
  threadReads: ThreadRead[],
): AwaitingReply[] {
  const rows = new Map<string, AwaitingReply>()
  for (const { closingId, threadId, threadTitle, unreadCount, lastMessageAt } of threadReads) {
    if (unreadCount === 0) continue
    rows.set(`${closingId}/${threadId}`, {
      id: threadId,
      closingId,
      title: threadTitle,
      hasPendingDraft: false,
      unreadCount,
      lastMessageAt,
    })
  }
  for (const { id, closingId, title, hasPendingDraft, lastMessageAt } of threads) {
    if (!hasPendingDraft) continue
    const key = `${closingId}/${id}`
    const unreadCount = rows.get(key)?.unreadCount ?? 0
    rows.set(key, { id, closingId, title, hasPendingDraft, unreadCount, lastMessageAt })
  }

  const activeClosingIds = getActiveClosingIds(closings)
  return [...rows.values()]
    .filter(({ closingId }) => activeClosingIds.has(closingId))
    .sort(
      (left, right) =>
        Number(right.hasPendingDraft) - Number(left.hasPendingDraft) ||
        left.lastMessageAt - right.lastMessageAt,
    )
}
