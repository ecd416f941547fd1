import { type ClosingDocument, KeydayError, NO_FILE_STATE } from '@keyday/shared'
import { defineClosingCallable } from '../callable/define-closing-callable'
import { recordHistory } from '../closings/history'
import { requireDraft } from '../drafts/pending-draft'
import { discardPendingDraft } from '../drafts/resolve-draft'
import { discardFile } from './discarded-files'
import { getDocumentTarget } from './edit-document'

/** A review applies only to the file that the reviewer saw. */
function assertCurrentFile(document: ClosingDocument, fileKey: string): void {
  if (document.fileKey !== fileKey) {
    throw new KeydayError('aborted', 'A teammate just changed this file. Look at it again first.')
  }
}

export const approveDocument = defineClosingCallable(
  'approveDocument',
  async ({ documentId, fileKey }, transaction) => {
    const document = await transaction.requireChild('documents', documentId)
    assertCurrentFile(document, fileKey)
    if (document.status === 'approved') return
    transaction.updateChild('documents', documentId, { status: 'approved' })
    recordHistory(transaction, getDocumentTarget(document), { action: 'approved' })
  },
)

export const removeFile = defineClosingCallable(
  'removeFile',
  async ({ documentId, fileKey, returnedReason }, transaction) => {
    const document = await transaction.requireChild('documents', documentId)
    if (document.fileKey === null) return
    assertCurrentFile(document, fileKey)

    const reason = returnedReason || null
    // The next chase must give the reason, so it cannot reopen a draft from before the return.
    if (reason && document.pendingDraftId) {
      const draft = await requireDraft(transaction, document.pendingDraftId)
      await discardPendingDraft(transaction, draft)
    }

    transaction.updateChild('documents', documentId, { ...NO_FILE_STATE, returnedReason: reason })
    discardFile(transaction, fileKey)
    recordHistory(transaction, getDocumentTarget(document), {
      action: reason ? 'returned' : 'fileRemoved',
      reason,
    })
  },
)
