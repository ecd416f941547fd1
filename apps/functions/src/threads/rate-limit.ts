import { KeydayError, LIMITS } from '@keyday/shared'
import { millisecondsInMinute } from 'date-fns/constants'
import type { DocumentReference } from 'firebase-admin/firestore'
import type { ClosingTransaction } from '../callable/closing-transaction'
import { decodeDocument, getUserRef } from '../database'

function getUsageRef(userId: string): DocumentReference {
  return getUserRef(userId).collection('usage').doc('assistant')
}

/** Returns the times of the caller's assistant requests during the last minute. */
export async function listRecentRequestTimes({
  firestoreTransaction,
  caller,
  now,
}: ClosingTransaction): Promise<number[]> {
  const usage = decodeDocument<{ requestTimes: number[] }>(
    await firestoreTransaction.get(getUsageRef(caller.id)),
  )
  return usage?.requestTimes.filter((time) => now - time < millisecondsInMinute) ?? []
}

/** Records one more request, or throws `resource-exhausted`. */
export function countRequest(
  { firestoreTransaction, caller, now }: ClosingTransaction,
  recentRequestTimes: number[],
): void {
  if (recentRequestTimes.length >= LIMITS.assistantRequestsPerMinute) {
    throw new KeydayError(
      'resource-exhausted',
      `The assistant takes ${LIMITS.assistantRequestsPerMinute} requests a minute. Wait a moment and try again.`,
    )
  }
  firestoreTransaction.set(getUsageRef(caller.id), { requestTimes: [...recentRequestTimes, now] })
}
