import { expect, it } from 'vitest'
import { buildClosing, buildTask } from '../../../../dev/sample/build-records'
import { planTaskUpdate } from './task-update'

const NOW = Date.parse('2027-03-10T15:00:00Z')
const closing = buildClosing({ signingDate: '2027-03-18', fundingDate: '2027-03-19' })
const task = buildTask(closing, { anchorDate: 'funding', offsetDays: -2 })
const doneTask = { ...task, done: true, doneAt: NOW - 1000 }
const schedule = {
  anchorDate: 'signing',
  offsetDays: -2,
  counting: 'calendar',
  dueDate: '2030-01-01',
}

it('records when a task is completed', () => {
  expect(planTaskUpdate(task, { done: true }, closing, NOW)).toEqual({ done: true, doneAt: NOW })
})

it('changes nothing on a repeated completion', () => {
  expect(planTaskUpdate(doneTask, { done: true }, closing, NOW)).toEqual({})
})

it('clears doneAt when a task is reopened', () => {
  expect(planTaskUpdate(doneTask, { done: false }, closing, NOW)).toEqual({
    done: false,
    doneAt: null,
  })
})

it('derives an anchored due date and ignores the supplied one', () => {
  expect(planTaskUpdate(task, { schedule }, closing, NOW)).toEqual({
    anchorDate: 'signing',
    dueDate: '2027-03-16',
  })
})

it('reschedules from the new anchor if both change', () => {
  expect(planTaskUpdate(task, { schedule, rescheduleTo: '2027-03-22' }, closing, NOW)).toEqual({
    anchorDate: 'signing',
    offsetDays: 4,
    dueDate: '2027-03-22',
  })
})
