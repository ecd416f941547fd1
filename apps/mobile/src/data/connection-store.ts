import { decodeRecord, type Instant, type User } from '@keyday/shared'
import NetInfo from '@react-native-community/netinfo'
import { disableNetwork, doc, enableNetwork, type Firestore, onSnapshot } from 'firebase/firestore'
import { AppState } from 'react-native'
import { Store } from '../storage/store'

/**
 * Tracks whether the server is reachable. NetInfo reports a lost network at once, but the listener
 * on the user's document has the final say, because NetInfo can be wrong in both directions.
 */
export class ConnectionStore extends Store<{ offlineSince: Instant | null }> {
  private hasNetwork = true
  private restartFailedListener: (() => void) | null = null

  constructor(private readonly firestore: Firestore) {
    super({ offlineSince: null })
  }

  start(): void {
    // By default NetInfo probes a third-party URL.
    NetInfo.configure({ reachabilityShouldRun: () => false })
    NetInfo.addEventListener(({ isConnected }) => {
      this.hasNetwork = isConnected !== false
      if (!this.hasNetwork) this.setOffline(true)
      this.reconnectIfOffline()
    })
    // A suspended app loses its connection without any NetInfo event.
    AppState.addEventListener('change', (appState) => {
      if (appState === 'active') this.reconnectIfOffline()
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
    // While nobody was signed in, no listener could report that the connection had returned.
    this.setOffline(!this.hasNetwork)
    startListening()
    return () => {
      this.restartFailedListener = null
      stopListening()
    }
  }

  private reconnectIfOffline(): void {
    if (this.getState().offlineSince !== null) void this.reconnect()
  }

  private setOffline(isOffline: boolean): void {
    if (isOffline !== (this.getState().offlineSince !== null)) {
      this.setState({ offlineSince: isOffline ? Date.now() : null })
    }
  }
}
