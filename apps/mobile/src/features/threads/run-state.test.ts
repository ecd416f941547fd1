import { ASSISTANT_TIMEOUT_MESSAGE, getRequestMessageId } from '@keyday/shared'
import { expect, it } from 'vitest'
import { getRunState } from './run-state'

const request = { type: 'whatsLeft' }
const storedRun = { id: 'run', userId: 'teammate', request, deadlineAt: 60_000 }
const pendingAttempt = { runId: 'run', request, isPending: true, error: null }
const failedAttempt = { ...pendingAttempt, isPending: false, error: "Can't reach Keyday." }
const requestMessage = { id: getRequestMessageId('run'), kind: 'text' }
const replyMessage = { id: 'run', kind: 'text' }
const errorMessage = { id: 'run', kind: 'error' }

const IDLE = { isTyping: false, localFailure: null, unsentRequest: null }
const TYPING = { ...IDLE, isTyping: true }

function getState(sources) {
  return getRunState({
    storedMessages: [],
    storedRun: null,
    isRunExpired: false,
    attempt: null,
    ...sources,
  })
}

it('shows the request before the server has stored it', () => {
  expect(getState({ attempt: pendingAttempt })).toMatchObject({ ...TYPING, unsentRequest: request })
})

it('does not repeat a request that the server has stored', () => {
  expect(getState({ attempt: pendingAttempt, storedMessages: [requestMessage] })).toMatchObject(
    TYPING,
  )
})

it("is typing during a teammate's run", () => {
  expect(getState({ storedRun })).toMatchObject(TYPING)
})

it('keeps typing if the call returns before the reply arrives', () => {
  expect(getState({ attempt: { ...pendingAttempt, isPending: false } }).isTyping).toBe(true)
})

it('is idle if the reply arrives before the call returns and the run is cleared', () => {
  expect(
    getState({ attempt: pendingAttempt, storedRun, storedMessages: [replyMessage] }),
  ).toMatchObject(IDLE)
})

it('shows a failed call with its request', () => {
  expect(getState({ attempt: failedAttempt })).toMatchObject({
    isTyping: false,
    unsentRequest: request,
    localFailure: { runId: 'run', request, message: failedAttempt.error },
  })
})

it('ignores a lost response while the server is still working', () => {
  expect(
    getState({ attempt: failedAttempt, storedRun, storedMessages: [requestMessage] }),
  ).toMatchObject(TYPING)
})

it('ignores a lost response once the reply arrives', () => {
  expect(getState({ attempt: failedAttempt, storedMessages: [replyMessage] })).toMatchObject(IDLE)
})

it('shows the timeout of an expired run that has no stored error', () => {
  expect(getState({ storedRun, isRunExpired: true }).localFailure).toEqual({
    runId: 'run',
    request,
    message: ASSISTANT_TIMEOUT_MESSAGE,
  })
})

it('does not repeat a timeout that the server has stored', () => {
  expect(getState({ storedRun, isRunExpired: true, storedMessages: [errorMessage] })).toMatchObject(
    IDLE,
  )
})

it('hides a stored error while it is retried', () => {
  expect(
    getState({ attempt: pendingAttempt, storedMessages: [errorMessage, requestMessage] }),
  ).toEqual({ ...TYPING, messages: [requestMessage] })
})
