import {
  canChaseDocument,
  capitalizeFirst,
  type ChaseRequest,
  type ClosingDocument,
  compareByDueDate,
  findOwingParties,
  formatCooldown,
  formatLongDate,
  formatPartyRole,
  getChaseCooldownMs,
  getStreet,
  KEY_DATES,
  type KeyDeadline,
  listUnmetDeadlines,
  type MessageLink,
} from '@keyday/shared'
import { type AssistantContext, createTextReply, getLocalDate, type Reply } from '../context'
import {
  buildDraft,
  createKeyDateFact,
  createRequestFacts,
  formatBullets,
  formatDocumentName,
} from './build-draft'

function describeChaseRefusal(document: ClosingDocument | undefined, now: number): string {
  if (!document) return 'That document is no longer on this closing.'
  if (document.status !== 'requested') return `“${document.name}” has already arrived.`
  if (document.pendingDraftId)
    return `A chase for “${document.name}” is already waiting for approval.`
  return `“${document.name}” was chased in the last 24 hours. You can chase it again in ${formatCooldown(getChaseCooldownMs(document, now))}.`
}

function describeUnknownRecipient(
  { name, requestedFromRole }: ClosingDocument,
  matchCount: number,
): string {
  if (matchCount > 1 || requestedFromRole === null) {
    return `Who should I ask for “${name}”? Open it and tap Chase to choose.`
  }
  return `This closing has no ${formatPartyRole(requestedFromRole)} yet. Open “${name}” and tap Chase to add one.`
}

function createDocumentLink({ id, name }: ClosingDocument): MessageLink {
  return { kind: 'document', targetId: id, label: name, detail: 'Open document', isLate: false }
}

/** Returns the document's anchor if that is still ahead, or else signing or funding. */
function findBlockedDeadline(
  { dueDate, anchorDate }: ClosingDocument,
  { closing, today }: AssistantContext,
): KeyDeadline | undefined {
  const deadlines = listUnmetDeadlines(closing).filter(
    ({ date }) => date >= today && date >= (dueDate ?? today),
  )
  return (
    deadlines.find(({ name }) => name === anchorDate) ??
    deadlines.find(({ name }) => name === 'signing' || name === 'funding')
  )
}

function formatRequestDate({ createdAt }: ClosingDocument, context: AssistantContext): string {
  const date = getLocalDate(createdAt, context)
  return date === context.today ? 'earlier today' : `on ${formatLongDate(date, context.today)}`
}

function describeReturn({ returnedReason }: ClosingDocument): string {
  if (!returnedReason) return ''
  const ending = /[.!?]$/.test(returnedReason) ? '' : '.'
  return ` We sent the last copy back: ${returnedReason}${ending}`
}

function describeSingleRequest(document: ClosingDocument, context: AssistantContext): string {
  const { dueDate } = document
  const { today, closing } = context
  const question = `Could you send the ${formatDocumentName(document)} for ${getStreet(closing.address)}`
  let request = `${question} as soon as you can?`
  if (dueDate !== null) {
    const date = formatLongDate(dueDate, today)
    request = dueDate < today ? `${request} It was due ${date}.` : `${question} by ${date}?`
  }
  return `${request} We first asked ${formatRequestDate(document, context)}.${describeReturn(document)}`
}

function describeListedRequest(document: ClosingDocument, context: AssistantContext): string {
  const { name, dueDate } = document
  const { today } = context
  const timing =
    dueDate && `${dueDate < today ? 'was due' : 'needed by'} ${formatLongDate(dueDate, today)}; `
  return `${name}: ${timing ?? ''}first asked ${formatRequestDate(document, context)}.${describeReturn(document)}`
}

/** Returns a draft, or a text reply that explains why the documents cannot be chased. */
export function draftChase(request: ChaseRequest, context: AssistantContext): Reply {
  const requested = [...new Set(request.documentIds)].flatMap(
    (id) => context.documents.find((document) => document.id === id) ?? [],
  )
  const documents = requested.filter((document) => canChaseDocument(document, context.now))
  const [firstDocument] = documents
  if (!firstDocument) {
    return createTextReply(
      describeChaseRefusal(requested[0], context.now),
      requested.map(createDocumentLink),
    )
  }

  const candidates = request.partyId
    ? context.parties.filter(({ id }) => id === request.partyId)
    : findOwingParties(firstDocument, context.parties)
  const [party] = candidates
  if (!party && request.partyId) {
    return createTextReply('That party is no longer on this closing.', [
      createDocumentLink(firstDocument),
    ])
  }
  if (!party || candidates.length > 1) {
    return createTextReply(describeUnknownRecipient(firstDocument, candidates.length), [
      createDocumentLink(firstDocument),
    ])
  }

  const street = getStreet(context.closing.address)
  const byUrgency = documents.toSorted(compareByDueDate)
  const deadline = findBlockedDeadline(byUrgency[0] ?? firstDocument, context)
  const isSingle = documents.length === 1
  return buildDraft(
    {
      request: { type: 'chase', documentIds: documents.map(({ id }) => id), partyId: party.id },
      parties: [party],
      subject: `${street}: ${formatDocumentName(firstDocument)}${isSingle ? '' : ` and ${documents.length - 1} more`}`,
      paragraphs: [
        isSingle
          ? describeSingleRequest(firstDocument, context)
          : formatBullets(
              `Could you send these for ${street}?`,
              byUrgency.map((document) => describeListedRequest(document, context)),
            ),
        deadline
          ? `${capitalizeFirst(KEY_DATES[deadline.name].noun)} is ${formatLongDate(deadline.date, context.today)}, and we need ${isSingle ? 'this' : 'these'} to stay on schedule.`
          : null,
      ],
      facts: [
        ...documents.flatMap(createRequestFacts),
        ...(deadline ? [createKeyDateFact(deadline.name)] : []),
      ],
    },
    context,
  )
}
