import AsyncStorage from '@react-native-async-storage/async-storage'
import { render } from '@testing-library/react-native'
import { getLinkingURL } from 'expo-linking'
import { getPermissionsAsync } from 'expo-notifications'
import { Linking } from 'react-native'
import { createApp } from '../../../apps/mobile/src/shell/create-app'
import { createDeviceFileStore } from '../../../dev/services/device-file-store'
import { createAuth } from '../mocks/auth'
import { resetFirestore } from '../mocks/firestore'
import { runAndFlush } from './interactions'
import { RECORDS_BY_PATH } from './workspace'

jest.mock('../../../apps/mobile/src/shell/Routes', () => jest.requireActual('../mocks/Routes'))
jest.mock('firebase/app', () => ({ FirebaseError: class extends Error {} }))
jest.mock('firebase/auth', () => jest.requireActual('../mocks/auth'))
jest.mock('firebase/firestore', () => jest.requireActual('../mocks/firestore'))
jest.mock('firebase/functions', () => jest.requireActual('../mocks/functions'))
jest.mock('expo-image-manipulator', () => jest.requireActual('../mocks/image-manipulator'))
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  getLinkingURL: jest.fn(),
}))
jest.mock('expo-symbols', () => ({
  unstable_getMaterialSymbolSourceAsync: async (name) => ({ uri: name }),
}))

export const WEB_ORIGIN = 'https://keyday.example'
export const GRANTED_PERMISSION = { status: 'granted', granted: true, canAskAgain: true }
export const DENIED_PERMISSION = { status: 'denied', granted: false, canAskAgain: false }

beforeEach(async () => {
  resetFirestore(RECORDS_BY_PATH)
  getPermissionsAsync.mockResolvedValue(GRANTED_PERMISSION)
  Linking.openURL.mockResolvedValue(true)
  await AsyncStorage.clear()
})

export function createPushService() {
  return {
    register: jest.fn(async () => {}),
    setEnabled: jest.fn(async () => {}),
    onReceive: jest.fn(() => () => {}),
  }
}

/** Starts the whole app from a web link to `path`. A `null` `userId` starts it signed out. */
export async function launchApp(path, { userId = 'jordan', ...services } = {}) {
  // expo-router reads the launch URL from expo-linking on iOS and from React Native on Android.
  getLinkingURL.mockReturnValue(WEB_ORIGIN + path)
  Linking.getInitialURL.mockResolvedValue(WEB_ORIGIN + path)
  const App = createApp({
    backend: { auth: createAuth(userId), firestore: {}, functions: {} },
    webOrigin: WEB_ORIGIN,
    fileStore: createDeviceFileStore(),
    pushService: createPushService(),
    ...services,
  })
  render(<App />)
  await runAndFlush()
}
