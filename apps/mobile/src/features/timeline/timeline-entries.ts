import {
  type CalendarDate,
  type ClosingDocument,
  type ClosingItems,
  compareByDueDate,
  compareDates,
  getKeyDate,
  KEY_DATE_NAMES,
  type KeyDateName,
  type Task,
  WAITING_ON_DATE_LABEL,
} from '@keyday/shared'

export type TimelineItem = { id: string; date: CalendarDate | null } & (
  | { kind: 'keyDate'; name: KeyDateName }
  | { kind: 'task'; task: Task }
  | { kind: 'document'; document: ClosingDocument }
)

export type TimelineEntry =
  TimelineItem | { kind: 'today'; id: 'today' } | { kind: 'heading'; id: string; count: number }

function buildGroup(heading: string, items: TimelineItem[]): TimelineEntry[] {
  return items.length === 0 ? [] : [{ kind: 'heading', id: heading, count: items.length }, ...items]
}

function insertTodayLine(items: TimelineItem[], today: CalendarDate): TimelineEntry[] {
  if (items.length === 0) return []
  return [
    ...items.filter(({ date }) => compareDates(date, today) < 0),
    { kind: 'today', id: 'today' },
    ...items.filter(({ date }) => compareDates(date, today) >= 0),
  ]
}

/** Completed tasks are omitted unless they are contract deadlines or `includesDoneTasks` is true. */
export function listTimelineEntries(
  { closing, tasks, documents }: ClosingItems,
  today: CalendarDate,
  includesDoneTasks: boolean,
): TimelineEntry[] {
  const keyDates = KEY_DATE_NAMES.map((name): TimelineItem => ({
    kind: 'keyDate',
    id: name,
    name,
    date: getKeyDate(closing, name),
  }))
  const taskItems = tasks
    .filter((task) => (task.dueDate ?? task.anchorDate) !== null)
    .filter(
      (task) =>
        !task.done || (task.dueDate !== null && (task.contractDeadline || includesDoneTasks)),
    )
    .sort(
      (left, right) =>
        Number(right.contractDeadline) - Number(left.contractDeadline) ||
        compareByDueDate(left, right),
    )
    .map((task): TimelineItem => ({ kind: 'task', id: task.id, task, date: task.dueDate }))
  const waitingDocuments = documents
    .filter(
      ({ status, anchorDate, dueDate }) =>
        status === 'requested' && anchorDate !== null && dueDate === null,
    )
    .map((document): TimelineItem => ({ kind: 'document', id: document.id, document, date: null }))

  const datedItems = [...keyDates, ...taskItems]
    .filter(({ date }) => date !== null)
    .sort((left, right) => compareDates(left.date, right.date))
  return [
    ...insertTodayLine(datedItems, today),
    ...buildGroup(
      'Dates not set',
      keyDates.filter(({ date }) => date === null),
    ),
    ...buildGroup(WAITING_ON_DATE_LABEL, [
      ...taskItems.filter(({ date }) => date === null),
      ...waitingDocuments,
    ]),
  ]
}

export function listDependents(
  { tasks, documents }: ClosingItems,
  name: KeyDateName,
): Pick<ClosingItems, 'tasks' | 'documents'> {
  return {
    tasks: tasks.filter(({ anchorDate }) => anchorDate === name).sort(compareByDueDate),
    documents: documents.filter(({ anchorDate }) => anchorDate === name).sort(compareByDueDate),
  }
}
