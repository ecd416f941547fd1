import { Store } from '../../storage/store'
import { getPermission, requestPermission, type SystemPermission } from './system-permission'

/** The device's notification permission, or `null` until it has been read. */
export class PermissionStore extends Store<SystemPermission['status'] | null> {
  private hasPrompted = false

  /** Reads the permission, and shows the system prompt if `shouldPrompt` and the system allows it. */
  async refreshPermission(shouldPrompt: boolean): Promise<void> {
    const { status, canAskAgain } = await getPermission()
    this.setState(status)

    // Android 13 reports `denied` before the first prompt. Its prompt also backgrounds the app,
    // which causes another refresh, so `hasPrompted` prevents a second prompt after a refusal.
    const canPrompt =
      status === 'undetermined' || (status === 'denied' && canAskAgain && !this.hasPrompted)
    if (!shouldPrompt || !canPrompt) return
    this.hasPrompted = true
    this.setState((await requestPermission()).status)
  }
}

export const permissionStore = new PermissionStore(null)
