import { addCalendarDays, COUNTING_METHODS, KEY_DATE_NAMES, NO_SCHEDULE } from '@keyday/shared'
import { INITIAL_DATES } from '../seed-workspace'

export function pickDate(random) {
  return addCalendarDays(INITIAL_DATES.effectiveDate, random.pickInteger(0, 120))
}

export function pickAnchor(random) {
  return {
    anchorDate: random.pickItem(KEY_DATE_NAMES),
    offsetDays: random.pickInteger(-10, 10),
    counting: random.pickItem(COUNTING_METHODS),
  }
}

export function pickSchedule(random) {
  return random.pickBoolean(80)
    ? { ...NO_SCHEDULE, ...pickAnchor(random) }
    : { ...NO_SCHEDULE, dueDate: pickDate(random) }
}
