import type { Instant } from './fields'

export type HistoryValue = string | number | boolean | null

export interface HistoryChange {
  field: string
  from: HistoryValue
  to: HistoryValue
  /** Name of the dependent item, if the change is not to the entry's own subject. */
  itemLabel?: string
}

export type HistorySubject =
  'closing' | 'keyDate' | 'member' | 'party' | 'task' | 'document' | 'checklist' | 'draft'

export type HistoryAction =
  | 'added'
  | 'changed'
  | 'removed'
  | 'completed'
  | 'reopened'
  | 'met'
  | 'unmet'
  | 'confirmed'
  | 'unconfirmed'
  | 'uploaded'
  | 'replaced'
  | 'approved'
  | 'returned'
  | 'fileRemoved'

export interface HistoryEntry {
  id: string
  userId: string
  createdAt: Instant
  subject: HistorySubject
  subjectId: string
  label: string
  action: HistoryAction
  changes: HistoryChange[]
  reason: string | null
  /** On a deletion, the `ownerId` and `createdAt` of the deleted record. */
  origin: { ownerId: string; createdAt: Instant } | null
}
