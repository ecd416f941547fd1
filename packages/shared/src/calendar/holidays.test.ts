import { expect, it } from 'vitest'
import { addCalendarDays } from './calendar-date'
import { findHoliday } from './holidays'

function formatHolidaysOf2027(calendar) {
  return Array.from({ length: 365 }, (_, index) => addCalendarDays('2027-01-01', index))
    .filter((date) => findHoliday(date, calendar) !== null)
    .map((date) => date.slice(5))
    .join(' ')
}

it('includes statutory and observed days in the federal calendar', () => {
  expect(formatHolidaysOf2027('federal')).toBe(
    '01-01 01-18 02-15 05-31 06-18 06-19 07-04 07-05 09-06 10-11 11-11 11-25 12-24 12-25 12-31',
  )
})

it('has the Friday after Thanksgiving, and no Columbus Day or observed days, in Texas', () => {
  expect(formatHolidaysOf2027('texas')).toBe(
    '01-01 01-18 02-15 05-31 06-19 07-04 09-06 11-11 11-25 11-26 12-25',
  )
})

it('starts Juneteenth in 2021', () => {
  expect(findHoliday('2020-06-19', 'federal')).toBeNull()
  expect(findHoliday('2021-06-19', 'federal')).toBe('Juneteenth')
})

it('uses the fourth Thursday of a November that has five', () => {
  expect(findHoliday('2029-11-22', 'federal')).toBe('Thanksgiving')
  expect(findHoliday('2029-11-29', 'federal')).toBeNull()
})
