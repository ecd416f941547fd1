// One valid request for each write that a client may make. Cases vary the caller or the data.
import { serverTimestamp } from 'firebase/firestore'
import {
  buildClosing,
  buildDocument,
  buildParty,
  buildTask,
  buildThread,
} from '../../../dev/sample/build-records'
import { WORKSPACE_ID } from './callers'
import {
  buildChecklist,
  CLOSING,
  encodeRecord,
  getThreadReadPath,
  WORKSPACE_PATH,
} from './fixtures'

const CHILD_BUILDERS = {
  parties: buildParty,
  tasks: buildTask,
  documents: buildDocument,
  threads: (closing) => ({ ...buildThread(closing), lastMessageAt: serverTimestamp() }),
}
export const CREATABLE_CHILD_COLLECTIONS = Object.keys(CHILD_BUILDERS)

function buildCreate(caller, collectionPath, record) {
  const data = { ...encodeRecord(record), ownerId: caller, createdAt: serverTimestamp() }
  return { caller, operation: 'create', path: `${collectionPath}/new`, data }
}

export function buildUpdate(caller, path, data) {
  return { caller, operation: 'update', path, data }
}

export function buildClosingCreate(caller = 'coordinator') {
  const closing = buildClosing({ workspaceId: WORKSPACE_ID, ownerId: caller })
  return buildCreate(caller, 'closings', { ...closing, updatedAt: serverTimestamp() })
}

export function buildChildCreate(collectionId, caller = 'coordinator', closing = CLOSING) {
  const record = CHILD_BUILDERS[collectionId](closing)
  return buildCreate(caller, `closings/${closing.id}/${collectionId}`, record)
}

export function buildChecklistCreate(caller = 'coordinator') {
  return buildCreate(caller, `${WORKSPACE_PATH}/checklists`, buildChecklist(caller))
}

export function buildChecklistUpdate(caller = 'coordinator', ownerId = caller) {
  return buildUpdate(caller, `${WORKSPACE_PATH}/checklists/${ownerId}`, { name: 'Condo' })
}

export function buildPushTokenCreate(caller = 'coordinator', userId = caller) {
  const pushToken = { userId, token: 'new-token', platform: 'android' }
  return buildCreate(caller, `users/${userId}/pushTokens`, pushToken)
}

export function buildUserUpdate(caller = 'coordinator', userId = caller) {
  return buildUpdate(caller, `users/${userId}`, { pushEnabled: false })
}

export function buildThreadReadUpdate(caller = 'coordinator', userId = caller) {
  const data = { lastReadAt: serverTimestamp(), unreadCount: 0 }
  return buildUpdate(caller, getThreadReadPath(userId), data)
}

export function overrideData(request, fields) {
  return { ...request, data: { ...request.data, ...fields } }
}

export function getParentPath(path) {
  return path.slice(0, path.lastIndexOf('/'))
}

export function overrideId(request, documentId) {
  return { ...request, path: `${getParentPath(request.path)}/${documentId}` }
}
