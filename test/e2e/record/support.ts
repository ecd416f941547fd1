import { type Closing, decodeRecord, type Task } from '@keyday/shared'
import type { Page } from '@playwright/test'
import { getFirestore } from 'firebase-admin/firestore'
import { test as base, getButton } from '../fixtures'

/** The browser's clock starts at noon on Wednesday, March 10, 2027, unless a test sets `startTime`. */
export const test = base.extend<{ startTime: string }>({
  timezoneId: 'America/Chicago',
  startTime: ['2027-03-10T12:00:00-06:00', { option: true }],
  page: async ({ page, startTime }, use) => {
    await page.clock.setSystemTime(startTime)
    await use(page)
  },
})

export function getField(page: Page, label: string) {
  return page.getByRole('textbox', { name: label, exact: true })
}

export async function openSegment(page: Page, name: string) {
  await page.getByRole('tab', { name }).click()
}

export async function chooseMenuItem(page: Page, name: string) {
  await getButton(page, 'Closing menu').click()
  await getButton(page, name).click()
}

/** Opens the confirmation from Date dependencies. */
export async function previewDateMove(page: Page, dateText: string) {
  await getButton(page, /^(Change|Set) date$/).click()
  await getField(page, 'New date').fill(dateText)
  await getButton(page, 'Continue').click()
}

export async function readClosings(workspaceId: string) {
  const snapshot = await getFirestore()
    .collection('closings')
    .where('workspaceId', '==', workspaceId)
    .get()
  return snapshot.docs.map((document) => decodeRecord<Closing>(document))
}

export async function readTasks(closingId: string) {
  const snapshot = await getFirestore().collection(`closings/${closingId}/tasks`).get()
  return snapshot.docs.map((document) => decodeRecord<Task>(document))
}
