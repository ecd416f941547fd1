import { afterEach, expect, it, vi } from 'vitest'
import { toCalendarDate } from './calendar-date'
import { formatCountdown, formatInstant, formatLongDate } from './format-date'

const TODAY = '2027-03-10'

afterEach(() => vi.unstubAllEnvs())

it.each([
  ['2027-03-08', '2 days late'],
  ['2027-03-09', '1 day late'],
  ['2027-03-10', 'Today'],
  ['2027-03-11', 'Tomorrow'],
  ['2027-03-15', 'In 5 days'],
])('formats the countdown to %s as %s', (date, expected) => {
  expect(formatCountdown(date, TODAY)).toBe(expected)
})

it('shows Mar 10 as Today at 20:30 in Chicago', () => {
  vi.stubEnv('TZ', 'America/Chicago')
  expect(formatCountdown(TODAY, toCalendarDate(Date.parse('2027-03-11T02:30:00Z')))).toBe('Today')
})

it('shows the year only if it is not the current one', () => {
  expect(formatLongDate('2027-03-12', TODAY)).toBe('Friday, March 12')
  expect(formatLongDate('2028-01-03', TODAY)).toBe('Monday, January 3, 2028')
})

it.each([
  ['2027-03-10T15:41:00Z', '9:41 AM'],
  ['2027-03-10T03:41:00Z', 'Mar 9, 9:41 PM'],
])('formats the instant %s in local time', (instant, expected) => {
  vi.stubEnv('TZ', 'America/Chicago')
  expect(formatInstant(Date.parse(instant), TODAY)).toBe(expected)
})
