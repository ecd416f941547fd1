import { isDeepStrictEqual } from 'node:util'
import { countDays, getKeyDate } from '@keyday/shared'

const ACCESS_FIELD_COLLECTIONS = ['parties', 'tasks', 'documents', 'threads', 'threadReads']

export function* findMismatches(collection, record, expectedFields) {
  for (const [field, expected] of Object.entries(expectedFields)) {
    if (isDeepStrictEqual(record[field], expected)) continue
    yield `${collection}/${record.id} has ${field} ${record[field]}, expected ${expected}`
  }
}

export function* findWrongDueDates({ closing, children }) {
  for (const collection of ['tasks', 'documents']) {
    for (const item of children[collection].filter(({ anchorDate }) => anchorDate !== null)) {
      const { anchorDate, offsetDays: days, counting } = item
      const from = getKeyDate(closing, anchorDate)
      const dueDate = from && countDays({ from, days, counting, holidays: closing.holidays })
      yield* findMismatches(collection, item, { dueDate })
    }
  }
}

export function* findWrongAccessFields({ closing, children }) {
  const accessFields = {
    closingId: closing.id,
    workspaceId: closing.workspaceId,
    memberIds: closing.memberIds,
    closingActive: closing.status === 'active',
  }
  for (const collection of ACCESS_FIELD_COLLECTIONS) {
    for (const child of children[collection]) yield* findMismatches(collection, child, accessFields)
  }
  for (const thread of children.threads) {
    yield* findMismatches('threads', thread, { closingAddress: closing.address })
  }
}

/** A user without a `lastReadAt` has read nothing since they last joined the team. */
function listRepliesSinceJoining(replies, user, history) {
  if (user.role === 'owner') return replies
  const joins = history.filter(
    ({ subjectId, action }) => subjectId === user.id && action === 'added',
  )
  return replies.filter((reply) => joins.every((join) => reply.createTime > join.createTime))
}

export function* findWrongUnreadCounts({ closing, children }, { users }) {
  const { threads, threadReads, messages, history } = children
  const viewers = users.filter(({ id, role }) => role === 'owner' || closing.memberIds.includes(id))
  for (const thread of threads) {
    const replies = messages.filter(
      ({ threadId, author }) => threadId === thread.id && author === 'assistant',
    )
    for (const user of viewers) {
      const threadRead = threadReads.find(
        ({ threadId, userId }) => threadId === thread.id && userId === user.id,
      )
      const unreadReplies = threadRead
        ? replies.filter(({ createdAt }) => createdAt > threadRead.lastReadAt)
        : listRepliesSinceJoining(replies, user, history)
      const unreadCount = threadRead?.unreadCount ?? 0
      if (unreadCount === unreadReplies.length) continue
      yield `threads/${thread.id} has unreadCount ${unreadCount} for ${user.id}, expected ${unreadReplies.length}`
    }
  }
}
