import { useEffect } from 'react'
import { useInlineError } from '../../shell'
import { useDismissToasts } from '../../ui'
import { useClosingCacheSync } from '../closings/use-closing-cache-sync'
import { useNotifications } from '../notifications/use-notifications'
import { useTimeZoneSync } from '../notifications/use-time-zone-sync'
import { useFileCleanup } from '../uploads/use-file-cleanup'

/** Background work that lasts for the whole session, on any screen. */
export function SessionTasks(): null {
  useClosingCacheSync()
  useFileCleanup()
  useNotifications()
  useTimeZoneSync()

  // Errors and toasts must not carry over from one session to the next.
  const dismissToasts = useDismissToasts()
  const { dismiss: dismissError } = useInlineError()
  useEffect(() => {
    dismissError()
    return dismissToasts
  }, [dismissError, dismissToasts])
  return null
}
