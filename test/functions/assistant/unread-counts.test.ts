import { expect, test } from 'vitest'
import { createTestUser, createTestWorkspace } from '../../support/workspace'
import { callInProcess } from '../support/call'
import { CHASE_REQUEST, createTestClosing } from '../support/test-closing'

const workspace = await createTestWorkspace()
const { owner, coordinator, agent, titleOfficer } = workspace

test('a reply is unread for the team and the workspace owner only', async () => {
  await createTestUser({ workspaceId: workspace.id })
  const closing = await createTestClosing(workspace)

  await closing.askAssistant({ type: 'whatsLeft' })

  const threadReads = await closing.listChildren('threadReads')
  expect(
    Object.fromEntries(threadReads.map(({ userId, unreadCount }) => [userId, unreadCount])),
  ).toEqual({ [owner.id]: 1, [coordinator.id]: 1, [agent.id]: 1, [titleOfficer.id]: 1 })
})

test("each count is the number of assistant messages after that user's lastReadAt", async () => {
  const closing = await createTestClosing(workspace)
  await closing.askAssistant({ type: 'whatsLeft' })
  await closing.markThreadRead(agent)
  await closing.approveDraft(await closing.askAssistant(CHASE_REQUEST))
  await closing.markThreadRead(coordinator)

  const counts = await Promise.all(
    [owner, agent, coordinator].map((user) => closing.readUnreadCount(user)),
  )
  expect(counts).toEqual([2, 1, 0])
  const replies = (await closing.listMessages()).filter(({ author }) => author === 'assistant')
  for (const { lastReadAt, unreadCount } of await closing.listChildren('threadReads')) {
    expect(replies.filter(({ createdAt }) => createdAt > lastReadAt)).toHaveLength(unreadCount)
  }
})

test('a count stays current while its user is deactivated', async () => {
  const user = await createTestUser({ workspaceId: workspace.id })
  const closing = await createTestClosing(workspace, { memberIds: [coordinator.id, user.id] })
  await closing.askAssistant({ type: 'whatsLeft' })
  await callInProcess(owner, 'updateAccount', { userId: user.id, changes: { active: false } })

  await closing.askAssistant({ type: 'whatsLeft' })

  expect(await closing.readUnreadCount(user)).toBe(2)
})
