import {
  ASSISTANT_TIMEOUT_MESSAGE,
  type AssistantRequest,
  createThreadTitle,
  describeRequest,
  getErrorMessage,
  getRequestMessageId,
  getThreadPath,
  type Message,
} from '@keyday/shared'
import { router } from 'expo-router'
import { useRef, useState } from 'react'
import { createThread } from '../../data/create-records'
import { createId } from '../../data/writer'
import { useCallServer, useWriter } from '../../shell'
import type { ClosingRecord } from '../closings/use-closing-record'
import { useRunExpiry } from './use-run-expiry'

interface Attempt {
  runId: string
  request: AssistantRequest
  isPending: boolean
  error: string | null
}

export interface Assistant {
  /** The thread's messages, without a stored error that is being retried. */
  messages: Message[]
  /** The user's request, until the server has stored it. */
  unsentRequestText: string | null
  isTyping: boolean
  /** A failure that has no stored error message. */
  localFailure: { runId: string; request: AssistantRequest; message: string } | null
  /** Resolves to whether the server accepted the request. Pass `runId` to retry that run. */
  sendRequest: (request: AssistantRequest, runId?: string) => Promise<boolean>
  addNote: (messageId: string, body: string) => Promise<void>
}

export function useAssistant(
  record: ClosingRecord,
  threadId: string,
  storedMessages: Message[],
): Assistant {
  const writer = useWriter()
  const callServer = useCallServer()
  const [attempt, setAttempt] = useState<Attempt | null>(null)
  const isSendingRef = useRef(false)
  const closingId = record.closing.id
  const thread = record.threads.find(({ id }) => id === threadId)
  const isRunExpired = useRunExpiry(thread)

  async function ensureThread(firstRequest: AssistantRequest): Promise<void> {
    if (!thread)
      await createThread(writer, record.closing, threadId, createThreadTitle(firstRequest, record))
  }

  async function sendRequest(
    request: AssistantRequest,
    runId = createId(writer),
  ): Promise<boolean> {
    if (isSendingRef.current) return false
    isSendingRef.current = true
    setAttempt({ runId, request, isPending: true, error: null })
    try {
      await ensureThread(request)
      const output = await callServer('assistantReply', { closingId, threadId, runId, request })
      setAttempt(
        output.messageId === runId ? { runId, request, isPending: false, error: null } : null,
      )
      if (output.threadId !== threadId) router.push(getThreadPath(closingId, output.threadId))
      return true
    } catch (error) {
      setAttempt({ runId, request, isPending: false, error: getErrorMessage(error) })
      return false
    } finally {
      isSendingRef.current = false
    }
  }

  async function addNote(messageId: string, body: string): Promise<void> {
    await ensureThread({ type: 'text', text: body })
    await callServer('addNote', { closingId, threadId, messageId, body })
  }

  const messages = storedMessages.filter(
    ({ id, kind }) => !(kind === 'error' && attempt?.isPending && attempt.runId === id),
  )
  const hasMessage = (messageId: string): boolean => messages.some(({ id }) => id === messageId)
  const openAttempt = attempt && !hasMessage(attempt.runId) ? attempt : null
  const run = thread?.run && !hasMessage(thread.run.id) ? thread.run : null
  const isTyping = openAttempt?.error === null || (run !== null && !isRunExpired)

  let localFailure: Assistant['localFailure'] = null
  if (!isTyping && openAttempt?.error) localFailure = { ...openAttempt, message: openAttempt.error }
  else if (!isTyping && run)
    localFailure = { runId: run.id, request: run.request, message: ASSISTANT_TIMEOUT_MESSAGE }

  const isRequestUnsent =
    openAttempt !== null && !hasMessage(getRequestMessageId(openAttempt.runId))
  return {
    messages,
    unsentRequestText: isRequestUnsent ? describeRequest(openAttempt.request, record) : null,
    isTyping,
    localFailure,
    sendRequest,
    addNote,
  }
}
