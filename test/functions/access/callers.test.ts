import { CALLABLES, OWNER_CALLABLES } from '@keyday/shared'
import { beforeAll, describe, expect, test } from 'vitest'
import { getUserRef } from '../../../apps/functions/src/database'
import { createTestUser, createTestWorkspace } from '../../support/workspace'
import { callOverHttp, getResultCode } from '../support/call'
import { readAffectedRecords } from '../support/records'
import { createPopulatedClosing, INPUT_BUILDERS } from '../support/valid-inputs'

const workspace = await createTestWorkspace()
const workspaceId = workspace.id
const callers = {
  signedOut: null,
  noUserDocument: await createTestUser({ workspaceId, role: 'owner' }),
  deactivated: await createTestUser({ workspaceId, role: 'owner', active: false }),
  otherWorkspaceOwner: (await createTestWorkspace()).owner,
  nonMember: await createTestUser({ workspaceId, role: 'coordinator' }),
  removedMember: await createTestUser({ workspaceId, role: 'coordinator' }),
  owner: workspace.owner,
  coordinator: workspace.coordinator,
  titleOfficer: workspace.titleOfficer,
  // Both are agents. `creator` is the `ownerId` of the closing and of each of its records.
  creator: await createTestUser({ workspaceId, role: 'agent' }),
  teammate: workspace.agent,
}
await getUserRef(callers.noUserDocument.id).delete()

const CONCURRENT_START_COUNT = 3
const DENIED = 'permission-denied'
const DEFAULT_CODES = {
  signedOut: { closing: 'unauthenticated', workspace: 'unauthenticated' },
  noUserDocument: { closing: DENIED, workspace: DENIED },
  deactivated: { closing: DENIED, workspace: DENIED },
  // A successful call acts on this owner's own workspace.
  otherWorkspaceOwner: { closing: 'not-found', workspace: 'ok' },
  nonMember: { closing: 'not-found', workspace: DENIED },
  removedMember: { closing: 'not-found', workspace: DENIED },
  owner: { closing: 'ok', workspace: 'ok' },
  coordinator: { closing: 'ok', workspace: DENIED },
  titleOfficer: { closing: 'ok', workspace: DENIED },
  creator: { closing: 'ok', workspace: DENIED },
  teammate: { closing: 'ok', workspace: DENIED },
}
const CODE_OVERRIDES = {
  updateTeam: { titleOfficer: DENIED, teammate: DENIED },
  deleteClosing: { titleOfficer: DENIED, teammate: DENIED },
  // The inputs of these two name the appraisal date.
  moveDates: { titleOfficer: DENIED },
  setDateMet: { titleOfficer: DENIED },
  confirmFunding: { creator: DENIED, teammate: DENIED },
  // abandoned-uploads.test.ts makes this call after the removal.
  discardUnattachedFile: { removedMember: 'ok' },
  updateAccount: { otherWorkspaceOwner: 'not-found' },
}

function listCases(name) {
  const scope = name in OWNER_CALLABLES ? 'workspace' : 'closing'
  return Object.keys(callers).map((callerName) => {
    const code = CODE_OVERRIDES[name]?.[callerName] ?? DEFAULT_CODES[callerName][scope]
    return { callerName, code, isAllowed: code === 'ok' && callerName !== 'otherWorkspaceOwner' }
  })
}

/** `memberIds` also lists the three invalid accounts, to show that membership is not sufficient. */
function createClosing() {
  const { signedOut, nonMember, owner, ...members } = callers
  return createPopulatedClosing(workspace, {
    ownerId: callers.creator.id,
    memberIds: Object.values(members).map(({ id }) => id),
  })
}

// The emulator starts a process for each callable. Overlapping the starts shortens the run.
beforeAll(async () => {
  const names = Object.keys(CALLABLES)
  for (let index = 0; index < names.length; index += CONCURRENT_START_COUNT) {
    const batch = names.slice(index, index + CONCURRENT_START_COUNT)
    await Promise.allSettled(batch.map((name) => callOverHttp(null, name, {})))
  }
}, 180_000)

test('every callable has an input builder', () => {
  expect(Object.keys(INPUT_BUILDERS).sort()).toEqual(Object.keys(CALLABLES).sort())
})

describe.each(Object.keys(CALLABLES))('%s', (name) => {
  const cases = listCases(name)

  test.each(cases.filter(({ isAllowed }) => isAllowed))(
    '$callerName makes the change',
    async ({ callerName }) => {
      const closing = await createClosing()
      const input = await INPUT_BUILDERS[name](closing)
      const recordsBefore = await readAffectedRecords(name, closing)

      await callOverHttp(callers[callerName], name, input)

      expect(await readAffectedRecords(name, closing)).not.toEqual(recordsBefore)
    },
  )

  describe('changes nothing', () => {
    let closing, input, recordsBefore
    beforeAll(async () => {
      closing = await createClosing()
      await closing.call('updateTeam', {
        addUserIds: [],
        removeUserIds: [callers.removedMember.id],
      })
      input = await INPUT_BUILDERS[name](closing)
      recordsBefore = await readAffectedRecords(name, closing)
    })

    test.each(cases.filter(({ isAllowed }) => !isAllowed))(
      '$callerName gets $code',
      async ({ callerName, code }) => {
        expect(await getResultCode(callOverHttp(callers[callerName], name, input))).toBe(code)
        expect(await readAffectedRecords(name, closing)).toEqual(recordsBefore)
      },
    )

    test('an input with an unknown field gets invalid-argument', async () => {
      await expect(
        callOverHttp(callers.owner, name, { ...input, plan: 'pro' }),
      ).rejects.toMatchObject({
        code: 'invalid-argument',
        details: { userMessage: 'That request is not valid.', retryable: false },
      })
    })
  })
})
