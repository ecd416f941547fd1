import { expect, test } from 'vitest'
import { createTestUser, createTestWorkspace } from '../../support/workspace'
import { getResultCode } from '../support/call'
import { createTestClosing } from '../support/test-closing'

const workspace = await createTestWorkspace()
const { agent } = workspace

function removeAgent(closing) {
  return closing.call('updateTeam', { addUserIds: [], removeUserIds: [agent.id] })
}

test('a removed member can discard their unattached file', async () => {
  const closing = await createTestClosing(workspace)
  const { fileKey } = closing.buildFile('a.pdf')
  await removeAgent(closing)

  await closing.call('discardUnattachedFile', { fileKey }, agent)

  expect(await closing.listQueuedFileKeys(agent)).toEqual([fileKey])
})

test('a removed member cannot discard an attached file', async () => {
  const closing = await createTestClosing(workspace)
  const fileKey = await closing.attachFile('a.pdf', {}, agent)
  await removeAgent(closing)

  await closing.call('discardUnattachedFile', { fileKey }, agent)

  expect(await closing.listQueuedFileKeys(agent)).toEqual([])
})

test.each(['agent', 'owner'])('the %s can discard a file of a deleted closing', async (role) => {
  const closing = await createTestClosing(workspace)
  const { fileKey } = closing.buildFile('a.pdf')
  await closing.call('deleteClosing')

  await closing.call('discardUnattachedFile', { fileKey }, workspace[role])

  expect(await closing.listQueuedFileKeys(workspace[role])).toEqual([fileKey])
  expect(await closing.readTree()).toEqual({})
})

test('a user who never had access cannot discard a file of a deleted closing', async () => {
  const nonMember = await createTestUser({ workspaceId: workspace.id })
  const closing = await createTestClosing(workspace)
  const { fileKey } = closing.buildFile('a.pdf')
  await closing.call('deleteClosing')

  const code = await getResultCode(closing.call('discardUnattachedFile', { fileKey }, nonMember))

  expect(code).toBe('not-found')
})
