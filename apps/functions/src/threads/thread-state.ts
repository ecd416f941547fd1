import { type DraftMessage, INITIAL_THREAD_STATE, type Thread, truncateLine } from '@keyday/shared'
import type { ClosingTransaction } from '../callable/closing-transaction'

const PREVIEW_LENGTH = 140

export function buildNewThread(
  transaction: ClosingTransaction,
  threadId: string,
  title: string,
): Thread {
  return {
    ...transaction.getNewRecordFields(threadId),
    ...INITIAL_THREAD_STATE,
    title,
    closingAddress: transaction.closing.address,
    lastMessageAt: transaction.now,
  }
}

export function getLastMessageFields(
  { now }: ClosingTransaction,
  text: string,
): Pick<Thread, 'lastMessageAt' | 'lastMessagePreview'> {
  return { lastMessageAt: now, lastMessagePreview: truncateLine(text, PREVIEW_LENGTH) }
}

export async function listPendingDrafts(
  transaction: ClosingTransaction,
  threadId: string,
): Promise<DraftMessage[]> {
  const messages = await transaction.listChildren('messages', { threadId, draftStatus: 'pending' })
  return messages.filter((message) => message.kind === 'draft')
}

export function writeUserMessage(
  transaction: ClosingTransaction,
  fields: { id: string; threadId: string; kind: 'text' | 'note'; body: string },
): void {
  const { closing, caller, now } = transaction
  transaction.setChild('messages', {
    ...fields,
    closingId: closing.id,
    author: 'user',
    userId: caller.id,
    links: [],
    createdAt: now,
  })
}
