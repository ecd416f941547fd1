import type { ChecklistItem } from '../records/checklist'
import type { ClosingDates } from '../records/closing'
import type { ClosingItems } from '../records/closing-contents'
import { anchorSchema, type Schedule } from '../records/schedule'
import { resolveSchedule } from '../schedule/due-date'
import { normalizeText } from '../text/text'
import { compareChecklistItems } from './built-in'

type ExistingItems = Pick<ClosingItems, 'tasks' | 'documents'>

export function getChecklistKey({ kind, title }: Pick<ChecklistItem, 'kind' | 'title'>): string {
  return `${kind}:${normalizeText(title)}`
}

/** Returns the checklist keys that the closing already has, by current name or by origin. */
export function getExistingChecklistKeys({ tasks, documents }: ExistingItems): Set<string> {
  return new Set([
    ...tasks.map(({ title }) => getChecklistKey({ kind: 'task', title })),
    ...documents.map(({ name }) => getChecklistKey({ kind: 'document', title: name })),
    ...[...tasks, ...documents].flatMap(({ checklistKey }) => checklistKey ?? []),
  ])
}

/** An item that would be due before the effective date is anchored to the effective date. */
export function scheduleChecklistItem(item: ChecklistItem, dates: ClosingDates): Schedule {
  const schedule = resolveSchedule({ ...item, dueDate: null }, dates)
  const { effectiveDate } = dates
  if (schedule.dueDate === null || effectiveDate === null || schedule.dueDate >= effectiveDate) {
    return schedule
  }
  return { anchorDate: 'effective', offsetDays: 0, counting: 'calendar', dueDate: effectiveDate }
}

/** Converts a closing's tasks and requests to checklist items. Fixed dates and people are dropped. */
export function extractChecklistItems({ tasks, documents }: ExistingItems): ChecklistItem[] {
  const requests = documents.filter(
    (document) =>
      document.status === 'requested' ||
      document.requestedFromRole !== null ||
      document.anchorDate !== null,
  )
  return [
    ...tasks.map((task): ChecklistItem => ({
      ...anchorSchema.parse(task),
      kind: 'task',
      title: task.title,
      contractDeadline: task.contractDeadline,
      requestedFromRole: null,
    })),
    ...requests.map((document): ChecklistItem => ({
      ...anchorSchema.parse(document),
      kind: 'document',
      title: document.name,
      contractDeadline: false,
      requestedFromRole: document.requestedFromRole,
    })),
  ].sort(compareChecklistItems)
}
