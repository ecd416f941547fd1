import { decodeRecord, type User } from '@keyday/shared'
import {
  type DocumentReference,
  type DocumentSnapshot,
  getFirestore,
  GrpcStatus,
  type Query,
  type QuerySnapshot,
  type Transaction,
} from 'firebase-admin/firestore'

/** Leaves time for a last round of attempts before a call's 60-second timeout. */
const CONTENTION_RETRY_WINDOW_MS = 35_000

/**
 * Runs the SDK's five attempts. A read in a transaction that contention has aborted can fail with
 * `INVALID_ARGUMENT`, so that error is mapped to `ABORTED`, which the SDK retries.
 */
function runAttemptRound<Result>(
  runAttempt: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  return getFirestore().runTransaction((transaction) =>
    runAttempt(transaction).catch((error: Error & { code?: unknown }) => {
      if (error.code === GrpcStatus.INVALID_ARGUMENT && /transaction/i.test(error.message)) {
        error.code = GrpcStatus.ABORTED
      }
      throw error
    }),
  )
}

/**
 * Runs a transaction that is retried on contention. One that locks a whole closing can lose five
 * times in a row. A new round resets the SDK's backoff, which a higher `maxAttempts` would not.
 */
export async function runTransaction<Result>(
  runAttempt: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const deadline = Date.now() + CONTENTION_RETRY_WINDOW_MS
  while (true) {
    try {
      return await runAttemptRound(runAttempt)
    } catch (error) {
      const isContention = (error as { code?: unknown }).code === GrpcStatus.ABORTED
      if (!isContention || Date.now() >= deadline) throw error
    }
  }
}

export function getUserRef(userId: string): DocumentReference {
  return getFirestore().collection('users').doc(userId)
}

export function getWorkspaceRef(workspaceId: string): DocumentReference {
  return getFirestore().collection('workspaces').doc(workspaceId)
}

export function getClosingRef(closingId: string): DocumentReference {
  return getFirestore().collection('closings').doc(closingId)
}

export function decodeDocument<Decoded>(snapshot: DocumentSnapshot): Decoded | null {
  return snapshot.exists ? decodeRecord<Decoded>(snapshot) : null
}

export function decodeDocuments<Decoded>(snapshot: QuerySnapshot): Decoded[] {
  return snapshot.docs.map((document) => decodeRecord<Decoded>(document))
}

export function queryWorkspaceUsers(workspaceId: string): Query {
  return getFirestore().collection('users').where('workspaceId', '==', workspaceId)
}

export async function listWorkspaceUsers(workspaceId: string): Promise<User[]> {
  return decodeDocuments<User>(await queryWorkspaceUsers(workspaceId).get())
}
