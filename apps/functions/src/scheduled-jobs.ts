import type { Instant, User } from '@keyday/shared'
import { getFirestore } from 'firebase-admin/firestore'
import { finishInterruptedDeletions } from './closings/delete-closing'
import { decodeDocuments } from './database'
import { sendReminders } from './notifications/send-reminders'

export async function runScheduledJobs(now: Instant): Promise<void> {
  const activeUsers = await getFirestore().collection('users').where('active', '==', true).get()
  await sendReminders(decodeDocuments<User>(activeUsers), now)
  await finishInterruptedDeletions()
}
