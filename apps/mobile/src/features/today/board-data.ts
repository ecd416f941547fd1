import { type CalendarDate, filterOwnDeadlines } from '@keyday/shared'
import type { SectionItems, TodayData } from './today-data'
import { collapseSections, filterByDay, type SectionName } from './today-sections'

/** Enough to fill a tall window. */
const PREVIEW_ROW_COUNT = 48

export interface BoardFilter {
  /** If set, hides the tasks that are assigned to anyone else. */
  ownUserId: string | undefined
  day: CalendarDate | undefined
}

export interface BoardData extends Pick<TodayData, 'closings'>, BoardFilter {
  items: SectionItems
  /** In a preview, these exceed the lengths of `items`. */
  counts: Record<SectionName, number>
  deadlineCountsByDay: Record<CalendarDate, number>
  hasHiddenDeadlines: boolean
}

export function buildBoardData(
  { closings, deadlines, documents, replies }: TodayData,
  filter: BoardFilter,
): BoardData {
  const scopedDeadlines = filter.ownUserId
    ? filterOwnDeadlines(deadlines, filter.ownUserId)
    : deadlines
  const deadlineCountsByDay: Record<CalendarDate, number> = {}
  for (const { date } of scopedDeadlines)
    deadlineCountsByDay[date] = (deadlineCountsByDay[date] ?? 0) + 1

  const items = { deadlines: filterByDay(scopedDeadlines, filter.day), documents, replies }
  const counts = {
    deadlines: items.deadlines.length,
    documents: documents.length,
    replies: replies.length,
  }
  const hasHiddenDeadlines = counts.deadlines < deadlines.length
  return { ...filter, closings, items, counts, deadlineCountsByDay, hasHiddenDeadlines }
}

/** Keeps every count but only the first screen's rows, so that a launch has little to parse. */
export function buildBoardPreview(board: BoardData, today: CalendarDate): BoardData {
  return { ...board, items: collapseSections(board.items, PREVIEW_ROW_COUNT, today) }
}
