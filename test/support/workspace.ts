import { randomUUID } from 'node:crypto'
import type { Closing, User } from '@keyday/shared'
import { getUserRef } from '../../apps/functions/src/database'
import { LOOPBACK_HOST } from '../../dev/ports'
import { buildClosing, buildUser } from '../../dev/sample/build-records'
import { writeAccount, writeWorkspace } from '../../dev/sample/write-records'
import { connectAdmin } from '../emulator/connect-admin'
import { TEST_PORTS } from '../emulator/test-environment'

connectAdmin(LOOPBACK_HOST, TEST_PORTS)

export type TestUser = User & { password: string }
export type TestWorkspace = Awaited<ReturnType<typeof createTestWorkspace>>

export async function createTestUser(fields: Partial<User>): Promise<TestUser> {
  const user = buildUser(fields)
  const password = randomUUID()
  await writeAccount(user, password)
  return { ...user, password }
}

/** Creates a workspace with one account for each role. Tests isolate themselves by workspace. */
export async function createTestWorkspace() {
  const workspaceId = randomUUID()
  const [owner, coordinator, agent, titleOfficer] = await Promise.all([
    createTestUser({ workspaceId, role: 'owner', name: 'Morgan Hale' }),
    createTestUser({ workspaceId, role: 'coordinator', name: 'Jordan Reyes' }),
    createTestUser({ workspaceId, role: 'agent', name: 'Priya Raman' }),
    createTestUser({ workspaceId, role: 'title_escrow', name: 'Elena Vasquez' }),
    writeWorkspace({ id: workspaceId, name: 'Cedar Realty' }),
  ])
  return { id: workspaceId, owner, coordinator, agent, titleOfficer }
}

/** Builds a closing that the coordinator created. The workspace owner is not on its team. */
export function buildTeamClosing(
  { id, coordinator, agent, titleOfficer }: TestWorkspace,
  fields: Partial<Closing> = {},
) {
  return buildClosing({
    workspaceId: id,
    memberIds: [coordinator.id, agent.id, titleOfficer.id],
    ...fields,
  })
}

/**
 * The emulator keeps the listeners of a closed page and runs their queries again on every write.
 * Once their user is deactivated, the rules deny them and the emulator drops them.
 */
export async function releaseListeners(users: { id: string }[]) {
  await Promise.all(users.map(({ id }) => getUserRef(id).update({ active: false })))
}
