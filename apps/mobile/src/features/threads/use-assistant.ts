import {
  type AssistantRequest,
  createThreadTitle,
  getErrorMessage,
  getThreadPath,
  type Message,
} from '@keyday/shared'
import { router } from 'expo-router'
import { useRef, useState } from 'react'
import { createThread } from '../../data/create-records'
import { createId } from '../../data/writer'
import { useCallServer, useWriter } from '../../shell'
import type { ClosingRecord } from '../closings/use-closing-record'
import { type Attempt, getRunState, type RunState } from './run-state'
import { useRunExpiry } from './use-run-expiry'

export interface Assistant extends RunState {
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
  const pendingRunIdRef = useRef<string>(null)
  const closingId = record.closing.id
  const thread = record.threads.find(({ id }) => id === threadId)
  const isRunExpired = useRunExpiry(thread)
  const runState = getRunState({
    storedMessages,
    storedRun: thread?.run ?? null,
    isRunExpired,
    attempt,
  })
  const hasOutcome = (runId: string): boolean => runState.messages.some(({ id }) => id === runId)
  // A finished attempt would look unanswered again once its outcome leaves the loaded page.
  if (attempt && !attempt.isPending && hasOutcome(attempt.runId)) setAttempt(null)

  async function ensureThread(firstRequest: AssistantRequest): Promise<void> {
    if (!thread)
      await createThread(writer, record.closing, threadId, createThreadTitle(firstRequest, record))
  }

  async function sendRequest(
    request: AssistantRequest,
    runId = createId(writer),
  ): Promise<boolean> {
    // Two presses can arrive before React renders. An outcome can arrive before its call returns.
    if (pendingRunIdRef.current !== null && !hasOutcome(pendingRunIdRef.current)) return false
    pendingRunIdRef.current = runId
    setAttempt({ runId, request, isPending: true, error: null })

    function finishAttempt(result: Attempt | null): void {
      if (pendingRunIdRef.current !== runId) return
      pendingRunIdRef.current = null
      setAttempt(result)
    }

    try {
      await ensureThread(request)
      const output = await callServer('assistantReply', { closingId, threadId, runId, request })
      finishAttempt(
        output.messageId === runId ? { runId, request, isPending: false, error: null } : null,
      )
      if (output.threadId !== threadId) router.push(getThreadPath(closingId, output.threadId))
      return true
    } catch (error) {
      finishAttempt({ runId, request, isPending: false, error: getErrorMessage(error) })
      return false
    }
  }

  async function addNote(messageId: string, body: string): Promise<void> {
    await ensureThread({ type: 'text', text: body })
    await callServer('addNote', { closingId, threadId, messageId, body })
  }

  return { ...runState, sendRequest, addNote }
}
