import {
  type Closing,
  getStatusChangeError,
  hasFields,
  KeydayError,
  pickChangedFields,
} from '@keyday/shared'
import { defineClosingCallable } from '../callable/define-closing-callable'
import { listWorkspaceUsers } from '../database'
import { getLocalDate, resolveTimeZone } from '../time-zone'
import { listAccessFieldRefs, updateAccessFields } from './access-fields'
import { type HistoryTarget, recordChanges } from './history'

export function getClosingTarget({ id, address }: Closing): HistoryTarget {
  return { subject: 'closing', subjectId: id, label: address }
}

export const updateClosing = defineClosingCallable(
  'updateClosing',
  async ({ changes }, transaction) => {
    const { closing } = transaction
    const update = pickChangedFields(closing, changes)
    if (!hasFields(update)) return

    if (update.address !== undefined) {
      for (const thread of await transaction.listChildren('threads')) {
        transaction.updateChild('threads', thread.id, { closingAddress: update.address })
      }
    }
    transaction.updateClosing(update)
    recordChanges(transaction, getClosingTarget(closing), closing, update)
  },
)

export const setClosingStatus = defineClosingCallable(
  'setClosingStatus',
  async ({ status }, transaction) => {
    const { closing, caller, now, firestoreTransaction } = transaction
    if (status === closing.status) return

    const [users, childRefs] = await Promise.all([
      listWorkspaceUsers(caller.workspaceId),
      listAccessFieldRefs(firestoreTransaction, closing.id),
    ])
    const error = getStatusChangeError(
      caller.role,
      closing,
      status,
      getLocalDate(now, resolveTimeZone(caller, users)),
    )
    if (error)
      throw new KeydayError(
        status === 'active' ? 'permission-denied' : 'failed-precondition',
        error,
      )

    updateAccessFields(firestoreTransaction, childRefs, { closingActive: status === 'active' })
    transaction.updateClosing({ status })
    recordChanges(transaction, getClosingTarget(closing), closing, { status })
  },
)
