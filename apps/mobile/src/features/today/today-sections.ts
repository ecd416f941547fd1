import { type CalendarDate, type Deadline, isContractual } from '@keyday/shared'
import type { SectionItems, TodayItem } from './today-data'

export const SECTION_NAMES = ['deadlines', 'documents', 'replies'] as const
export type SectionName = (typeof SECTION_NAMES)[number]

export const SECTIONS: Record<SectionName, { title: string; emptyText: string }> = {
  deadlines: { title: 'Deadlines', emptyText: 'Nothing is due.' },
  documents: { title: 'Outstanding documents', emptyText: 'No documents are outstanding.' },
  replies: { title: 'Awaiting reply', emptyText: 'No drafts or unread replies.' },
}

/** Deadlines get two rows for each one of the other sections. */
const ROW_WEIGHTS: Record<SectionName, number> = { deadlines: 2, documents: 1, replies: 1 }

export function getItemKey({ kind, closingId, id }: TodayItem): string {
  return `${kind}/${closingId}/${id}`
}

export function countItems(items: SectionItems): number {
  return SECTION_NAMES.reduce((total, name) => total + items[name].length, 0)
}

export function filterByDay(deadlines: Deadline[], day: CalendarDate | undefined): Deadline[] {
  return day ? deadlines.filter(({ date }) => date === day) : deadlines
}

/** True for a key date or contract deadline that is overdue or due today. */
function isCritical(deadline: Deadline, today: CalendarDate): boolean {
  return deadline.date <= today && isContractual(deadline)
}

function allocateRows(
  items: SectionItems,
  rowBudget: number,
  criticalCount: number,
): Record<SectionName, number> {
  const rowCounts = {
    deadlines: Math.min(items.deadlines.length, criticalCount + 1),
    documents: Math.min(items.documents.length, 1),
    replies: Math.min(items.replies.length, 1),
  }
  const getShare = (name: SectionName): number => rowCounts[name] / ROW_WEIGHTS[name]
  while (rowCounts.deadlines + rowCounts.documents + rowCounts.replies < rowBudget) {
    const candidates = SECTION_NAMES.filter((name) => rowCounts[name] < items[name].length)
    const [nextName] = candidates.sort((left, right) => getShare(left) - getShare(right))
    if (!nextName) break
    rowCounts[nextName] += 1
  }
  return rowCounts
}

/**
 * Returns the most urgent rows of each section, `rowBudget` in total. Every critical deadline and
 * one other row of each section are always included, even if that exceeds the budget.
 */
export function collapseSections(
  items: SectionItems,
  rowBudget: number,
  today: CalendarDate,
): SectionItems {
  const otherDeadlines = items.deadlines.filter((deadline) => !isCritical(deadline, today))
  const criticalCount = items.deadlines.length - otherDeadlines.length
  const rowCounts = allocateRows(items, rowBudget, criticalCount)
  const hiddenDeadlines = new Set(otherDeadlines.slice(rowCounts.deadlines - criticalCount))
  return {
    deadlines: items.deadlines.filter((deadline) => !hiddenDeadlines.has(deadline)),
    documents: items.documents.slice(0, rowCounts.documents),
    replies: items.replies.slice(0, rowCounts.replies),
  }
}

/** Returns all `deadlines`, unless that would leave a critical one below the first `rowBudget` rows. */
export function selectColumnDeadlines(
  deadlines: Deadline[],
  rowBudget: number,
  today: CalendarDate,
): Deadline[] {
  if (!deadlines.slice(rowBudget).some((deadline) => isCritical(deadline, today))) return deadlines
  return collapseSections({ deadlines, documents: [], replies: [] }, rowBudget, today).deadlines
}
