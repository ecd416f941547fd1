import { addCalendarDays, type CalendarDate } from '../calendar/calendar-date'
import { KEY_DATES, listUnmetDeadlines } from '../closings/key-dates'
import type { Closing, KeyDateName } from '../records/closing'
import type { ClosingDocument } from '../records/document'
import type { Task } from '../records/task'
import { compareStrings } from '../text/text'

export const TODAY_WINDOW_DAYS = 7

interface BaseDeadline {
  closingId: string
  title: string
  date: CalendarDate
}

export interface KeyDateDeadline extends BaseDeadline {
  kind: 'keyDate'
  id: KeyDateName
  /** Open tasks and documents that are anchored to this date and due on or before it. */
  openItemCount: number
}

export interface TaskDeadline extends BaseDeadline {
  kind: 'task'
  id: string
  assigneeId: string | null
  contractDeadline: boolean
}

export type Deadline = KeyDateDeadline | TaskDeadline

export function getWindowEnd(today: CalendarDate): CalendarDate {
  return addCalendarDays(today, TODAY_WINDOW_DAYS)
}

export function getActiveClosingIds(closings: Closing[]): Set<string> {
  return new Set(closings.filter(({ status }) => status === 'active').map(({ id }) => id))
}

export function isContractual(deadline: Deadline): boolean {
  return deadline.kind === 'keyDate' || deadline.contractDeadline
}

function getSameDayRank(deadline: Deadline): number {
  if (deadline.kind === 'keyDate') return 0
  return deadline.contractDeadline ? 1 : 2
}

/** Earliest first, which puts overdue first; then key dates, contract deadlines and tasks. */
export function compareUrgency(left: Deadline, right: Deadline): number {
  return (
    compareStrings(left.date, right.date) ||
    getSameDayRank(left) - getSameDayRank(right) ||
    compareStrings(left.closingId, right.closingId)
  )
}

/** Groups the due dates of anchored `items` by `{closingId}/{anchorDate}`. */
function groupDueDatesByAnchor(items: (Task | ClosingDocument)[]): Map<string, CalendarDate[]> {
  const groups = new Map<string, CalendarDate[]>()
  for (const { closingId, anchorDate, dueDate } of items) {
    if (anchorDate === null || dueDate === null) continue
    const key = `${closingId}/${anchorDate}`
    const dueDates = groups.get(key) ?? []
    dueDates.push(dueDate)
    groups.set(key, dueDates)
  }
  return groups
}

export interface DeadlineSources {
  closings: Closing[]
  tasks: Task[]
  documents: ClosingDocument[]
}

/** Returns the unmet key dates and open tasks of active closings up to the end of the window. */
export function listDeadlines(
  { closings, tasks, documents }: DeadlineSources,
  today: CalendarDate,
): Deadline[] {
  const openTasks = tasks.filter((task) => !task.done)
  const openDueDates = groupDueDatesByAnchor([
    ...openTasks,
    ...documents.filter(({ status }) => status === 'requested'),
  ])

  const deadlines: Deadline[] = []
  for (const closing of closings) {
    for (const { name, date } of listUnmetDeadlines(closing)) {
      const dueDates = openDueDates.get(`${closing.id}/${name}`) ?? []
      const openItemCount = dueDates.filter((dueDate) => dueDate <= date).length
      deadlines.push({
        kind: 'keyDate',
        id: name,
        closingId: closing.id,
        title: KEY_DATES[name].label,
        date,
        openItemCount,
      })
    }
  }
  for (const { id, closingId, title, dueDate, assigneeId, contractDeadline } of openTasks) {
    if (dueDate !== null) {
      deadlines.push({
        kind: 'task',
        id,
        closingId,
        title,
        date: dueDate,
        assigneeId,
        contractDeadline,
      })
    }
  }

  const activeClosingIds = getActiveClosingIds(closings)
  const windowEnd = getWindowEnd(today)
  return deadlines
    .filter(({ closingId, date }) => activeClosingIds.has(closingId) && date <= windowEnd)
    .sort(compareUrgency)
}

/** Removes only the tasks that are assigned to another user. */
export function filterOwnDeadlines(deadlines: Deadline[], userId: string): Deadline[] {
  return deadlines.filter(
    (deadline) =>
      deadline.kind === 'keyDate' || deadline.assigneeId === null || deadline.assigneeId === userId,
  )
}
