import type { Page } from '@playwright/test'
import { getButton } from '../fixtures'

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Ask about this closing' })
}

export async function sendText(page: Page, text: string) {
  await getComposer(page).fill(text)
  await getButton(page, 'Send').click()
}
