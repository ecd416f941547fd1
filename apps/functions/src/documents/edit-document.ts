import {
  type ClosingDocument,
  KeydayError,
  pickChangedFields,
  resolveSchedule,
} from '@keyday/shared'
import { defineClosingCallable } from '../callable/define-closing-callable'
import { type HistoryTarget, recordChanges, recordRemoval } from '../closings/history'
import { deleteWithTombstone } from '../closings/tombstones'
import { discardFile } from './discarded-files'

export function getDocumentTarget({ id, name }: ClosingDocument): HistoryTarget {
  return { subject: 'document', subjectId: id, label: name }
}

export const updateDocument = defineClosingCallable(
  'updateDocument',
  async ({ documentId, changes }, transaction) => {
    const document = await transaction.requireChild('documents', documentId)
    const { schedule, ...fields } = changes
    const next = {
      ...document,
      ...fields,
      ...(schedule && resolveSchedule(schedule, transaction.closing)),
    }
    const changesParty = 'requestedFromPartyId' in fields || 'requestedFromRole' in fields
    if (changesParty && next.requestedFromPartyId !== null) {
      const party = await transaction.findChild('parties', next.requestedFromPartyId)
      if (!party)
        throw new KeydayError('failed-precondition', 'That party is no longer on this closing.')
      next.requestedFromRole = party.role
    }

    const update = pickChangedFields(document, next)
    transaction.updateChild('documents', documentId, update)
    recordChanges(transaction, getDocumentTarget(document), document, update)
  },
)

export const deleteDocument = defineClosingCallable(
  'deleteDocument',
  async ({ documentId }, transaction) => {
    const document = await transaction.findChild('documents', documentId)
    if (!document) return
    deleteWithTombstone(transaction, 'documents', documentId)
    discardFile(transaction, document.fileKey)
    recordRemoval(transaction, getDocumentTarget(document), document, [
      'status',
      'requestedFromRole',
      'dueDate',
    ])
  },
)
