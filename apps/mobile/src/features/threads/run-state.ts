import {
  ASSISTANT_TIMEOUT_MESSAGE,
  type AssistantRequest,
  type AssistantRun,
  getRequestMessageId,
  type Message,
} from '@keyday/shared'

/** This device's latest call to the assistant. */
export interface Attempt {
  runId: string
  request: AssistantRequest
  isPending: boolean
  error: string | null
}

export interface RunState {
  /** The thread's messages, without a stored error that is being retried. */
  messages: Message[]
  /** The user's request, until the server has stored it. */
  unsentRequest: AssistantRequest | null
  isTyping: boolean
  /** A failure that has no stored error message. */
  localFailure: { runId: string; request: AssistantRequest; message: string } | null
}

interface RunSources {
  storedMessages: Message[]
  storedRun: AssistantRun | null
  isRunExpired: boolean
  attempt: Attempt | null
}

/** Merges the call's result with the listeners' data, which can arrive in either order. */
export function getRunState({
  storedMessages,
  storedRun,
  isRunExpired,
  attempt,
}: RunSources): RunState {
  const messages = storedMessages.filter(
    ({ id, kind }) => !(kind === 'error' && attempt?.isPending && attempt.runId === id),
  )
  const hasMessage = (messageId: string): boolean => messages.some(({ id }) => id === messageId)
  const openAttempt = attempt && !hasMessage(attempt.runId) ? attempt : null
  const openRun = storedRun && !hasMessage(storedRun.id) ? storedRun : null
  const isTyping = openAttempt?.error === null || (openRun !== null && !isRunExpired)
  const unsentRequest =
    openAttempt && !hasMessage(getRequestMessageId(openAttempt.runId)) ? openAttempt.request : null

  let localFailure: RunState['localFailure'] = null
  if (!isTyping && openAttempt?.error) {
    const { runId, request, error } = openAttempt
    localFailure = { runId, request, message: error }
  } else if (!isTyping && openRun) {
    const { id: runId, request } = openRun
    localFailure = { runId, request, message: ASSISTANT_TIMEOUT_MESSAGE }
  }
  return { messages, unsentRequest, isTyping, localFailure }
}
