import { TZDate } from '@date-fns/tz'
import {
  addCalendarDays,
  type CalendarDate,
  type Closing,
  type Instant,
  listDeadlines,
  type Task,
  toCalendarDate,
  type User,
} from '@keyday/shared'
import { getFirestore, type Query } from 'firebase-admin/firestore'
import pLimit from 'p-limit'
import { decodeDocument, decodeDocuments, getUserRef, runTransaction } from '../database'
import { logFailure } from '../log-failure'
import { resolveTimeZone } from '../time-zone'
import {
  acceptsNotifications,
  encodeNotification,
  getNotificationsRef,
  type NotificationContent,
} from './notify'
import { buildReminder } from './reminder-content'

const REMINDER_HOUR = 8
const MAX_CONCURRENT_USERS = 20

function needsReminder(user: User, localDate: CalendarDate): boolean {
  return acceptsNotifications(user) && (user.lastReminderDate ?? '') < localDate
}

async function loadReminder(
  user: User,
  localDate: CalendarDate,
): Promise<NotificationContent | null> {
  const firestore = getFirestore()
  const tomorrow = addCalendarDays(localDate, 1)
  const restrictToUser = (query: Query): Query =>
    query.where('workspaceId', '==', user.workspaceId).where('memberIds', 'array-contains', user.id)

  const [closings, tasks] = await Promise.all([
    restrictToUser(firestore.collection('closings'))
      .where('status', '==', 'active')
      .get()
      .then(decodeDocuments<Closing>),
    restrictToUser(firestore.collectionGroup('tasks'))
      .where('closingActive', '==', true)
      .where('done', '==', false)
      .where('dueDate', '==', tomorrow)
      .get()
      .then(decodeDocuments<Task>),
  ])
  const deadlines = listDeadlines({ closings, tasks, documents: [] }, localDate)
  return buildReminder(
    deadlines.filter(({ date }) => date === tomorrow),
    closings,
  )
}

async function sendReminder(user: User, localDate: CalendarDate, now: Instant): Promise<void> {
  const reminder = await loadReminder(user, localDate)
  // The transaction re-reads `lastReminderDate`, because runs of the schedule can overlap.
  await runTransaction(async (transaction) => {
    const currentUser = decodeDocument<User>(await transaction.get(getUserRef(user.id)))
    if (!currentUser || !needsReminder(currentUser, localDate)) return
    transaction.update(getUserRef(user.id), { lastReminderDate: localDate })
    if (reminder)
      transaction.create(getNotificationsRef(user.id).doc(), encodeNotification(reminder, now))
  })
}

/** Sends at most one reminder per local day to each user for whom `now` is 08:00 or later. */
export async function sendReminders(users: User[], now: Instant): Promise<void> {
  const owners = users.filter(({ role }) => role === 'owner')
  await pLimit(MAX_CONCURRENT_USERS).map(users, async (user) => {
    const timeZone = resolveTimeZone(
      user,
      owners.filter(({ workspaceId }) => workspaceId === user.workspaceId),
    )
    const localTime = new TZDate(now, timeZone)
    const localDate = toCalendarDate(localTime)
    if (localTime.getHours() < REMINDER_HOUR || !needsReminder(user, localDate)) return
    await sendReminder(user, localDate, now).catch((error: unknown) =>
      logFailure('sendReminder', error),
    )
  })
}
