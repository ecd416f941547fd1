import {
  type CalendarDate,
  type ClosingDocument,
  type ClosingItems,
  DOCUMENT_STATUS_LABELS,
  findOwingParties,
  formatList,
  formatLongDate,
  isOverdue,
  type MessageLink,
  type Task,
} from '@keyday/shared'
import { type AssistantContext, createTextReply, getLocalDate, type TextReply } from '../context'
import { containsLabel } from './keywords'

interface ItemAnswer {
  sentences: (string | null)[]
  link: MessageLink
}

function describeDueDate(dueDate: CalendarDate | null, today: CalendarDate): string | null {
  return dueDate && `It ${dueDate < today ? 'was' : 'is'} due ${formatLongDate(dueDate, today)}.`
}

function describeEvent(
  prefix: string,
  instant: number | null,
  context: AssistantContext,
): string | null {
  return instant === null
    ? null
    : `${prefix} ${formatLongDate(getLocalDate(instant, context), context.today)}.`
}

function describeDocument(document: ClosingDocument, context: AssistantContext): ItemAnswer {
  const { id, name, status, dueDate } = document
  const link: MessageLink = {
    kind: 'document',
    targetId: id,
    label: name,
    detail: DOCUMENT_STATUS_LABELS[status],
    isLate: status === 'requested' && isOverdue(dueDate, context.today),
  }
  if (status !== 'requested') {
    const state = status === 'approved' ? 'approved' : 'waiting for review'
    return {
      link,
      sentences: [
        `“${name}” is in and ${state}.`,
        describeEvent('It was uploaded', document.uploadedAt, context),
      ],
    }
  }
  const owingNames = formatList(
    findOwingParties(document, context.parties).map((party) => party.name),
  )
  return {
    link,
    sentences: [
      `“${name}” has not arrived${owingNames && ` from ${owingNames}`} yet.`,
      describeDueDate(dueDate, context.today),
      describeEvent('It was last chased', document.lastChasedAt, context),
    ],
  }
}

function describeTask(
  { id, title, done, dueDate, assigneeId }: Task,
  { today, userNamesById }: AssistantContext,
): ItemAnswer {
  const assigneeName = assigneeId && userNamesById[assigneeId]
  const openState = `open and ${assigneeName ? `assigned to ${assigneeName}` : 'unassigned'}`
  return {
    link: {
      kind: 'task',
      targetId: id,
      label: title,
      detail: done ? 'Done' : 'Open',
      isLate: !done && isOverdue(dueDate, today),
    },
    sentences: [
      `The task “${title}” is ${done ? 'done' : openState}.`,
      describeDueDate(dueDate, today),
    ],
  }
}

function joinAnswers(answers: ItemAnswer[]): TextReply {
  return createTextReply(
    answers.map(({ sentences }) => sentences.filter(Boolean).join(' ')).join('\n'),
    answers.map(({ link }) => link),
  )
}

export function answerDocumentList(
  documents: ClosingDocument[],
  context: AssistantContext,
): TextReply {
  if (documents.length === 0) return createTextReply('This closing has no documents like that yet.')
  return joinAnswers(documents.map((document) => describeDocument(document, context)))
}

/** Labels the reply as approximate unless `question` contains the full name of an item. */
export function answerItems(
  question: string,
  { documents, tasks }: Omit<ClosingItems, 'closing'>,
  context: AssistantContext,
): TextReply {
  const reply = joinAnswers([
    ...documents.map((document) => describeDocument(document, context)),
    ...tasks.map((task) => describeTask(task, context)),
  ])
  if (reply.links.some(({ label }) => containsLabel(question, label))) return reply
  const heading = `The closest ${reply.links.length === 1 ? 'match' : 'matches'} on this closing:`
  return { ...reply, body: `${heading}\n${reply.body}` }
}
