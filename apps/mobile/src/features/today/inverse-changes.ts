import type { Task, TaskChanges } from '@keyday/shared'

/** Restores the whole schedule, because rescheduling rewrites an anchored task's offset. */
export function getInverseChanges(
  { assigneeId, dueDate, anchorDate, offsetDays, counting }: Task,
  changes: Pick<TaskChanges, 'assigneeId' | 'rescheduleTo'>,
): TaskChanges {
  return {
    ...('assigneeId' in changes && { assigneeId }),
    ...('rescheduleTo' in changes && { schedule: { dueDate, anchorDate, offsetDays, counting } }),
  }
}
