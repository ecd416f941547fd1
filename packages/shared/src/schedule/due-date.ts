import { addCalendarDays, type CalendarDate, countDaysBetween } from '../calendar/calendar-date'
import { countDays, isCountedDay } from '../calendar/count-days'
import { getKeyDate } from '../closings/key-dates'
import { KeydayError } from '../errors'
import { LIMITS } from '../limits'
import type { ClosingDates } from '../records/closing'
import { type Anchor, NO_SCHEDULE, OFFSET_LIMIT_MESSAGE, type Schedule } from '../records/schedule'

/** Returns the four schedule fields, with `dueDate` recomputed from `dates` if there is an anchor. */
export function resolveSchedule(schedule: Schedule, dates: ClosingDates): Schedule {
  const { anchorDate, counting } = schedule
  if (anchorDate === null) return { ...NO_SCHEDULE, dueDate: schedule.dueDate }
  const offsetDays = schedule.offsetDays ?? 0
  const from = getKeyDate(dates, anchorDate)
  const dueDate = from && countDays({ from, days: offsetDays, counting, holidays: dates.holidays })
  return { anchorDate, offsetDays, counting, dueDate }
}

/**
 * Returns a schedule that keeps the anchor and resolves to `dueDate`. Falls back to calendar days
 * if `anchor.counting` cannot produce `dueDate`, as with business days and a Saturday.
 */
export function rescheduleItem(
  anchor: Anchor,
  dueDate: CalendarDate,
  dates: ClosingDates,
): Schedule {
  const { anchorDate, counting } = anchor
  const from = anchorDate && getKeyDate(dates, anchorDate)
  if (from === null) return { ...NO_SCHEDULE, dueDate }

  const currentSchedule = resolveSchedule({ ...anchor, dueDate }, dates)
  if (currentSchedule.dueDate === dueDate) return currentSchedule

  const calendarOffset = countDaysBetween(from, dueDate)
  if (Math.abs(calendarOffset) > LIMITS.offsetDays) {
    throw new KeydayError('invalid-argument', OFFSET_LIMIT_MESSAGE)
  }
  const step = Math.sign(calendarOffset)
  let countedOffset = 0
  for (let index = 1; index <= Math.abs(calendarOffset); index += 1) {
    if (isCountedDay(addCalendarDays(from, index * step), counting, dates.holidays))
      countedOffset += step
  }

  const candidate = resolveSchedule(
    { anchorDate, counting, offsetDays: countedOffset, dueDate },
    dates,
  )
  if (candidate.dueDate === dueDate) return candidate
  return { anchorDate, counting: 'calendar', offsetDays: calendarOffset, dueDate }
}

export function isOverdue(dueDate: CalendarDate | null, today: CalendarDate): boolean {
  return dueDate !== null && dueDate < today
}
