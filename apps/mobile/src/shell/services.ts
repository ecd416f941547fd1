import { createContext, use } from 'react'
import type { ActiveSession, Session, SessionStore } from '../auth/session-store'
import type { Backend } from '../data/backend'
import type { ConnectionStore } from '../data/connection-store'
import type { FileStore } from '../services/file-store'
import type { PushService } from '../services/push-service'
import { useStoreState } from '../storage/store'

/** The dependencies that an entry point passes to `createApp`. */
export interface Services {
  backend: Backend
  /** Origin of shared links, such as `https://app.example.com`. */
  webOrigin: string
  /** If `null`, the screens say that file storage is not set up. */
  fileStore: FileStore | null
  /** If `null`, the screens say that notifications are not set up. */
  pushService: PushService | null
}

export interface Runtime extends Services {
  connection: ConnectionStore
  sessionStore: SessionStore
}

export const RuntimeContext = createContext<Runtime | null>(null)
export const ActiveSessionContext = createContext<ActiveSession | null>(null)

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext)
  if (!runtime)
    throw new Error('useRuntime was called outside the component returned by createApp.')
  return runtime
}

export function useSession(): Session {
  return useStoreState(useRuntime().sessionStore)
}

export function useActiveSession(): ActiveSession {
  const session = use(ActiveSessionContext)
  if (!session) throw new Error('useActiveSession was called outside SignedIn.')
  return session
}
