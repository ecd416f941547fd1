import fc from 'fast-check'
import { expect, it } from 'vitest'
import { buildClosing } from '../../../../dev/sample/build-records'
import { addCalendarDays } from '../calendar/calendar-date'
import { COUNTING_METHODS } from '../calendar/count-days'
import { rescheduleItem, resolveSchedule } from './due-date'

const closing = buildClosing({ fundingDate: '2027-03-19' })
const anchor = { anchorDate: 'funding', offsetDays: 1, counting: 'business' }

it('reschedules to an anchor and offset that resolve to the chosen date', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...COUNTING_METHODS),
      fc.integer({ min: -120, max: 120 }),
      (counting, days) => {
        const dueDate = addCalendarDays(closing.fundingDate, days)
        const schedule = rescheduleItem({ ...anchor, counting }, dueDate, closing)
        expect(resolveSchedule(schedule, closing)).toMatchObject({ anchorDate: 'funding', dueDate })
      },
    ),
    { seed: 19, numRuns: 200 },
  )
})

it('keeps the counting method if it can produce the date', () => {
  expect(rescheduleItem(anchor, '2027-03-23', closing)).toMatchObject({
    counting: 'business',
    offsetDays: 2,
  })
})

it('falls back to calendar days for a Saturday', () => {
  expect(rescheduleItem(anchor, '2027-03-27', closing)).toMatchObject({
    counting: 'calendar',
    offsetDays: 8,
  })
})

it('keeps the offset of a rolled deadline that is rescheduled to its current date', () => {
  expect(rescheduleItem({ ...anchor, counting: 'rolling' }, '2027-03-22', closing).offsetDays).toBe(
    1,
  )
})

it('gives a waiting item a fixed date', () => {
  expect(rescheduleItem(anchor, '2027-03-22', buildClosing())).toMatchObject({
    anchorDate: null,
    dueDate: '2027-03-22',
  })
})

it('rejects a date more than 365 days from the anchor', () => {
  expect(() => rescheduleItem(anchor, '2028-03-19', closing)).toThrow('Stay within 365 days')
})
