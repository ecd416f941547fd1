import {
  addCalendarDays,
  formatList,
  formatPartyRole,
  formatPrice,
  getWindowEnd,
  isOverdue,
} from '@keyday/shared'
import { type AssistantContext, createTextReply, type Reply } from '../context'
import { createItemLinks, listOpenItems } from '../reports/open-items'
import { reportWhatsLeft } from '../reports/whats-left'
import {
  answerDocuments,
  answerItemList,
  answerKeyDates,
  answerParties,
  CAPABILITIES_REPLY,
} from './answers'
import { answerChaseRequest, answerUpdateRequest } from './draft-requests'
import {
  listMentionedKeyDates,
  listMentionedParties,
  listMentionedRoles,
  matchLabels,
  normalizeQuestion,
} from './mentions'

/** Returns `null` if the normalized `question` is not of the handler's kind. */
type QuestionHandler = (question: string, context: AssistantContext) => Reply | null

// Advice, negations and commands to change the record.
const UNSUPPORTED_PATTERN =
  /^(please |(can|could|would) (you|we|i) )*(move|change|set|mark|delete|remove|add|cancel|extend|reschedule|waive|push .+ (to|back|out)|dont|do not|never|stop|should|why|what (if|happens))\b/
const SHORT_QUESTION_WORDS = 2

function isShortQuestion(question: string): boolean {
  return question.split(' ').length <= SHORT_QUESTION_WORDS
}

function answerLateQuestion(question: string, context: AssistantContext): Reply | null {
  if (!/\b(late|over ?due|behind|past due|missed|slipp\w+)\b/.test(question)) return null
  const items = listOpenItems(context).filter(({ dueDate }) => isOverdue(dueDate, context.today))
  return answerItemList(items, 'late', context)
}

function answerDueSoonQuestion(question: string, context: AssistantContext): Reply | null {
  const { today } = context
  const tomorrow = addCalendarDays(today, 1)
  const range = [
    { pattern: /\btoday\b/, from: today, to: today, condition: 'due today' },
    { pattern: /\btomorrow\b/, from: tomorrow, to: tomorrow, condition: 'due tomorrow' },
    {
      pattern: /\bnext week\b/,
      from: today,
      to: addCalendarDays(today, 14),
      condition: 'due in the next 14 days',
    },
    {
      pattern: /\b(weeks?|coming up|upcoming|soon|next (7|seven|few) days)\b/,
      from: today,
      to: getWindowEnd(today),
      condition: 'due in the next 7 days',
    },
  ].find(({ pattern }) => pattern.test(question))
  const asksAboutWork =
    /\b(due|deadlines?|tasks?|do|done|anything|happening|coming|upcoming|ahead|agenda|schedule|on|for|need|needs|look)\b/.test(
      question,
    )
  if (!range || !(asksAboutWork || isShortQuestion(question))) return null
  const items = listOpenItems(context).filter(
    ({ dueDate }) => dueDate !== null && dueDate >= range.from && dueDate <= range.to,
  )
  return answerItemList(items, range.condition, context)
}

/** Answers with the due date and assignee of the open items that `question` names. */
function answerItemQuestion(
  question: string,
  context: AssistantContext,
  minSharedCount: number,
): Reply | null {
  const candidates = listOpenItems(context).filter(({ kind }) => kind !== 'keyDate')
  const { items, sharedCount } = matchLabels(question, candidates, ({ label }) => label)
  if (sharedCount < minSharedCount) return null
  const links = createItemLinks(items, context.today)
  return createTextReply(links.map(({ label, detail }) => `${label}: ${detail}`).join('\n'), links)
}

function answerDateQuestion(question: string, context: AssistantContext): Reply | null {
  const names = listMentionedKeyDates(question)
  const asksWhen =
    /\b(whens?|dates?|day|days|how long|deadline|due|scheduled|ends?|expires?)\b/.test(question)
  if (names.length === 0) return asksWhen ? answerItemQuestion(question, context, 1) : null
  if (!asksWhen && !isShortQuestion(question)) return null
  // "When is the appraisal report due?" names a document, not the appraisal date.
  return answerItemQuestion(question, context, 2) ?? answerKeyDates(names, context)
}

function answerPartyQuestion(question: string, context: AssistantContext): Reply | null {
  if (/\bwho(s| is)? (has|owes|owns|assigned|responsible|sending)\b/.test(question)) {
    return answerItemQuestion(question, context, 1)
  }
  if (!/\b(whos?|which|contact|phone|number|email|reach|call|name)\b/.test(question)) return null
  const { side } = context.closing
  const parties = listMentionedParties(question, context.parties, side)
  if (parties.length > 0) return answerParties(parties)
  const roles = listMentionedRoles(question, side)
  return roles.length > 0
    ? createTextReply(`This closing has no ${formatList(roles.map(formatPartyRole))} yet.`)
    : null
}

function answerDocumentQuestion(question: string, context: AssistantContext): Reply | null {
  if (/\b(documents|docs|paperwork)\b/.test(question)) {
    return answerItemList(
      listOpenItems(context).filter(({ kind }) => kind === 'document'),
      'outstanding',
      context,
    )
  }
  const asksForStatus =
    /\b(have|has|get|got|gotten|receiv\w+|arriv\w+|in|back|yet|status|wheres?|upload\w*|sen[dt]|approved|waiting|missing|need|update|news|word|chased?|on file)\b/.test(
      question,
    )
  if (!asksForStatus && !isShortQuestion(question)) return null
  const { items } = matchLabels(question, context.documents, ({ name }) => name)
  if (items.length > 0) return answerDocuments(items, context)
  return /^(do we have|did we (get|receive)|have we (got|received)) (the|an?) /.test(question)
    ? createTextReply('This closing has no document by that name.')
    : null
}

function answerPriceQuestion(question: string, { closing }: AssistantContext): Reply | null {
  if (!/\bprice\b/.test(question)) return null
  const price = formatPrice(closing.purchasePriceCents)
  return createTextReply(
    price ? `The purchase price is ${price}.` : 'No purchase price is entered yet.',
  )
}

function answerStatusQuestion(question: string, context: AssistantContext): Reply | null {
  const asksForStatus =
    /\b(left|remain\w*|outstanding|to ?dos?|tasks|status|open|next|stand|missing|pending|waiting|where are we|still need\w*)\b/.test(
      question,
    )
  return asksForStatus ? reportWhatsLeft(context) : null
}

// Ordered from the most specific to the least.
const HANDLERS: QuestionHandler[] = [
  answerChaseRequest,
  answerUpdateRequest,
  answerLateQuestion,
  answerDueSoonQuestion,
  answerDateQuestion,
  answerPartyQuestion,
  answerDocumentQuestion,
  answerPriceQuestion,
  answerStatusQuestion,
]

/** Answers typed `text` from the record, without a language model. */
export function answerQuestion(text: string, context: AssistantContext): Reply {
  const question = normalizeQuestion(text).replace(
    /^(please |(can|could) you )*(remind|tell) me /,
    '',
  )
  if (UNSUPPORTED_PATTERN.test(question)) return CAPABILITIES_REPLY
  for (const handleQuestion of HANDLERS) {
    const reply = handleQuestion(question, context)
    if (reply) return reply
  }
  return CAPABILITIES_REPLY
}
