import { KeydayError } from '../errors'
import { ITEM_LIMIT_MESSAGE, LIMITS } from '../limits'
import type { Closing } from './closing'
import type { ClosingDocument } from './document'
import type { HistoryEntry } from './history'
import type { Message } from './message'
import type { Party } from './party'
import type { Task } from './task'
import type { Thread, ThreadRead } from './thread'

/** The record type of each subcollection of a closing. */
export interface ChildRecords {
  parties: Party
  tasks: Task
  documents: ClosingDocument
  threads: Thread
  threadReads: ThreadRead
  messages: Message
  history: HistoryEntry
}
export type ChildCollection = keyof ChildRecords

export interface ClosingItems {
  closing: Closing
  tasks: Task[]
  documents: ClosingDocument[]
}

export interface ClosingContents extends ClosingItems {
  parties: Party[]
}

/** Throws `resource-exhausted` if `addedCount` more tasks or documents would exceed the limit. */
export function assertItemCapacity({ tasks, documents }: ClosingItems, addedCount: number): void {
  if (tasks.length + documents.length + addedCount > LIMITS.itemsPerClosing) {
    throw new KeydayError('resource-exhausted', ITEM_LIMIT_MESSAGE)
  }
}
