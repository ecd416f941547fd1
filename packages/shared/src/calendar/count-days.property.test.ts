import fc from 'fast-check'
import { expect, it } from 'vitest'
import { countDays, COUNTING_METHODS } from './count-days'
import { HOLIDAY_CALENDARS } from './holidays'

// The oracle filters and indexes a table of days. It shares no code with the implementation.
const DAYS = Array.from({ length: 366 * 18 }, (_, index) => {
  const instant = new Date(Date.UTC(2016, 0, 1 + index))
  return { date: instant.toISOString().slice(0, 10), weekday: instant.getUTCDay(), index }
})
const statutory = new Set()
const holidaySets = { federal: new Set(), texas: new Set() }

for (let year = 2016; year <= 2033; year += 1) {
  const findDay = (monthDay) => DAYS.find(({ date }) => date === `${year}-${monthDay}`)
  const listWeekdays = (month, weekday) =>
    DAYS.filter((day) => day.weekday === weekday && day.date.startsWith(`${year}-${month}`))
  const columbusDay = listWeekdays('10', 1)[1]
  const thanksgiving = listWeekdays('11', 4)[3]
  const holidays = [
    ...['01-01', '07-04', '11-11', '12-25', ...(year >= 2021 ? ['06-19'] : [])].map(findDay),
    listWeekdays('01', 1)[2],
    listWeekdays('02', 1)[2],
    listWeekdays('05', 1).at(-1),
    listWeekdays('09', 1)[0],
    columbusDay,
    thanksgiving,
  ]
  for (const { index, weekday } of holidays) {
    statutory.add(index)
    holidaySets.federal.add(index + ({ 0: 1, 6: -1 }[weekday] ?? 0))
    if (index !== columbusDay.index) holidaySets.texas.add(index)
  }
  holidaySets.texas.add(thanksgiving.index + 1)
}

function computeExpectedDate(startIndex, days, counting, holidays) {
  const isOpen = ({ weekday, index }) =>
    weekday >= 1 && weekday <= 5 && !holidaySets[holidays].has(index)
  const isDisclosureDay = ({ weekday, index }) => weekday !== 0 && !statutory.has(index)
  const listDaysFrom = (index) =>
    days < 0 ? DAYS.slice(0, index + 1).reverse() : DAYS.slice(index)

  if (counting === 'rolling') return listDaysFrom(startIndex + days).find(isOpen).date
  if (counting === 'calendar' || days === 0) return DAYS[startIndex + days].date
  const countedDays = listDaysFrom(startIndex)
    .slice(1)
    .filter(counting === 'business' ? isOpen : isDisclosureDay)
  return countedDays[Math.abs(days) - 1].date
}

it.each(COUNTING_METHODS)('countDays agrees with the oracle for %s counting', (counting) => {
  fc.assert(
    fc.property(
      fc.noBias(fc.integer({ min: 600, max: DAYS.length - 600 })),
      fc.oneof(fc.integer({ min: -10, max: 10 }), fc.integer({ min: -365, max: 365 })),
      fc.constantFrom(...HOLIDAY_CALENDARS),
      (startIndex, days, holidays) => {
        expect(countDays({ from: DAYS[startIndex].date, days, counting, holidays })).toBe(
          computeExpectedDate(startIndex, days, counting, holidays),
        )
      },
    ),
    { seed: 6103, numRuns: 300 },
  )
})
