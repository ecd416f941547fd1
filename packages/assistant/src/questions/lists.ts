import {
  findOwingParties,
  formatCount,
  formatDate,
  formatList,
  formatPartyRole,
  getKeyDate,
  isOverdue,
  KEY_DATE_NAMES,
  KEY_DATES,
  type ClosingDocument,
} from '@keyday/shared'
import { type AssistantContext, createTextReply, type Reply } from '../context'
import { createItemLinks, listOpenItems, type OpenItem } from '../reports/open-items'
import { reportWhatsLeft } from '../reports/whats-left'
import { answerKeyDates, answerParties } from './answers'
import { DATE_RANGE_PATTERN, type DateRange, isInRange, resolveDateRange } from './date-range'
import { answerDocumentList } from './item-answers'
import { defineVocabulary, extractKeywords, matchLabels } from './keywords'
import { findKeyDates, findParties, type PartyMentions } from './mentions'

const LIST_VOCABULARY =
  defineVocabulary(`anything everything something else item thing task documents
  deadline date key important timeline list due left remain remaining outstanding open missing pending
  waiting need needed owe owed status summary next happening look like agenda calendar schedule
  scheduled assigned mine plate received got how many attention urgent`)
const OPEN_ITEMS_PATTERN =
  /\b(left|remain\w*|outstanding|open|missing|pending|waiting|need\w*|owe[sd]?|due|status|summary|next|urgent)\b/
const ALL_PARTIES_PATTERN =
  /^((whos?|what|show|list)( is| are| me| all| the)* )?(parties|contacts|involved)$/
const REVIEW_PATTERN =
  /^(whats?|which|any|anything)( documents)?( is| are)? (needs?|to|waiting (for|on)) (review|approval|approve)$/
const DUE_BY_PATTERN =
  /^(?:whats?|anything)(?: is| do we)?(?: still)? (?:due|left|outstanding|open|needed|need)(?: to do)? (?:by|before|for|on|until) (.+)$/
// Completed work is not listed, and "next Friday" is ambiguous.
const UNSUPPORTED_PERIOD_PATTERN = /^what (did|was|were|got)\b(?!.*\b(late|due)\b)|\bnext \w+day\b/

interface ItemFilter {
  noun: string
  /** Follows the noun, as in "2 documents from Dana". */
  qualifier: string
  matchesItem: (item: OpenItem) => boolean
}

const ALL_ITEMS_FILTER: ItemFilter = { noun: 'item', qualifier: '', matchesItem: () => true }

function listDocumentsFrom(
  { roles, parties }: PartyMentions,
  context: AssistantContext,
): ClosingDocument[] {
  return context.documents.filter(
    (document) =>
      roles.some((role) => role === document.requestedFromRole) ||
      findOwingParties(document, context.parties).some((party) => parties.includes(party)),
  )
}

function createAssigneeFilter(name: string): ItemFilter {
  return {
    noun: 'task',
    qualifier: ` for ${name}`,
    matchesItem: ({ kind, responsibleName }) => kind === 'task' && responsibleName === name,
  }
}

function findKindFilter(question: string, context: AssistantContext): ItemFilter {
  if (/\b(my( \w+)? (tasks?|plate)|mine|assigned to me)\b/.test(question))
    return createAssigneeFilter(context.senderName)
  const filters: ItemFilter[] = [
    { noun: 'task', qualifier: '', matchesItem: ({ kind }) => kind === 'task' },
    { noun: 'document', qualifier: '', matchesItem: ({ kind }) => kind === 'document' },
    { noun: 'deadline', qualifier: '', matchesItem: ({ isContractual }) => isContractual },
  ]
  const [filter, ...otherFilters] = filters.filter(({ noun }) => question.includes(noun))
  return filter && otherFilters.length === 0 ? filter : ALL_ITEMS_FILTER
}

function findPersonFilter(
  question: string,
  keywords: string[],
  context: AssistantContext,
): ItemFilter | null {
  if (/\b(tasks?|assigned|plate)\b/.test(question)) {
    const [name, ...otherNames] = matchLabels(
      question,
      keywords,
      Object.values(context.userNamesById),
      String,
    )
    return name && otherNames.length === 0 ? createAssigneeFilter(name) : null
  }
  // The record has what a party owes the team, not what the team owes a party.
  const asksWhatIsOwed =
    /\b(from(?! us| me)|(?<!\b(we|i)( still)? )owes?|(we|i)( still)? waiting (on|for))\b/.test(
      question,
    )
  const mentions = findParties(keywords, context)
  if (!mentions || !asksWhatIsOwed) return null
  const documentIds = listDocumentsFrom(mentions, context).map(({ id }) => id)
  const names =
    formatList(mentions.parties.map(({ name }) => name)) ||
    `the ${formatList(mentions.roles.map(formatPartyRole))}`
  return {
    noun: 'document',
    qualifier: ` from ${names}`,
    matchesItem: ({ kind, id }) => kind === 'document' && documentIds.includes(id),
  }
}

