/** Stops the Expo CLI from contacting Expo's servers or opening windows. */
export const EXPO_ENVIRONMENT = {
  // Expo Go on an iPhone needs a signed-in CLI, so a developer can set this to 0.
  EXPO_OFFLINE: process.env.EXPO_OFFLINE ?? '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
}
