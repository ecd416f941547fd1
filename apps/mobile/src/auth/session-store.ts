import type { User } from '@keyday/shared'
import { onAuthStateChanged } from 'firebase/auth'
import type { Backend } from '../data/backend'
import type { ConnectionStore } from '../data/connection-store'
import { QueryStore } from '../data/query-store'
import {
  clearCache,
  readCacheEntry,
  removeOutdatedCacheEntries,
  writeCacheEntry,
} from '../storage/device-cache'
import { Store } from '../storage/store'
import { ViewCache } from '../storage/view-cache'

export interface ActiveSession {
  status: 'active'
  user: User
  queries: QueryStore
  cache: ViewCache
}

/** `noAccess` is a sign-in that has no active `users` document. */
export type Session = ActiveSession | { status: 'loading' | 'signedOut' | 'noAccess' }

const CACHED_USER_NAME = 'user'

export class SessionStore extends Store<Session> {
  private userId: string | null = null
  private stopWatchingUser: (() => void) | null = null

  constructor(
    private readonly backend: Backend,
    private readonly connection: ConnectionStore,
  ) {
    super({ status: 'loading' })
  }

  /** Starts from the cached user, because Firebase can wait on the network to restore its session. */
  async start(): Promise<void> {
    const cachedUser = (await readCacheEntry<User>(CACHED_USER_NAME))?.value
    if (cachedUser?.active) {
      const cache = new ViewCache(cachedUser.id)
      await cache.preloadLaunchViews()
      this.watchUser(cachedUser.id)
      this.activateSession(cachedUser, cache)
    }
    onAuthStateChanged(this.backend.auth, (authUser) => {
      if (authUser?.uid === this.userId) return
      this.endSession(authUser ? 'loading' : 'signedOut')
      this.watchUser(authUser?.uid ?? null)
    })
    await removeOutdatedCacheEntries()
  }

  private watchUser(userId: string | null): void {
    this.userId = userId
    this.stopWatchingUser?.()
    if (userId === null) return
    this.stopWatchingUser = this.connection.watchUser(userId, (user) => {
      if (!user?.active) return this.endSession('noAccess')
      this.activateSession(user)
      void writeCacheEntry(CACHED_USER_NAME, user)
    })
  }

  private activateSession(user: User, cache = new ViewCache(user.id)): void {
    const session = this.getState()
    if (session.status === 'active') {
      // A role change can remove access, but the server does not recheck an idle listener.
      if (user.role !== session.user.role) void session.queries.restartAll()
      return this.setState({ ...session, user })
    }
    this.setState({
      status: 'active',
      user,
      queries: new QueryStore(this.backend.firestore),
      cache,
    })
  }

  private endSession(status: 'loading' | 'signedOut' | 'noAccess'): void {
    const session = this.getState()
    if (session.status === 'active') session.cache.close()
    void clearCache()
    this.setState({ status })
  }
}
