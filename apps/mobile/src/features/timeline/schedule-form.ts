import {
  anchorSchema,
  calendarDateSchema,
  keyDateNameSchema,
  NO_SCHEDULE,
  offsetDaysSchema,
  type Schedule,
} from '@keyday/shared'
import * as z from 'zod'

const valuesSchema = z.object({
  mode: z.enum(['none', 'fixed', 'anchored']),
  dueDate: z.string().nullable(),
  anchorDate: keyDateNameSchema,
  direction: z.enum(['before', 'after']),
  dayCount: z.string(),
  counting: anchorSchema.shape.counting,
})
export type ScheduleFormValues = z.infer<typeof valuesSchema>

const DAY_COUNT_PATTERN = /^(?<sign>[-−–+])? ?(?<digits>\d+) ?(?:d|days?)?$/i

type FieldError = { field: keyof ScheduleFormValues; message: string }

function parseFixedSchedule({ dueDate }: ScheduleFormValues): Schedule | FieldError {
  const { data, error } = calendarDateSchema.safeParse(dueDate)
  return error
    ? { field: 'dueDate', message: error.issues[0]?.message ?? '' }
    : { ...NO_SCHEDULE, dueDate: data }
}

function parseAnchoredSchedule({
  anchorDate,
  direction,
  dayCount,
  counting,
}: ScheduleFormValues): Schedule | FieldError {
  const { sign, digits } = DAY_COUNT_PATTERN.exec(dayCount.trim())?.groups ?? {}
  if (sign && (sign === '+') !== (direction === 'after')) {
    return {
      field: 'dayCount',
      message: `“${sign}” contradicts “${direction}”. Enter the number without a sign.`,
    }
  }
  const { data, error } = offsetDaysSchema.safeParse(Number(digits))
  if (error) return { field: 'dayCount', message: error.issues[0]?.message ?? '' }
  // `0 - data` avoids negative zero, which Firestore stores as a double.
  return {
    anchorDate,
    counting,
    offsetDays: direction === 'before' ? 0 - data : data,
    dueDate: null,
  }
}

export const scheduleFormSchema = valuesSchema.transform((values, context): Schedule => {
  if (values.mode === 'none') return NO_SCHEDULE
  const result =
    values.mode === 'fixed' ? parseFixedSchedule(values) : parseAnchoredSchedule(values)
  if (!('field' in result)) return result
  context.addIssue({ code: 'custom', path: [result.field], message: result.message })
  return z.NEVER
})

export function toScheduleFormValues({
  dueDate,
  anchorDate,
  offsetDays,
  counting,
}: Schedule): ScheduleFormValues {
  const unanchoredMode = dueDate === null ? 'none' : 'fixed'
  return {
    mode: anchorDate === null ? unanchoredMode : 'anchored',
    dueDate,
    anchorDate: anchorDate ?? 'funding',
    direction:
      (offsetDays ?? 0) > 0 || (anchorDate === 'effective' && offsetDays === 0)
        ? 'after'
        : 'before',
    dayCount: String(Math.abs(offsetDays ?? 0)),
    counting,
  }
}

/** Ignores an anchored schedule's `dueDate`, which is derived. */
export function isSameSchedule(left: Schedule, right: Schedule): boolean {
  if (left.anchorDate !== right.anchorDate) return false
  if (left.anchorDate === null) return left.dueDate === right.dueDate
  return left.offsetDays === right.offsetDays && left.counting === right.counting
}
