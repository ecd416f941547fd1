import { getFirstName, type User, type Workspace } from '@keyday/shared'
import { createContext, type ReactNode, use, useMemo } from 'react'
import { queryWorkspace, queryWorkspaceUsers } from '../data/queries'
import { useActiveSession } from './services'
import { findQueryError, useCachedView, type ViewState } from './use-cached-view'
import { useQuery } from './use-query'

export interface WorkspaceData {
  workspace: Workspace
  /** Sorted by name. Includes deactivated users. */
  users: User[]
}

export function useWorkspaceView(): ViewState<WorkspaceData> {
  const { user } = useActiveSession()
  const workspaces = useQuery(queryWorkspace(user))
  const users = useQuery(queryWorkspaceUsers(user))
  const liveData = useMemo(() => {
    const workspace = workspaces.records?.[0]
    if (!workspace || !users.records) return null
    return {
      workspace,
      users: [...users.records].sort((left, right) => left.name.localeCompare(right.name)),
    }
  }, [workspaces.records, users.records])
  return useCachedView('workspace', liveData, findQueryError(workspaces, users))
}

const WorkspaceUsersContext = createContext<User[] | undefined>(undefined)

export function WorkspaceUsersProvider({ children }: { children: ReactNode }): ReactNode {
  return (
    <WorkspaceUsersContext value={useWorkspaceView().data?.users}>{children}</WorkspaceUsersContext>
  )
}

/** Until the workspace loads, the list holds only the current user. */
export function useWorkspaceUsers(): User[] {
  const { user } = useActiveSession()
  return use(WorkspaceUsersContext) ?? [user]
}

/** Returns a function that gives "You", a first name, or a full name if the first is not unique. */
export function useUserLabel(): (userId: string) => string {
  const { user: currentUser } = useActiveSession()
  const users = useWorkspaceUsers()
  return (userId) => {
    if (userId === currentUser.id) return 'You'
    const name = users.find(({ id }) => id === userId)?.name
    if (name === undefined) return 'A teammate'
    const firstName = getFirstName(name)
    return users.some((other) => other.id !== userId && getFirstName(other.name) === firstName)
      ? name
      : firstName
  }
}
