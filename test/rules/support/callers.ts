import { buildUser } from '../../../dev/sample/build-records'

export const WORKSPACE_ID = 'cedar'
export const OTHER_WORKSPACE_ID = 'juniper'

// A caller's name is also their user ID.
export const USERS = (
  [
    { id: 'workspaceOwner', role: 'owner' },
    { id: 'recordOwner', role: 'coordinator' },
    { id: 'coordinator', role: 'coordinator' },
    { id: 'agent', role: 'agent' },
    { id: 'titleOfficer', role: 'title_escrow' },
    { id: 'nonMember', role: 'coordinator' },
    { id: 'removedMember', role: 'coordinator' },
    { id: 'deactivated', role: 'owner', active: false },
    { id: 'otherWorkspace', role: 'owner', workspaceId: OTHER_WORKSPACE_ID },
  ] as const
).map((fields) => buildUser({ workspaceId: WORKSPACE_ID, ...fields }))

export const SIGNED_OUT = 'signedOut'
export const SIGNED_IN_CALLERS = ['noUserDocument', ...USERS.map(({ id }) => id)]
export const ALL_CALLERS = [SIGNED_OUT, ...SIGNED_IN_CALLERS]

export const TEAM_MEMBERS = ['recordOwner', 'coordinator', 'agent', 'titleOfficer']
export const CLOSING_VIEWERS = [...TEAM_MEMBERS, 'workspaceOwner']
export const WORKSPACE_USERS = [...CLOSING_VIEWERS, 'nonMember', 'removedMember']
export const ACTIVE_USERS = [...WORKSPACE_USERS, 'otherWorkspace']
