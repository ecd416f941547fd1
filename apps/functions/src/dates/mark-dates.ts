import {
  type CalendarDate,
  canEditKeyDate,
  describeKeyDateEditors,
  getKeyDate,
  getMetDatesAfter,
  KEY_DATES,
  type KeyDateName,
  KeydayError,
} from '@keyday/shared'
import type { ClosingTransaction } from '../callable/closing-transaction'
import { defineClosingCallable } from '../callable/define-closing-callable'
import { type HistoryTarget, recordHistory } from '../closings/history'

export function getKeyDateTarget(name: KeyDateName): HistoryTarget {
  return { subject: 'keyDate', subjectId: name, label: KEY_DATES[name].label }
}

function assertCanMark(
  { caller, closing }: ClosingTransaction,
  name: KeyDateName,
  expectedDate: CalendarDate,
): void {
  if (!canEditKeyDate(caller.role, name))
    throw new KeydayError('permission-denied', describeKeyDateEditors(name))
  if (getKeyDate(closing, name) !== expectedDate) {
    throw new KeydayError('aborted', 'A teammate just moved this date. Check it and try again.')
  }
}

export const setDateMet = defineClosingCallable(
  'setDateMet',
  ({ keyDate, expectedDate, met }, transaction) => {
    if (keyDate === 'effective')
      throw new KeydayError('invalid-argument', 'The effective date is not a deadline.')
    assertCanMark(transaction, keyDate, expectedDate)
    if (transaction.closing.metDates.includes(keyDate) === met) return

    transaction.updateClosing({ metDates: getMetDatesAfter(transaction.closing, keyDate, met) })
    recordHistory(transaction, getKeyDateTarget(keyDate), { action: met ? 'met' : 'unmet' })
  },
)

export const confirmFunding = defineClosingCallable(
  'confirmFunding',
  ({ expectedDate, confirmed }, transaction) => {
    assertCanMark(transaction, 'funding', expectedDate)
    if ((transaction.closing.fundingConfirmedBy !== null) === confirmed) return

    transaction.updateClosing({ fundingConfirmedBy: confirmed ? transaction.caller.id : null })
    recordHistory(transaction, getKeyDateTarget('funding'), {
      action: confirmed ? 'confirmed' : 'unconfirmed',
    })
  },
)
