import * as z from 'zod'
import { COUNTING_METHODS } from '../calendar/count-days'
import { LIMITS } from '../limits'
import { keyDateNameSchema } from './closing'
import { calendarDateSchema } from './fields'

export const OFFSET_LIMIT_MESSAGE = `Stay within ${LIMITS.offsetDays} days of the key date.`

export const offsetDaysSchema = z
  .int('Enter a whole number of days.')
  .min(-LIMITS.offsetDays, OFFSET_LIMIT_MESSAGE)
  .max(LIMITS.offsetDays, OFFSET_LIMIT_MESSAGE)

export const anchorSchema = z.object({
  anchorDate: keyDateNameSchema.nullable(),
  offsetDays: offsetDaysSchema.nullable(),
  counting: z.enum(COUNTING_METHODS),
})
export type Anchor = z.infer<typeof anchorSchema>

export const scheduleSchema = anchorSchema.extend({ dueDate: calendarDateSchema.nullable() })
/** If `anchorDate` is set, `dueDate` is derived from it. Otherwise `dueDate` is fixed. */
export type Schedule = z.infer<typeof scheduleSchema>

export const NO_SCHEDULE: Schedule = {
  dueDate: null,
  anchorDate: null,
  offsetDays: null,
  counting: 'calendar',
}

export interface ScheduledRecord extends Schedule {
  /** The closing's `datesRevision` when the record was created. */
  datesRevision: number
  /** Identifies the source checklist item, also after a rename. */
  checklistKey?: string
}
