// An in-memory expo-secure-store that enforces the documented limits on keys and values.
const MAX_VALUE_BYTES = 2048

export const AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY = 'afterFirstUnlockThisDeviceOnly'

export const keychain = { items: new Map(), isLocked: false }

function assertValidKey(key) {
  if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid SecureStore key: ${key}`)
}

function assertAccessible(options) {
  if (keychain.isLocked && options?.keychainAccessible !== AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY)
    throw new Error('User interaction is not allowed.')
}

export const getItemAsync = jest.fn(async (key) => {
  assertValidKey(key)
  const item = keychain.items.get(key)
  if (!item) return null
  assertAccessible(item.options)
  return item.value
})

export const setItemAsync = jest.fn(async (key, value, options) => {
  assertValidKey(key)
  assertAccessible(options)
  if (Buffer.byteLength(value) > MAX_VALUE_BYTES)
    throw new Error(`The value of ${key} exceeds ${MAX_VALUE_BYTES} bytes.`)
  // The round trip through UTF-8 corrupts a split surrogate pair, as the native module does.
  keychain.items.set(key, { value: Buffer.from(value).toString(), options })
})

export async function deleteItemAsync(key) {
  assertValidKey(key)
  keychain.items.delete(key)
}
