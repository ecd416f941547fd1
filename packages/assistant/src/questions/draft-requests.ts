import { type ClosingDocument, findOwingParties, listDocumentsOwedBy } from '@keyday/shared'
import { type AssistantContext, createTextReply, type Reply } from '../context'
import { draftChase } from '../drafts/chase'
import { draftClientUpdate } from '../drafts/client-update'
import { createItemLinks, listOpenItems } from '../reports/open-items'
import { defineVocabulary, extractKeywords, listLabelStems } from './keywords'
import { findDocuments, findParties } from './mentions'

const DRAFT_WORDS =
  'draft write prepare compose create put together send email text message note up out'
const CHASE_VOCABULARY = defineVocabulary(`${DRAFT_WORDS} chase ask request regarding re documents
  outstanding missing everything owe he she they him her them his their`)
const UPDATE_VOCABULARY =
  defineVocabulary(`${DRAFT_WORDS} update recap summary brief status progress
  latest weekly where how thing stand going`)
const INFORMATION_QUESTION_PATTERN =
  /^(did|do|does|have|has|was|were|whens?|whats?|whos?|which|where|how|any|is|are|status)\b/

function askWhichDocument(documents: ClosingDocument[], context: AssistantContext): Reply {
  const documentIds = documents.map(({ id }) => id)
  const items = listOpenItems(context).filter(
    ({ kind, id }) => kind === 'document' && documentIds.includes(id),
  )
  if (items.length === 0)
    return createTextReply('There is no outstanding document like that to chase.')
  return createTextReply('Which document should I chase?', createItemLinks(items, context.today))
}

function listLastReplyDocumentIds({ lastReply }: AssistantContext): string[] {
  if (!lastReply) return []
  if (lastReply.kind === 'draft') return lastReply.draftDocumentIds
  return lastReply.links.flatMap(({ kind, targetId }) =>
    kind === 'document' && targetId ? targetId : [],
  )
}

function chaseUnnamedDocument(question: string, context: AssistantContext): Reply {
  const documentIds = listLastReplyDocumentIds(context)
  const refersToLastReply =
    /\b(it|that|this|him|her|them)\b/.test(question) && !/\b(all|everything)\b/.test(question)
  return refersToLastReply && documentIds.length === 1
    ? draftChase({ type: 'chase', documentIds, partyId: null }, context)
    : askWhichDocument(context.documents, context)
}

function chaseDocument(
  question: string,
  keywords: string[],
  document: ClosingDocument,
  context: AssistantContext,
): Reply | null {
  const draftChaseTo = (partyId: string | null): Reply =>
    draftChase({ type: 'chase', documentIds: [document.id], partyId }, context)
  const nameStems = listLabelStems(document.name)
  const mentions = findParties(
    keywords.filter((keyword) => !nameStems.includes(keyword)),
    context,
  )
  if (!mentions) return draftChaseTo(null)

  const owingParties = findOwingParties(document, context.parties).filter((party) =>
    mentions.parties.includes(party),
  )
  // A party who does not owe the document is addressed only if the user asks them for it.
  const asksOtherParty = owingParties.length === 0 && /\b(for|from|to send)\b/.test(question)
  const [party, ...otherParties] = asksOtherParty ? mentions.parties : owingParties
  if (party && otherParties.length === 0) return draftChaseTo(party.id)
  return mentions.roles.some((role) => role === document.requestedFromRole)
    ? draftChaseTo(null)
    : null
}

function chaseParty(keywords: string[], context: AssistantContext): Reply | null {
  const mentions = findParties(keywords, context)
  if (!mentions) return null
  const [party, ...otherParties] = mentions.parties
  if (!party) {
    return askWhichDocument(
      context.documents.filter(({ requestedFromRole }) =>
        mentions.roles.some((role) => role === requestedFromRole),
      ),
      context,
    )
  }
  const documents = mentions.parties.flatMap(({ id }) =>
    listDocumentsOwedBy(id, context.documents, context.parties),
  )
  if (otherParties.length > 0) return askWhichDocument(documents, context)
  if (documents.length === 0) return createTextReply(`${party.name} owes no documents.`)
  return draftChase(
    { type: 'chase', documentIds: documents.map(({ id }) => id), partyId: party.id },
    context,
  )
}

export function answerChaseRequest(question: string, context: AssistantContext): Reply | null {
  const isChaseRequest =
    /\bchase\b|^request\b|^(ask|email|text) .+ (for|to send)\b|^ask .+ about\b/.test(question)
  if (!isChaseRequest || INFORMATION_QUESTION_PATTERN.test(question)) return null
  const keywords = extractKeywords(question, CHASE_VOCABULARY)
  if (keywords.length === 0) return chaseUnnamedDocument(question, context)

  const matches = findDocuments(question, keywords, context)
  const outstandingMatches = matches.filter(({ status }) => status === 'requested')
  const [document, ...otherDocuments] = outstandingMatches.length > 0 ? outstandingMatches : matches
  if (!document) return chaseParty(keywords, context)
  return otherDocuments.length > 0
    ? askWhichDocument(matches, context)
    : chaseDocument(question, keywords, document, context)
}

export function answerUpdateRequest(question: string, context: AssistantContext): Reply | null {
  if (INFORMATION_QUESTION_PATTERN.test(question)) return null
  const namesUpdate =
    /\b(update|recap|summary|brief|progress|where (things|we) (stand|are))\b/.test(question)
  const startsWithDraftVerb =
    /^(draft|write|prepare|compose|create|put together|send|email|message)\b/.test(question)
  if (!namesUpdate && !startsWithDraftVerb) return null

  const keywords = extractKeywords(question, UPDATE_VOCABULARY)
  if (keywords.length === 0)
    return namesUpdate && startsWithDraftVerb ? draftClientUpdate(context) : null
  if (keywords.every((keyword) => keyword === 'client')) return draftClientUpdate(context)

  const mentions = findParties(keywords, context)
  if (!mentions) return null
  const { side } = context.closing
  const roles = [...mentions.roles, ...mentions.parties.map(({ role }) => role)]
  const clientRoles: string[] = side === null ? ['buyer', 'seller'] : [side]
  if (roles.every((role) => clientRoles.includes(role))) return draftClientUpdate(context)
  return namesUpdate
    ? createTextReply(`I only write updates to your own client${side ? `, the ${side}` : ''}.`)
    : null
}
