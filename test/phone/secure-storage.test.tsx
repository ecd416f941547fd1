import { secureStorage } from '../../apps/mobile/src/auth/secure-storage'
import { getItemAsync, keychain, setItemAsync } from './mocks/secure-store'

const FIREBASE_KEY = 'firebase:authUser:api-key:[DEFAULT]'
const LONG_VALUE = '0123456789a'.repeat(500)

beforeEach(() => {
  keychain.items.clear()
  keychain.isLocked = false
})

test.each([
  ['a short value', 'token'],
  ['a value over 2 KB', LONG_VALUE],
  ['four-byte characters across chunk boundaries', `a${'🔑'.repeat(1500)}`],
  ['line breaks', 'a\nb\u2028c'],
])("stores %s under Firebase's key", async (_name, value) => {
  await secureStorage.setItem(FIREBASE_KEY, value)

  expect(await secureStorage.getItem(FIREBASE_KEY)).toBe(value)
})

test('a missing key reads as null', async () => {
  expect(await secureStorage.getItem(FIREBASE_KEY)).toBeNull()
})

test('removal leaves no chunk of this or an earlier value', async () => {
  await secureStorage.setItem(FIREBASE_KEY, LONG_VALUE)
  await secureStorage.setItem(FIREBASE_KEY, 'token')

  await secureStorage.removeItem(FIREBASE_KEY)

  expect([...keychain.items.keys()]).toEqual([])
})

test('a failed write leaves no partial value', async () => {
  await secureStorage.setItem(FIREBASE_KEY, LONG_VALUE)
  setItemAsync.mockRejectedValueOnce(new Error('Keychain write failed'))

  await expect(secureStorage.setItem(FIREBASE_KEY, `new${LONG_VALUE}`)).rejects.toThrow()

  expect(await secureStorage.getItem(FIREBASE_KEY)).toBeNull()
})

test('an undecryptable value reads as null', async () => {
  await secureStorage.setItem(FIREBASE_KEY, 'token')
  getItemAsync.mockRejectedValueOnce(new Error('Could not decrypt the value'))

  expect(await secureStorage.getItem(FIREBASE_KEY)).toBeNull()
})

test('a token can be refreshed while the device is locked', async () => {
  await secureStorage.setItem(FIREBASE_KEY, 'token')
  keychain.isLocked = true

  await secureStorage.setItem(FIREBASE_KEY, 'refreshed token')

  expect(await secureStorage.getItem(FIREBASE_KEY)).toBe('refreshed token')
})
