import {
  type CallableInput,
  type CallableName,
  type CallableOutput,
  CALLABLES,
  KeydayError,
  OWNER_CALLABLES,
  parseInput,
  type User,
} from '@keyday/shared'
import {
  type CallableFunction,
  type CallableOptions,
  HttpsError,
  onCall,
} from 'firebase-functions/https'
import { decodeDocument, getUserRef } from '../database'
import { logFailure } from '../log-failure'
import { toWellFormed } from '../well-formed'

export type Callable<Name extends CallableName> = CallableFunction<
  unknown,
  Promise<CallableOutput<Name>>
>

export function assertWorkspaceOwner(user: User | undefined): void {
  if (!user?.active || user.role !== 'owner') {
    throw new KeydayError('permission-denied', 'Only the workspace owner can do this.')
  }
}

/** Anyone can create a Firebase sign-in, so access depends on a server-written `users` document. */
async function loadCaller(userId: string | undefined): Promise<User> {
  if (userId === undefined) throw new KeydayError('unauthenticated', 'Sign in again to continue.')
  const caller = decodeDocument<User>(await getUserRef(userId).get())
  if (!caller?.active) throw new KeydayError('permission-denied', 'This account has no access.')
  return caller
}

function toHttpsError(name: CallableName, error: unknown): HttpsError {
  if (error instanceof KeydayError) {
    return new HttpsError(error.code, error.message, {
      userMessage: error.message,
      retryable: error.retryable,
    })
  }
  logFailure(name, error)
  return toHttpsError(name, new KeydayError('unavailable', "That didn't go through. Try again."))
}

/** Wraps every callable: authenticates the caller, parses the input and maps errors. */
export function defineCallable<Name extends CallableName>(
  name: Name,
  handleCall: (input: CallableInput<Name>, caller: User) => Promise<CallableOutput<Name>>,
  options: CallableOptions = {},
): Callable<Name> {
  return onCall(options, async (request) => {
    try {
      const caller = await loadCaller(request.auth?.uid)
      if (name in OWNER_CALLABLES) assertWorkspaceOwner(caller)
      const input = toWellFormed(parseInput(CALLABLES[name], request.data)) as CallableInput<Name>
      return await handleCall(input, caller)
    } catch (error) {
      throw toHttpsError(name, error)
    }
  })
}
