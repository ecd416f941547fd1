import { type AssistantContext, composeReply } from '@keyday/assistant'
import {
  type AssistantRequest,
  type CallableInput,
  type CallableOutput,
  createThreadTitle,
  describeRequest,
  getRequestMessageId,
  KeydayError,
  LIMITS,
  NOT_FOUND_MESSAGE,
} from '@keyday/shared'
import type { ClosingTransaction } from '../callable/closing-transaction'
import { defineCallable } from '../callable/define-callable'
import { runClosingTransaction } from '../callable/define-closing-callable'
import {
  buildAssistantContext,
  listRecentMessages,
  loadAssistantRecords,
} from './assistant-context'
import { createTimeoutResult, finishRun, type ModelRun, queryModel } from './model-run'
import { readModelSettings } from './model-settings'
import { countRequest, listRecentRequestTimes } from './rate-limit'
import { buildNewThread, getLastMessageFields, writeUserMessage } from './thread-state'
import { decrementUnreadCounts, loadThreadReaders } from './unread-counts'
import { writeOutcome } from './write-outcome'

type Input = CallableInput<'assistantReply'>

interface StartedRun extends CallableOutput<'assistantReply'> {
  /** Present if the outcome must come from the language model. */
  modelRun?: ModelRun
}

function resolveThreadId({ threadId, request }: Input): string {
  if (threadId !== null) return threadId
  if (request.type !== 'chase') throw new KeydayError('invalid-argument', 'Choose a thread first.')
  return `document-${request.documentIds[0]}`
}

function findPendingDraftId(
  request: AssistantRequest,
  { documents }: AssistantContext,
): string | null {
  if (request.type !== 'chase') return null
  return documents.find(({ id }) => id === request.documentIds[0])?.pendingDraftId ?? null
}

/** Stores the request. A reply that needs no model is stored in the same transaction. */
async function startRun(input: Input, transaction: ClosingTransaction): Promise<StartedRun> {
  const { runId, request } = input
  const { caller, now } = transaction
  const threadId = resolveThreadId(input)
  const requestMessageId = getRequestMessageId(runId)
  const [existingThread, requestMessage, previousOutcome, records, readers, recentRequestTimes] =
    await Promise.all([
      transaction.findChild('threads', threadId),
      transaction.findChild('messages', requestMessageId),
      transaction.findChild('messages', runId),
      loadAssistantRecords(transaction, request),
      loadThreadReaders(transaction, threadId),
      listRecentRequestTimes(transaction),
    ])
  const isOtherThreadsRun = requestMessage !== null && requestMessage.threadId !== threadId
  if (isOtherThreadsRun || (!existingThread && input.threadId !== null))
    throw new KeydayError('not-found', NOT_FOUND_MESSAGE)

  const output = { threadId, messageId: runId }
  const activeRun =
    existingThread?.run && existingThread.run.deadlineAt > now ? existingThread.run : null
  const isRepeatedCall =
    activeRun?.id === runId || (previousOutcome !== null && previousOutcome.kind !== 'error')
  if (isRepeatedCall) return output

  const context = buildAssistantContext(transaction, records, readers.users)
  const pendingDraftId = findPendingDraftId(request, context)
  if (pendingDraftId !== null) {
    const pendingDraft = await transaction.requireChild('messages', pendingDraftId)
    return { threadId: pendingDraft.threadId, messageId: pendingDraftId }
  }

  countRequest(transaction, recentRequestTimes)
  const thread =
    existingThread ?? buildNewThread(transaction, threadId, createThreadTitle(request, context))
  const body = describeRequest(request, context)
  if (!requestMessage)
    writeUserMessage(transaction, { id: requestMessageId, threadId, kind: 'text', body })
  // A retry replaces the error of the previous attempt.
  if (previousOutcome) {
    transaction.deleteChild('messages', runId)
    decrementUnreadCounts(transaction, previousOutcome, readers)
  }

  const settings = readModelSettings()
  if (request.type !== 'text' || settings === null) {
    const messages =
      request.type === 'text' ? await listRecentMessages(input.closingId, threadId) : []
    const lastReply = messages.findLast(
      ({ author, kind }) => author === 'assistant' && kind !== 'error',
    )
    const outcome = composeReply(request, { ...context, lastReply })
    if (request.type === 'chase' && outcome.kind !== 'draft')
      throw new KeydayError('failed-precondition', outcome.body)
    writeOutcome(transaction, { thread, readers, runId, outcome })
    return output
  }

  if (activeRun)
    throw new KeydayError(
      'failed-precondition',
      'The assistant is still working on the last request.',
    )
  // An overdue run gets its outcome here, because `expireRun` cannot find it once it is replaced.
  if (thread.run && thread.run.id !== runId) {
    const outcome = createTimeoutResult(thread.run).reply
    writeOutcome(transaction, { thread, readers, runId: thread.run.id, outcome })
  }
  const run = { id: runId, userId: caller.id, request, deadlineAt: now + LIMITS.assistantTimeoutMs }
  transaction.setChild('threads', { ...thread, ...getLastMessageFields(transaction, body), run })
  return { ...output, modelRun: { settings, context, threadId, run, text: request.text } }
}

export const assistantReply = defineCallable(
  'assistantReply',
  async (input, caller) => {
    const { modelRun, ...output } = await runClosingTransaction(
      input.closingId,
      caller,
      (transaction) => startRun(input, transaction),
    )
    if (modelRun) {
      const result = await queryModel(modelRun)
      await runClosingTransaction(input.closingId, caller, (transaction) =>
        finishRun(transaction, output.threadId, modelRun.run, result),
      )
    }
    return output
  },
  // Must exceed `LIMITS.assistantTimeoutMs`, so that the function can store the timeout error.
  { timeoutSeconds: 90 },
)
