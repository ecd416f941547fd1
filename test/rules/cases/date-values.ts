// Key dates, due dates and anchors.
import {
  calendarDateSchema,
  COUNTING_METHODS,
  KEY_DATE_NAMES,
  KEY_DATES,
  LIMITS,
  offsetDaysSchema,
} from '@keyday/shared'
import {
  buildCase,
  buildDataCase,
  buildFieldCases,
  partitionBySchema,
} from '../support/build-cases'
import { CLOSING, STORED_ID } from '../support/fixtures'
import { buildChildCreate, buildClosingCreate, overrideData } from '../support/requests'

const FIRST_DATE = '2000-01-01'
const LAST_DATE = '2099-12-31'
const KEY_DATE_FIELDS = KEY_DATE_NAMES.map((name) => KEY_DATES[name].field)

const DATE_VALUES = partitionBySchema(calendarDateSchema.nullable(), [
  null,
  FIRST_DATE,
  LAST_DATE,
  '2000-02-29',
  '2028-02-29',
  '1999-12-31',
  '2100-01-01',
  '2027-02-29',
  '2027-04-31',
  '2027-01-32',
  '2027-13-01',
  '2027-00-10',
  '2027-01-00',
  '2027-3-5',
  '2027/03/05',
  '2027-03-05T00:00:00Z',
  '2027-03-05\n',
  '',
  20270305,
  new Date('2027-03-05'),
])

function buildScheduleCases(collectionId) {
  const fixedRequest = buildChildCreate(collectionId)
  const anchor = { anchorDate: 'funding', offsetDays: -2, dueDate: '2025-03-18' }
  const { datesRevision } = CLOSING
  return {
    [`${collectionId} without an anchor`]: buildFieldCases(fixedRequest, {
      dueDate: DATE_VALUES,
      offsetDays: { denied: [0] },
      // A fixed due date does not depend on the closing's dates.
      datesRevision: { allowed: [datesRevision - 1], denied: ['3', 2.5, null] },
    }),
    [`${collectionId} with an anchor`]: buildFieldCases(overrideData(fixedRequest, anchor), {
      anchorDate: { allowed: KEY_DATE_NAMES, denied: ['fundingDate', ''] },
      offsetDays: partitionBySchema(offsetDaysSchema, [
        // Includes -0, the result of "0 days before", which the SDK sends as a double.
        ...[0, LIMITS.offsetDays, LIMITS.offsetDays + 1].flatMap((days) => [days, -days]),
        1.5,
        NaN,
        '2',
        null,
      ]),
      counting: { allowed: COUNTING_METHODS, denied: ['weekly', null] },
      datesRevision: { denied: [datesRevision - 1, datesRevision + 1] },
      // An offset can move a due date outside the range of key dates.
      dueDate: {
        allowed: [null, '1999-12-31', '2100-01-01'],
        denied: ['2027-02-29', '2027/03/05', '2027-03-05T00:00:00Z', 20270305],
      },
    }),
  }
}

// These take the longest path through the rules, which allow 1,000 expressions and 10 get() calls.
const LARGEST_REQUESTS = ['workspaceOwner', 'coordinator'].flatMap((caller) => [
  overrideData(buildClosingCreate(caller), {
    ...Object.fromEntries(KEY_DATE_FIELDS.map((field) => [field, FIRST_DATE])),
    status: 'closed',
  }),
  overrideData(buildChildCreate('documents', caller), {
    anchorDate: 'funding',
    offsetDays: 0,
    dueDate: CLOSING.fundingDate,
    requestedFromPartyId: STORED_ID,
    requestedFromRole: 'lender',
  }),
])

export const DATE_VALUE_CASES = {
  'date format': buildFieldCases(buildClosingCreate(), { fundingDate: DATE_VALUES }),
  'each key date': KEY_DATE_FIELDS.flatMap((field) =>
    buildFieldCases(buildClosingCreate(), {
      [field]: { allowed: [LAST_DATE], denied: ['2027-02-30', '2100-01-01'] },
    }),
  ),
  'a closing created as closed': [
    buildDataCase(buildClosingCreate(), { status: 'closed', fundingDate: FIRST_DATE }, true),
    buildDataCase(buildClosingCreate(), { status: 'closed', fundingDate: LAST_DATE }, false),
    buildDataCase(buildClosingCreate(), { status: 'closed', fundingDate: null }, false),
  ],
  ...buildScheduleCases('tasks'),
  ...buildScheduleCases('documents'),
  'evaluation limits': LARGEST_REQUESTS.map((request) =>
    buildCase(request, true, 'with every optional field set'),
  ),
}
