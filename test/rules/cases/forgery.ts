// Writes that claim an identity, a permission or a state that only the server may grant.
import { canEditKeyDate, KEY_DATE_NAMES, KEY_DATES } from '@keyday/shared'
import { arrayUnion, deleteField, serverTimestamp } from 'firebase/firestore'
import { buildCase, buildDataCase, buildFieldCases } from '../support/build-cases'
import { OTHER_WORKSPACE_ID, USERS } from '../support/callers'
import {
  CLOSING,
  CLOSING_PATH,
  FIXTURES,
  NEWER_THREAD_READ_PATH,
  STORED_ID,
  WORKSPACE_PATH,
} from '../support/fixtures'
import {
  buildChecklistCreate,
  buildChecklistUpdate,
  buildChildCreate,
  buildClosingCreate,
  buildPushTokenCreate,
  buildThreadReadUpdate,
  buildUpdate,
  buildUserUpdate,
  CREATABLE_CHILD_COLLECTIONS,
} from '../support/requests'

const ONE_CALLER_PER_ROLE = ['workspaceOwner', 'recordOwner', 'agent', 'titleOfficer']
const CLIENT_TIMES = [new Date('2001-01-01'), new Date('2999-01-01')]
const DRAFT_PATH = `${CLOSING_PATH}/messages/${STORED_ID}`

const CHILD_CREATES = CREATABLE_CHILD_COLLECTIONS.map((collectionId) =>
  buildChildCreate(collectionId),
)
const ALL_CREATES = [
  buildClosingCreate(),
  ...CHILD_CREATES,
  buildChecklistCreate(),
  buildPushTokenCreate(),
]

function buildMissingKeyCases(request) {
  return Object.keys(request.data).map((key) => {
    const { [key]: omittedValue, ...data } = request.data
    return buildCase({ ...request, data }, false, `without ${key}`)
  })
}

function buildServerOnlyCases(caller) {
  const updates = [
    [`users/${caller}`, { role: caller === 'workspaceOwner' ? 'agent' : 'owner' }],
    [`users/${caller}`, { plan: 'pro' }],
    [`users/${caller}`, { workspaceId: OTHER_WORKSPACE_ID }],
    ['users/nonMember', { role: 'owner' }],
    ['users/nonMember', { active: false }],
    [WORKSPACE_PATH, { plan: 'pro' }],
    [CLOSING_PATH, { memberIds: arrayUnion('nonMember') }],
    [CLOSING_PATH, { ownerId: caller }],
    [CLOSING_PATH, { fundingDate: '2025-03-25' }],
    [CLOSING_PATH, { appraisalDate: '2025-03-05' }],
    [`${CLOSING_PATH}/tasks/${STORED_ID}`, { done: true }],
    [`${CLOSING_PATH}/documents/${STORED_ID}`, { lastChasedAt: serverTimestamp() }],
    [DRAFT_PATH, { draftStatus: 'sent' }],
  ]
  return updates.map(([path, data]) =>
    buildCase(buildUpdate(caller, path, data), false, `to set ${Object.keys(data).join()}`),
  )
}

function buildMessageCases(caller) {
  const data = { ...FIXTURES.get(DRAFT_PATH), userId: caller, createdAt: serverTimestamp() }
  const request = { caller, operation: 'create', path: `${CLOSING_PATH}/messages/new`, data }
  return [
    { author: 'assistant', kind: 'text' },
    { author: 'assistant', draftStatus: 'sent' },
    { author: 'user', kind: 'note' },
  ].map((fields) => buildDataCase(request, fields, false))
}

function buildRoleDateCases({ id, role }) {
  return KEY_DATE_NAMES.map((name) => {
    const fields = { [KEY_DATES[name].field]: '2025-03-20' }
    return buildDataCase(buildClosingCreate(id), fields, canEditKeyDate(role, name))
  })
}

