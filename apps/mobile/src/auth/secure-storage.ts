import * as SecureStore from 'expo-secure-store'

// SecureStore can reject values above 2,048 bytes, and a code point encodes to at most 4.
const CHUNK_PATTERN = /.{1,500}/gsu

// Firebase can refresh its token while the device is locked, and a backup must not carry a session.
const STORE_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

/** SecureStore accepts only `[\w.-]` in keys, and Firebase's keys contain colons and brackets. */
function getStoreKey(key: string, suffix: string | number): string {
  return `${key.replace(/[^\w.-]/g, '_')}.${suffix}`
}

function listChunkKeys(key: string, chunkCount: number): string[] {
  return Array.from({ length: chunkCount }, (_, index) => getStoreKey(key, index))
}

/** An undecryptable value counts as missing, because a rejection stalls Firebase's initialization. */
function readValue(storeKey: string): Promise<string | null> {
  return SecureStore.getItemAsync(storeKey).catch(() => null)
}

function writeValue(storeKey: string, value: string): Promise<void> {
  return SecureStore.setItemAsync(storeKey, value, STORE_OPTIONS)
}

async function readChunkCount(key: string): Promise<number> {
  return Number(await readValue(getStoreKey(key, 'count')))
}

/** The storage interface of Firebase's React Native persistence, backed by the device keychain. */
export const secureStorage = {
  async getItem(key: string): Promise<string | null> {
    const chunkKeys = listChunkKeys(key, await readChunkCount(key))
    const chunks = await Promise.all(chunkKeys.map(readValue))
    return chunks.length === 0 || chunks.includes(null) ? null : chunks.join('')
  },

  /** The count is removed first and written last, so an interrupted write reads as no value. */
  async setItem(key: string, value: string): Promise<void> {
    await secureStorage.removeItem(key)
    const chunks = value.match(CHUNK_PATTERN) ?? []
    await Promise.all(chunks.map((chunk, index) => writeValue(getStoreKey(key, index), chunk)))
    await writeValue(getStoreKey(key, 'count'), String(chunks.length))
  },

  async removeItem(key: string): Promise<void> {
    const chunkKeys = listChunkKeys(key, await readChunkCount(key))
    await SecureStore.deleteItemAsync(getStoreKey(key, 'count'))
    await Promise.all(chunkKeys.map((chunkKey) => SecureStore.deleteItemAsync(chunkKey)))
  },
}
