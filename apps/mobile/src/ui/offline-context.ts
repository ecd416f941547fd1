import { createContext, use } from 'react'

export const OfflineContext = createContext(false)

export function useIsOffline(): boolean {
  return use(OfflineContext)
}

export interface DisabledProps {
  disabled?: boolean
  /** Disables the control while the app is offline. */
  needsConnection?: boolean
}

export function useIsDisabled({
  disabled = false,
  needsConnection = false,
}: DisabledProps): boolean {
  const isOffline = useIsOffline()
  return disabled || (needsConnection && isOffline)
}
