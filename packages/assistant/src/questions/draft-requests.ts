import { listClients, listDocumentsOwedBy } from '@keyday/shared'
import { type AssistantContext, createTextReply, type Reply } from '../context'
import { draftChase } from '../drafts/chase'
import { draftClientUpdate } from '../drafts/client-update'
import { createItemLinks, listOpenItems } from '../reports/open-items'
import { listMentionedParties, matchLabels } from './mentions'

const CHASE_PATTERN =
  /\b(chase|remind|reminder|nudge|ping|prod|push|bug|follow ?up|check (in )?with|reach out|ask .+ (for|about|to send))\b/
const UPDATE_PATTERN =
  /\b(update|recap|summary|brief|let .+ know|fill .+ in|catch .+ up|keep .+ posted|(email|write|message|tell) .*(where|status|progress|latest))\b/
const PLAIN_MESSAGE_PATTERN = /\b(email|write|message)( to)?( (the|my|our))? \w+$/
const UNADDRESSED_UPDATE_PATTERN = /\b(draft|write|prepare|compose|send)( \w+){0,3} update$/
const INFORMATION_QUESTION_PATTERN =
  /^(did|have|has|was|were|when|whens|what|whats|who|whos|any|is)\b/

function askWhichDocument(documentIds: string[], context: AssistantContext): Reply {
  const items = listOpenItems(context).filter(
    ({ kind, id }) => kind === 'document' && documentIds.includes(id),
  )
  if (items.length === 0)
    return createTextReply('There is no outstanding document like that to chase.')
  return createTextReply('Which document should I chase?', createItemLinks(items, context.today))
}

export function answerChaseRequest(question: string, context: AssistantContext): Reply | null {
  if (!CHASE_PATTERN.test(question) || INFORMATION_QUESTION_PATTERN.test(question)) return null
  const { documents, parties, closing } = context
  const outstanding = documents.filter(({ status }) => status === 'requested')
  const mentioned = matchLabels(question, documents, ({ name }) => name).items
  const mentionedOutstanding = mentioned.filter((document) => outstanding.includes(document))
  const matchIds = (mentionedOutstanding.length > 0 ? mentionedOutstanding : mentioned).map(
    ({ id }) => id,
  )
  if (matchIds.length === 1)
    return draftChase({ type: 'chase', documentIds: matchIds, partyId: null }, context)
  if (matchIds.length > 1) return askWhichDocument(matchIds, context)

  const [party, ...otherParties] = listMentionedParties(question, parties, closing.side)
  if (!party || otherParties.length > 0)
    return askWhichDocument(
      outstanding.map(({ id }) => id),
      context,
    )
  const documentIds = listDocumentsOwedBy(party.id, documents, parties).map(({ id }) => id)
  if (documentIds.length === 0) return createTextReply(`${party.name} owes no documents.`)
  return draftChase({ type: 'chase', documentIds, partyId: party.id }, context)
}

export function answerUpdateRequest(question: string, context: AssistantContext): Reply | null {
  if (INFORMATION_QUESTION_PATTERN.test(question)) return null
  const clients = listClients(context)
  const mentionsClient =
    /\b(client|customer)s?\b/.test(question) ||
    listMentionedParties(question, context.parties, context.closing.side).some((party) =>
      clients.includes(party),
    )
  const isUpdateRequest = mentionsClient
    ? UPDATE_PATTERN.test(question) || PLAIN_MESSAGE_PATTERN.test(question)
    : UNADDRESSED_UPDATE_PATTERN.test(question)
  return isUpdateRequest ? draftClientUpdate(context) : null
}
