import {
  type AssistantRequest,
  draftFieldsSchema,
  type DraftMessage,
  LIMITS,
  type Message,
} from '@keyday/shared'
import { composeReply } from '../compose-reply'
import { type AssistantContext, createTextReply, type DraftReply, type Reply } from '../context'
import type { LanguageModel } from './language-model'
import { buildAnswerPrompt, buildRewordPrompt } from './prompts'
import { parseToolCall } from './tools'
import { hasOnlySourceFacts } from './verify-wording'

export interface ModelQuestion {
  model: LanguageModel
  text: string
  context: AssistantContext
  /** The thread's recent messages, oldest first. */
  messages: Message[]
  signal: AbortSignal
}

export interface ModelAnswer {
  reply: Reply
  /** The pending draft that `reply` supersedes. */
  replacedDraft?: DraftMessage
}

const wordingSchema = draftFieldsSchema.omit({ partyIds: true })

/** Returns `null` if the model's wording is malformed or states a fact that `draft` does not. */
async function rewordDraft(
  draft: DraftReply,
  { model, text, context, signal }: ModelQuestion,
): Promise<DraftReply | null> {
  const completion = await model.completePrompt(buildRewordPrompt(text, draft), signal)
  const [firstLine = '', ...otherLines] = completion.text.split('\n')
  const wording = wordingSchema.safeParse({
    subject: firstLine.replace(/^(subject|asunto):/i, ''),
    body: otherLines.join('\n'),
  }).data
  if (
    !wording ||
    !hasOnlySourceFacts(completion.text, `${draft.draftSubject}\n${draft.body}`, context.today)
  ) {
    return null
  }
  return { ...draft, draftSubject: wording.subject, body: wording.body }
}

async function rewordPendingDraft(question: ModelQuestion): Promise<ModelAnswer> {
  const pendingDraft = question.messages
    .filter((message) => message.kind === 'draft')
    .findLast(({ draftStatus }) => draftStatus === 'pending')
  if (!pendingDraft)
    return { reply: createTextReply('No draft is waiting for approval in this thread.') }
  const reply = await rewordDraft(pendingDraft, question)
  if (reply) return { reply, replacedDraft: pendingDraft }
  return {
    reply: createTextReply(
      "I couldn't reword it without changing a fact, so I kept the draft as it is.",
    ),
  }
}

async function startDraft(
  request: AssistantRequest,
  shouldReword: boolean,
  question: ModelQuestion,
): Promise<ModelAnswer> {
  const reply = composeReply(request, question.context)
  if (reply.kind !== 'draft' || !shouldReword) return { reply }
  return { reply: (await rewordDraft(reply, question)) ?? reply }
}

export async function askModel(question: ModelQuestion): Promise<ModelAnswer> {
  const { model, text, context, messages, signal } = question
  const completion = await model.completePrompt(buildAnswerPrompt(text, context, messages), signal)
  if (!completion.toolCall)
    return { reply: createTextReply(completion.text.slice(0, LIMITS.messageLength)) }

  const toolCall = parseToolCall(completion.toolCall)
  switch (toolCall.name) {
    case 'report_whats_left':
      return { reply: composeReply({ type: 'whatsLeft' }, context) }
    case 'draft_client_update':
      return startDraft({ type: 'clientUpdate' }, toolCall.arguments.reword, question)
    case 'draft_chase':
      return startDraft(
        { type: 'chase', documentIds: [toolCall.arguments.documentId], partyId: null },
        toolCall.arguments.reword,
        question,
      )
    case 'reword_pending_draft':
      return rewordPendingDraft(question)
  }
}
