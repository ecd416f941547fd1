import { router } from 'expo-router'
import { useRuntime } from '../../shell'
import { removePushToken } from '../notifications/remove-push-token'

export function useSignOut(): () => Promise<void> {
  const { backend, pushService } = useRuntime()
  return async () => {
    await removePushToken(pushService)
    // The next user starts on Today, with none of this user's screens behind it.
    if (router.canDismiss()) router.dismissAll()
    router.replace('/')
    await backend.auth.signOut()
  }
}
