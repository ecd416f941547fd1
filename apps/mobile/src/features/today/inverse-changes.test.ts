import { planTaskUpdate, taskChangesSchema } from '@keyday/shared'
import { expect, test } from 'vitest'
import { buildClosing, buildTask } from '../../../../../dev/sample/build-records'
import { getInverseChanges } from './inverse-changes'

const closing = buildClosing({ fundingDate: '2025-03-17' })

test.each([
  ['a fixed date', { dueDate: '2025-03-12' }],
  ['a business-day offset', { anchorDate: 'funding', offsetDays: -2, counting: 'business' }],
] as const)('undoing a reschedule restores %s', (_description, schedule) => {
  const task = buildTask(closing, schedule)
  const changes = { rescheduleTo: '2025-03-15' }
  const movedTask = { ...task, ...planTaskUpdate(task, changes, closing, 0) }
  const inverseChanges = taskChangesSchema.parse(getInverseChanges(task, changes))
  expect({ ...movedTask, ...planTaskUpdate(movedTask, inverseChanges, closing, 0) }).toEqual(task)
})

test('undoing a reassignment leaves the schedule alone', () => {
  expect(getInverseChanges(buildTask(closing), { assigneeId: 'priya' })).toEqual({
    assigneeId: null,
  })
})
