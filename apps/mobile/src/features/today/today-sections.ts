import {
  type AwaitingReply,
  type CalendarDate,
  type Deadline,
  isContractual,
  type OutstandingDocument,
} from '@keyday/shared'

export const SECTION_NAMES = ['deadlines', 'documents', 'replies'] as const
export type SectionName = (typeof SECTION_NAMES)[number]

export const SECTIONS: Record<SectionName, { title: string; emptyText: string }> = {
  deadlines: { title: 'Deadlines', emptyText: 'Nothing is due.' },
  documents: { title: 'Outstanding documents', emptyText: 'No documents are outstanding.' },
  replies: { title: 'Awaiting reply', emptyText: 'No drafts or unread replies.' },
}

export interface SectionItems {
  deadlines: Deadline[]
  documents: OutstandingDocument[]
  replies: AwaitingReply[]
}
export type TodayItem = SectionItems[SectionName][number]

/** Deadlines get two rows for each one of the other sections. */
const ALLOCATION_ORDER: SectionName[] = ['deadlines', 'documents', 'replies', 'deadlines']

export function getItemKey(item: TodayItem): string {
  return `${item.closingId}/${item.id}`
}

export function filterByDay(deadlines: Deadline[], day: CalendarDate | undefined): Deadline[] {
  return day ? deadlines.filter(({ date }) => date === day) : deadlines
}

function allocateRows(items: SectionItems, rowBudget: number): Record<SectionName, number> {
  const rowCounts = { deadlines: 0, documents: 0, replies: 0 }
  let remainingRows = Math.min(
    rowBudget,
    items.deadlines.length + items.documents.length + items.replies.length,
  )
  while (remainingRows > 0) {
    for (const name of ALLOCATION_ORDER) {
      if (remainingRows === 0 || rowCounts[name] === items[name].length) continue
      rowCounts[name] += 1
      remainingRows -= 1
    }
  }
  return rowCounts
}

/**
 * Returns the most urgent rows of each section, `rowBudget` in total. A key date or contract
 * deadline that is overdue or due today is always included, even if that exceeds the budget.
 */
export function collapseSections(
  items: SectionItems,
  rowBudget: number,
  today: CalendarDate,
): SectionItems {
  const rowCounts = allocateRows(items, rowBudget)
  const isCritical = (deadline: Deadline): boolean =>
    deadline.date <= today && isContractual(deadline)
  const optionalRowCount = Math.max(
    1,
    rowCounts.deadlines - items.deadlines.filter(isCritical).length,
  )
  const optionalRows = new Set(
    items.deadlines.filter((deadline) => !isCritical(deadline)).slice(0, optionalRowCount),
  )
  return {
    deadlines: items.deadlines.filter(
      (deadline) => isCritical(deadline) || optionalRows.has(deadline),
    ),
    documents: items.documents.slice(0, rowCounts.documents),
    replies: items.replies.slice(0, rowCounts.replies),
  }
}
