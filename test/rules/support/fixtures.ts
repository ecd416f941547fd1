import { encodeFields, getAccessFields, getThreadReadId } from '@keyday/shared'
import {
  buildClosing,
  buildDocument,
  buildParty,
  buildTask,
  buildTextMessage,
  buildThread,
} from '../../../dev/sample/build-records'
import { SIGNED_IN_CALLERS, TEAM_MEMBERS, USERS, WORKSPACE_ID } from './callers'

export const CLOSING = buildClosing({
  id: 'active',
  workspaceId: WORKSPACE_ID,
  // Having created a closing grants nothing after removal from its team.
  ownerId: 'removedMember',
  // The last three are listed so that only their `users` document can be the reason for a denial.
  memberIds: [...TEAM_MEMBERS, 'deactivated', 'otherWorkspace', 'noUserDocument'],
  fundingDate: '2025-03-20',
  datesRevision: 3,
})
export const CLOSED_CLOSING = buildClosing({ ...CLOSING, id: 'closed', status: 'closed' })
export const DELETING_CLOSING = { ...CLOSING, id: 'deleting', status: 'deleting' }

export const CLOSING_PATH = `closings/${CLOSING.id}`
export const WORKSPACE_PATH = `workspaces/${WORKSPACE_ID}`
export const STORED_ID = 'stored'

export const UNKNOWN_COLLECTION_PATHS = [
  'plans',
  `${WORKSPACE_PATH}/billing`,
  'users/recordOwner/entitlements',
  `${CLOSING_PATH}/invoices`,
  `${CLOSING_PATH}/tasks/${STORED_ID}/comments`,
]

export const CHECKLIST_ITEM = {
  kind: 'task',
  title: 'Order the survey',
  anchorDate: 'funding',
  offsetDays: -10,
  counting: 'calendar',
  contractDeadline: false,
  requestedFromRole: null,
}

const { createdAt } = CLOSING
const OWNED_FIELDS = { id: STORED_ID, ownerId: 'recordOwner' }

/** Converts a record to its stored form, which has no `id` field. */
export function encodeRecord(record) {
  const { id, ...fields } = record
  return encodeFields(fields)
}

export function buildChecklist(ownerId) {
  return { ownerId, createdAt, name: 'Cash purchase', items: [CHECKLIST_ITEM] }
}

export function buildThreadRead(closing, userId) {
  return {
    ...getAccessFields(closing),
    threadId: STORED_ID,
    userId,
    lastReadAt: createdAt,
    unreadCount: 2,
    threadTitle: 'Weekly check',
    lastMessageAt: createdAt,
  }
}

export function getThreadReadPath(userId) {
  return `${CLOSING_PATH}/threadReads/${getThreadReadId(STORED_ID, userId)}`
}

/** Its `lastMessageAt` is later than the time of any request. */
export const NEWER_THREAD_READ_PATH = `${CLOSING_PATH}/threadReads/newer_coordinator`

function listClosingEntries(closing) {
  const thread = buildThread(closing, OWNED_FIELDS)
  const message = buildTextMessage(thread, { author: 'assistant' })
  const children = {
    parties: buildParty(closing, OWNED_FIELDS),
    tasks: buildTask(closing, OWNED_FIELDS),
    documents: buildDocument(closing, OWNED_FIELDS),
    threads: thread,
    messages: { ...message, kind: 'draft', draftStatus: 'pending' },
    history: { userId: 'recordOwner', createdAt, subject: 'task', action: 'completed' },
  }
  return [
    [`closings/${closing.id}`, closing],
    ...Object.entries(children).map(([collectionId, record]) => [
      `closings/${closing.id}/${collectionId}/${STORED_ID}`,
      record,
    ]),
  ]
}

export const DELETED_ID = 'deleted'
export const TOMBSTONE_PATHS = ['recordTombstones', 'fileTombstones'].map(
  (collectionId) => `closings/${CLOSING.id}/${collectionId}/${DELETED_ID}`,
)

function listPrivateEntries(userId) {
  const pushToken = { ownerId: userId, createdAt, userId, token: 'token', platform: 'ios' }
  return [
    [`users/${userId}/pushTokens/${STORED_ID}`, pushToken],
    [`users/${userId}/notifications/${STORED_ID}`, { kind: 'draft', title: 'Draft', createdAt }],
    [`users/${userId}/discardedFiles/${STORED_ID}`, { fileKey: 'active/survey.pdf' }],
    [`users/${userId}/usage/${STORED_ID}`, { requestTimes: [createdAt] }],
    [`users/${userId}/formerClosings/${DELETED_ID}`, {}],
    [`${WORKSPACE_PATH}/checklists/${userId}`, buildChecklist(userId)],
    [getThreadReadPath(userId), buildThreadRead(CLOSING, userId)],
  ]
}

/** The state of the database before every case, by document path. */
export const FIXTURES = new Map(
  [
    [WORKSPACE_PATH, { name: 'Cedar Realty' }],
    ...USERS.map((user) => [`users/${user.id}`, user]),
    ...SIGNED_IN_CALLERS.flatMap(listPrivateEntries),
    ...[CLOSING, CLOSED_CLOSING, DELETING_CLOSING].flatMap(listClosingEntries),
    [`closings/${CLOSED_CLOSING.id}/parties/otherClosingParty`, buildParty(CLOSED_CLOSING)],
    ...TOMBSTONE_PATHS.map((path) => [path, {}]),
    [
      NEWER_THREAD_READ_PATH,
      { ...buildThreadRead(CLOSING, 'coordinator'), lastMessageAt: Date.parse('2999-01-01') },
    ],
    ...UNKNOWN_COLLECTION_PATHS.map((path) => [
      `${path}/${STORED_ID}`,
      buildTask(CLOSING, OWNED_FIELDS),
    ]),
  ].map(([path, record]) => [path, encodeRecord(record)]),
)
