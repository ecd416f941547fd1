import { pickChangedFields } from '../records/changes'
import type { ClosingDates } from '../records/closing'
import type { Instant } from '../records/fields'
import type { Task, TaskChanges } from '../records/task'
import { rescheduleItem, resolveSchedule } from './due-date'

/** Returns the stored fields of `task` that `changes` alters. */
export function planTaskUpdate(
  task: Task,
  changes: TaskChanges,
  dates: ClosingDates,
  now: Instant,
): Partial<Task> {
  const { schedule, rescheduleTo, ...fields } = changes
  const update = pickChangedFields<Partial<Task>>(task, {
    ...fields,
    ...(schedule && resolveSchedule(schedule, dates)),
    ...(rescheduleTo && rescheduleItem(schedule ?? task, rescheduleTo, dates)),
  })
  if (update.done !== undefined) update.doneAt = update.done ? now : null
  return update
}
