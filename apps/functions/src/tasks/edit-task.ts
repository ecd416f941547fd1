import {
  canViewClosing,
  type Closing,
  KeydayError,
  planTaskUpdate,
  type Task,
  type User,
} from '@keyday/shared'
import { defineClosingCallable } from '../callable/define-closing-callable'
import {
  type HistoryTarget,
  recordChanges,
  recordHistory,
  recordRemoval,
} from '../closings/history'
import { deleteWithTombstone } from '../closings/tombstones'
import { decodeDocument, getUserRef } from '../database'

function getTaskTarget({ id, title }: Task): HistoryTarget {
  return { subject: 'task', subjectId: id, label: title }
}

/** The workspace owner may take a task without joining the team. */
async function isAssignable(assigneeId: string | null, closing: Closing): Promise<boolean> {
  if (assigneeId === null) return true
  const assignee = decodeDocument<User>(await getUserRef(assigneeId).get())
  return assignee !== null && canViewClosing(assignee, closing)
}

export const updateTask = defineClosingCallable(
  'updateTask',
  async ({ taskId, changes }, transaction) => {
    const { closing, now } = transaction
    const task = await transaction.requireChild('tasks', taskId)
    const update = planTaskUpdate(task, changes, closing, now)
    if (!(await isAssignable(update.assigneeId ?? null, closing))) {
      throw new KeydayError('failed-precondition', "That person is not on this closing's team.")
    }
    // The assignee may have left the team while the task was done.
    if (update.done === false && !(await isAssignable(task.assigneeId, closing)))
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
  deleteWithTombstone(transaction, 'tasks', taskId)
  recordRemoval(transaction, getTaskTarget(task), task, [
    'dueDate',
    'anchorDate',
    'offsetDays',
    'assigneeId',
    'done',
  ])
})
