import type {
  CalendarDate,
  ClosingContents,
  DraftAddressing,
  DraftMessage,
  Instant,
  MessageLink,
  RemovedParty,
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
