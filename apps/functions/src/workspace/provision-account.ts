import { type AccountFields, KeydayError, type User } from '@keyday/shared'
import { FirebaseAuthError, getAuth } from 'firebase-admin/auth'
import { decodeDocument, getUserRef } from '../database'

const EMAIL_IN_USE_MESSAGE = 'That email already has a sign-in. Use a different email.'

async function createPasswordCode(email: string): Promise<string> {
  const link = new URL(await getAuth().generatePasswordResetLink(email))
  const passwordCode = link.searchParams.get('oobCode')
  if (passwordCode === null) throw new Error('The password reset link has no oobCode parameter.')
  return passwordCode
}

/** Never adopts an existing sign-in, because its password may be known to someone else. */
async function createSignIn(userId: string, { email, name }: AccountFields): Promise<void> {
  try {
    await getAuth().createUser({ uid: userId, email, displayName: name })
  } catch (error) {
    if (error instanceof FirebaseAuthError && error.code.endsWith('-already-exists')) {
      throw new KeydayError('already-exists', EMAIL_IN_USE_MESSAGE)
    }
    throw error
  }
}

/**
 * Creates a sign-in and its `users` document, or neither. Returns a code for setting the password.
 * A repeated call returns a new code only until a password has been set.
 */
export async function provisionAccount(
  userId: string,
  workspaceId: string,
  fields: AccountFields,
): Promise<string> {
  const existingUser = decodeDocument<User>(await getUserRef(userId).get())
  if (existingUser) {
    const isSameAccount =
      existingUser.workspaceId === workspaceId && existingUser.email === fields.email
    if (isSameAccount && (await getAuth().getUser(userId)).providerData.length === 0) {
      return createPasswordCode(fields.email)
    }
    throw new KeydayError('already-exists', EMAIL_IN_USE_MESSAGE)
  }

  await createSignIn(userId, fields)
  try {
    const passwordCode = await createPasswordCode(fields.email)
    const user: Omit<User, 'id'> = {
      ...fields,
      workspaceId,
      active: true,
      pushEnabled: true,
      timeZone: null,
    }
    await getUserRef(userId).create(user)
    return passwordCode
  } catch (error) {
    await getAuth().deleteUser(userId)
    throw error
  }
}
