// Every collection, operation and caller. An operation that `allowed` omits is denied to everyone.
import { buildCallerCases, buildCase } from '../support/build-cases'
import {
  ACTIVE_USERS,
  CLOSING_VIEWERS,
  SIGNED_IN_CALLERS,
  WORKSPACE_USERS,
} from '../support/callers'
import {
  CLOSING_PATH,
  FIXTURES,
  getThreadReadPath,
  DELETED_ID,
  STORED_ID,
  TOMBSTONE_PATHS,
  UNKNOWN_COLLECTION_PATHS,
  WORKSPACE_PATH,
} from '../support/fixtures'
import {
  buildChecklistCreate,
  buildChecklistUpdate,
  buildChildCreate,
  buildClosingCreate,
  buildPushTokenCreate,
  buildThreadReadUpdate,
  buildUserUpdate,
  CREATABLE_CHILD_COLLECTIONS,
  getParentPath,
} from '../support/requests'

const OPERATIONS = ['get', 'list', 'create', 'update', 'delete']

const SHARED_ROWS = [
  ...TOMBSTONE_PATHS.map((path) => ({ path })),
  { path: WORKSPACE_PATH, allowed: { get: WORKSPACE_USERS } },
  {
    path: CLOSING_PATH,
    buildCreate: buildClosingCreate,
    allowed: { get: CLOSING_VIEWERS, create: WORKSPACE_USERS },
  },
  ...CREATABLE_CHILD_COLLECTIONS.map((collectionId) => ({
    path: `${CLOSING_PATH}/${collectionId}/${STORED_ID}`,
    buildCreate: (caller) => buildChildCreate(collectionId, caller),
    allowed: { get: CLOSING_VIEWERS, list: CLOSING_VIEWERS, create: CLOSING_VIEWERS },
  })),
  ...['messages', 'history'].map((collectionId) => ({
    path: `${CLOSING_PATH}/${collectionId}/${STORED_ID}`,
    allowed: { get: CLOSING_VIEWERS, list: CLOSING_VIEWERS },
  })),
  ...UNKNOWN_COLLECTION_PATHS.map((path) => ({ path: `${path}/${STORED_ID}`, allowed: {} })),
]

// `allowedOnOwn` applies to the caller's own document, and `allowed` to another user's.
const PER_USER_ROWS = [
  {
    getPath: (userId) => `users/${userId}`,
    buildUpdate: buildUserUpdate,
    allowed: { get: WORKSPACE_USERS },
    allowedOnOwn: { get: SIGNED_IN_CALLERS, update: ACTIVE_USERS },
  },
  {
    getPath: (userId) => `users/${userId}/pushTokens/${STORED_ID}`,
    buildCreate: buildPushTokenCreate,
    allowedOnOwn: Object.fromEntries(OPERATIONS.map((operation) => [operation, ACTIVE_USERS])),
  },
  {
    getPath: (userId) => `users/${userId}/notifications/${STORED_ID}`,
    allowedOnOwn: { get: ACTIVE_USERS, list: ACTIVE_USERS },
  },
  {
    getPath: (userId) => `users/${userId}/discardedFiles/${STORED_ID}`,
    allowedOnOwn: { get: ACTIVE_USERS, list: ACTIVE_USERS, delete: ACTIVE_USERS },
  },
  { getPath: (userId) => `users/${userId}/usage/${STORED_ID}` },
  { getPath: (userId) => `users/${userId}/formerClosings/${DELETED_ID}` },
  {
    getPath: (userId) => `${WORKSPACE_PATH}/checklists/${userId}`,
    buildCreate: buildChecklistCreate,
    buildUpdate: buildChecklistUpdate,
    allowed: { get: WORKSPACE_USERS, list: WORKSPACE_USERS, create: WORKSPACE_USERS },
    allowedOnOwn: Object.fromEntries(OPERATIONS.map((operation) => [operation, WORKSPACE_USERS])),
  },
  {
    getPath: getThreadReadPath,
    buildUpdate: buildThreadReadUpdate,
    allowedOnOwn: { get: CLOSING_VIEWERS, update: CLOSING_VIEWERS },
  },
]

/** A write without a builder in `row` sends the data of a valid create, or else the stored data. */
function buildRequest(row, operation, caller, userId = caller) {
  const path = row.path ?? row.getPath(userId)
  const createData = row.buildCreate?.(caller, userId).data ?? FIXTURES.get(path) ?? {}
  const parametersByOperation = {
    get: { path },
    list: { path: getParentPath(path) },
    create: { path: `${getParentPath(path)}/new`, data: createData },
    update: { path, data: row.buildUpdate?.(caller, userId).data ?? createData },
    delete: { path },
  }
  return { caller, operation, ...parametersByOperation[operation] }
}

function buildSharedCases(row) {
  return OPERATIONS.flatMap((operation) =>
    buildCallerCases(
      (caller) => buildRequest(row, operation, caller, 'recordOwner'),
      row.allowed?.[operation] ?? [],
    ),
  )
}

function buildPerUserCases(row) {
  const ownCases = OPERATIONS.flatMap((operation) =>
    SIGNED_IN_CALLERS.map((caller) => {
      const isAllowed = row.allowedOnOwn?.[operation]?.includes(caller)
      return buildCase(buildRequest(row, operation, caller), isAllowed, '(own)')
    }),
  )
  return [...ownCases, ...buildSharedCases(row).filter(({ caller }) => caller !== 'recordOwner')]
}

export const ACCESS_CASES = Object.fromEntries([
  ...SHARED_ROWS.map((row) => [getParentPath(row.path), buildSharedCases(row)]),
  ...PER_USER_ROWS.map((row) => [getParentPath(row.getPath('{userId}')), buildPerUserCases(row)]),
])
