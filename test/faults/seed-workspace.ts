import { COUNTING_METHODS, KEY_DATE_NAMES } from '@keyday/shared'
import {
  buildClosing,
  buildDocument,
  buildParty,
  buildTask,
  buildThread,
} from '../../dev/sample/build-records'
import { writeClosing } from '../../dev/sample/write-records'
import { createTestUser, createTestWorkspace } from '../support/workspace'

export const INITIAL_DATES = {
  effectiveDate: '2025-05-05',
  optionPeriodEnd: '2025-05-15',
  appraisalDate: '2025-05-22',
  financingDeadline: '2025-05-29',
  walkthroughDate: null,
  signingDate: '2025-06-18',
  fundingDate: '2025-06-20',
  holidays: 'federal',
}

function buildChildren(closing) {
  const lender = buildParty(closing)
  const buyer = buildParty(closing, {
    role: 'buyer',
    name: 'Dana Whitfield',
    email: 'dana@buyer.example',
  })
  const anchors = KEY_DATE_NAMES.map((anchorDate, index) => ({
    anchorDate,
    offsetDays: index - 3,
    counting: COUNTING_METHODS[index % COUNTING_METHODS.length],
  }))
  const source = { requestedFromPartyId: lender.id, requestedFromRole: lender.role }
  return {
    parties: [lender, buyer],
    tasks: anchors.map((anchor) => buildTask(closing, anchor)),
    documents: anchors.map((anchor) => buildDocument(closing, { ...anchor, ...source })),
    threads: [buildThread(closing)],
  }
}

/** Creates 8 users and `closingCount` closings. Everyone but the workspace owner is on each team. */
export async function seedWorkspace(closingCount) {
  const { id: workspaceId, owner, coordinator, agent, titleOfficer } = await createTestWorkspace()
  const otherMembers = await Promise.all(
    ['coordinator', 'agent', 'agent', 'title_escrow'].map((role) =>
      createTestUser({ workspaceId, role }),
    ),
  )
  const members = [coordinator, agent, titleOfficer, ...otherMembers]
  const closings = Array.from({ length: closingCount }, () =>
    buildClosing({ ...INITIAL_DATES, workspaceId, memberIds: members.map(({ id }) => id) }),
  )
  await Promise.all(closings.map((closing) => writeClosing(closing, buildChildren(closing))))
  return { users: [owner, ...members], seededClosingIds: closings.map(({ id }) => id) }
}
