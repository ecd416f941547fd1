import { router } from 'expo-router'
import { Platform } from 'react-native'
import { useIsWide } from '../theme/theme'

/** A screen opened from a link has no history, so Back opens `parentPath` instead. */
export function navigateBack(parentPath: string): void {
  if (router.canDismiss()) router.back()
  else router.replace(parentPath)
}

export function useHasSidebar(): boolean {
  return useIsWide() && Platform.OS === 'web'
}

/** Opens `path` in place of the detail screen that is open beside the list. */
export function openFromList(path: string): void {
  if (router.canDismiss()) router.replace(path)
  else router.push(path)
}

/** Closes every detail screen and shows the tab at `path`. */
export function openTab(path: string): void {
  if (router.canDismiss()) router.dismissTo(path)
  else router.replace(path)
}
