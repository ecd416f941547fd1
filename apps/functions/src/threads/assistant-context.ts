import type { AssistantContext } from '@keyday/assistant'
import {
  type AssistantRequest,
  LIMITS,
  type Message,
  type User,
  type Workspace,
} from '@keyday/shared'
import type { ClosingTransaction } from '../callable/closing-transaction'
import { decodeDocument, decodeDocuments, getClosingRef, getWorkspaceRef } from '../database'
import { listRemovedParties } from '../parties/edit-party'
import { getLocalDate, resolveTimeZone } from '../time-zone'

type AssistantRecords = Pick<
  AssistantContext,
  'parties' | 'tasks' | 'documents' | 'removedParties' | 'workspaceName'
>

/** Skips the records that a request of this `type` never uses. */
export async function loadAssistantRecords(
  transaction: ClosingTransaction,
  { type }: AssistantRequest,
): Promise<AssistantRecords> {
  const [parties, tasks, documents, removedParties, workspace] = await Promise.all([
    transaction.listChildren('parties'),
    type === 'chase' ? [] : transaction.listChildren('tasks', { done: false }),
    transaction.listChildren('documents', type === 'whatsLeft' ? { status: 'requested' } : {}),
    type === 'whatsLeft' ? [] : listRemovedParties(transaction),
    getWorkspaceRef(transaction.closing.workspaceId)
      .get()
      .then(decodeDocument<Workspace>),
  ])
  return { parties, tasks, documents, removedParties, workspaceName: workspace?.name ?? '' }
}

/** Returns the thread's last messages, oldest first. */
export async function listRecentMessages(closingId: string, threadId: string): Promise<Message[]> {
  const snapshot = await getClosingRef(closingId)
    .collection('messages')
    .where('threadId', '==', threadId)
    .orderBy('createdAt', 'desc')
    .limit(LIMITS.assistantContextMessages)
    .get()
  return decodeDocuments<Message>(snapshot).reverse()
}

export function buildAssistantContext(
  { closing, caller, now }: ClosingTransaction,
  records: AssistantRecords,
  users: User[],
): AssistantContext {
  const timeZone = resolveTimeZone(caller, users)
  return {
    ...records,
    closing,
    now,
    timeZone,
    today: getLocalDate(now, timeZone),
    senderName: caller.name,
    userNamesById: Object.fromEntries(users.map(({ id, name }) => [id, name])),
  }
}
