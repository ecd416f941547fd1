import { NativeModules, Platform } from 'react-native'
import { NATIVE_MODULES } from '../mocks/native-modules'

// Babel inlines this variable, except in expo-router, which jest.config.js leaves untransformed.
Object.assign(process.env, { EXPO_OS: Platform.OS })

for (const [name, value] of Object.entries(NATIVE_MODULES)) {
  Object.defineProperty(NativeModules, name, { value })
}

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('expo-notifications', () => ({
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
}))
jest.mock('expo-secure-store', () => jest.requireActual('../mocks/secure-store'))
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
)
// Icons are its only use, and its hundred modules are slow to transform.
jest.mock('react-native-svg', () => {
  const names = ['Svg', 'Circle', 'Ellipse', 'Line', 'Path', 'Polygon', 'Polyline', 'Rect']
  return Object.fromEntries(names.map((name) => [name, name]))
})

// No test may reach the network.
globalThis.fetch = jest.fn(() => Promise.reject(new Error('fetch is not mocked for this test.')))

const consoleError = jest.spyOn(console, 'error')

beforeEach(() => {
  setTimeZone('America/Chicago')
  jest.useFakeTimers({ now: Date.parse('2027-03-10T15:00:00Z') })
})

// React reports an error that a boundary caught only through `console.error`.
afterEach(() => expect(consoleError).not.toHaveBeenCalled())
