import { type AccountFields, KeydayError, type User } from '@keyday/shared'
import { FirebaseAuthError, getAuth } from 'firebase-admin/auth'
import { decodeDocument, getUserRef } from '../database'

const EMAIL_IN_USE_MESSAGE = 'That email already has a sign-in. Use a different email.'

type NewUser = Omit<User, 'id'>

async function createPasswordCode(email: string): Promise<string> {
  const link = new URL(await getAuth().generatePasswordResetLink(email))
  const passwordCode = link.searchParams.get('oobCode')
  if (passwordCode === null) throw new Error('The password reset link has no oobCode parameter.')
  return passwordCode
}

/** True for a sign-in that an earlier attempt created: same ID and email, and no credential. */
async function isUnusedSignIn(userId: string, email: string): Promise<boolean> {
  const { users } = await getAuth().getUsers([{ uid: userId }])
  return users.some(
    (signIn) =>
      signIn.email === email &&
      signIn.providerData.length === 0 &&
      !signIn.metadata.lastRefreshTime,
  )
}

/** Never adopts a sign-in that has a credential, because someone else may hold it. */
async function createSignIn(userId: string, { email, name }: AccountFields): Promise<void> {
  try {
    await getAuth().createUser({ uid: userId, email, displayName: name })
  } catch (error) {
    const isConflict = error instanceof FirebaseAuthError && error.code.endsWith('-already-exists')
    if (!isConflict) throw error
    if (!(await isUnusedSignIn(userId, email))) {
      throw new KeydayError('already-exists', EMAIL_IN_USE_MESSAGE)
    }
  }
}

/** Throws `already-exists` if `userId` belongs to another email or workspace. */
async function hasUserDocument(userId: string, { email, workspaceId }: NewUser): Promise<boolean> {
  const storedUser = decodeDocument<User>(await getUserRef(userId).get())
  if (storedUser && (storedUser.email !== email || storedUser.workspaceId !== workspaceId)) {
    throw new KeydayError('already-exists', EMAIL_IN_USE_MESSAGE)
  }
  return storedUser !== null
}

/**
 * Creates a sign-in and its `users` document, or neither. Returns a code for setting the password.
 * A repeated call completes an interrupted one, and returns a new code until a password is set.
 */
export async function provisionAccount(
  userId: string,
  workspaceId: string,
  fields: AccountFields,
): Promise<string> {
  const user: NewUser = { ...fields, workspaceId, active: true, pushEnabled: true, timeZone: null }
  const isRepeatedCall = await hasUserDocument(userId, user)
  await createSignIn(userId, fields)
  try {
    const passwordCode = await createPasswordCode(fields.email)
    if (!isRepeatedCall) await getUserRef(userId).create(user)
    return passwordCode
  } catch (error) {
    // The document exists if only the response was lost, or if a concurrent call wrote it.
    if (await hasUserDocument(userId, user)) return createPasswordCode(fields.email)
    await getAuth().deleteUser(userId)
    throw error
  }
}
