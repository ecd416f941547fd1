import { TZDate } from '@date-fns/tz'
import {
  type CalendarDate,
  type ClosingContents,
  type DraftAddressing,
  type DraftMessage,
  type Instant,
  type Message,
  type MessageLink,
  type RemovedParty,
  toCalendarDate,
} from '@keyday/shared'

/** Everything that a reply may use. It never includes data from another closing. */
export interface AssistantContext extends ClosingContents {
  now: Instant
  timeZone: string
  today: CalendarDate
  senderName: string
  workspaceName: string
  userNamesById: Record<string, string>
  removedParties: RemovedParty[]
  /** The thread's last assistant message, which a pronoun in a typed request refers to. */
  lastReply?: Message
}

export interface TextReply {
  kind: 'text'
  body: string
  links: MessageLink[]
}

export type DraftReply = DraftAddressing &
  Pick<
    DraftMessage,
    'kind' | 'body' | 'links' | 'request' | 'draftSubject' | 'draftDocumentIds' | 'draftFacts'
  >

export type Reply = TextReply | DraftReply

export function createTextReply(body: string, links: MessageLink[] = []): TextReply {
  return { kind: 'text', body, links }
}

/** Returns the day of `instant` in the user's time zone. */
export function getLocalDate(instant: Instant, { timeZone }: AssistantContext): CalendarDate {
  return toCalendarDate(new TZDate(instant, timeZone))
}
