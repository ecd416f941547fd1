import { expect, it } from 'vitest'
import { buildClosing, buildTask } from '../../../../../dev/sample/build-records'
import { buildBoardData, buildBoardPreview } from './board-data'
import { buildTodayData } from './today-data'

const TODAY = '2027-03-10'
const closing = buildClosing({ appraisalDate: TODAY })
const tasks = Array.from({ length: 200 }, (_, index) =>
  buildTask(closing, { dueDate: '2027-03-09', assigneeId: index < 50 ? 'jordan' : 'priya' }),
)
const data = buildTodayData(
  { closings: [closing], tasks, documents: [], threads: [], threadReads: [] },
  TODAY,
)
const board = buildBoardData(data, { ownUserId: undefined, day: undefined })

it("leaves other people's tasks out of the day counts", () => {
  const { deadlineCountsByDay } = buildBoardData(data, { ownUserId: 'jordan', day: undefined })
  expect(deadlineCountsByDay).toEqual({ '2027-03-09': 50, [TODAY]: 1 })
})

it('narrows the deadlines to a day without changing the day counts', () => {
  expect(buildBoardData(data, { ownUserId: undefined, day: TODAY })).toMatchObject({
    counts: { deadlines: 1 },
    deadlineCountsByDay: { '2027-03-09': 200, [TODAY]: 1 },
  })
})

it('keeps the full counts in a shortened preview', () => {
  const { items, counts } = buildBoardPreview(board, TODAY)
  expect([items.deadlines.length, counts.deadlines]).toEqual([48, 201])
})

it('keeps a key date that is due today in the preview, behind any number of late tasks', () => {
  expect(buildBoardPreview(board, TODAY).items.deadlines.at(-1)?.id).toBe('appraisal')
})
