import { router } from 'expo-router'
import { useRuntime } from '../../shell'

const TOKEN_REMOVAL_TIMEOUT_MS = 3000

export function useSignOut(): () => Promise<void> {
  const { backend, pushService } = useRuntime()
  return async () => {
    // The token must be deleted while the user is signed in. Offline, the write would never resolve.
    const timeout = new Promise((resolve) => setTimeout(resolve, TOKEN_REMOVAL_TIMEOUT_MS))
    await Promise.race([pushService?.setEnabled(false), timeout]).catch(() => {})
    router.replace('/')
    await backend.auth.signOut()
  }
}
