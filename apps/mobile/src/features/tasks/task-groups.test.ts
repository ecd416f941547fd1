import type { ClosingStatus } from '@keyday/shared'
import { expect, test } from 'vitest'
import { buildClosing, buildTask } from '../../../../../dev/sample/build-records'
import { groupTasks } from './task-groups'

function groupTaskIds(status: ClosingStatus) {
  const closing = buildClosing({ status })
  const tasks = [
    buildTask(closing, { id: 'doneFirst', dueDate: '2027-03-01', done: true, doneAt: 1 }),
    buildTask(closing, { id: 'doneLast', done: true, doneAt: 2 }),
    buildTask(closing, { id: 'waiting', anchorDate: 'funding' }),
    buildTask(closing, { id: 'tomorrow', dueDate: '2027-03-11' }),
    buildTask(closing, { id: 'today', dueDate: '2027-03-10' }),
    buildTask(closing, { id: 'yesterday', dueDate: '2027-03-09' }),
  ]
  return groupTasks(tasks, '2027-03-10').map(({ title, items }) => [
    title,
    items.map(({ id }) => id),
  ])
}

test('groups the tasks of an active closing by urgency', () => {
  expect(groupTaskIds('active')).toEqual([
    ['Overdue', ['yesterday']],
    ['Upcoming', ['today', 'tomorrow']],
    ['Waiting or undated', ['waiting']],
    ['Done', ['doneLast', 'doneFirst']],
  ])
})

test.each(['closed', 'cancelled'] as const)('has no overdue group on a %s closing', (status) => {
  expect(groupTaskIds(status)).toEqual([
    ['Left open', ['yesterday', 'today', 'tomorrow', 'waiting']],
    ['Done', ['doneLast', 'doneFirst']],
  ])
})
