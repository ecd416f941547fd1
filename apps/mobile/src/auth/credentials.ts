import { KeydayError, normalizeEmail } from '@keyday/shared'
import { FirebaseError } from 'firebase/app'
import {
  type Auth,
  confirmPasswordReset,
  sendPasswordResetEmail,
  signInWithEmailAndPassword,
  verifyPasswordResetCode,
} from 'firebase/auth'

const INCORRECT_CREDENTIALS = new KeydayError('unauthenticated', 'Email or password is incorrect.')
const INVALID_LINK = new KeydayError(
  'invalid-argument',
  'This link has expired or was already used. Use Forgot password on the sign-in screen to get a new one.',
)
const WEAK_PASSWORD = new KeydayError('invalid-argument', 'Choose a stronger password.')

const ERRORS_BY_CODE: Record<string, KeydayError> = {
  'auth/invalid-credential': INCORRECT_CREDENTIALS,
  'auth/invalid-email': INCORRECT_CREDENTIALS,
  'auth/user-not-found': INCORRECT_CREDENTIALS,
  'auth/wrong-password': INCORRECT_CREDENTIALS,
  'auth/expired-action-code': INVALID_LINK,
  'auth/invalid-action-code': INVALID_LINK,
  'auth/weak-password': WEAK_PASSWORD,
  'auth/password-does-not-meet-requirements': WEAK_PASSWORD,
  'auth/user-disabled': new KeydayError(
    'permission-denied',
    'This account is turned off. Ask your workspace owner.',
  ),
  'auth/too-many-requests': new KeydayError(
    'resource-exhausted',
    'Too many attempts. Wait a few minutes and try again.',
  ),
  'auth/network-request-failed': new KeydayError(
    'unavailable',
    "Can't reach Keyday. Check your connection.",
  ),
}

function throwAuthError(error: unknown): never {
  throw (error instanceof FirebaseError && ERRORS_BY_CODE[error.code]) || error
}

export async function signIn(auth: Auth, email: string, password: string): Promise<void> {
  await signInWithEmailAndPassword(auth, normalizeEmail(email), password).catch(throwAuthError)
}

/** Also resolves for an unknown `email`, so the result does not reveal which accounts exist. */
export async function requestPasswordReset(auth: Auth, email: string): Promise<void> {
  await sendPasswordResetEmail(auth, email).catch((error: unknown) => {
    if (!(error instanceof FirebaseError && error.code === 'auth/user-not-found'))
      throwAuthError(error)
  })
}

/** Resolves to the email of the account that `passwordCode` belongs to. */
export async function setPassword(
  auth: Auth,
  passwordCode: string,
  password: string,
): Promise<string> {
  if (passwordCode === '') throw INVALID_LINK
  const email = await verifyPasswordResetCode(auth, passwordCode).catch(throwAuthError)
  await confirmPasswordReset(auth, passwordCode, password).catch(throwAuthError)
  return email
}
