import type { ReactNode } from 'react'
import { ActiveSessionContext, useSession } from './services'
import { WorkspaceUsersProvider } from './workspace-context'

/** Renders `children` only during an active session, and remounts them for each user. */
export function SignedIn({
  fallback,
  children,
}: {
  fallback?: ReactNode
  children: ReactNode
}): ReactNode {
  const session = useSession()
  if (session.status !== 'active') return fallback
  return (
    <ActiveSessionContext key={session.user.id} value={session}>
      <WorkspaceUsersProvider>{children}</WorkspaceUsersProvider>
    </ActiveSessionContext>
  )
}
