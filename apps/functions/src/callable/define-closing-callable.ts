import {
  type CallableInput,
  type CallableOutput,
  canViewClosing,
  type Closing,
  type ClosingCallableName,
  KeydayError,
  NOT_FOUND_MESSAGE,
  type User,
} from '@keyday/shared'
import type { Transaction } from 'firebase-admin/firestore'
import { decodeDocument, getClosingRef, runTransaction } from '../database'
import { ClosingTransaction } from './closing-transaction'
import { type Callable, defineCallable } from './define-callable'

/** A closing whose deletion has started. Rules hide it from clients. */
export interface DeletingClosing extends Omit<Closing, 'status'> {
  status: 'deleting'
  deletedBy: string
}

/** A missing closing and a forbidden one fail alike, so the error does not reveal which IDs exist. */
export async function loadVisibleClosing(
  transaction: Transaction,
  closingId: string,
  caller: User,
): Promise<Closing | DeletingClosing> {
  const closing = decodeDocument<Closing | DeletingClosing>(
    await transaction.get(getClosingRef(closingId)),
  )
  if (!closing || !canViewClosing(caller, closing))
    throw new KeydayError('not-found', NOT_FOUND_MESSAGE)
  return closing
}

export function runClosingTransaction<Result>(
  closingId: string,
  caller: User,
  runOperation: (transaction: ClosingTransaction) => Result | Promise<Result>,
): Promise<Result> {
  return runTransaction(async (transaction) => {
    const closing = await loadVisibleClosing(transaction, closingId, caller)
    if (closing.status === 'deleting') throw new KeydayError('not-found', NOT_FOUND_MESSAGE)
    return runOperation(new ClosingTransaction(transaction, closing, caller, Date.now()))
  })
}

/** Defines a callable that runs in one transaction on a closing that the caller can view. */
export function defineClosingCallable<Name extends ClosingCallableName>(
  name: Name,
  handleCall: (
    input: CallableInput<Name>,
    transaction: ClosingTransaction,
  ) => CallableOutput<Name> | Promise<CallableOutput<Name>>,
): Callable<Name> {
  return defineCallable(name, (input, caller) =>
    runClosingTransaction(input.closingId, caller, (transaction) => handleCall(input, transaction)),
  )
}
