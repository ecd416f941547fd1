import { isSunday } from 'date-fns/isSunday'
import { isWeekend } from 'date-fns/isWeekend'
import { addCalendarDays, type CalendarDate, parseCalendarDate } from './calendar-date'
import { formatShortDate, formatWeekday } from './format-date'
import { findHoliday, findStatutoryHoliday, type HolidayCalendar } from './holidays'

export const COUNTING_METHODS = ['calendar', 'rolling', 'business', 'disclosure'] as const
export type CountingMethod = (typeof COUNTING_METHODS)[number]

export interface DayCount {
  /** Day 0. */
  from: CalendarDate
  /** A negative value counts backward. */
  days: number
  counting?: CountingMethod
  holidays?: HolidayCalendar
}

export function isBusinessDay(date: CalendarDate, holidays: HolidayCalendar): boolean {
  return !isWeekend(parseCalendarDate(date)) && findHoliday(date, holidays) === null
}

/** Returns whether `date` adds one to a count made with `counting`. */
export function isCountedDay(
  date: CalendarDate,
  counting: CountingMethod,
  holidays: HolidayCalendar,
): boolean {
  if (counting === 'business') return isBusinessDay(date, holidays)
  if (counting === 'disclosure') {
    return !isSunday(parseCalendarDate(date)) && findStatutoryHoliday(date) === null
  }
  return true
}

export function countDays({
  from,
  days,
  counting = 'calendar',
  holidays = 'federal',
}: DayCount): CalendarDate {
  if (counting === 'calendar') return addCalendarDays(from, days)

  const step = days < 0 ? -1 : 1
  if (counting === 'rolling') {
    let date = addCalendarDays(from, days)
    while (!isBusinessDay(date, holidays)) date = addCalendarDays(date, step)
    return date
  }

  let date = from
  let remainingDays = Math.abs(days)
  while (remainingDays > 0) {
    date = addCalendarDays(date, step)
    if (isCountedDay(date, counting, holidays)) remainingDays -= 1
  }
  return date
}

/** Returns a sentence such as "Mar 27 is a Saturday.", or `null` for a business day. */
export function describeNonBusinessDay(
  date: CalendarDate,
  holidays: HolidayCalendar,
  today: CalendarDate,
): string | null {
  if (isBusinessDay(date, holidays)) return null
  const dayName = findHoliday(date, holidays) ?? `a ${formatWeekday(date, 'long')}`
  return `${formatShortDate(date, today)} is ${dayName}.`
}
