// Filtered queries. Rules allow a query only if its filters prove the rule for every result.
import { CLOSING_STATUSES } from '@keyday/shared'
import { buildCallerCases, buildCase } from '../support/build-cases'
import { WORKSPACE_ID, WORKSPACE_USERS } from '../support/callers'
import { CLOSING_PATH } from '../support/fixtures'

const IN_WORKSPACE = ['workspaceId', '==', WORKSPACE_ID]
const CLOSING_ACTIVE = ['closingActive', '==', true]

const buildMemberFilter = (userId) => ['memberIds', 'array-contains', userId]

function buildList(caller, path, ...filters) {
  return { caller, operation: 'list', path, filters }
}

function buildGroupList(caller, path, ...filters) {
  return { ...buildList(caller, path, ...filters), isCollectionGroup: true }
}

function addFilters(request, ...filters) {
  return { ...request, filters: [...request.filters, ...filters] }
}

function buildShapeCases(buildRequest) {
  return [
    ...buildCallerCases(
      (caller) => addFilters(buildRequest(caller), IN_WORKSPACE),
      ['workspaceOwner'],
      'by workspaceId',
    ),
    // A non-member may send this query: it matches none of the closing's records.
    ...buildCallerCases(
      (caller) => addFilters(buildRequest(caller), IN_WORKSPACE, buildMemberFilter(caller)),
      WORKSPACE_USERS,
      'by workspaceId and memberIds',
    ),
    buildCase(buildRequest('workspaceOwner'), false, 'across workspaces'),
    buildCase(
      addFilters(buildRequest('agent'), buildMemberFilter('agent')),
      false,
      'by memberIds alone',
    ),
    buildCase(
      addFilters(buildRequest('nonMember'), IN_WORKSPACE, buildMemberFilter('agent')),
      false,
      "by another user's entry in memberIds",
    ),
  ]
}

export const QUERY_CASES = {
  closings: [
    ...buildShapeCases((caller) => buildList(caller, 'closings', ['status', '==', 'active'])),
    ...[
      { filter: ['status', '==', 'closed'], isAllowed: true },
      { filter: ['status', '==', 'cancelled'], isAllowed: true },
      { filter: ['status', 'in', CLOSING_STATUSES], isAllowed: true },
      { filter: ['status', '==', 'deleting'], isAllowed: false },
      { filter: ['status', 'in', ['active', 'deleting']], isAllowed: false },
    ].flatMap(({ filter, isAllowed }) =>
      [
        buildList('workspaceOwner', 'closings', IN_WORKSPACE, filter),
        buildList('agent', 'closings', IN_WORKSPACE, buildMemberFilter('agent'), filter),
      ].map((request) => buildCase(request, isAllowed, `where ${filter.join(' ')}`)),
    ),
    buildCase(buildList('workspaceOwner', 'closings', IN_WORKSPACE), false, 'of any status'),
  ],
  users: buildCallerCases(
    (caller) => buildList(caller, 'users', IN_WORKSPACE),
    WORKSPACE_USERS,
    'by workspaceId',
  ),
  'threadReads of one closing': buildShapeCases((caller) =>
    buildList(caller, `${CLOSING_PATH}/threadReads`, ['userId', '==', caller]),
  ),
  'collection group parties': buildShapeCases((caller) =>
    buildGroupList(caller, 'parties', ['role', '==', 'lender']),
  ),
  'collection group tasks': buildShapeCases((caller) =>
    buildGroupList(
      caller,
      'tasks',
      CLOSING_ACTIVE,
      ['done', '==', false],
      ['dueDate', '<=', '2025-03-20'],
    ),
  ),
  'collection group documents': buildShapeCases((caller) =>
    buildGroupList(caller, 'documents', CLOSING_ACTIVE, ['status', '==', 'requested']),
  ),
  'collection group threads': buildShapeCases((caller) =>
    buildGroupList(caller, 'threads', CLOSING_ACTIVE, ['hasPendingDraft', '==', true]),
  ),
  'collection group threadReads': [
    ...buildShapeCases((caller) =>
      buildGroupList(caller, 'threadReads', ['userId', '==', caller], ['unreadCount', '>', 0]),
    ),
    buildCase(
      buildGroupList('workspaceOwner', 'threadReads', IN_WORKSPACE),
      false,
      'of any userId',
    ),
    buildCase(
      buildGroupList('workspaceOwner', 'threadReads', IN_WORKSPACE, ['userId', '==', 'agent']),
      false,
      'of another userId',
    ),
  ],
  'collection groups without a rule': [
    'messages',
    'history',
    'checklists',
    'pushTokens',
    'notifications',
    'discardedFiles',
    'usage',
    'invoices',
  ].map((path) => buildCase(buildGroupList('workspaceOwner', path, IN_WORKSPACE), false)),
}
