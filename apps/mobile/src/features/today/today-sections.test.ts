import type { Closing, Task } from '@keyday/shared'
import { describe, expect, test } from 'vitest'
import {
  buildClosing,
  buildDocument,
  buildTask,
  buildThread,
} from '../../../../../dev/sample/build-records'
import { buildTodayData, type SectionItems } from './today-data'
import { collapseSections, filterByDay, getItemKey, selectColumnDeadlines } from './today-sections'

const TODAY = '2025-03-10'
const TOMORROW = '2025-03-11'

/** Builds overdue tasks, requested documents and pending drafts, with IDs counting from 0. */
function buildItems(
  [taskCount, documentCount, draftCount]: [number, number, number],
  closingFields: Partial<Closing> = {},
  extraTasks: Partial<Task>[] = [],
) {
  const closing = buildClosing(closingFields)
  const listIds = (length: number) => Array.from({ length }, (_, index) => String(index))
  const taskFields = [
    ...listIds(taskCount).map((id) => ({ id, dueDate: '2025-03-01' })),
    ...extraTasks,
  ]
  return buildTodayData(
    {
      closings: [closing],
      tasks: taskFields.map((fields) => buildTask(closing, fields)),
      documents: listIds(documentCount).map((id) => buildDocument(closing, { id })),
      threads: listIds(draftCount).map((id) => buildThread(closing, { id, hasPendingDraft: true })),
      threadReads: [],
    },
    TODAY,
  )
}

function countRows({ deadlines, documents, replies }: SectionItems) {
  return [deadlines.length, documents.length, replies.length]
}

describe('collapseSections', () => {
  test('keeps everything that fits the budget', () => {
    expect(countRows(collapseSections(buildItems([3, 2, 1]), 8, TODAY))).toEqual([3, 2, 1])
  })

  test('keeps the most urgent rows, with a double share for deadlines', () => {
    const items = buildItems([50, 50, 50])
    expect(collapseSections(items, 8, TODAY)).toEqual({
      deadlines: items.deadlines.slice(0, 4),
      documents: items.documents.slice(0, 2),
      replies: items.replies.slice(0, 2),
    })
  })

  test("gives a short section's share to the others", () => {
    expect(countRows(collapseSections(buildItems([1, 50, 0]), 8, TODAY))).toEqual([1, 7, 0])
  })

  test.each(['2025-03-09', TODAY])('keeps a key date and a contract deadline due %s', (date) => {
    const items = buildItems([50, 50, 50], { fundingDate: date }, [
      { title: 'Earnest money', dueDate: date, contractDeadline: true },
    ])
    const titles = collapseSections(items, 3, TODAY).deadlines.map(({ title }) => title)
    expect(titles).toEqual(['Book the inspection', 'Funding', 'Earnest money'])
  })

  test("may hide tomorrow's key date", () => {
    const items = buildItems([50, 0, 0], { fundingDate: TOMORROW })
    expect(collapseSections(items, 3, TODAY).deadlines).toEqual(items.deadlines.slice(0, 3))
  })

  test('takes rows for critical deadlines from other sections before exceeding the budget', () => {
    const dates = {
      optionPeriodEnd: TODAY,
      appraisalDate: TODAY,
      signingDate: TODAY,
      fundingDate: TODAY,
    }
    expect(countRows(collapseSections(buildItems([50, 50, 50], dates), 7, TODAY))).toEqual([
      5, 1, 1,
    ])
  })
})

describe('selectColumnDeadlines', () => {
  test('keeps every row if no critical deadline is below the first screen', () => {
    const { deadlines } = buildItems([50, 0, 0], { fundingDate: '2025-02-28' })
    expect(selectColumnDeadlines(deadlines, 8, TODAY)).toEqual(deadlines)
  })

  test('hides enough tasks to bring a critical deadline onto the first screen', () => {
    const { deadlines } = buildItems([50, 0, 0], { fundingDate: TODAY })
    expect(selectColumnDeadlines(deadlines, 8, TODAY)).toEqual([
      ...deadlines.slice(0, 7),
      deadlines[50],
    ])
  })
})

test('filterByDay keeps only the deadlines on that day', () => {
  const { deadlines } = buildItems([2, 0, 0], { fundingDate: TOMORROW })
  expect(filterByDay(deadlines, TOMORROW)).toMatchObject([{ title: 'Funding' }])
})

test('getItemKey distinguishes items of different kinds that share an ID', () => {
  const { deadlines, documents, replies } = buildItems([1, 1, 1])
  expect(new Set([...deadlines, ...documents, ...replies].map(getItemKey)).size).toBe(3)
})
