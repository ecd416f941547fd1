import { router, usePathname } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { Platform } from 'react-native'
import type { ReceivedNotification } from '../../services/push-service'
import { openTab, useActiveSession, useRuntime } from '../../shell'
import { useStoreState } from '../../storage/store'
import { useIsForeground, useShowToast } from '../../ui'
import { permissionStore } from './permission-store'

/** Keeps this device registered while notifications are on, and shows or opens each one. */
export function useNotifications(): void {
  const { pushService } = useRuntime()
  const { pushEnabled } = useActiveSession().user
  const pathname = usePathname()
  const showToast = useShowToast()
  const isForeground = useIsForeground()
  const permission = useStoreState(permissionStore)
  const isEnabled = permission === null ? null : pushEnabled && permission !== 'denied'

  useEffect(() => {
    if (!pushService || !isForeground) return
    // Browsers allow the prompt only after a user gesture, so there Account asks.
    const shouldPrompt = pushEnabled && Platform.OS !== 'web'
    // A failed read is retried when the app next enters the foreground.
    permissionStore.refreshPermission(shouldPrompt).catch(() => {})
  }, [isForeground, pushEnabled, pushService])

  useEffect(() => {
    if (!pushService || isEnabled === null) return
    // A failed registration is retried on the next launch.
    const update = isEnabled ? pushService.register() : pushService.setEnabled(false)
    update.catch(() => {})
  }, [isEnabled, pushService])

  const handleNotification = useEffectEvent(
    ({ title, body, link, wasOpened }: ReceivedNotification) => {
      if (link === pathname) return
      const openLink = (): void => (link.startsWith('/?') ? openTab(link) : router.push(link))
      if (wasOpened) openLink()
      else
        showToast({
          kind: 'notification',
          message: title,
          detail: body,
          action: { label: 'View', onPress: openLink },
        })
    },
  )
  useEffect(
    () => pushService?.onReceive((notification) => handleNotification(notification)),
    [pushService],
  )
}
