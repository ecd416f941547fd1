import type { MimeType } from '@keyday/shared'
import { shareAsync } from 'expo-sharing'
import { openBrowserAsync } from 'expo-web-browser'

/** The in-app browser opens only `http(s):` URLs, so a local file goes to the system's share sheet. */
export async function openFile(url: string, mimeType: MimeType | null): Promise<void> {
  if (/^https?:/.test(url))
    await openBrowserAsync(url, { windowFeatures: { width: 900, height: 1000 } })
  else await shareAsync(url, { mimeType: mimeType ?? undefined })
}
