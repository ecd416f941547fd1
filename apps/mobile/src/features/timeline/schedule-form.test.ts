import { NO_SCHEDULE, type Schedule } from '@keyday/shared'
import { expect, test } from 'vitest'
import {
  isSameSchedule,
  scheduleFormSchema,
  type ScheduleFormValues,
  toScheduleFormValues,
} from './schedule-form'

const ANCHORED: Schedule = {
  anchorDate: 'funding',
  offsetDays: -2,
  counting: 'business',
  dueDate: null,
}
const FIXED: Schedule = { ...NO_SCHEDULE, dueDate: '2027-03-20' }

function parseValues(values: Partial<ScheduleFormValues>) {
  return scheduleFormSchema.safeParse({ ...toScheduleFormValues(ANCHORED), ...values })
}

test.each([NO_SCHEDULE, FIXED, ANCHORED])('round-trips %j', (schedule) => {
  expect(scheduleFormSchema.parse(toScheduleFormValues(schedule))).toEqual(schedule)
})

test.each([
  [' 3 Days ', 'before', -3],
  ['−3', 'before', -3],
  ['+3d', 'after', 3],
  ['0', 'before', 0],
  ['365', 'after', 365],
] as const)('parses %j %s as offset %i', (dayCount, direction, expected) => {
  expect(parseValues({ dayCount, direction }).data?.offsetDays).toBe(expected)
})

test.each(['', 'three', '2.5', '366', '-3'])('refuses %j days after', (dayCount) => {
  expect(parseValues({ dayCount, direction: 'after' }).error?.issues).toMatchObject([
    { path: ['dayCount'] },
  ])
})

test.each([null, 'soon', '2027-02-30'])('refuses the fixed date %j', (dueDate) => {
  expect(parseValues({ mode: 'fixed', dueDate }).error?.issues).toMatchObject([
    { path: ['dueDate'], message: expect.stringContaining('Enter a date') },
  ])
})

test('ignores invalid values in the fields that the mode hides', () => {
  expect(parseValues({ mode: 'none', dayCount: 'x', dueDate: 'soon' }).data).toEqual(NO_SCHEDULE)
})

test.each<[string, Schedule, Partial<Schedule>, boolean]>([
  ['a derived due date', ANCHORED, { dueDate: '2027-03-18' }, true],
  ['a fixed due date', FIXED, { dueDate: '2027-03-18' }, false],
  ['the anchor', ANCHORED, { anchorDate: 'signing' }, false],
  ['the offset', ANCHORED, { offsetDays: 2 }, false],
  ['the counting method', ANCHORED, { counting: 'calendar' }, false],
])('compares schedules that differ in %s', (_difference, schedule, changes, expected) => {
  expect(isSameSchedule(schedule, { ...schedule, ...changes })).toBe(expected)
})
