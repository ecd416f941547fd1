import type { UserNotification } from '@keyday/shared'

export interface ReceivedNotification extends Pick<UserNotification, 'title' | 'body' | 'link'> {
  /** True if the user tapped the system's notification, false if it arrived in the foreground. */
  wasOpened: boolean
}

/** Delivers the signed-in user's `notifications` documents to this device. */
export interface PushService {
  /** Stores this device's `PushToken` record for the signed-in user and starts delivery. */
  register(): Promise<void>
  /** Returns a function that removes `listener`. */
  onReceive(listener: (notification: ReceivedNotification) => void): () => void
  /**
   * `false` stops delivery and deletes this device's record. `true` restores both. Delivery must stop
   * even if the record cannot be deleted, as when the user is offline or deactivated.
   */
  setEnabled(isEnabled: boolean): Promise<void>
}
