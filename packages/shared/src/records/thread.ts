import type { AccessFields, Instant, OwnedRecord } from './fields'
import type { AssistantRequest } from './message'

/** An assistant request in progress. Its outcome is the message with the same `id`. */
export interface AssistantRun {
  id: string
  userId: string
  request: AssistantRequest
  deadlineAt: Instant
}

export interface Thread extends OwnedRecord, AccessFields {
  title: string
  closingAddress: string
  lastMessageAt: Instant
  lastMessagePreview: string
  hasPendingDraft: boolean
  run: AssistantRun | null
}

export const INITIAL_THREAD_STATE = {
  lastMessagePreview: '',
  hasPendingDraft: false,
  run: null,
} satisfies Partial<Thread>

export interface ThreadRead extends AccessFields {
  id: string
  threadId: string
  userId: string
  lastReadAt: Instant
  unreadCount: number
  threadTitle: string
  /** Time of the newest assistant message. */
  lastMessageAt: Instant
}

export function getThreadReadId(threadId: string, userId: string): string {
  return `${threadId}_${userId}`
}

/** Returns the ID of the user message that started run `runId`. */
export function getRequestMessageId(runId: string): string {
  return `${runId}-request`
}
