import {
  type CalendarDate,
  type ClosingDocument,
  compareDates,
  findOwingParties,
  formatCountdown,
  formatDate,
  formatList,
  isOverdue,
  joinDetails,
  KEY_DATES,
  type KeyDateName,
  listUnmetDeadlines,
  type MessageLink,
  PARTY_ROLE_LABELS,
  WAITING_ON_DATE_LABEL,
} from '@keyday/shared'
import type { AssistantContext } from '../context'

/** An unmet key date, an open task or a requested document. */
export interface OpenItem {
  kind: 'keyDate' | 'task' | 'document'
  id: string
  label: string
  dueDate: CalendarDate | null
  anchorDate: KeyDateName | null
  isContractual: boolean
  responsibleName: string | null
}

function getOwingName(document: ClosingDocument, { parties }: AssistantContext): string {
  const names = findOwingParties(document, parties).map(({ name }) => name)
  if (names.length > 0) return formatList(names)
  return document.requestedFromRole
    ? PARTY_ROLE_LABELS[document.requestedFromRole]
    : 'No party chosen'
}

/** Returns every open item, most urgent first. */
export function listOpenItems(context: AssistantContext): OpenItem[] {
  const keyDates = listUnmetDeadlines(context.closing).map(({ name, date }): OpenItem => ({
    kind: 'keyDate',
    id: name,
    label: KEY_DATES[name].label,
    dueDate: date,
    anchorDate: null,
    isContractual: true,
    responsibleName: null,
  }))
  const tasks = context.tasks
    .filter((task) => !task.done)
    .map((task): OpenItem => ({
      kind: 'task',
      id: task.id,
      label: task.title,
      dueDate: task.dueDate,
      anchorDate: task.anchorDate,
      isContractual: task.contractDeadline,
      responsibleName: (task.assigneeId && context.userNamesById[task.assigneeId]) ?? 'Unassigned',
    }))
  const documents = context.documents
    .filter(({ status }) => status === 'requested')
    .map((document): OpenItem => ({
      kind: 'document',
      id: document.id,
      label: document.name,
      dueDate: document.dueDate,
      anchorDate: document.anchorDate,
      isContractual: false,
      responsibleName: getOwingName(document, context),
    }))
  return [...keyDates, ...tasks, ...documents].sort(
    (left, right) =>
      compareDates(left.dueDate, right.dueDate) ||
      Number(right.isContractual) - Number(left.isContractual),
  )
}

function describeDueDate({ dueDate, anchorDate }: OpenItem, today: CalendarDate): string {
  if (dueDate === null) return anchorDate ? WAITING_ON_DATE_LABEL : 'No due date'
  return dueDate <= today ? formatCountdown(dueDate, today) : formatDate(dueDate, today)
}

export function createItemLinks(items: OpenItem[], today: CalendarDate): MessageLink[] {
  return items.map((item) => ({
    kind: item.kind,
    targetId: item.id,
    label: item.label,
    detail: joinDetails(describeDueDate(item, today), item.responsibleName),
    isLate: isOverdue(item.dueDate, today),
  }))
}