export const FORGERY_CASES = {
  'owner and server time': ALL_CREATES.flatMap((request) =>
    buildFieldCases(request, {
      ownerId: { denied: ['agent', null] },
      createdAt: { denied: [...CLIENT_TIMES, null] },
    }),
  ),
  'extra keys': ALL_CREATES.map((request) => buildDataCase(request, { plan: 'pro' }, false)),
  'missing keys': ALL_CREATES.flatMap(buildMissingKeyCases),
  'copied access fields': CHILD_CREATES.flatMap((request) =>
    buildFieldCases(request, {
      closingId: { denied: ['closed'] },
      workspaceId: { denied: [OTHER_WORKSPACE_ID] },
      memberIds: { denied: [[...CLOSING.memberIds, 'nonMember'], ['coordinator'], []] },
      closingActive: { denied: [false, 'true'] },
    }),
  ),
  'server-only fields': ONE_CALLER_PER_ROLE.flatMap(buildServerOnlyCases),
  messages: ONE_CALLER_PER_ROLE.flatMap(buildMessageCases),
  'date fields by role': USERS.filter(({ id }) => ONE_CALLER_PER_ROLE.includes(id)).flatMap(
    buildRoleDateCases,
  ),
  accounts: [
    buildCase(
      {
        caller: 'noUserDocument',
        operation: 'create',
        path: 'users/noUserDocument',
        data: FIXTURES.get('users/workspaceOwner'),
      },
      false,
    ),
    buildDataCase(buildUserUpdate('deactivated'), { active: true }, false),
    ...buildFieldCases(buildUserUpdate(), {
      name: { denied: ['Morgan Hale'] },
      email: { denied: ['morgan@team.example'] },
      active: { denied: [false] },
      role: { denied: [deleteField()] },
      lastReminderDate: { denied: ['2025-03-20'] },
    }),
  ],
  'private documents': [
    ...buildFieldCases(buildPushTokenCreate(), { userId: { denied: ['agent'] } }),
    ...buildFieldCases(buildChecklistUpdate(), {
      ownerId: { denied: ['agent'] },
      createdAt: { denied: [serverTimestamp()] },
      plan: { denied: ['pro'] },
    }),
    buildCase({ ...buildThreadReadUpdate(), path: NEWER_THREAD_READ_PATH }, false),
    ...buildFieldCases(buildThreadReadUpdate(), {
      lastReadAt: { denied: CLIENT_TIMES },
      unreadCount: { denied: [1, -1, '0', deleteField()] },
      userId: { denied: ['agent'] },
      memberIds: { denied: [['coordinator']] },
      workspaceId: { denied: [OTHER_WORKSPACE_ID] },
      threadTitle: { denied: ['Renamed'] },
    }),
  ],
  'initial state': [
    ...buildFieldCases(buildClosingCreate(), {
      workspaceId: { denied: [OTHER_WORKSPACE_ID] },
      memberIds: { denied: [[], ['agent'], ['coordinator', 'agent'], 'coordinator'] },
      updatedAt: { denied: CLIENT_TIMES },
      metDates: { denied: [['option'], null] },
      fundingConfirmedBy: { denied: ['titleOfficer'] },
      datesRevision: { denied: [1, -1, '0'] },
    }),
    ...buildFieldCases(buildChildCreate('parties'), {
      contactChangedAt: { denied: [serverTimestamp()] },
    }),
    ...buildFieldCases(buildChildCreate('tasks'), {
      done: { denied: [true, null] },
      doneAt: { denied: [serverTimestamp()] },
      checklistKey: { denied: ['survey'] },
    }),
    ...buildFieldCases(buildChildCreate('documents'), {
      status: { denied: ['received', 'approved'] },
      fileKey: { denied: ['closed/survey.pdf'] },
      mimeType: { denied: ['application/pdf'] },
      sizeBytes: { denied: [0, 1024] },
      uploadedBy: { denied: ['coordinator'] },
      uploadedAt: { denied: [serverTimestamp()] },
      lastChasedAt: { denied: [serverTimestamp()] },
      returnedReason: { denied: ['Unsigned'] },
      pendingDraftId: { denied: [STORED_ID] },
    }),
    ...buildFieldCases(buildChildCreate('threads'), {
      closingAddress: { denied: ['1 Other Street'] },
      lastMessageAt: { denied: CLIENT_TIMES },
      lastMessagePreview: { denied: ['Draft approved', null] },
      hasPendingDraft: { denied: [true] },
      run: { denied: [{ id: 'run', userId: 'coordinator' }] },
    }),
  ],
}
