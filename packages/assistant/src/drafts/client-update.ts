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
  financing: 'We met the financing deadline.',
  walkthrough: 'The walkthrough is done.',
  signing: 'The closing papers are signed.',
  funding: 'The sale has funded.',
}
const UPCOMING_DATE_LABELS: Partial<Record<KeyDateName, string>> = {
  walkthrough: 'Final walkthrough',
  signing: 'Signing the closing papers',
  funding: 'Funding, when the sale becomes final',
}
const MAX_RECEIVED_DOCUMENTS = 4

function createDateMetFact(name: KeyDateName): DraftFactReference {
  return { ...createKeyDateFact(name), kind: 'dateMet' }
}

function isFunded({ closing }: AssistantContext): boolean {
  return closing.status === 'closed' || closing.metDates.includes('funding')
}

function writeTopic(context: AssistantContext): string {
  if (context.closing.status === 'cancelled') return 'contract cancelled'
  return isFunded(context) ? 'funded' : 'where things stand'
}

function writeOpening(context: AssistantContext): string {
  const { closing, today } = context
  const deal = `${closing.side === 'seller' ? 'sale' : 'purchase'} of ${getStreet(closing.address)}`
  const closingDay = closing.signingDate ?? closing.fundingDate
  if (closing.status === 'cancelled') {
    return `The contract for your ${deal} has been cancelled. I'm sorry this one didn't work out. I'll be in touch about what happens next.`
  }
  if (isFunded(context)) {
    return `Congratulations! Your ${deal} has funded. It's been a pleasure working with you. Please keep your closing papers somewhere safe for tax time.`
  }
  if (closing.metDates.includes('signing'))
    return `Your ${deal} is almost complete. Funding is the last big step.`
  if (closingDay !== null && closingDay >= today && closingDay <= getWindowEnd(today)) {
    return `We're in the final week of your ${deal}. Here's what to expect.`
  }
  const isNewContract =
    closing.effectiveDate === null || today <= getWindowEnd(closing.effectiveDate)
  if (isNewContract && closing.metDates.length === 0)
    return `Your ${deal} is under contract! Here's what happens between now and closing.`
  return `Here's a quick update on your ${deal}.`
}

function listCompletedStatements({ closing, documents }: AssistantContext): Statement[] {
  const statements = listKeyDeadlines(closing)
    .filter(({ isMet }) => isMet)
    .map(({ name }): Statement => ({
      text: MET_DATE_SENTENCES[name],
      facts: [createDateMetFact(name)],
    }))
  const received = documents
    .filter(({ status }) => status !== 'requested')
    .sort((left, right) => (right.uploadedAt ?? 0) - (left.uploadedAt ?? 0))
    .slice(0, MAX_RECEIVED_DOCUMENTS)
  if (received.length > 0) {
    statements.push({
      text: `We've received the ${formatList([...new Set(received.map(formatDocumentName))])}.`,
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
    label: UPCOMING_DATE_LABELS[name] ?? KEY_DATES[name].label,
    facts: [createKeyDateFact(name), createDateMetFact(name)],
  }))
  for (const { id, title, dueDate, done, contractDeadline } of tasks) {
    if (contractDeadline && !done && dueDate !== null) {
      deadlines.push({
        date: dueDate,
        label: title,
        facts: [{ kind: 'taskDueDate', targetId: id, label: title }],
      })
    }
  }
  const dates = [...new Set(deadlines.map(({ date }) => date))].sort(compareDates)
  return dates.map((date) => {
    const sameDayDeadlines = deadlines.filter((deadline) => deadline.date === date)
    return {
      date,
      text: `${formatLongDate(date, today)}: ${sameDayDeadlines.map(({ label }) => label).join('; ')}`,
      facts: sameDayDeadlines.flatMap(({ facts }) => facts),
    }
  })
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
      heading: "We're still confirming:",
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
      subject: `${getStreet(closing.address)}: ${writeTopic(context)}`,
      paragraphs: [
        writeOpening(context),
        ...sections.map(({ heading, statements }) =>
          formatBullets(
            heading,
            statements.map(({ text }) => text),
          ),
        ),
        'If you have any questions, call me or just reply here.',
      ],
      facts: [
        ...sections.flatMap(({ statements }) => statements).flatMap(({ facts }) => facts),
        { kind: 'side', targetId: closing.id, label: 'Side' },
        createDateMetFact('funding'),
      ],
    },
    context,
  )
}
