// Direct writes of the app's data layer, repeated against the rules and the callables.
import { NO_SCHEDULE } from '@keyday/shared'
import { afterAll, expect, test } from 'vitest'
import { createTask } from '../../apps/mobile/src/data/create-records'
import { Client } from '../faults/client'
import { createTestWorkspace } from '../support/workspace'
import { getResultCode } from './support/call'
import { createTestClosing } from './support/test-closing'

const TASK_FIELDS = {
  title: 'Order the survey',
  assigneeId: null,
  contractDeadline: false,
  schedule: { ...NO_SCHEDULE, anchorDate: 'funding', offsetDays: -2 },
}

const workspace = await createTestWorkspace()
const client = new Client({ user: workspace.agent })
await client.signIn()
afterAll(() => client.closeApp())

/** Saves from the closing as it was when created, and resolves to the result code. */
function saveTask(closing) {
  const items = { closing: closing.record, tasks: [], documents: [] }
  return getResultCode(createTask(client.writer, items, 'survey', TASK_FIELDS))
}

test('a repeated create does not restore a deleted task', async () => {
  const closing = await createTestClosing(workspace)
  expect(await saveTask(closing)).toBe('ok')
  await closing.call('deleteTask', { taskId: 'survey' })

  await saveTask(closing)

  expect(await closing.readChild('tasks', 'survey')).toBeNull()
})

test('two overlapping attempts of a refused create are both reported as refused', async () => {
  const closing = await createTestClosing(workspace)
  await closing.moveDates({ fundingDate: '2025-03-25' })

  const codes = await Promise.all([saveTask(closing), saveTask(closing)])

  expect(codes).toEqual(['permission-denied', 'permission-denied'])
})
