// Concurrent calls go over HTTP, so that they run in separate processes as they do in production.
import { randomUUID } from 'node:crypto'
import { getAuth } from 'firebase-admin/auth'
import { expect, test } from 'vitest'
import { listWorkspaceUsers } from '../../apps/functions/src/database'
import { createTestUser, createTestWorkspace } from '../support/workspace'
import { callOverHttp, getResultCode } from './support/call'
import { CHASE_REQUEST, createTestClosing } from './support/test-closing'
import { INPUT_BUILDERS } from './support/valid-inputs'

const workspace = await createTestWorkspace()
const { owner, coordinator, agent } = workspace

/** Calls as the coordinator and as the agent at once, and returns their result codes. */
function raceCalls(name, coordinatorInput, agentInput) {
  return Promise.all([
    getResultCode(callOverHttp(coordinator, name, coordinatorInput)),
    getResultCode(callOverHttp(agent, name, agentInput)),
  ])
}

test('two approvals of a draft have one winner', async () => {
  const closing = await createTestClosing(workspace)
  const draft = await closing.askAssistant(CHASE_REQUEST)
  const input = { closingId: closing.id, messageId: draft.id, expectedRevision: 1 }

  const codes = await raceCalls(
    'approveDraft',
    { ...input, approvalId: 'first' },
    { ...input, approvalId: 'second' },
  )

  expect(codes.toSorted()).toEqual(['failed-precondition', 'ok'])
  const winner = [coordinator, agent][codes.indexOf('ok')]
  expect((await closing.readChild('messages', draft.id)).approval.userId).toBe(winner.id)
  expect(await closing.listHistory()).toMatchObject([{ action: 'approved', userId: winner.id }])
})

test('two chases of a document return the same draft', async () => {
  const closing = await createTestClosing(workspace)
  const input = { closingId: closing.id, threadId: null, request: CHASE_REQUEST }

  const [first, second] = await Promise.all(
    [coordinator, agent].map((user) =>
      callOverHttp(user, 'assistantReply', { ...input, runId: randomUUID() }),
    ),
  )

  expect(second).toEqual(first)
  expect(await closing.listMessages()).toMatchObject([{ author: 'user' }, { kind: 'draft' }])
})

test('two applications of a checklist add its items once', async () => {
  const closing = await createTestClosing(workspace)
  const input = INPUT_BUILDERS.applyChecklist(closing)

  expect(await raceCalls('applyChecklist', input, input)).toEqual(['ok', 'ok'])

  const titles = (await closing.listChildren('tasks')).map(({ title }) => title)
  expect(titles.sort()).toEqual(['Order the survey', 'Transfer utilities'])
})

test('two moves of a date have one winner, whose due dates apply', async () => {
  const closing = await createTestClosing(workspace)

  const codes = await raceCalls(
    'moveDates',
    await closing.previewMove({ appraisalDate: '2025-03-13' }),
    await closing.previewMove({ appraisalDate: '2025-03-17' }),
  )

  expect(codes.toSorted()).toEqual(['aborted', 'ok'])
  const { appraisalDate } = await closing.readRecord()
  const { dueDate } = await closing.readChild('documents', 'appraisal')
  const expectedDates = [
    ['2025-03-13', '2025-03-14'],
    ['2025-03-17', '2025-03-18'],
  ]
  expect([appraisalDate, dueDate]).toEqual(expectedDates[codes.indexOf('ok')])
})

test('two uploads to a request have one winner', async () => {
  const closing = await createTestClosing(workspace)
  const inputs = [closing.buildAttachInput('first.pdf'), closing.buildAttachInput('second.pdf')]

  const codes = await raceCalls('attachFile', ...inputs)

  expect(codes.toSorted()).toEqual(['aborted', 'ok'])
  expect(await closing.readChild('documents', 'appraisal')).toMatchObject(
    inputs[codes.indexOf('ok')].file,
  )
})

test('two owners who demote each other leave one owner', async () => {
  const { id: workspaceId, owner: firstOwner } = await createTestWorkspace()
  const secondOwner = await createTestUser({ workspaceId, role: 'owner' })
  const demoteOwner = (caller, { id }) =>
    getResultCode(callOverHttp(caller, 'updateAccount', { userId: id, changes: { role: 'agent' } }))

  const codes = await Promise.all([
    demoteOwner(firstOwner, secondOwner),
    demoteOwner(secondOwner, firstOwner),
  ])

  expect(codes.sort()).toEqual(['ok', 'permission-denied'])
  const users = await listWorkspaceUsers(workspaceId)
  expect(users.filter(({ role }) => role === 'owner')).toHaveLength(1)
})

test('two submissions of a new account create one whole account', async () => {
  const input = INPUT_BUILDERS.createAccount()
  const submitAccount = () => getResultCode(callOverHttp(owner, 'createAccount', input))

  expect(await Promise.all([submitAccount(), submitAccount()])).toEqual(['ok', 'ok'])

  const users = await listWorkspaceUsers(workspace.id)
  expect(users.filter(({ email }) => email === input.email)).toMatchObject([{ id: input.userId }])
  expect(await getAuth().getUser(input.userId)).toMatchObject({ email: input.email })
})
