import { KeydayError, planTaskUpdate, type Task } from '@keyday/shared'
import type { ClosingTransaction } from '../callable/closing-transaction'
import { defineClosingCallable } from '../callable/define-closing-callable'
import {
  type HistoryTarget,
  recordChanges,
  recordHistory,
  recordRemoval,
} from '../closings/history'

function getTaskTarget({ id, title }: Task): HistoryTarget {
  return { subject: 'task', subjectId: id, label: title }
}

/** The workspace owner may take a task without joining the team. */
function isAssignable(assigneeId: string | null, { closing, caller }: ClosingTransaction): boolean {
  return assigneeId === null || assigneeId === caller.id || closing.memberIds.includes(assigneeId)
}

export const updateTask = defineClosingCallable(
  'updateTask',
  async ({ taskId, changes }, transaction) => {
    const task = await transaction.requireChild('tasks', taskId)
    const update = planTaskUpdate(task, changes, transaction.closing, transaction.now)
    if (!isAssignable(update.assigneeId ?? null, transaction)) {
      throw new KeydayError('failed-precondition', "That person is not on this closing's team.")
    }
    // The assignee may have left the team while the task was done.
    if (update.done === false && !isAssignable(task.assigneeId, transaction))
      update.assigneeId ??= null

    transaction.updateChild('tasks', taskId, update)
    const { done, doneAt, ...fieldChanges } = update
    recordChanges(transaction, getTaskTarget(task), task, fieldChanges)
    if (done !== undefined)
      recordHistory(transaction, getTaskTarget(task), { action: done ? 'completed' : 'reopened' })
  },
)

export const deleteTask = defineClosingCallable('deleteTask', async ({ taskId }, transaction) => {
  const task = await transaction.findChild('tasks', taskId)
  if (!task) return
  transaction.deleteChild('tasks', taskId)
  recordRemoval(transaction, getTaskTarget(task), task, [
    'dueDate',
    'anchorDate',
    'offsetDays',
    'assigneeId',
    'done',
  ])
})
