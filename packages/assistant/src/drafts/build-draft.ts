import {
  addressDraft,
  type AssistantRequest,
  type ClosingDocument,
  type DraftFactReference,
  formatList,
  getFirstName,
  KEY_DATES,
  type KeyDateName,
  LIMITS,
  type MessageLink,
  type Party,
  readFactValue,
  truncateLine,
} from '@keyday/shared'
import { type AssistantContext, createTextReply, type Reply } from '../context'

export interface DraftContent {
  request: AssistantRequest
  parties: Party[]
  subject: string
  paragraphs: (string | null)[]
  facts: DraftFactReference[]
}

const FULL_NAME_GREETING_PATTERN =
  /[&,]|^\w\.? |^\w+\. |\b(and|the|dr|mr|mrs|ms|llc|inc|co|company|trust|estate|title|escrow|bank|mortgage|lending|loans|realty|group|law|hoa|association|inspections?|team|union|financial|services|management|insurance|surveying|properties|homes|corp|llp|pllc)\b/i

/** Organizations, couples and names with an honorific or a leading initial are not shortened. */
function getGreetingName({ name }: Pick<Party, 'name'>): string {
  return FULL_NAME_GREETING_PATTERN.test(name) ? name : getFirstName(name)
}

/** Lowercases a sentence-case name, and leaves one that may hold a proper noun or an acronym. */
export function formatDocumentName({ name }: ClosingDocument): string {
  const isSentenceCase =
    /^(?!Texas|Florida)([A-Z][a-z][a-z-]+|(Buyer|Seller|Lender|Owner)['’]s)( [^A-Z]*)?$/.test(name)
  return (isSentenceCase ? name.toLowerCase() : name)
    .replace(/^the /i, '')
    .replace(/^Signed /, 'signed ')
}

export function formatBullets(heading: string, lines: string[]): string | null {
  return lines.length === 0 ? null : [heading, ...lines.map((line) => `• ${line}`)].join('\n')
}

export function createKeyDateFact(name: KeyDateName): DraftFactReference {
  return { kind: 'keyDate', targetId: name, label: KEY_DATES[name].label }
}

export function createRequestFacts({ id, name }: ClosingDocument): DraftFactReference[] {
  return [
    { kind: 'documentState', targetId: id, label: name },
    { kind: 'documentDueDate', targetId: id, label: name },
  ]
}

function createContactLink(party: Party, detail: string): MessageLink {
  return { kind: 'party', targetId: party.id, label: party.name, detail, isLate: false }
}

/** Returns a draft, or a prompt for contact details if no party in `content` can be reached. */
export function buildDraft(content: DraftContent, context: AssistantContext): Reply {
  const { parties, request } = content
  const addressing = addressDraft(parties, context.removedParties)
  if (addressing.draftRecipients.length === 0) {
    return createTextReply(
      `I need an email or phone number for ${formatList(parties.map(({ name }) => name))} before I can draft this.`,
      parties.map((party) => createContactLink(party, 'Add contact details')),
    )
  }

  const missingDetail = addressing.draftChannel === 'email' ? 'an email' : 'a phone number'
  const omittedParties = parties.filter(
    ({ id }) => !addressing.draftRecipients.some(({ partyId }) => partyId === id),
  )
  const paragraphs = [
    `Hi ${formatList(addressing.draftRecipients.map(getGreetingName))},`,
    ...content.paragraphs,
    `Thank you,\n${context.senderName}, ${context.workspaceName}`,
  ]
  const body = paragraphs.filter(Boolean).join('\n\n')
  if (body.length > LIMITS.messageLength) {
    return createTextReply(
      'That is too much for one draft. A message holds at most 8,000 characters.',
    )
  }
  const facts: DraftFactReference[] = [
    ...content.facts,
    { kind: 'address', targetId: context.closing.id, label: 'Address' },
    { kind: 'status', targetId: context.closing.id, label: 'Status' },
  ]
  return {
    kind: 'draft',
    request,
    ...addressing,
    draftSubject: truncateLine(content.subject, LIMITS.nameLength),
    body,
    links: omittedParties.map((party) =>
      createContactLink(party, `Not included. Add ${missingDetail}.`),
    ),
    draftDocumentIds: request.type === 'chase' ? request.documentIds : [],
    draftFacts: facts.map((fact) => ({ ...fact, value: readFactValue(fact, context) })),
  }
}
