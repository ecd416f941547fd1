import {
  type ClosingContents,
  type ClosingDocument,
  type DraftFact,
  type DraftMessage,
  findStaleReason,
  getChaseCooldownMs,
  KeydayError,
} from '@keyday/shared'
import type { ClosingTransaction } from '../callable/closing-transaction'
import { defineClosingCallable } from '../callable/define-closing-callable'
import { recordHistory } from '../closings/history'
import { getLastMessageFields, listPendingDrafts } from '../threads/thread-state'
import { assertNoBankDetails, assertPending, assertRevision, requireDraft } from './pending-draft'

/** Ends the pending state of `draft`: sent if `approval` is given, otherwise discarded. */
async function resolveDraft(
  transaction: ClosingTransaction,
  draft: DraftMessage,
  documents: ClosingDocument[],
  approval: DraftMessage['approval'],
): Promise<void> {
  const pendingDrafts = await listPendingDrafts(transaction, draft.threadId)
  transaction.updateChild('messages', draft.id, {
    draftStatus: approval ? 'sent' : 'discarded',
    approval,
  })
  transaction.updateChild('threads', draft.threadId, {
    ...getLastMessageFields(
      transaction,
      `${approval ? 'Sent' : 'Discarded'}: ${draft.draftSubject}`,
    ),
    hasPendingDraft: pendingDrafts.some(({ id }) => id !== draft.id),
  })
  for (const { id } of documents) {
    transaction.updateChild('documents', id, {
      pendingDraftId: null,
      ...(approval && { lastChasedAt: approval.approvedAt }),
    })
  }
}

/** Reads before it writes, so it must precede the transaction's other writes. */
export async function discardPendingDraft(
  transaction: ClosingTransaction,
  draft: DraftMessage,
): Promise<void> {
  const chasedDocuments = await transaction.listChildren('documents', { pendingDraftId: draft.id })
  await resolveDraft(transaction, draft, chasedDocuments, null)
}

async function loadReferencedRecords(
  transaction: ClosingTransaction,
  { draftRecipients, draftFacts, draftDocumentIds }: DraftMessage,
): Promise<ClosingContents> {
  const listTargetIds = (...kinds: DraftFact['kind'][]): string[] =>
    draftFacts.filter(({ kind }) => kinds.includes(kind)).map(({ targetId }) => targetId)
  const partyIds = draftRecipients.map(({ partyId }) => partyId)
  const documentIds = [...draftDocumentIds, ...listTargetIds('documentState', 'documentDueDate')]
  const [parties, tasks, documents] = await Promise.all([
    transaction.findChildren('parties', partyIds),
    transaction.findChildren('tasks', listTargetIds('taskDueDate')),
    transaction.findChildren('documents', documentIds),
  ])
  return { closing: transaction.closing, parties, tasks, documents }
}

export const approveDraft = defineClosingCallable(
  'approveDraft',
  async ({ messageId, expectedRevision, approvalId }, transaction) => {
    const { caller, now } = transaction
    const draft = await requireDraft(transaction, messageId)
    if (draft.approval?.id === approvalId && draft.approval.userId === caller.id) return
    assertPending(draft)
    assertRevision(draft, expectedRevision)
    assertNoBankDetails(draft)
    const contents = await loadReferencedRecords(transaction, draft)
    const staleReason = findStaleReason(draft, contents)
    if (staleReason) throw new KeydayError('aborted', staleReason)
    const chasedDocuments = contents.documents.filter(({ id }) =>
      draft.draftDocumentIds.includes(id),
    )
    if (chasedDocuments.some((document) => getChaseCooldownMs(document, now) > 0)) {
      throw new KeydayError(
        'failed-precondition',
        'A document can be chased only once in 24 hours.',
      )
    }

    await resolveDraft(transaction, draft, chasedDocuments, {
      id: approvalId,
      userId: caller.id,
      approvedAt: now,
    })
    recordHistory(
      transaction,
      { subject: 'draft', subjectId: messageId, label: draft.draftSubject },
      {
        action: 'approved',
        changes: [{ field: 'draftTo', from: null, to: draft.draftTo }],
      },
    )
  },
)

export const discardDraft = defineClosingCallable(
  'discardDraft',
  async ({ messageId }, transaction) => {
    const draft = await requireDraft(transaction, messageId)
    if (draft.draftStatus === 'discarded') return
    assertPending(draft)
    await discardPendingDraft(transaction, draft)
  },
)
