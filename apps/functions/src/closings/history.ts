import type { HistoryChange, HistoryEntry, HistoryValue, OwnedRecord } from '@keyday/shared'
import type { ClosingTransaction } from '../callable/closing-transaction'

export type HistoryTarget = Pick<HistoryEntry, 'subject' | 'subjectId' | 'label'>
type HistoryDetails = Pick<HistoryEntry, 'action'> &
  Partial<Pick<HistoryEntry, 'changes' | 'reason' | 'origin'>>

export function recordHistory(
  transaction: ClosingTransaction,
  target: HistoryTarget,
  details: HistoryDetails,
): void {
  transaction.setChild('history', {
    id: transaction.getCollection('history').doc().id,
    userId: transaction.caller.id,
    createdAt: transaction.now,
    changes: [],
    reason: null,
    origin: null,
    ...target,
    ...details,
  })
}

/** Records the old and new value of each field in `update`. Does nothing if `update` is empty. */
export function recordChanges<Fields extends object>(
  transaction: ClosingTransaction,
  target: HistoryTarget,
  previous: Fields,
  update: Partial<Fields>,
): void {
  const changes = (Object.keys(update) as (keyof Fields & string)[]).map(
    (field): HistoryChange => ({
      field,
      from: previous[field] as HistoryValue,
      to: update[field] as HistoryValue,
    }),
  )
  if (changes.length > 0) recordHistory(transaction, target, { action: 'changed', changes })
}

/** Records a deletion, with the record's origin and the last values of `fields`. */
export function recordRemoval<Fields extends OwnedRecord>(
  transaction: ClosingTransaction,
  target: HistoryTarget,
  record: Fields,
  fields: (keyof Fields & string)[],
): void {
  recordHistory(transaction, target, {
    action: 'removed',
    changes: fields
      .filter((field) => record[field] !== null)
      .map((field) => ({ field, from: record[field] as HistoryValue, to: null })),
    origin: { ownerId: record.ownerId, createdAt: record.createdAt },
  })
}
