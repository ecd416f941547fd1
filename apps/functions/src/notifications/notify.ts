import { encodeFields, type Instant, type User, type UserNotification } from '@keyday/shared'
import { millisecondsInWeek } from 'date-fns/constants'
import type { CollectionReference } from 'firebase-admin/firestore'
import type { ClosingTransaction } from '../callable/closing-transaction'
import { getUserRef } from '../database'

export type NotificationContent = Pick<UserNotification, 'kind' | 'title' | 'body' | 'link'>

export function getNotificationsRef(userId: string): CollectionReference {
  return getUserRef(userId).collection('notifications')
}

/** A Firestore TTL policy deletes the notification at `expiresAt`. */
export function encodeNotification(
  content: NotificationContent,
  now: Instant,
): Record<string, unknown> {
  return encodeFields({ ...content, createdAt: now, expiresAt: now + millisecondsInWeek })
}

export function acceptsNotifications({ active, pushEnabled }: User): boolean {
  return active && pushEnabled
}

/** Notifies those of `users` who are on the closing's team and accept notifications. */
export function notifyMembers(
  { closing, firestoreTransaction, now }: ClosingTransaction,
  users: User[],
  content: NotificationContent,
): void {
  if (closing.status !== 'active') return
  for (const user of users) {
    if (acceptsNotifications(user) && closing.memberIds.includes(user.id)) {
      firestoreTransaction.create(
        getNotificationsRef(user.id).doc(),
        encodeNotification(content, now),
      )
    }
  }
}
