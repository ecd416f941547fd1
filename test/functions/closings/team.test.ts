import { expect, test } from 'vitest'
import { buildTask } from '../../../dev/sample/build-records'
import { createTestUser, createTestWorkspace } from '../../support/workspace'
import { getResultCode } from '../support/call'
import { createTestClosing } from '../support/test-closing'

const workspace = await createTestWorkspace()
const { owner, coordinator, agent, titleOfficer } = workspace

function updateTeam(closing, changes, user) {
  return closing.call('updateTeam', { addUserIds: [], removeUserIds: [], ...changes }, user)
}

test('one call adds and removes members, and records each', async () => {
  const closing = await createTestClosing(workspace)

  await updateTeam(closing, { addUserIds: [owner.id, owner.id], removeUserIds: [agent.id] })

  expect((await closing.readRecord()).memberIds).toEqual([
    coordinator.id,
    titleOfficer.id,
    owner.id,
  ])
  const entries = (await closing.listHistory()).map(({ action, label }) => [action, label])
  expect(entries.sort()).toEqual([
    ['added', owner.name],
    ['removed', agent.name],
  ])
})

test("only a removed member's open tasks become unassigned", async () => {
  const closing = await createTestClosing(workspace)
  await closing.writeChildren({
    tasks: [
      buildTask(closing.record, { id: 'open', title: 'Order keys', assigneeId: agent.id }),
      buildTask(closing.record, { id: 'done', assigneeId: agent.id, done: true }),
      buildTask(closing.record, { id: 'other', assigneeId: titleOfficer.id }),
    ],
  })

  await updateTeam(closing, { removeUserIds: [agent.id] })

  expect((await closing.readChild('tasks', 'open')).assigneeId).toBeNull()
  expect((await closing.readChild('tasks', 'done')).assigneeId).toBe(agent.id)
  expect((await closing.readChild('tasks', 'other')).assigneeId).toBe(titleOfficer.id)
  expect(await closing.listHistory()).toMatchObject([
    { changes: [{ itemLabel: 'Order keys', from: agent.id, to: null }] },
  ])
})

test('removal deletes the unread counts of a member, but not of the workspace owner', async () => {
  const closing = await createTestClosing(workspace, {
    memberIds: [coordinator.id, agent.id, owner.id],
  })
  await closing.askAssistant({ type: 'whatsLeft' })

  await updateTeam(closing, { removeUserIds: [agent.id, owner.id] })

  expect(await closing.readUnreadCount(agent)).toBe(0)
  expect(await closing.readUnreadCount(owner)).toBe(1)
})

test('a removed creator cannot rejoin', async () => {
  const closing = await createTestClosing(workspace, { ownerId: agent.id })
  await updateTeam(closing, { removeUserIds: [agent.id] })
  expect(await getResultCode(updateTeam(closing, { addUserIds: [agent.id] }, agent))).toBe(
    'not-found',
  )
})

test('the last member cannot be removed', async () => {
  const closing = await createTestClosing(workspace)
  await expect(updateTeam(closing, { removeUserIds: closing.record.memberIds })).rejects.toThrow(
    'at least one team member',
  )
})

test.each([
  ['a deactivated user', { workspaceId: workspace.id, active: false }],
  ['a user of another workspace', { workspaceId: 'other' }],
])('%s cannot be added', async (_title, fields) => {
  const closing = await createTestClosing(workspace)
  const user = await createTestUser(fields)
  await expect(updateTeam(closing, { addUserIds: [user.id] })).rejects.toThrow(
    'Only active members',
  )
})

test('a user cannot be both added and removed', async () => {
  const closing = await createTestClosing(workspace)
  const call = updateTeam(closing, { addUserIds: [agent.id], removeUserIds: [agent.id] })
  expect(await getResultCode(call)).toBe('invalid-argument')
})
