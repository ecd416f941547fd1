import {
  canManageClosing,
  describeManagers,
  KeydayError,
  LIMITS,
  MEMBER_LIMIT_MESSAGE,
} from '@keyday/shared'
import { defineClosingCallable } from '../callable/define-closing-callable'
import { listWorkspaceUsers } from '../database'
import { listAccessFieldRefs, updateAccessFields } from './access-fields'
import { recordHistory } from './history'
import { recordLostAccess } from './tombstones'

export const updateTeam = defineClosingCallable(
  'updateTeam',
  async ({ addUserIds, removeUserIds }, transaction) => {
    const { closing, caller, firestoreTransaction } = transaction
    if (!canManageClosing(caller, closing)) {
      throw new KeydayError('permission-denied', describeManagers('change its team'))
    }

    if (addUserIds.some((userId) => removeUserIds.includes(userId))) {
      throw new KeydayError('invalid-argument', 'Choose either to add or to remove each person.')
    }

    const users = await listWorkspaceUsers(closing.workspaceId)
    if (!addUserIds.every((userId) => users.some(({ id, active }) => id === userId && active))) {
      throw new KeydayError(
        'invalid-argument',
        'Only active members of this workspace can join the team.',
      )
    }
    const addedUsers = users.filter(
      ({ id }) => addUserIds.includes(id) && !closing.memberIds.includes(id),
    )
    const removedUsers = users.filter(
      ({ id }) => removeUserIds.includes(id) && closing.memberIds.includes(id),
    )
    if (addedUsers.length + removedUsers.length === 0) return

    const memberIds = [
      ...closing.memberIds.filter((id) => !removeUserIds.includes(id)),
      ...addedUsers.map(({ id }) => id),
    ]
    if (memberIds.length === 0)
      throw new KeydayError('failed-precondition', 'A closing needs at least one team member.')
    if (memberIds.length > LIMITS.membersPerClosing)
      throw new KeydayError('resource-exhausted', MEMBER_LIMIT_MESSAGE)

    const [childRefs, openTasks, threadReads] = await Promise.all([
      listAccessFieldRefs(firestoreTransaction, closing.id),
      transaction.listChildren('tasks', { done: false }),
      transaction.listChildren('threadReads'),
    ])
    transaction.updateClosing({ memberIds })
    updateAccessFields(firestoreTransaction, childRefs, { memberIds })
    recordLostAccess(firestoreTransaction, closing.id, removedUsers)

    for (const { id, name } of addedUsers) {
      recordHistory(
        transaction,
        { subject: 'member', subjectId: id, label: name },
        { action: 'added' },
      )
    }
    for (const { id, name, role } of removedUsers) {
      const assignedTasks = openTasks.filter(({ assigneeId }) => assigneeId === id)
      for (const task of assignedTasks)
        transaction.updateChild('tasks', task.id, { assigneeId: null })
      // The workspace owner still sees the closing, so their unread counts remain valid.
      for (const threadRead of threadReads.filter(
        ({ userId }) => userId === id && role !== 'owner',
      )) {
        transaction.deleteChild('threadReads', threadRead.id)
      }
      recordHistory(
        transaction,
        { subject: 'member', subjectId: id, label: name },
        {
          action: 'removed',
          changes: assignedTasks.map(({ title }) => ({
            field: 'assigneeId',
            from: id,
            to: null,
            itemLabel: title,
          })),
        },
      )
    }
  },
)
