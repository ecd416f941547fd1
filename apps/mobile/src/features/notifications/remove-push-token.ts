import type { PushService } from '../../services/push-service'

const REMOVAL_TIMEOUT_MS = 3000

/** Call while the user is still signed in. Never rejects, and times out because offline writes hang. */
export async function removePushToken(pushService: PushService | null): Promise<void> {
  const timeout = new Promise((resolve) => setTimeout(resolve, REMOVAL_TIMEOUT_MS))
  await Promise.race([pushService?.setEnabled(false), timeout]).catch(() => {})
}
