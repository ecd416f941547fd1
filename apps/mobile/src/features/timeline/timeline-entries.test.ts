import type { Task } from '@keyday/shared'
import { expect, test } from 'vitest'
import { buildClosing, buildDocument, buildTask } from '../../../../../dev/sample/build-records'
import { listTimelineEntries } from './timeline-entries'

const TODAY = '2027-03-10'
const closing = buildClosing({ effectiveDate: '2027-03-01', fundingDate: '2027-03-26' })

function listDatedIds(taskFields: Partial<Task>[], includesDoneTasks = false) {
  const tasks = taskFields.map((fields) => buildTask(closing, fields))
  const ids = listTimelineEntries({ closing, tasks, documents: [] }, TODAY, includesDoneTasks).map(
    ({ id }) => id,
  )
  return ids.slice(0, ids.indexOf('Dates not set'))
}

test('puts the today line between late items and items due today', () => {
  expect(
    listDatedIds([
      { id: 'due', dueDate: TODAY },
      { id: 'late', dueDate: '2027-03-09' },
    ]),
  ).toEqual(['effective', 'late', 'today', 'due', 'funding'])
})

test('orders one day as key date, contract deadline, task', () => {
  expect(
    listDatedIds([
      { id: 'task', anchorDate: 'funding' },
      { id: 'deadline', anchorDate: 'funding', contractDeadline: true },
    ]),
  ).toEqual(['effective', 'today', 'funding', 'deadline', 'task'])
})

test('lists a completed task only on request', () => {
  const tasks = [{ id: 'task', dueDate: TODAY, done: true }]
  expect(listDatedIds(tasks)).not.toContain('task')
  expect(listDatedIds(tasks, true)).toContain('task')
})

test('always lists a completed contract deadline', () => {
  expect(
    listDatedIds([{ id: 'deadline', dueDate: TODAY, done: true, contractDeadline: true }]),
  ).toContain('deadline')
})

test('ends with the items whose anchor is not set', () => {
  const tasks = [
    buildTask(closing, { id: 'task', anchorDate: 'appraisal' }),
    buildTask(closing, { id: 'undated' }),
  ]
  const documents = [buildDocument(closing, { id: 'document', anchorDate: 'appraisal' })]
  expect(listTimelineEntries({ closing, tasks, documents }, TODAY, false).slice(-3)).toMatchObject([
    { id: 'Waiting on date', count: 2 },
    { id: 'task' },
    { id: 'document' },
  ])
})

test('starts with the unset dates, and no today line, if nothing is dated', () => {
  const entries = listTimelineEntries(
    { closing: buildClosing(), tasks: [], documents: [] },
    TODAY,
    false,
  )
  expect(entries[0]).toEqual({ kind: 'heading', id: 'Dates not set', count: 7 })
})
