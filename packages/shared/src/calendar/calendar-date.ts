import { addDays } from 'date-fns/addDays'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { formatISO } from 'date-fns/formatISO'
import { compareStrings } from '../text/text'

/** A day with no time or time zone, as `YYYY-MM-DD`. */
export type CalendarDate = string

/** Returns local noon, which no daylight-saving transition can move to another day. */
export function parseCalendarDate(date: CalendarDate): Date {
  return new Date(`${date}T12:00:00`)
}

/** Returns the day of `instant` in its own time zone: the device's, for a `Date` or a number. */
export function toCalendarDate(instant: Date | number): CalendarDate {
  return formatISO(instant, { representation: 'date' })
}

export function addCalendarDays(date: CalendarDate, days: number): CalendarDate {
  return toCalendarDate(addDays(parseCalendarDate(date), days))
}

/** The result is negative if `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return differenceInCalendarDays(parseCalendarDate(to), parseCalendarDate(from))
}

/** Orders chronologically, with `null` last. */
export function compareDates(left: CalendarDate | null, right: CalendarDate | null): number {
  if (left === null || right === null) return Number(left === null) - Number(right === null)
  return compareStrings(left, right)
}
