import {
  type CalendarDate,
  formatCount,
  formatShortDate,
  formatTimeOrDate,
  joinDetails,
  type KeyDateDeadline,
  PARTY_ROLE_LABELS,
  type TaskDeadline,
  toCalendarDate,
} from '@keyday/shared'
import { preventLineBreaks } from '../../ui/prevent-line-breaks'
import type { DocumentItem, ReplyItem } from './today-data'

/** A line can wrap inside `text` or between `phrases`, but not inside a phrase. */
function joinPhrases(text: string, ...phrases: (string | false | null)[]): string {
  return joinDetails(text, ...phrases.map((phrase) => phrase && preventLineBreaks(phrase)))
}

export function describeKeyDate({ openItemCount }: KeyDateDeadline, street: string): string {
  return joinPhrases(
    street,
    openItemCount > 0 ? `${formatCount(openItemCount, 'item')} open` : 'Nothing open',
  )
}

export function describeTask(
  { assigneeId, contractDeadline }: TaskDeadline,
  street: string,
  getUserLabel: (userId: string) => string,
): string {
  return joinPhrases(
    joinDetails(street, assigneeId ? getUserLabel(assigneeId) : 'Unassigned'),
    contractDeadline && 'Contract deadline',
  )
}

/** The row appends the needed-by date. A document without one gives its request date here. */
export function describeDocument(
  { requestedFromRole, dueDate, createdAt }: DocumentItem,
  street: string,
  today: CalendarDate,
): string {
  const requestDate = dueDate === null && createdAt !== undefined && toCalendarDate(createdAt)
  return joinPhrases(
    street,
    requestedFromRole && PARTY_ROLE_LABELS[requestedFromRole],
    requestDate &&
      `requested ${requestDate === today ? 'today' : formatShortDate(requestDate, today)}`,
  )
}

export function describeReply(
  { lastMessageAt }: ReplyItem,
  street: string,
  today: CalendarDate,
): string {
  return joinPhrases(street, formatTimeOrDate(lastMessageAt, today))
}
