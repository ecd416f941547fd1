import { getFirestore, GrpcStatus, Transaction } from 'firebase-admin/firestore'
import { expect, test, vi } from 'vitest'
import { buildLogEntry, logFailure } from '../../apps/functions/src/log-failure'
import { createTestWorkspace } from '../support/workspace'
import { callInProcess, getResultCode } from './support/call'
import { setClock } from './support/clock'
import { stubFailureLog } from './support/failure-log'
import { NOW } from './support/test-closing'
import { createPopulatedClosing, INPUT_BUILDERS } from './support/valid-inputs'

stubFailureLog()

const workspace = await createTestWorkspace()
const closing = await createPopulatedClosing(workspace)

const CONTENTION_ERROR = Object.assign(new Error('Lock timeout'), { code: GrpcStatus.ABORTED })

async function callWithFields(name, fields) {
  const input = { ...(await INPUT_BUILDERS[name](closing)), ...fields }
  return callInProcess(workspace.owner, name, input)
}

test.each([
  ['updateClosing', { changes: { memberIds: [] } }],
  ['updateClosing', { changes: { fundingDate: '2025-04-01' } }],
  ['updateClosing', { closingId: 'a/tasks/b' }],
  ['setClosingStatus', { status: 'deleting' }],
  ['moveDates', { changes: { fundingDate: '2025-02-30' } }],
  ['updateTask', { changes: { ownerId: 'other' } }],
  ['updateTask', { changes: { title: ' \n ' } }],
  ['updateParty', { changes: { contactChangedAt: null } }],
  ['updateDocument', { changes: { lastChasedAt: null } }],
  ['updateDraft', { changes: { draftTo: 'other@example.com' } }],
  ['updateDraft', { changes: { draftStatus: 'sent' } }],
  ['updateAccount', { changes: { workspaceId: 'other' } }],
])('%s refuses %j', async (name, fields) => {
  expect(await getResultCode(callWithFields(name, fields))).toBe('invalid-argument')
})

test.each([
  ['updateClosing', 'closingId'],
  ['updateParty', 'partyId'],
  ['updateTask', 'taskId'],
  ['updateDocument', 'documentId'],
  ['approveDocument', 'documentId'],
  ['removeFile', 'documentId'],
  ['assistantReply', 'threadId'],
  ['expireRun', 'threadId'],
  ['addNote', 'threadId'],
  ['updateDraft', 'messageId'],
  ['approveDraft', 'messageId'],
  ['discardDraft', 'messageId'],
  ['updateAccount', 'userId'],
])('%s reports an unknown %s as not found', async (name, field) => {
  await expect(callWithFields(name, { [field]: 'unknown' })).rejects.toMatchObject({
    code: 'not-found',
    message: 'Not found or no access.',
  })
})

test('a transaction that contention closed during a read is run again', async () => {
  const error = Object.assign(new Error('Transaction is invalid or closed.'), {
    code: GrpcStatus.INVALID_ARGUMENT,
  })
  vi.spyOn(Transaction.prototype, 'get').mockRejectedValueOnce(error)

  await callWithFields('updateTask', {})

  expect((await closing.readChild('tasks', 'utilities')).done).toBe(true)
})

test("a transaction is run again after contention has used up the SDK's attempts", async () => {
  vi.spyOn(getFirestore(), 'runTransaction').mockRejectedValueOnce(CONTENTION_ERROR)

  await callWithFields('updateTask', { changes: { title: 'Read the meters' } })

  expect((await closing.readChild('tasks', 'utilities')).title).toBe('Read the meters')
})

test('contention that lasts 35 seconds is returned as a retryable error', async () => {
  setClock(NOW)
  vi.spyOn(getFirestore(), 'runTransaction').mockImplementationOnce(() => {
    vi.setSystemTime(NOW + 35_000)
    return Promise.reject(CONTENTION_ERROR)
  })

  expect(await getResultCode(callWithFields('updateTask', {}))).toBe('unavailable')
})

test('an unexpected failure is logged, and returned as a generic retryable error', async () => {
  const error = new Error('Connection lost')
  vi.spyOn(getFirestore(), 'runTransaction').mockRejectedValue(error)

  await expect(callWithFields('deleteTask', {})).rejects.toMatchObject({
    code: 'unavailable',
    message: "That didn't go through. Try again.",
    details: { retryable: true },
  })
  expect(logFailure).toHaveBeenCalledWith('deleteTask', error)
})

test("a log entry holds the stack frames and no part of the error's message", () => {
  const entry = buildLogEntry('updateParty', new Error('Invalid:\n    at dana@buyer.example'))

  expect(entry.frames[0]).toContain('errors.test.ts')
  expect(JSON.stringify(entry)).not.toContain('dana@buyer.example')
})
