import {
  type AwaitingReply,
  type CalendarDate,
  type Deadline,
  type DeadlineSources,
  getStreet,
  type Instant,
  listAwaitingReplies,
  listDeadlines,
  listOutstandingDocuments,
  type OutstandingDocument,
  type Thread,
  type ThreadRead,
} from '@keyday/shared'

export type DocumentItem = OutstandingDocument & { kind: 'document'; createdAt?: Instant }
export type ReplyItem = AwaitingReply & { kind: 'reply' }

export interface SectionItems {
  deadlines: Deadline[]
  documents: DocumentItem[]
  replies: ReplyItem[]
}
export type TodayItem = Deadline | DocumentItem | ReplyItem

/** Holds only what the rows show, because it is cached on the device. */
export interface TodayData extends SectionItems {
  /** Has one entry for each active closing. */
  closings: { id: string; street: string }[]
}

export interface TodaySources extends DeadlineSources {
  threads: Thread[]
  threadReads: ThreadRead[]
}

export function listDocumentItems({
  closings,
  documents,
}: Pick<TodaySources, 'closings' | 'documents'>): DocumentItem[] {
  const creationTimes = new Map(
    documents.map(({ closingId, id, createdAt }) => [`${closingId}/${id}`, createdAt]),
  )
  return listOutstandingDocuments(closings, documents).map((document) => ({
    ...document,
    kind: 'document',
    createdAt: creationTimes.get(`${document.closingId}/${document.id}`),
  }))
}

/** Pass `documents` to reuse rows that a change to a task or thread does not affect. */
export function buildTodayData(
  sources: TodaySources,
  today: CalendarDate,
  documents = listDocumentItems(sources),
): TodayData {
  const { closings, threads, threadReads } = sources
  return {
    closings: closings.map(({ id, address }) => ({ id, street: getStreet(address) })),
    deadlines: listDeadlines(sources, today),
    documents,
    replies: listAwaitingReplies(closings, threads, threadReads).map((reply) => ({
      ...reply,
      kind: 'reply',
    })),
  }
}
