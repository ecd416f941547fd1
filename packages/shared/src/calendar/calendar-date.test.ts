import { afterEach, describe, expect, it, vi } from 'vitest'
import { addCalendarDays, compareDates, countDaysBetween, toCalendarDate } from './calendar-date'
import { formatDate } from './format-date'

afterEach(() => vi.unstubAllEnvs())

it.each([
  ['America/Los_Angeles', '2027-03-20T23:30:00-07:00'],
  ['Asia/Manila', '2027-03-20T00:15:00+08:00'],
])('stores and shows the local day in %s at %s', (timeZone, instant) => {
  vi.stubEnv('TZ', timeZone)
  const date = toCalendarDate(new Date(instant))
  expect(date).toBe('2027-03-20')
  expect(formatDate(date, '2027-03-10')).toBe('Sat, Mar 20')
})

describe.each(['America/Los_Angeles', 'America/Chicago', 'Asia/Manila'])('in %s', (timeZone) => {
  it.each([
    ['November', '2027-11-05', '2027-11-08'],
    ['March', '2027-03-12', '2027-03-15'],
  ])('counts exact days across the %s clock change', (_month, from, to) => {
    vi.stubEnv('TZ', timeZone)
    expect(addCalendarDays(from, 3)).toBe(to)
    expect(addCalendarDays(to, -3)).toBe(from)
    expect(countDaysBetween(from, to)).toBe(3)
  })
})

it('sorts null after every date', () => {
  expect([null, '2027-03-02', '2026-12-31'].sort(compareDates)).toEqual([
    '2026-12-31',
    '2027-03-02',
    null,
  ])
})
