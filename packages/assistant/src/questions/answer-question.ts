import type { AssistantContext, Reply } from '../context'
import { CAPABILITIES_REPLY } from './answers'
import { answerChaseRequest, answerUpdateRequest } from './draft-requests'
import { answerDueByQuestion, answerListQuestion } from './lists'
import {
  answerAddressQuestion,
  answerDateQuestion,
  answerItemQuestion,
  answerPartyQuestion,
  answerPriceQuestion,
} from './lookups'
import { normalizeQuestion } from './normalize-question'

/**
 * Returns `null` unless every word of the normalized `question` is in the handler's vocabulary or
 * names a record. One keyword is not enough: "the appraised price" is not the purchase price.
 */
type QuestionHandler = (question: string, context: AssistantContext) => Reply | null

const DRAFT_HANDLERS: QuestionHandler[] = [answerChaseRequest, answerUpdateRequest]
const LOOKUP_HANDLERS: QuestionHandler[] = [
  answerPriceQuestion,
  answerAddressQuestion,
  answerDueByQuestion,
  answerDateQuestion,
  answerListQuestion,
  answerPartyQuestion,
  answerItemQuestion,
]

const MAX_QUESTION_LENGTH = 400
// Statements, advice, personal reminders and changes to the record.
const UNSUPPORTED_PATTERN =
  /^(i(?! need)|we(?! need)|the .+ (is|are|was|has|received)|can (we|i)(?! (get|have|chase))|should|why|remind me to|move|change|set|mark|delete|remove|add|cancel|extend|reschedule|update .*(email|status$))\b/
// Commands that are supported only if they request a draft.
const COMMAND_PATTERN =
  /^(send|chase|ask|get(?! me)|order|book|schedule the|confirm|complete|close (it|this|the|out))\b/

/** Answers typed `text` from the record, without a language model. */
export function answerQuestion(text: string, context: AssistantContext): Reply {
  if (text.length > MAX_QUESTION_LENGTH) return CAPABILITIES_REPLY
  const question = normalizeQuestion(text)
  if (UNSUPPORTED_PATTERN.test(question)) return CAPABILITIES_REPLY
  const handlers = COMMAND_PATTERN.test(question)
    ? DRAFT_HANDLERS
    : [...DRAFT_HANDLERS, ...LOOKUP_HANDLERS]
  for (const handleQuestion of handlers) {
    const reply = handleQuestion(question, context)
    if (reply) return reply
  }
  return CAPABILITIES_REPLY
}
