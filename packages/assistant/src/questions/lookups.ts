import { formatList, formatPartyRole, formatPrice } from '@keyday/shared'
import { type AssistantContext, createTextReply, type Reply } from '../context'
import { answerKeyDates, answerParties } from './answers'
import { answerItems } from './item-answers'
import { defineVocabulary, extractKeywords, matchLabels } from './keywords'
import { findDocuments, findKeyDates, findParties } from './mentions'

const TIMING_WORDS = `when date day deadline due how long many until till left last end ending expire
  expired expiration over up out run scheduled set supposed going happen happened happening today
  tomorrow next week status done met passed complete completed finished already`
const DATE_VOCABULARY = defineVocabulary(TIMING_WORDS)
const ITEM_VOCABULARY = defineVocabulary(`${TIMING_WORDS} get got received back here uploaded send
  sent sending approved waiting missing outstanding need needed late chase chased where who owe
  assigned responsible handling doing anyone someone copy`)
const PARTY_VOCABULARY = defineVocabulary(`who whose how contact info information details phone cell
  number email address reach call name get hold touch use using handling handles doing working need`)
const PRICE_VOCABULARY = defineVocabulary(
  'how much purchase sale contract price house home property',
)
const ADDRESS_VOCABULARY = defineVocabulary('address property full')

const RECEIPT_PATTERN =
  /\b((we|i) have (the|an?)|get|got|received|back|uploaded|sen[dt]|sending|owes?|chased?|missing|waiting)\b|\bin( yet)?$/
// A party has no postal address or reference number, and an attorney has no side.
const UNRECORDED_PARTY_DETAIL_PATTERN =
  /(?<!email )\baddress|\btitle number|\b(buyer|seller|client)s? attorney/
// A document's status says whether the team has it, not whether it reached anyone else.
const DELIVERY_PATTERN =
  /\b(we|i) sen[dt]\b|\bsen[dt]\b.* to (?!us|me)|^(did|does|do|has|have) (?!we |i |you ).+ (?<!been )(get|got|have|received) (the|an?)\b/
const TIMING_PATTERN = /\b(whens?|dates?|days?|deadline|how long)\b/

export function answerDateQuestion(question: string, context: AssistantContext): Reply | null {
  const keywords = extractKeywords(question, DATE_VOCABULARY)
  const names = findKeyDates(keywords)
  if (names.length === 0) return null
  // "Is the appraisal in?" asks about the report, not the appraisal date.
  if (RECEIPT_PATTERN.test(question) && !TIMING_PATTERN.test(question)) return null
  // "When does the contract expire?" does not ask for the effective date.
  if (
    names.includes('effective') &&
    !/\b(effective|under contract|executed|contract date)\b/.test(question)
  )
    return null
  return answerKeyDates(names, context)
}

export function answerPartyQuestion(question: string, context: AssistantContext): Reply | null {
  const isAboutActivity =
    /^(did|has|have|was|were|will|is|are|what (does|did|is .+ (doing|working)))\b/.test(question)
  const keywords = extractKeywords(question, PARTY_VOCABULARY)
  const asksForParty =
    /\b(whos?|whose|which|contacts?|info|details|phones?|cell|numbers?|emails?|reach|call|names?|hold|touch|using|have an?)\b/.test(
      question,
    ) || keywords.length === question.split(' ').length
  if (!asksForParty || isAboutActivity || UNRECORDED_PARTY_DETAIL_PATTERN.test(question))
    return null

  const mentions = findParties(keywords, context)
  if (!mentions) return null
  return mentions.parties.length > 0
    ? answerParties(mentions.parties)
    : createTextReply(`This closing has no ${formatList(mentions.roles.map(formatPartyRole))} yet.`)
}

/** Answers with the state of the documents and tasks that `question` names. */
export function answerItemQuestion(question: string, context: AssistantContext): Reply | null {
  const keywords = extractKeywords(question, ITEM_VOCABULARY)
  if (findParties(keywords, context)) return null
  const asksAboutReceipt = RECEIPT_PATTERN.test(question)
  // The record has no location or attendees for an event.
  if (findKeyDates(keywords).length > 0 && !asksAboutReceipt) return null

  const documents = DELIVERY_PATTERN.test(question)
    ? []
    : findDocuments(question, keywords, context)
  const tasks =
    asksAboutReceipt && documents.length > 0
      ? []
      : matchLabels(question, keywords, context.tasks, ({ title }) => title)
  if (documents.length + tasks.length > 0)
    return answerItems(question, { documents, tasks }, context)
  return /^(do we have|did we (get|received)|have we (got|received)) the( \w+){1,3}$/.test(question)
    ? createTextReply("I can't find a document by that name on this closing.")
    : null
}

export function answerPriceQuestion(question: string, { closing }: AssistantContext): Reply | null {
  const asksForPrice = /\bprice\b|^how much is the (house|home|property)$/.test(question)
  if (!asksForPrice || extractKeywords(question, PRICE_VOCABULARY).length > 0) return null
  const price = formatPrice(closing.purchasePriceCents)
  return createTextReply(
    price ? `The purchase price is ${price}.` : 'No purchase price is entered yet.',
  )
}

export function answerAddressQuestion(
  question: string,
  { closing }: AssistantContext,
): Reply | null {
  if (!/\baddress\b/.test(question) || extractKeywords(question, ADDRESS_VOCABULARY).length > 0)
    return null
  return createTextReply(`The property is at ${closing.address}.`)
}
