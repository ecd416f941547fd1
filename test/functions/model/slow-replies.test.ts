import { ASSISTANT_TIMEOUT_MESSAGE } from '@keyday/shared'
import { beforeEach, expect, test, vi } from 'vitest'
import { buildThread } from '../../../dev/sample/build-records'
import { createTestWorkspace } from '../../support/workspace'
import { setClock } from '../support/clock'
import { stubFailureLog } from '../support/failure-log'
import { createDeferredResponse, respondWithText, startModelServer } from '../support/model-server'
import { createTestClosing, NOW } from '../support/test-closing'

stubFailureLog()

const workspace = await createTestWorkspace()
const { coordinator, agent } = workspace
const request = { type: 'text', text: 'What worries you?' }
const RUN = { id: 'run', userId: coordinator.id, request, deadlineAt: NOW + 60_000 }
const TIMEOUT_ERROR = {
  id: 'run',
  kind: 'error',
  body: ASSISTANT_TIMEOUT_MESSAGE,
  userId: coordinator.id,
  request,
}
let closing

beforeEach(async () => {
  setClock(NOW)
  closing = await createTestClosing(workspace)
})

/** Resolves once the model has received the request. `completeRun` returns the stored outcome. */
async function startSlowRun() {
  const deferred = createDeferredResponse()
  const requests = await startModelServer(deferred.handler)
  const outcome = closing.askAssistant(request, { runId: 'run' })
  const response = await deferred.received
  function completeRun(text) {
    respondWithText(text)(response)
    return outcome
  }
  return { requests, outcome, completeRun }
}

function expireRun(user) {
  return closing.call('expireRun', { threadId: 'thread', runId: 'run' }, user)
}

test('the request and the run are stored while the model works', async () => {
  const { completeRun } = await startSlowRun()

  expect((await closing.readChild('threads', 'thread')).run).toEqual(RUN)
  expect(await closing.listMessages()).toMatchObject([{ author: 'user', body: request.text }])
  await completeRun('Nothing.')
})

test('a repeated call during the run does not query the model again', async () => {
  const { requests, completeRun } = await startSlowRun()

  await closing.askAssistant(request, { runId: 'run' })
  await completeRun('Nothing.')

  expect(requests).toHaveLength(1)
  expect(await closing.listMessages()).toHaveLength(2)
})

test('a second question during the run is refused', async () => {
  const { completeRun } = await startSlowRun()
  await expect(closing.askAssistant(request, {}, agent)).rejects.toThrow('still working')
  await completeRun('Nothing.')
})

test('the model request is aborted after 60 seconds', async () => {
  const controller = new AbortController()
  const timeoutSpy = vi.spyOn(AbortSignal, 'timeout').mockReturnValue(controller.signal)
  const { outcome } = await startSlowRun()

  controller.abort()

  expect(await outcome).toMatchObject(TIMEOUT_ERROR)
  expect(timeoutSpy).toHaveBeenCalledWith(60_000)
})

test.each([
  [60_000, 'text'],
  [60_001, 'error'],
])('a reply after %i ms is stored as %s', async (elapsedMs, expectedKind) => {
  const { completeRun } = await startSlowRun()
  setClock(NOW + elapsedMs)
  expect((await completeRun('Nothing.')).kind).toBe(expectedKind)
})

test('a reply after expireRun is dropped', async () => {
  const { completeRun } = await startSlowRun()

  setClock(RUN.deadlineAt)
  await expireRun(coordinator)

  expect(await completeRun('Late reply')).toMatchObject(TIMEOUT_ERROR)
  expect(await closing.readUnreadCount(agent)).toBe(1)
})

test('expireRun after the reply changes nothing', async () => {
  const { completeRun } = await startSlowRun()
  const reply = await completeRun('Nothing.')

  await expireRun(coordinator)

  expect(await closing.readChild('messages', 'run')).toEqual(reply)
})

test.each([coordinator, agent])('$role can expire the run only from its deadline', async (user) => {
  await closing.writeChildren({
    threads: [buildThread(closing.record, { id: 'thread', run: RUN })],
  })

  setClock(RUN.deadlineAt - 1)
  await expect(expireRun(user)).rejects.toThrow('still working')

  setClock(RUN.deadlineAt)
  await expireRun(user)
  expect(await closing.readChild('messages', 'run')).toMatchObject(TIMEOUT_ERROR)
})

test("the first attempt's late reply does not answer the retry", async () => {
  const firstAttempt = await startSlowRun()
  setClock(RUN.deadlineAt)
  await expireRun(coordinator)
  const retry = await startSlowRun()

  expect(await firstAttempt.completeRun('Late reply')).toBeNull()
  expect((await retry.completeRun('Current reply')).body).toBe('Current reply')
})

test('a new question stores the timeout error of a run that has no outcome', async () => {
  await closing.writeChildren({
    threads: [buildThread(closing.record, { id: 'thread', run: RUN })],
  })
  await startModelServer(respondWithText('Nothing.'))
  setClock(RUN.deadlineAt)

  expect((await closing.askAssistant(request, {}, agent)).body).toBe('Nothing.')

  expect(await closing.readChild('messages', 'run')).toMatchObject(TIMEOUT_ERROR)
  expect(await closing.readUnreadCount(coordinator)).toBe(2)
})
