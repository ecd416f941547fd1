import {
  assertItemCapacity,
  type ClosingDocument,
  getDocumentPath,
  getStreet,
  INITIAL_DOCUMENT_STATE,
  KeydayError,
  NO_SCHEDULE,
} from '@keyday/shared'
import type { ClosingTransaction } from '../callable/closing-transaction'
import { defineClosingCallable } from '../callable/define-closing-callable'
import { recordHistory } from '../closings/history'
import { listWorkspaceUsers } from '../database'
import { notifyMembers } from '../notifications/notify'
import { assertFileInClosing, assertNotDiscarded, discardFile } from './discarded-files'
import { getDocumentTarget } from './edit-document'

async function buildNewDocument(
  transaction: ClosingTransaction,
  documentId: string,
  name: string | null,
): Promise<ClosingDocument> {
  if (name === null) throw new KeydayError('not-found', 'This document was deleted.')
  assertItemCapacity(await transaction.loadItems(), 1)
  return {
    ...transaction.getNewRecordFields(documentId),
    ...INITIAL_DOCUMENT_STATE,
    ...NO_SCHEDULE,
    name,
    datesRevision: transaction.closing.datesRevision,
    requestedFromPartyId: null,
    requestedFromRole: null,
  }
}

export const attachFile = defineClosingCallable(
  'attachFile',
  async ({ documentId, file, previousFileKey, newDocumentName }, transaction) => {
    const { closing, caller, now } = transaction
    assertFileInClosing(file.fileKey, closing.id)
    const [existingDocument, documentsWithFile, users] = await Promise.all([
      transaction.findChild('documents', documentId),
      transaction.listChildren('documents', { fileKey: file.fileKey }),
      listWorkspaceUsers(closing.workspaceId),
      assertNotDiscarded(transaction, file.fileKey),
    ])
    if (existingDocument?.fileKey === file.fileKey) return
    if (documentsWithFile.length > 0)
      throw new KeydayError('already-exists', 'That file belongs to another document.')

    const document =
      existingDocument ?? (await buildNewDocument(transaction, documentId, newDocumentName))
    if (document.fileKey !== null && document.fileKey !== previousFileKey) {
      throw new KeydayError(
        'aborted',
        'A teammate just uploaded a file here. Open the document to review or replace it.',
      )
    }

    transaction.setChild('documents', {
      ...document,
      ...file,
      status: 'received',
      uploadedBy: caller.id,
      uploadedAt: now,
      returnedReason: null,
    })
    discardFile(transaction, document.fileKey)
    recordHistory(transaction, getDocumentTarget(document), {
      action: document.fileKey ? 'replaced' : 'uploaded',
    })
    notifyMembers(
      transaction,
      users.filter(({ id }) => id !== caller.id),
      {
        kind: 'document',
        title: `${document.name} received`,
        body: `${getStreet(closing.address)} · from ${caller.name}`,
        link: getDocumentPath(closing.id, documentId),
      },
    )
  },
)
