import { format } from 'date-fns/format'
import { formatCount } from '../text/text'
import {
  type CalendarDate,
  countDaysBetween,
  parseCalendarDate,
  toCalendarDate,
} from './calendar-date'

function formatWithOptionalYear(date: CalendarDate, today: CalendarDate, pattern: string): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4)
  return format(parseCalendarDate(date), isCurrentYear ? pattern : `${pattern}, yyyy`)
}

/** "Fri, Mar 12" */
export function formatDate(date: CalendarDate, today: CalendarDate): string {
  return formatWithOptionalYear(date, today, 'EEE, MMM d')
}

/** "Mar 12" */
export function formatShortDate(date: CalendarDate, today: CalendarDate): string {
  return formatWithOptionalYear(date, today, 'MMM d')
}

/** "Friday, March 12" */
export function formatLongDate(date: CalendarDate, today: CalendarDate): string {
  return formatWithOptionalYear(date, today, 'EEEE, MMMM d')
}

/** "Fri", or "Friday" if `width` is `long`. */
export function formatWeekday(date: CalendarDate, width: 'short' | 'long' = 'short'): string {
  return format(parseCalendarDate(date), width === 'short' ? 'EEE' : 'EEEE')
}

/** "2 days late", "Today", "Tomorrow" or "In 5 days" */
export function formatCountdown(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, date)
  if (dayCount < 0) return `${formatCount(-dayCount, 'day')} late`
  if (dayCount === 0) return 'Today'
  return dayCount === 1 ? 'Tomorrow' : `In ${dayCount} days`
}

/** "9:41 AM" if `instant` falls on `today`, otherwise "Mar 9". */
export function formatTimeOrDate(instant: number, today: CalendarDate): string {
  const date = toCalendarDate(instant)
  return date === today ? format(instant, 'h:mm a') : formatShortDate(date, today)
}

/** "9:41 AM" if `instant` falls on `today`, otherwise "Mar 9, 9:41 AM". */
export function formatInstant(instant: number, today: CalendarDate): string {
  const date = toCalendarDate(instant)
  const time = format(instant, 'h:mm a')
  return date === today ? time : `${formatShortDate(date, today)}, ${time}`
}
