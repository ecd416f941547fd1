import { useAsyncAction, useIsOffline } from '../ui'
import { useActiveSession, useRuntime } from './services'

/** Reconnects if offline, and resubscribes every listener. */
export function useReload(): { reload: () => Promise<void>; isReloading: boolean } {
  const { connection } = useRuntime()
  const { queries } = useActiveSession()
  const isOffline = useIsOffline()
  const restart = useAsyncAction()
  return {
    // Offline, the restarted listeners stay pending until the connection returns.
    isReloading: restart.isPending && !isOffline,
    async reload() {
      if (isOffline) await connection.reconnect()
      await restart.run(() => queries.restartAll())
    },
  }
}
