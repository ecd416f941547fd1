import {
  hasFields,
  KeydayError,
  NOT_FOUND_MESSAGE,
  pickChangedFields,
  type User,
} from '@keyday/shared'
import { assertWorkspaceOwner, defineCallable } from '../callable/define-callable'
import {
  decodeDocuments,
  getUserRef,
  getWorkspaceRef,
  queryWorkspaceUsers,
  runTransaction,
} from '../database'
import { provisionAccount } from './provision-account'

export const createAccount = defineCallable(
  'createAccount',
  async ({ userId, ...fields }, caller) => ({
    passwordCode: await provisionAccount(userId, caller.workspaceId, fields),
  }),
)

export const updateAccount = defineCallable('updateAccount', ({ userId, changes }, caller) =>
  runTransaction(async (transaction) => {
    const users = decodeDocuments<User>(
      await transaction.get(queryWorkspaceUsers(caller.workspaceId)),
    )
    // Checked again inside the transaction, because two owners can demote each other concurrently.
    assertWorkspaceOwner(users.find(({ id }) => id === caller.id))
    const user = users.find(({ id }) => id === userId)
    if (!user) throw new KeydayError('not-found', NOT_FOUND_MESSAGE)
    const update = pickChangedFields(user, changes)
    if (!hasFields(update)) return

    const updatedUsers = users.map((other) => (other === user ? { ...user, ...update } : other))
    if (!updatedUsers.some(({ active, role }) => active && role === 'owner')) {
      throw new KeydayError(
        'failed-precondition',
        'A workspace needs an owner. Make someone else an owner first.',
      )
    }
    transaction.update(getUserRef(userId), update)
  }),
)

export const renameWorkspace = defineCallable('renameWorkspace', async ({ name }, caller) => {
  await getWorkspaceRef(caller.workspaceId).update({ name })
})
