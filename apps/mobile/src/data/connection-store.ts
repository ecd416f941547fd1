import { decodeRecord, type Instant, type User } from '@keyday/shared'
import NetInfo from '@react-native-community/netinfo'
import { disableNetwork, doc, enableNetwork, type Firestore, onSnapshot } from 'firebase/firestore'
import { Store } from '../storage/store'

/**
 * Tracks whether the server is reachable. NetInfo reports a lost network at once, but the listener
 * on the user's document has the final say, because NetInfo can be wrong in both directions.
 */
export class ConnectionStore extends Store<{ offlineSince: Instant | null }> {
  private restartFailedListener: (() => void) | null = null

  constructor(private readonly firestore: Firestore) {
    super({ offlineSince: null })
  }

  start(): void {
    // By default NetInfo probes a third-party URL.
    NetInfo.configure({ reachabilityShouldRun: () => false })
    NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === false) this.setOffline(true)
      if (this.getState().offlineSince !== null) void this.reconnect()
    })
  }

  /** Reopens Firestore's connection without waiting for its retry backoff. */
  async reconnect(): Promise<void> {
    await disableNetwork(this.firestore)
    await enableNetwork(this.firestore)
    this.restartFailedListener?.()
  }

  /** Calls `onChange` with each server version of the user's document, or `null` if it is missing. */
  watchUser(userId: string, onChange: (user: User | null) => void): () => void {
    let stopListening = (): void => {}
    const startListening = (): void => {
      this.restartFailedListener = null
      stopListening = onSnapshot(
        doc(this.firestore, 'users', userId),
        { includeMetadataChanges: true },
        {
          next: (snapshot) => {
            const { fromCache } = snapshot.metadata
            this.setOffline(fromCache)
            if (!fromCache) onChange(snapshot.exists() ? decodeRecord<User>(snapshot) : null)
          },
          error: () => {
            this.restartFailedListener = startListening
            this.setOffline(true)
          },
        },
      )
    }
    startListening()
    return () => {
      this.restartFailedListener = null
      stopListening()
    }
  }

  private setOffline(isOffline: boolean): void {
    if (isOffline !== (this.getState().offlineSince !== null)) {
      this.setState({ offlineSince: isOffline ? Date.now() : null })
    }
  }
}
