import { Store } from '../../storage/store'

export type NotificationPermission = 'granted' | 'denied' | 'undetermined'

/** The device's notification permission, or `null` until it has been read. */
class PermissionStore extends Store<NotificationPermission | null> {
  /** Reads the permission, then shows the system prompt if `shouldPrompt` and it is undetermined. */
  async refreshPermission(shouldPrompt: boolean): Promise<void> {
    // Imported on demand to keep the library out of the first render.
    const { getPermissionsAsync, requestPermissionsAsync } = await import('expo-notifications')
    this.setState((await getPermissionsAsync()).status)
    if (shouldPrompt && this.getState() === 'undetermined')
      this.setState((await requestPermissionsAsync()).status)
  }
}

export const permissionStore = new PermissionStore(null)
