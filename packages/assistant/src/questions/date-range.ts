import {
  addCalendarDays,
  type CalendarDate,
  formatDate,
  formatShortDate,
  formatWeekday,
  getWindowEnd,
  parseCalendarDate,
} from '@keyday/shared'

export interface DateRange {
  /** `null` includes every earlier date. */
  from: CalendarDate | null
  to: CalendarDate
  /** Completes the sentence "2 items are …". */
  condition: string
}

export const DATE_RANGE_PATTERN =
  /\b(late|next \d\d? days|next week|week|(by )?(today|tomorrow|(mon|tues|wednes|thurs|fri|satur|sun)day))\b/g

function resolveDay(dayName: string, today: CalendarDate): CalendarDate {
  if (dayName === 'tomorrow') return addCalendarDays(today, 1)
  const week = Array.from({ length: 7 }, (_, index) => addCalendarDays(today, index))
  return week.find((date) => formatWeekday(date, 'long').toLowerCase() === dayName) ?? today
}

/** `phrase` is a match of `DATE_RANGE_PATTERN`. */
export function resolveDateRange(phrase: string, today: CalendarDate): DateRange {
  if (phrase === 'late') return { from: null, to: addCalendarDays(today, -1), condition: 'late' }
  if (phrase === 'week')
    return { from: today, to: getWindowEnd(today), condition: 'due in the next 7 days' }
  const dayCount = /\d+/.exec(phrase)?.[0]
  if (dayCount)
    return {
      from: today,
      to: addCalendarDays(today, Number(dayCount)),
      condition: `due in the ${phrase}`,
    }
  if (phrase === 'next week') {
    const daysSinceMonday = (parseCalendarDate(today).getDay() + 6) % 7
    const from = addCalendarDays(today, 7 - daysSinceMonday)
    const to = addCalendarDays(from, 6)
    return {
      from,
      to,
      condition: `due next week (${formatShortDate(from, today)} to ${formatShortDate(to, today)})`,
    }
  }
  const date = resolveDay(phrase.replace('by ', ''), today)
  return phrase.startsWith('by ')
    ? { from: null, to: date, condition: `due by ${formatDate(date, today)}` }
    : { from: date, to: date, condition: `due ${formatDate(date, today)}` }
}

export function isInRange(date: CalendarDate | null, { from, to }: DateRange): boolean {
  return date !== null && date <= to && (from === null || date >= from)
}
