import {
  BANK_DETAILS_MESSAGE,
  containsBankDetails,
  type DraftMessage,
  KeydayError,
  NOT_FOUND_MESSAGE,
} from '@keyday/shared'
import type { ClosingTransaction } from '../callable/closing-transaction'

export async function requireDraft(
  transaction: ClosingTransaction,
  messageId: string,
): Promise<DraftMessage> {
  const message = await transaction.requireChild('messages', messageId)
  if (message.kind !== 'draft') throw new KeydayError('not-found', NOT_FOUND_MESSAGE)
  return message
}

export function assertPending({ draftStatus }: DraftMessage): void {
  if (draftStatus === 'pending') return
  throw new KeydayError(
    'failed-precondition',
    `This draft was already ${draftStatus === 'sent' ? 'approved' : 'discarded'}.`,
  )
}

export function assertRevision(draft: DraftMessage, expectedRevision: number): void {
  if (draft.draftRevision !== expectedRevision) {
    throw new KeydayError('aborted', 'A teammate just edited this draft. Read it again first.')
  }
}

export function assertNoBankDetails({ draftSubject, body }: DraftMessage): void {
  if (containsBankDetails(`${draftSubject}\n${body}`))
    throw new KeydayError('invalid-argument', BANK_DETAILS_MESSAGE)
}
