import {
  type ChecklistItem,
  getChecklistKey,
  getExistingChecklistKeys,
  INITIAL_DOCUMENT_STATE,
  INITIAL_TASK_STATE,
  assertItemCapacity,
  scheduleChecklistItem,
} from '@keyday/shared'
import type { ClosingTransaction } from '../callable/closing-transaction'
import { defineClosingCallable } from '../callable/define-closing-callable'
import { recordHistory } from '../closings/history'

function createItem(transaction: ClosingTransaction, item: ChecklistItem, index: number): void {
  const { closing, now } = transaction
  const fields = {
    ...transaction.getNewRecordFields(transaction.getCollection('tasks').doc().id),
    ...scheduleChecklistItem(item, closing),
    // Distinct creation times preserve the checklist's order among items due on the same day.
    createdAt: now + index,
    datesRevision: closing.datesRevision,
    checklistKey: getChecklistKey(item),
  }
  if (item.kind === 'task') {
    transaction.setChild('tasks', {
      ...fields,
      ...INITIAL_TASK_STATE,
      title: item.title,
      assigneeId: null,
      contractDeadline: item.contractDeadline,
    })
  } else {
    transaction.setChild('documents', {
      ...fields,
      ...INITIAL_DOCUMENT_STATE,
      name: item.title,
      requestedFromPartyId: null,
      requestedFromRole: item.requestedFromRole,
    })
  }
}

export const applyChecklist = defineClosingCallable(
  'applyChecklist',
  async ({ checklist }, transaction) => {
    const existingItems = await transaction.loadItems()
    const existingKeys = getExistingChecklistKeys(existingItems)
    const newItems = checklist.items.filter((item) => !existingKeys.has(getChecklistKey(item)))
    if (newItems.length === 0) return { addedCount: 0 }
    assertItemCapacity(existingItems, newItems.length)

    newItems.forEach((item, index) => createItem(transaction, item, index))
    // Writing the closing makes concurrent calls conflict, so the later one sees the new items.
    transaction.updateClosing({})
    recordHistory(
      transaction,
      { subject: 'checklist', subjectId: transaction.closing.id, label: checklist.name },
      {
        action: 'added',
        changes: [{ field: 'itemCount', from: null, to: newItems.length }],
      },
    )
    return { addedCount: newItems.length }
  },
)
