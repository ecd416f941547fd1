import {
  askModel,
  type AssistantContext,
  createLanguageModel,
  createTextReply,
  type DraftReply,
  type ModelSettings,
} from '@keyday/assistant'
import {
  ASSISTANT_TIMEOUT_MESSAGE,
  type AssistantRun,
  canChaseDocument,
  type DraftMessage,
  getErrorMessage,
  KeydayError,
} from '@keyday/shared'
import type { ClosingTransaction } from '../callable/closing-transaction'
import { defineClosingCallable } from '../callable/define-closing-callable'
import { logFailure } from '../log-failure'
import { toWellFormed } from '../well-formed'
import { listRecentMessages } from './assistant-context'
import { loadThreadReaders } from './unread-counts'
import { type RunOutcome, writeOutcome } from './write-outcome'

export interface ModelRun {
  settings: ModelSettings
  context: AssistantContext
  threadId: string
  run: AssistantRun
  text: string
}

interface ModelResult {
  reply: RunOutcome
  replacedDraft?: DraftMessage
}

function createErrorResult({ request }: AssistantRun, body: string): ModelResult {
  return { reply: { kind: 'error', body, links: [], request } }
}

export function createTimeoutResult(run: AssistantRun): ModelResult {
  return createErrorResult(run, ASSISTANT_TIMEOUT_MESSAGE)
}

/** Runs outside any transaction. A failure is returned as an error reply. */
export async function queryModel({
  settings,
  context,
  threadId,
  run,
  text,
}: ModelRun): Promise<ModelResult> {
  try {
    const signal = AbortSignal.timeout(Math.max(0, run.deadlineAt - Date.now()))
    const [model, messages] = await Promise.all([
      createLanguageModel(settings),
      listRecentMessages(context.closing.id, threadId),
    ])
    return toWellFormed(await askModel({ model, text, context, messages, signal }))
  } catch (error) {
    logFailure('queryModel', error)
    return createErrorResult(run, getErrorMessage(error))
  }
}

/** Detects a teammate's approval, edit or chase that was committed while the model was running. */
async function hasDraftConflict(
  transaction: ClosingTransaction,
  draft: DraftReply,
  replacedDraft?: DraftMessage,
): Promise<boolean> {
  const documents = await Promise.all(
    draft.draftDocumentIds.map((id) => transaction.findChild('documents', id)),
  )
  if (!replacedDraft)
    return !documents.every((document) => document && canChaseDocument(document, transaction.now))
  const current = await transaction.findChild('messages', replacedDraft.id)
  const isUnchanged =
    current?.kind === 'draft' &&
    current.draftStatus === 'pending' &&
    current.draftRevision === replacedDraft.draftRevision
  return !isUnchanged || documents.includes(null)
}

/** Stores `result`, unless the run already has an outcome. A result past the deadline is a timeout. */
export async function finishRun(
  transaction: ClosingTransaction,
  threadId: string,
  run: AssistantRun,
  result: ModelResult,
): Promise<void> {
  const [thread, readers] = await Promise.all([
    transaction.requireChild('threads', threadId),
    loadThreadReaders(transaction, threadId),
  ])
  // A retry reuses the run's ID, so `deadlineAt` distinguishes the attempts.
  if (thread.run?.id !== run.id || thread.run.deadlineAt !== run.deadlineAt) return

  const { reply, replacedDraft } =
    transaction.now > run.deadlineAt ? createTimeoutResult(run) : result
  let outcome = reply
  if (reply.kind === 'draft' && (await hasDraftConflict(transaction, reply, replacedDraft))) {
    outcome = createTextReply(
      'A teammate worked on this while I was writing, so I made no new draft.',
    )
  } else if (replacedDraft) {
    transaction.updateChild('messages', replacedDraft.id, { draftStatus: 'discarded' })
  }
  writeOutcome(transaction, { thread, readers, runId: run.id, outcome })
}

export const expireRun = defineClosingCallable(
  'expireRun',
  async ({ threadId, runId }, transaction) => {
    const { run } = await transaction.requireChild('threads', threadId)
    if (run?.id !== runId) return
    // The caller's clock can be ahead of the server's.
    if (transaction.now < run.deadlineAt) {
      throw new KeydayError('failed-precondition', 'The assistant is still working.')
    }
    await finishRun(transaction, threadId, run, createTimeoutResult(run))
  },
)
