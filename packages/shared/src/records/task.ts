import * as z from 'zod'
import {
  type AccessFields,
  calendarDateSchema,
  createLineSchema,
  idSchema,
  type Instant,
  type OwnedRecord,
} from './fields'
import { type ScheduledRecord, scheduleSchema } from './schedule'

export const taskFieldsSchema = z.object({
  title: createLineSchema('a title'),
  assigneeId: idSchema.nullable(),
  contractDeadline: z.boolean(),
  schedule: scheduleSchema,
})
export type TaskFields = z.infer<typeof taskFieldsSchema>

export const taskChangesSchema = taskFieldsSchema
  .extend({ done: z.boolean(), rescheduleTo: calendarDateSchema })
  .partial()
  .strict()
export type TaskChanges = z.infer<typeof taskChangesSchema>

export interface Task
  extends Omit<TaskFields, 'schedule'>, ScheduledRecord, OwnedRecord, AccessFields {
  done: boolean
  doneAt: Instant | null
}

export const INITIAL_TASK_STATE = { done: false, doneAt: null } satisfies Partial<Task>
