import { beforeEach, expect, test } from 'vitest'
import { getUserRef, getWorkspaceRef } from '../../../apps/functions/src/database'
import { createTestUser, createTestWorkspace } from '../../support/workspace'
import { callInProcess, getResultCode } from '../support/call'
import { readRecord } from '../support/records'
import { createTestClosing } from '../support/test-closing'

let workspace

beforeEach(async () => {
  workspace = await createTestWorkspace()
})

function updateAccount({ id }, changes) {
  return callInProcess(workspace.owner, 'updateAccount', { userId: id, changes })
}

test("a new role applies to the user's next call", async () => {
  const closing = await createTestClosing(workspace)

  await updateAccount(workspace.coordinator, { role: 'agent' })

  expect(await getResultCode(closing.moveDates({ fundingDate: '2025-03-25' }))).toBe(
    'permission-denied',
  )
})

test("deactivation and reactivation apply to the user's next call", async () => {
  const closing = await createTestClosing(workspace)
  const deleteTask = () => getResultCode(closing.call('deleteTask', { taskId: 'utilities' }))

  await updateAccount(workspace.coordinator, { active: false })
  expect(await deleteTask()).toBe('permission-denied')

  await updateAccount(workspace.coordinator, { active: true })
  expect(await deleteTask()).toBe('ok')
})

test.each([{ role: 'agent' }, { active: false }])(
  '%j is refused for the last active owner',
  async (changes) => {
    await createTestUser({ workspaceId: workspace.id, role: 'owner', active: false })
    await expect(updateAccount(workspace.owner, changes)).rejects.toThrow(
      'A workspace needs an owner.',
    )
  },
)

test('an owner can give up the role once there is another owner', async () => {
  await updateAccount(workspace.agent, { role: 'owner' })
  await updateAccount(workspace.owner, { role: 'agent' })
  expect((await readRecord(getUserRef(workspace.owner.id))).role).toBe('agent')
})

test('renaming changes only the name', async () => {
  const workspaceRef = getWorkspaceRef(workspace.id)
  await workspaceRef.update({ plan: 'team' })

  await callInProcess(workspace.owner, 'renameWorkspace', { name: ' Oak  Realty ' })

  expect(await readRecord(workspaceRef)).toEqual({
    id: workspace.id,
    name: 'Oak Realty',
    plan: 'team',
  })
})
