import {
  addCalendarDays,
  type CalendarDate,
  compareDates,
  countDaysBetween,
} from '../calendar/calendar-date'
import { getKeyDate } from '../closings/key-dates'
import { canEditKeyDate, describeKeyDateEditors } from '../closings/permissions'
import { hasFields, pickChangedFields } from '../records/changes'
import {
  type Closing,
  type ClosingDates,
  KEY_DATE_NAMES,
  type KeyDateName,
} from '../records/closing'
import type { ClosingItems } from '../records/closing-contents'
import type { Schedule } from '../records/schedule'
import type { UserRole } from '../records/user'
import { resolveSchedule } from './due-date'

export const DATE_MOVE_CONFLICT_MESSAGE =
  'A teammate just changed these dates or what depends on them. Check the new list and confirm again.'

export interface MovedKeyDate {
  name: KeyDateName
  from: CalendarDate | null
  to: CalendarDate | null
}

export interface MovedItem {
  collection: 'tasks' | 'documents'
  id: string
  label: string
  isOpen: boolean
  from: CalendarDate | null
  schedule: Schedule
}

export interface DateMove {
  /** The requested changes that differ from the closing's current values. */
  changes: Partial<ClosingDates>
  /** `changes`, plus the closing fields that the move resets. */
  closingUpdate: Partial<Closing>
  keyDates: MovedKeyDate[]
  items: MovedItem[]
  /** Equal for two moves only if they start from the same dates and shift the same items. */
  fingerprint: string
}

/** Computes every effect of `requestedChanges`. The app previews the result and the server applies it. */
export function planDateMove(
  { closing, tasks, documents }: ClosingItems,
  requestedChanges: Partial<ClosingDates>,
): DateMove {
  const changes = pickChangedFields(closing, requestedChanges)
  const nextDates = { ...closing, ...changes }
  const keyDates = KEY_DATE_NAMES.map((name) => ({
    name,
    from: getKeyDate(closing, name),
    to: getKeyDate(nextDates, name),
  })).filter(({ from, to }) => from !== to)

  const items = [
    ...tasks.map((task) => ({
      collection: 'tasks' as const,
      record: task,
      label: task.title,
      isOpen: !task.done,
    })),
    ...documents.map((document) => ({
      collection: 'documents' as const,
      record: document,
      label: document.name,
      isOpen: document.status === 'requested',
    })),
  ]
    .map(({ record, ...item }) => ({
      ...item,
      id: record.id,
      from: record.dueDate,
      schedule: resolveSchedule(record, nextDates),
    }))
    .filter((item) => item.from !== item.schedule.dueDate)
    .sort((left, right) => compareDates(left.schedule.dueDate, right.schedule.dueDate))

  const movedNames = keyDates.map(({ name }) => name)
  const itemKeys = items.map((item) => `${item.id}:${item.from}:${item.schedule.dueDate}`).sort()
  return {
    changes,
    closingUpdate: {
      ...changes,
      metDates: closing.metDates.filter((name) => !movedNames.includes(name)),
      fundingConfirmedBy: movedNames.includes('funding') ? null : closing.fundingConfirmedBy,
      datesRevision: closing.datesRevision + Number(hasFields(changes)),
    },
    keyDates,
    items,
    fingerprint: [closing.datesRevision, ...itemKeys].join(' '),
  }
}

/** The holiday calendar is a term of the contract, so it follows the effective date's rule. */
export function canEditHolidays(role: UserRole): boolean {
  return canEditKeyDate(role, 'effective')
}

/** Returns why `role` cannot apply `move`, or `null` if it can. */
export function getDateMoveError(role: UserRole, move: DateMove): string | null {
  const forbidden = move.keyDates.find(({ name }) => !canEditKeyDate(role, name))
  if (forbidden) return describeKeyDateEditors(forbidden.name)
  if (move.changes.holidays && !canEditHolidays(role)) {
    return 'Only an agent, a coordinator or the owner can change the holidays.'
  }
  return null
}

/** Returns the unmet closing-day dates that `role` may shift along with signing or funding. */
export function suggestRelatedMoves(
  closing: Closing,
  changes: Partial<ClosingDates>,
  role: UserRole,
): MovedKeyDate[] {
  const { keyDates } = planDateMove({ closing, tasks: [], documents: [] }, changes)
  const primary = keyDates.find(
    ({ name, from, to }) => (name === 'signing' || name === 'funding') && from && to,
  )
  if (!primary?.from || !primary.to) return []
  const shiftDays = countDaysBetween(primary.from, primary.to)

  return (['signing', 'funding', 'walkthrough'] as const)
    .filter((name) => canEditKeyDate(role, name) && !keyDates.some((moved) => moved.name === name))
    .filter((name) => !closing.metDates.includes(name))
    .flatMap((name) => {
      const from = getKeyDate(closing, name)
      return from === null ? [] : [{ name, from, to: addCalendarDays(from, shiftDays) }]
    })
}
