import { addCalendarDays, type CalendarDate, parseCalendarDate } from './calendar-date'

export const HOLIDAY_CALENDARS = ['federal', 'texas'] as const
export type HolidayCalendar = (typeof HOLIDAY_CALENDARS)[number]
export const HOLIDAY_CALENDAR_LABELS: Record<HolidayCalendar, string> = {
  federal: 'Federal',
  texas: 'Texas',
}

const MONDAY = 1
const THURSDAY = 4
const FRIDAY = 5

/** With `weekday`, the holiday is the first such weekday on or after `day`. */
interface HolidayRule {
  name: string
  month: number
  day: number
  weekday?: number
  firstYear?: number
}

// 5 U.S.C. 6103(a)
const FEDERAL_HOLIDAYS: HolidayRule[] = [
  { name: "New Year's Day", month: 1, day: 1 },
  { name: 'Martin Luther King Jr. Day', month: 1, day: 15, weekday: MONDAY },
  { name: "Presidents' Day", month: 2, day: 15, weekday: MONDAY },
  { name: 'Memorial Day', month: 5, day: 25, weekday: MONDAY },
  { name: 'Juneteenth', month: 6, day: 19, firstYear: 2021 },
  { name: 'Independence Day', month: 7, day: 4 },
  { name: 'Labor Day', month: 9, day: 1, weekday: MONDAY },
  { name: 'Columbus Day', month: 10, day: 8, weekday: MONDAY },
  { name: 'Veterans Day', month: 11, day: 11 },
  { name: 'Thanksgiving', month: 11, day: 22, weekday: THURSDAY },
  { name: 'Christmas Day', month: 12, day: 25 },
]

function matchesRule(date: Date, rule: HolidayRule): boolean {
  if (date.getMonth() + 1 !== rule.month || date.getFullYear() < (rule.firstYear ?? 0)) return false
  if (rule.weekday === undefined) return date.getDate() === rule.day
  return (
    date.getDay() === rule.weekday && date.getDate() >= rule.day && date.getDate() < rule.day + 7
  )
}

/** Returns the name of the federal holiday whose statutory date is `date`. */
export function findStatutoryHoliday(date: CalendarDate): string | null {
  const parsedDate = parseCalendarDate(date)
  return FEDERAL_HOLIDAYS.find((rule) => matchesRule(parsedDate, rule))?.name ?? null
}

function findObservedHoliday(date: CalendarDate): string | null {
  const weekday = parseCalendarDate(date).getDay()
  if (weekday !== FRIDAY && weekday !== MONDAY) return null
  const name = findStatutoryHoliday(addCalendarDays(date, weekday === FRIDAY ? 1 : -1))
  return name && `${name} (observed)`
}

// TREC 20-19 paragraph 5A and Texas Government Code 662.003, which defines no observed days.
function findTexasHoliday(date: CalendarDate): string | null {
  if (findStatutoryHoliday(addCalendarDays(date, -1)) === 'Thanksgiving') {
    return 'the Friday after Thanksgiving'
  }
  const name = findStatutoryHoliday(date)
  return name === 'Columbus Day' ? null : name
}

export function findHoliday(date: CalendarDate, holidays: HolidayCalendar): string | null {
  if (holidays === 'texas') return findTexasHoliday(date)
  return findStatutoryHoliday(date) ?? findObservedHoliday(date)
}
