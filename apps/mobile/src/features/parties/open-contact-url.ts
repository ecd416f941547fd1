import { KeydayError } from '@keyday/shared'
import * as Linking from 'expo-linking'

/** Opens a `tel:`, `sms:` or `mailto:` URL in the system's app. */
export async function openContactUrl(url: string): Promise<void> {
  await Linking.openURL(url).catch(() => {
    const purpose = url.startsWith('mailto:') ? 'email' : 'calls or texts'
    throw new KeydayError('failed-precondition', `This device has no app set up for ${purpose}.`)
  })
}
