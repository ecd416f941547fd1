import {
  type ClosingDates,
  type ClosingItems,
  DATE_MOVE_CONFLICT_MESSAGE,
  type DateMove,
  getDateMoveError,
  hasFields,
  type HistoryChange,
  KEY_DATE_NAMES,
  KEY_DATES,
  KeydayError,
  type MovedItem,
  planDateMove,
} from '@keyday/shared'
import type { ClosingTransaction } from '../callable/closing-transaction'
import { defineClosingCallable } from '../callable/define-closing-callable'
import { recordHistory } from '../closings/history'
import { getClosingTarget } from '../closings/update-closing'
import { getKeyDateTarget } from './mark-dates'

function toItemChange({ label, from, schedule }: MovedItem): HistoryChange {
  return { field: 'dueDate', from, to: schedule.dueDate, itemLabel: label }
}

function recordMove(transaction: ClosingTransaction, move: DateMove, reason: string | null): void {
  const { closing } = transaction
  for (const { name, from, to } of move.keyDates) {
    const dependents = move.items.filter(({ schedule }) => schedule.anchorDate === name)
    const changes = [{ field: KEY_DATES[name].field, from, to }, ...dependents.map(toItemChange)]
    recordHistory(transaction, getKeyDateTarget(name), { action: 'changed', changes, reason })
  }
  if (move.changes.holidays) {
    const otherItems = move.items.filter(
      ({ schedule }) => !move.keyDates.some(({ name }) => name === schedule.anchorDate),
    )
    const changes = [
      { field: 'holidays', from: closing.holidays, to: move.changes.holidays },
      ...otherItems.map(toItemChange),
    ]
    recordHistory(transaction, getClosingTarget(closing), { action: 'changed', changes, reason })
  }
}

/** Most moves change one key date, and need only the items that are anchored to it. */
function loadAffectedItems(
  transaction: ClosingTransaction,
  changes: Partial<ClosingDates>,
): Promise<ClosingItems> {
  const anchorDate = KEY_DATE_NAMES.find((name) => KEY_DATES[name].field in changes)
  return transaction.loadItems(
    anchorDate && Object.keys(changes).length === 1 ? { anchorDate } : {},
  )
}

export const moveDates = defineClosingCallable(
  'moveDates',
  async ({ changes, fingerprint, reason }, transaction) => {
    const move = planDateMove(await loadAffectedItems(transaction, changes), changes)
    if (!hasFields(move.changes)) return

    const error = getDateMoveError(transaction.caller.role, move)
    if (error) throw new KeydayError('permission-denied', error)
    if (move.fingerprint !== fingerprint)
      throw new KeydayError('aborted', DATE_MOVE_CONFLICT_MESSAGE)

    transaction.updateClosing(move.closingUpdate)
    for (const { collection, id, schedule } of move.items) {
      transaction.updateChild(collection, id, { dueDate: schedule.dueDate })
    }
    recordMove(transaction, move, reason || null)
  },
)
