import { TZDate } from '@date-fns/tz'
import { addCalendarDays, toCalendarDate } from '@keyday/shared'

const hoursAfterNoon = new Date().getUTCHours() - 12

/** A zone in which it is now about noon, so that no test run crosses midnight. */
export const TEST_TIME_ZONE = `Etc/GMT${hoursAfterNoon < 0 ? '' : '+'}${hoursAfterNoon}`
export const TODAY = toCalendarDate(new TZDate(Date.now(), TEST_TIME_ZONE))

export function getDateFromToday(days: number) {
  return addCalendarDays(TODAY, days)
}
