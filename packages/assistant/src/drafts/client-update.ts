import {
  type CalendarDate,
  type ClosingDocument,
  compareByDueDate,
  compareDates,
  type DraftFactReference,
  formatList,
  formatLongDate,
  getStreet,
  getWindowEnd,
  KEY_DATES,
  type KeyDateName,
  listClients,
  listKeyDeadlines,
  listUnmetDeadlines,
} from '@keyday/shared'
import { type AssistantContext, createTextReply, type Reply } from '../context'
import {
  buildDraft,
  createKeyDateFact,
  createRequestFacts,
  formatBullets,
  formatDocumentName,
} from './build-draft'

/** One line of the update, with the facts that it states. */
interface Statement {
  text: string
  facts: DraftFactReference[]
}

const MET_DATE_SENTENCES: Record<KeyDateName, string> = {
  effective: 'The contract is signed.',
  option: 'The option period has ended.',
  appraisal: 'The appraisal is done.',
  financing: 'The financing deadline has been met.',
  walkthrough: 'The walkthrough is done.',
  signing: 'The closing papers are signed.',
  funding: 'The sale has funded.',
}
const MAX_RECEIVED_DOCUMENTS = 4

function isFunded({ closing }: AssistantContext): boolean {
  return closing.status === 'closed' || closing.metDates.includes('funding')
}

function writeOpening(context: AssistantContext): string {
  const { closing, today } = context
  const deal = `${closing.side === 'seller' ? 'sale' : 'purchase'} of ${getStreet(closing.address)}`
  const closingDay = closing.signingDate ?? closing.fundingDate
  if (closing.status === 'cancelled') {
    return `The contract for your ${deal} has been cancelled. I will be in touch about what happens next.`
  }
  if (isFunded(context)) {
    return `Congratulations! Your ${deal} has funded. It has been a pleasure working with you. Please keep your closing papers somewhere safe for tax time.`
  }
  if (closing.metDates.includes('signing'))
    return `Your ${deal} is almost complete. Funding is the last big step.`
  if (closingDay !== null && closingDay >= today && closingDay <= getWindowEnd(today)) {
    return `We are in the final week of your ${deal}. Here is what to expect.`
  }
  if (closing.metDates.length === 0)
    return `Your ${deal} is under contract. Here is the plan from here to closing.`
  return `Here is where your ${deal} stands.`
}

function listCompletedStatements({ closing, documents }: AssistantContext): Statement[] {
  const statements = listKeyDeadlines(closing)
    .filter(({ isMet }) => isMet)
    .map(({ name }): Statement => ({
      text: MET_DATE_SENTENCES[name],
      facts: [{ ...createKeyDateFact(name), kind: 'dateMet' }],
    }))
  const received = documents
    .filter(({ status }) => status !== 'requested')
    .sort((left, right) => (right.uploadedAt ?? 0) - (left.uploadedAt ?? 0))
    .slice(0, MAX_RECEIVED_DOCUMENTS)
  if (received.length > 0) {
    statements.push({
      text: `We have the ${formatList(received.map(formatDocumentName))}.`,
      facts: received.map(({ id, name }) => ({ kind: 'documentState', targetId: id, label: name })),
    })
  }
  return statements
}

/** Uses key dates and contract deadlines only. Other tasks are internal to the team. */
function listDeadlineStatements({
  closing,
  tasks,
  today,
}: AssistantContext): (Statement & { date: CalendarDate })[] {
  const deadlines = listUnmetDeadlines(closing).map(({ name, date }) => ({
    date,
    fact: createKeyDateFact(name),
  }))
  for (const { id, title, dueDate, done, contractDeadline } of tasks) {
    if (contractDeadline && !done && dueDate !== null) {
      deadlines.push({ date: dueDate, fact: { kind: 'taskDueDate', targetId: id, label: title } })
    }
  }
  return deadlines
    .sort((left, right) => compareDates(left.date, right.date))
    .map(({ date, fact }) => ({
      date,
      text: `${formatLongDate(date, today)}: ${fact.label}`,
      facts: [fact],
    }))
}

function describeOwedDocument({ name, dueDate }: ClosingDocument, today: CalendarDate): string {
  if (dueDate === null) return name
  const date = formatLongDate(dueDate, today)
  return dueDate < today
    ? `${name}, as soon as you can (it was due ${date})`
    : `${name}, by ${date}`
}

function listOwedStatements({ closing, documents, today }: AssistantContext): Statement[] {
  return documents
    .filter(
      ({ status, requestedFromRole }) =>
        status === 'requested' && requestedFromRole === closing.side,
    )
    .sort(compareByDueDate)
    .map((document) => ({
      text: describeOwedDocument(document, today),
      facts: createRequestFacts(document),
    }))
}

function listSections(context: AssistantContext): { heading: string; statements: Statement[] }[] {
  if (context.closing.status === 'cancelled' || isFunded(context)) return []
  const deadlines = listDeadlineStatements(context)
  return [
    { heading: 'Done so far:', statements: listCompletedStatements(context) },
    {
      heading: 'We are still confirming:',
      statements: deadlines.filter(({ date }) => date < context.today),
    },
    { heading: 'Coming up:', statements: deadlines.filter(({ date }) => date >= context.today) },
    { heading: 'What we need from you:', statements: listOwedStatements(context) },
  ]
}

export function draftClientUpdate(context: AssistantContext): Reply {
  const { closing } = context
  if (closing.side === null) {
    return createTextReply(
      'Is your client the buyer or the seller? I only write to your own side.',
      [
        {
          kind: 'side',
          targetId: null,
          label: 'Choose a side',
          detail: 'Buyer or seller',
          isLate: false,
        },
      ],
    )
  }
  const clients = listClients(context)
  if (clients.length === 0) {
    return createTextReply(
      `This closing has no ${closing.side} yet, so I have no one to write to.`,
      [
        {
          kind: 'party',
          targetId: null,
          label: `Add the ${closing.side}`,
          detail: 'Name and contact details',
          isLate: false,
        },
      ],
    )
  }

  const sections = listSections(context)
  return buildDraft(
    {
      request: { type: 'clientUpdate' },
      parties: clients,
      subject: `${getStreet(closing.address)}: ${isFunded(context) && closing.status !== 'cancelled' ? 'funded' : 'where things stand'}`,
      paragraphs: [
        writeOpening(context),
        ...sections.map(({ heading, statements }) =>
          formatBullets(
            heading,
            statements.map(({ text }) => text),
          ),
        ),
        'If you have any questions, call me or reply to this message.',
      ],
      facts: [
        ...sections.flatMap(({ statements }) => statements).flatMap(({ facts }) => facts),
        { kind: 'side', targetId: closing.id, label: 'Side' },
        { kind: 'dateMet', targetId: 'funding', label: KEY_DATES.funding.label },
      ],
    },
    context,
  )
}
