// Enumerations, numbers, references and settings.
import { closingFieldsSchema, HOLIDAY_CALENDARS, LIMITS, PARTY_ROLES, SIDES } from '@keyday/shared'
import { deleteField } from 'firebase/firestore'
import { buildFieldCases, partitionBySchema } from '../support/build-cases'
import { CHECKLIST_ITEM, STORED_ID } from '../support/fixtures'
import {
  buildChecklistCreate,
  buildChecklistUpdate,
  buildChildCreate,
  buildClosingCreate,
  buildPushTokenCreate,
  buildUserUpdate,
  overrideData,
} from '../support/requests'

const LENDER_SOURCE = { requestedFromPartyId: STORED_ID, requestedFromRole: 'lender' }

function buildItems(count) {
  return Array(count).fill(CHECKLIST_ITEM)
}

export const FIELD_VALUE_CASES = {
  closings: buildFieldCases(buildClosingCreate(), {
    purchasePriceCents: partitionBySchema(closingFieldsSchema.shape.purchasePriceCents, [
      -1,
      -0,
      0,
      LIMITS.priceCents,
      LIMITS.priceCents + 1,
      0.5,
      NaN,
      Infinity,
      '100',
      null,
    ]),
    side: { allowed: [...SIDES, null], denied: ['both', ''] },
    status: { allowed: ['active', 'cancelled'], denied: ['deleting', null] },
    holidays: { allowed: HOLIDAY_CALENDARS, denied: ['ohio', null] },
  }),
  parties: buildFieldCases(buildChildCreate('parties'), {
    role: { allowed: PARTY_ROLES, denied: ['owner', null] },
  }),
  tasks: [
    ...buildFieldCases(buildChildCreate('tasks'), {
      assigneeId: {
        allowed: [null, 'coordinator', 'agent'],
        denied: ['nonMember', 'removedMember', 'workspaceOwner', ''],
      },
      contractDeadline: { allowed: [true, false], denied: ['true', null] },
    }),
    ...buildFieldCases(buildChildCreate('tasks', 'workspaceOwner'), {
      assigneeId: { allowed: ['workspaceOwner'] },
    }),
  ],
  'documents requested from a role': buildFieldCases(buildChildCreate('documents'), {
    requestedFromRole: { allowed: [...PARTY_ROLES, null], denied: ['owner', ''] },
  }),
  'documents requested from a party': buildFieldCases(
    overrideData(buildChildCreate('documents'), LENDER_SOURCE),
    {
      requestedFromPartyId: {
        allowed: [STORED_ID],
        denied: ['missing', 'otherClosingParty', `${STORED_ID}/`, `/${STORED_ID}`, '', 42],
      },
      requestedFromRole: { denied: ['buyer', null] },
    },
  ),
  checklists: [buildChecklistCreate(), buildChecklistUpdate()].flatMap((request) =>
    buildFieldCases(request, {
      items: {
        allowed: [buildItems(1), buildItems(LIMITS.itemsPerClosing)],
        denied: [[], 'items', CHECKLIST_ITEM, null, buildItems(LIMITS.itemsPerClosing + 1)],
      },
    }),
  ),
  'user settings': buildFieldCases(buildUserUpdate(), {
    pushEnabled: { allowed: [true, false], denied: ['true', null, deleteField()] },
    timeZone: {
      allowed: [
        null,
        'UTC',
        'America/Argentina/Buenos_Aires',
        'America/Port-au-Prince',
        'Etc/GMT+6',
        '+05:30',
        'A'.repeat(64),
      ],
      denied: ['', 'A'.repeat(65), '<b>UTC</b>', -6, deleteField()],
    },
  }),
  'push tokens': buildFieldCases(buildPushTokenCreate(), {
    token: {
      allowed: ['a', 'PushToken[a-b_c:1]', 'a'.repeat(1000)],
      denied: ['', 'a b', 'a'.repeat(1001), 42, null],
    },
    platform: { allowed: ['ios', 'android', 'web'], denied: ['windows', null] },
  }),
}
