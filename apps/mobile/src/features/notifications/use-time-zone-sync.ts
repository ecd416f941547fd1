import { useEffect, useEffectEvent } from 'react'
import { updatePreferences } from '../../data/own-records'
import { useWriter } from '../../shell'

/** Saves the device's time zone once per launch, so two devices in different zones do not compete. */
export function useTimeZoneSync(): void {
  const writer = useWriter()
  const saveTimeZone = useEffectEvent(() =>
    updatePreferences(writer, { timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone }),
  )
  useEffect(() => {
    // On failure the server keeps using the previous zone.
    saveTimeZone().catch(() => {})
  }, [])
}
