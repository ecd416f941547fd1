import {
  ASSISTANT_TIMEOUT_MESSAGE,
  type CallableInput,
  type CallableName,
  type CallableOutput,
  CALLABLES,
  ERROR_CODES,
  KeydayError,
  LIMITS,
  parseInput,
} from '@keyday/shared'
import { type AuthError, getAuth } from 'firebase/auth'
import { type Functions, type FunctionsError, httpsCallable } from 'firebase/functions'

function toKeydayError(name: CallableName, error: FunctionsError): KeydayError {
  const code = ERROR_CODES.find((candidate) => error.code === `functions/${candidate}`)
  const { userMessage } = Object(error.details) as { userMessage?: string }
  if (code && userMessage) return new KeydayError(code, userMessage)
  if (name === 'assistantReply' && error.code === 'functions/deadline-exceeded') {
    return new KeydayError('unavailable', ASSISTANT_TIMEOUT_MESSAGE)
  }
  return new KeydayError('unavailable', "Can't reach Keyday. Check your connection and try again.")
}

/** The Functions SDK ignores a failed token refresh and sends the call without a token. */
async function signOutIfExpired({ app }: Functions): Promise<void> {
  const auth = getAuth(app)
  try {
    await auth.currentUser?.getIdToken(true)
  } catch (error) {
    if ((error as AuthError).code !== 'auth/network-request-failed') await auth.signOut()
  }
}

/** Validates `input` before sending it. Every rejection is a `KeydayError`. */
export async function callFunction<Name extends CallableName>(
  functions: Functions,
  name: Name,
  input: CallableInput<Name>,
): Promise<CallableOutput<Name>> {
  const parsedInput = parseInput(CALLABLES[name], input)
  const callable = httpsCallable<unknown, CallableOutput<Name>>(functions, name, {
    timeout: LIMITS.assistantTimeoutMs,
  })
  try {
    return (await callable(parsedInput)).data
  } catch (error) {
    const functionsError = error as FunctionsError
    if (functionsError.code === 'functions/unauthenticated') await signOutIfExpired(functions)
    throw toKeydayError(name, functionsError)
  }
}
