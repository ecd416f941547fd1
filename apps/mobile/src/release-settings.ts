import type { FirebaseOptions } from 'firebase/app'

interface ReleaseSettings {
  firebaseOptions: FirebaseOptions
  webDomain: string
}

/** Throws an error that names every missing setting. */
export function readReleaseSettings(): ReleaseSettings {
  // Expo inlines only literal `process.env.NAME` expressions.
  const settings = {
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY?.trim(),
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID?.trim(),
    EXPO_PUBLIC_FIREBASE_APP_ID: process.env.EXPO_PUBLIC_FIREBASE_APP_ID?.trim(),
    EXPO_PUBLIC_WEB_DOMAIN: readWebDomain(),
  }
  const missingNames = Object.entries(settings)
    .filter(([, value]) => !value)
    .map(([name]) => name)
  if (missingNames.length > 0)
    throw new Error(`Missing settings: ${missingNames.join(', ')}. See .env.example.`)
  return {
    firebaseOptions: {
      apiKey: settings.EXPO_PUBLIC_FIREBASE_API_KEY,
      projectId: settings.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
      appId: settings.EXPO_PUBLIC_FIREBASE_APP_ID,
    },
    webDomain: settings.EXPO_PUBLIC_WEB_DOMAIN,
  }
}

/** Accepts a bare domain or a pasted URL. Returns an empty string if the setting is absent. */
export function readWebDomain(): string {
  return (process.env.EXPO_PUBLIC_WEB_DOMAIN ?? '')
    .trim()
    .toLowerCase()
    .replace(/^https?:\/\//, '')
    .replace(/\/.*$/, '')
}