function answerOpenItems(
  filter: ItemFilter,
  ranges: DateRange[],
  context: AssistantContext,
): Reply {
  const { today } = context
  const candidates = listOpenItems(context).filter(filter.matchesItem)
  const items = candidates.filter(
    ({ dueDate }) => ranges.length === 0 || ranges.some((range) => isInRange(dueDate, range)),
  )

  let subject = `${formatCount(items.length, filter.noun)}${filter.qualifier} ${items.length === 1 ? 'is' : 'are'}`
  if (items.length === 0)
    subject =
      filter === ALL_ITEMS_FILTER ? 'Nothing is' : `No ${filter.noun}s${filter.qualifier} are`
  const condition = ranges.map((range) => range.condition).join(' or ') || 'outstanding'
  const lateCount = candidates.filter(
    (item) => isOverdue(item.dueDate, today) && !items.includes(item),
  ).length
  const lateNote =
    lateCount > 0 ? ` ${formatCount(lateCount, 'earlier item is', 'earlier items are')} late.` : ''
  return createTextReply(`${subject} ${condition}.${lateNote}`, createItemLinks(items, today))
}

/** Answers a request for dates or documents that is not limited to open ones. */
function answerInventory(
  question: string,
  keywords: string[],
  context: AssistantContext,
): Reply | null {
  if (/\b(dates|timeline|schedule)\b/.test(question) && keywords.length === 0)
    return answerKeyDates([...KEY_DATE_NAMES], context)
  if (!/\b(documents|received)\b/.test(question)) return null
  if (keywords.length > 0) {
    const mentions = findParties(keywords, context)
    // "Did the lender get the documents?" asks about something that is not recorded.
    const isPartyTheSource = /\b(from|we)\b/.test(question)
    return mentions && isPartyTheSource
      ? answerDocumentList(listDocumentsFrom(mentions, context), context)
      : null
  }
  const isReceivedOnly = /\b(have|got|received|in)\b/.test(question) && !/\ball\b/.test(question)
  return answerDocumentList(
    context.documents.filter(({ status }) => !isReceivedOnly || status !== 'requested'),
    context,
  )
}

export function answerListQuestion(question: string, context: AssistantContext): Reply | null {
  if (ALL_PARTIES_PATTERN.test(question)) return answerParties(context.parties)
  if (REVIEW_PATTERN.test(question)) {
    return answerDocumentList(
      context.documents.filter(({ status }) => status === 'received'),
      context,
    )
  }
  const rangePhrases = [...new Set(question.match(DATE_RANGE_PATTERN))]
  const keywords = extractKeywords(question.replace(DATE_RANGE_PATTERN, ''), LIST_VOCABULARY)
  const asksForOpenItems =
    rangePhrases.length > 0 ||
    OPEN_ITEMS_PATTERN.test(question) ||
    /\b(tasks?|deadlines?|assigned|plate)\b/.test(question)
  if (!asksForOpenItems) return answerInventory(question, keywords, context)
  if (UNSUPPORTED_PERIOD_PATTERN.test(question) || /\breceived\b/.test(question)) return null

  const filter =
    keywords.length > 0
      ? findPersonFilter(question, keywords, context)
      : findKindFilter(question, context)
  if (!filter) return null
  const asksForReport = filter === ALL_ITEMS_FILTER || question.includes('next deadline')
  const ranges = rangePhrases.map((phrase) => resolveDateRange(phrase, context.today))
  return asksForReport && ranges.length === 0
    ? reportWhatsLeft(context)
    : answerOpenItems(filter, ranges, context)
}

/** Answers questions such as "What's due before the appraisal?" */
export function answerDueByQuestion(question: string, context: AssistantContext): Reply | null {
  const subject = DUE_BY_PATTERN.exec(question)?.[1] ?? ''
  const name = findKeyDates(extractKeywords(subject, LIST_VOCABULARY)).at(-1)
  if (!name) return null
  const date = getKeyDate(context.closing, name)
  if (date === null) return answerKeyDates([name], context)
  const condition = `due by ${KEY_DATES[name].noun} (${formatDate(date, context.today)})`
  return answerOpenItems(ALL_ITEMS_FILTER, [{ from: null, to: date, condition }], context)
}
