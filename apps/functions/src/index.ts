import { initializeApp } from 'firebase-admin/app'
import { onSchedule } from 'firebase-functions/scheduler'
import { runScheduledJobs } from './scheduled-jobs'

initializeApp()

export const scheduledJobs = onSchedule(
  { schedule: '*/15 * * * *', timeoutSeconds: 540, memory: '512MiB' },
  () => runScheduledJobs(Date.now()),
)

export * from './callables'
