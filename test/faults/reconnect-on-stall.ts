import { disableNetwork, enableNetwork } from 'firebase/firestore'

const INITIAL_STALL_TIMEOUT_MS = 3000

/**
 * Awaits `request`, and reconnects as the app's Retry button does whenever it stalls. Under load
 * a stream to the emulator can fail as `resource-exhausted`, and the SDK then backs off for a minute.
 */
export async function reconnectOnStall(firestore, request) {
  let timer
  const scheduleReconnect = (timeoutMs) => {
    timer = setTimeout(() => {
      void disableNetwork(firestore)
      void enableNetwork(firestore)
      scheduleReconnect(timeoutMs * 2)
    }, timeoutMs)
  }
  scheduleReconnect(INITIAL_STALL_TIMEOUT_MS)
  try {
    return await request
  } finally {
    clearTimeout(timer)
  }
}
