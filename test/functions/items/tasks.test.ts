import { NO_SCHEDULE } from '@keyday/shared'
import { expect, test } from 'vitest'
import { createTestUser, createTestWorkspace } from '../../support/workspace'
import { setClock } from '../support/clock'
import { createTestClosing, NOW } from '../support/test-closing'

const workspace = await createTestWorkspace()
const { owner, coordinator, agent } = workspace

/** Returns the updated task. */
async function updateTask(closing, changes, user) {
  await closing.call('updateTask', { taskId: 'utilities', changes }, user)
  return closing.readChild('tasks', 'utilities')
}

test('completing and reopening set and clear doneAt', async () => {
  const closing = await createTestClosing(workspace)

  setClock(NOW)
  expect(await updateTask(closing, { done: true })).toMatchObject({ done: true, doneAt: NOW })
  setClock(NOW + 1000)
  expect(await updateTask(closing, { done: false })).toMatchObject({ done: false, doneAt: null })

  expect(await closing.listHistory()).toMatchObject([
    { action: 'completed' },
    { action: 'reopened' },
  ])
})

test('edits to different fields both persist, each with a history entry', async () => {
  const closing = await createTestClosing(workspace)

  await updateTask(closing, { title: 'Transfer power' }, agent)
  const task = await updateTask(closing, { assigneeId: agent.id })

  expect(task).toMatchObject({ title: 'Transfer power', assigneeId: agent.id })
  expect(await closing.listHistory()).toMatchObject([
    { changes: [{ field: 'title', from: 'Transfer utilities', to: 'Transfer power' }] },
    { changes: [{ field: 'assigneeId', from: null, to: agent.id }] },
  ])
})

test('an anchored due date is computed on the server', async () => {
  const closing = await createTestClosing(workspace)
  const schedule = {
    anchorDate: 'appraisal',
    offsetDays: 3,
    counting: 'business',
    dueDate: '2030-01-01',
  }
  expect(await updateTask(closing, { schedule })).toMatchObject({
    ...schedule,
    dueDate: '2025-03-17',
  })
})

test('a fixed due date removes the anchor', async () => {
  const closing = await createTestClosing(workspace)
  const schedule = { ...NO_SCHEDULE, dueDate: '2025-04-01' }
  expect(await updateTask(closing, { schedule })).toMatchObject(schedule)
})

test('rescheduling an anchored task rewrites its offset', async () => {
  const closing = await createTestClosing(workspace)
  expect(await updateTask(closing, { rescheduleTo: '2025-03-21' })).toMatchObject({
    anchorDate: 'funding',
    offsetDays: 1,
    dueDate: '2025-03-21',
  })
})

test('a non-member cannot be assigned', async () => {
  const user = await createTestUser({ workspaceId: workspace.id })
  const closing = await createTestClosing(workspace)
  await expect(updateTask(closing, { assigneeId: user.id })).rejects.toThrow(
    "not on this closing's team",
  )
})

test('a deactivated member cannot be assigned', async () => {
  const user = await createTestUser({ workspaceId: workspace.id, active: false })
  const closing = await createTestClosing(workspace, { memberIds: [coordinator.id, user.id] })
  await expect(updateTask(closing, { assigneeId: user.id })).rejects.toThrow(
    "not on this closing's team",
  )
})

test('reopening unassigns a task whose assignee has left the team', async () => {
  const closing = await createTestClosing(workspace)
  await updateTask(closing, { assigneeId: agent.id, done: true })
  await closing.call('updateTeam', { addUserIds: [], removeUserIds: [agent.id] })

  expect((await updateTask(closing, { done: false })).assigneeId).toBeNull()
})

test("a teammate's undo keeps the workspace owner as the assignee", async () => {
  const closing = await createTestClosing(workspace)
  await updateTask(closing, { assigneeId: owner.id }, owner)
  await updateTask(closing, { done: true })

  expect((await updateTask(closing, { done: false })).assigneeId).toBe(owner.id)
})

test('deletion records the origin and last values of the task', async () => {
  const closing = await createTestClosing(workspace)

  await closing.call('deleteTask', { taskId: 'utilities' }, agent)

  expect(await closing.listChildren('tasks')).toEqual([])
  expect(await closing.listHistory()).toMatchObject([
    {
      action: 'removed',
      label: 'Transfer utilities',
      userId: agent.id,
      origin: { ownerId: coordinator.id, createdAt: closing.record.createdAt },
      changes: expect.arrayContaining([{ field: 'dueDate', from: '2025-03-18', to: null }]),
    },
  ])
})
