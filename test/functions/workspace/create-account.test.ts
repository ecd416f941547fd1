import { randomUUID } from 'node:crypto'
import { getAuth } from 'firebase-admin/auth'
import { DocumentReference, getFirestore } from 'firebase-admin/firestore'
import { beforeEach, describe, expect, test, vi } from 'vitest'
import { getUserRef, getWorkspaceRef } from '../../../apps/functions/src/database'
import { createWorkspace } from '../../../apps/functions/src/workspace/create-workspace'
import { createTestWorkspace } from '../../support/workspace'
import { fetchIdToken, setPassword } from '../support/auth'
import { callInProcess, getResultCode } from '../support/call'
import { stubFailureLog } from '../support/failure-log'
import { listRecords, readRecord } from '../support/records'
import { INPUT_BUILDERS } from '../support/valid-inputs'

stubFailureLog()

const workspace = await createTestWorkspace()
const EMAIL_IN_USE = {
  code: 'already-exists',
  message: expect.stringContaining('already has a sign-in'),
}
let input

beforeEach(() => {
  input = INPUT_BUILDERS.createAccount()
})

function createAccount(fields = {}, caller = workspace.owner) {
  return callInProcess(caller, 'createAccount', { ...input, ...fields })
}

/** Sets a password with `passwordCode`, signs in with it and returns the user's ID. */
async function redeemCode(passwordCode) {
  const password = randomUUID()
  await setPassword(passwordCode, password)
  const idToken = await fetchIdToken({ email: input.email, password })
  return (await getAuth().verifyIdToken(idToken)).uid
}

test("an account is active in the owner's workspace, with a normalized email", async () => {
  await createAccount({ email: ` ${input.email.toUpperCase()} ` })

  expect(await readRecord(getUserRef(input.userId))).toEqual({
    id: input.userId,
    name: 'Sam Okafor',
    email: input.email,
    role: 'agent',
    workspaceId: workspace.id,
    active: true,
    pushEnabled: true,
    timeZone: null,
  })
})

describe('password code', () => {
  test('lets the new user set a password and sign in', async () => {
    const { passwordCode } = await createAccount()
    expect(await redeemCode(passwordCode)).toBe(input.userId)
  })

  test('works once', async () => {
    const { passwordCode } = await createAccount()
    await redeemCode(passwordCode)
    await expect(redeemCode(passwordCode)).rejects.toThrow('INVALID_OOB_CODE')
  })

  test('is issued again while the account has no password', async () => {
    await createAccount()
    const { passwordCode } = await createAccount()
    expect(await redeemCode(passwordCode)).toBe(input.userId)
  })

  test('is not issued for an account that has a password', async () => {
    await redeemCode((await createAccount()).passwordCode)
    await expect(createAccount()).rejects.toMatchObject(EMAIL_IN_USE)
  })

  test("is not issued to another workspace's owner", async () => {
    const otherWorkspace = await createTestWorkspace()
    await createAccount()
    await expect(createAccount({}, otherWorkspace.owner)).rejects.toMatchObject(EMAIL_IN_USE)
  })
})

describe('an existing sign-in', () => {
  test("of a member blocks that member's email", async () => {
    await expect(createAccount({ email: workspace.agent.email })).rejects.toMatchObject(
      EMAIL_IN_USE,
    )
    expect(await readRecord(getUserRef(input.userId))).toBeNull()
  })

  test('of a member is not overwritten through its user ID', async () => {
    const { password, ...agent } = workspace.agent

    expect(await getResultCode(createAccount({ userId: agent.id }))).toBe('already-exists')

    expect(await readRecord(getUserRef(agent.id))).toEqual(agent)
    expect((await getAuth().getUser(agent.id)).email).toBe(agent.email)
  })

  test('from the public sign-up endpoint is neither joined nor deleted', async () => {
    const { uid } = await getAuth().createUser({ email: input.email, password: randomUUID() })

    await expect(createAccount()).rejects.toMatchObject(EMAIL_IN_USE)
    await expect(createAccount({ userId: uid })).rejects.toMatchObject(EMAIL_IN_USE)

    expect(await readRecord(getUserRef(uid))).toBeNull()
    expect((await getAuth().getUserByEmail(input.email)).uid).toBe(uid)
  })
})

describe('failures', () => {
  test.each([
    ['generatePasswordResetLink', getAuth()],
    ['create', DocumentReference.prototype],
  ])('a failure in %s leaves neither a sign-in nor a users document', async (method, target) => {
    vi.spyOn(target, method).mockRejectedValue(new Error('Connection lost'))

    expect(await getResultCode(createAccount())).toBe('unavailable')

    expect(await getResultCode(getAuth().getUser(input.userId))).toBe('auth/user-not-found')
    expect(await readRecord(getUserRef(input.userId))).toBeNull()
  })

  test('a committed write whose response is lost leaves a whole account', async () => {
    vi.spyOn(DocumentReference.prototype, 'create').mockImplementation(async function (data) {
      await this.set(data)
      throw new Error('Connection lost')
    })

    const { passwordCode } = await createAccount()

    expect(await redeemCode(passwordCode)).toBe(input.userId)
  })

  test('a retry completes a call that stopped after it created the sign-in', async () => {
    await getAuth().createUser({ uid: input.userId, email: input.email })

    const { passwordCode } = await createAccount()

    expect(await redeemCode(passwordCode)).toBe(input.userId)
    expect((await readRecord(getUserRef(input.userId))).workspaceId).toBe(workspace.id)
  })
})

describe('createWorkspace', () => {
  test('creates a workspace whose owner can set a password and sign in', async () => {
    const passwordCode = await createWorkspace({
      workspaceName: 'Oak Realty',
      ownerName: 'Sam Okafor',
      ownerEmail: input.email,
    })

    const owner = await readRecord(getUserRef(await redeemCode(passwordCode)))
    expect(owner).toMatchObject({ role: 'owner', active: true })
    expect((await readRecord(getWorkspaceRef(owner.workspaceId))).name).toBe('Oak Realty')
  })

  test('leaves no workspace if the email is in use', async () => {
    const workspaceName = randomUUID()

    await expect(
      createWorkspace({
        workspaceName,
        ownerName: 'Sam Okafor',
        ownerEmail: workspace.agent.email,
      }),
    ).rejects.toMatchObject(EMAIL_IN_USE)

    expect(
      await listRecords(getFirestore().collection('workspaces').where('name', '==', workspaceName)),
    ).toEqual([])
  })
})
