import * as SecureStore from 'expo-secure-store'

// SecureStore can reject values above 2,048 bytes, and a code point encodes to at most 4.
const CHUNK_PATTERN = /.{1,500}/gsu

/** SecureStore accepts only `[\w.-]` in keys, and Firebase's keys contain colons and brackets. */
function getStoreKey(key: string, suffix: string | number): string {
  return `${key.replace(/[^\w.-]/g, '_')}.${suffix}`
}

function listChunkKeys(key: string, chunkCount: number): string[] {
  return Array.from({ length: chunkCount }, (_, index) => getStoreKey(key, index))
}

async function readChunkCount(key: string): Promise<number> {
  return Number(await SecureStore.getItemAsync(getStoreKey(key, 'count')))
}

/** The storage interface of Firebase's React Native persistence, backed by the device keychain. */
export const secureStorage = {
  async getItem(key: string): Promise<string | null> {
    const chunkKeys = listChunkKeys(key, await readChunkCount(key))
    const chunks = await Promise.all(
      chunkKeys.map((chunkKey) => SecureStore.getItemAsync(chunkKey)),
    )
    return chunks.length === 0 || chunks.includes(null) ? null : chunks.join('')
  },

  /** The count is removed first and written last, so an interrupted write reads as no value. */
  async setItem(key: string, value: string): Promise<void> {
    await secureStorage.removeItem(key)
    const chunks = value.match(CHUNK_PATTERN) ?? []
    await Promise.all(
      chunks.map((chunk, index) => SecureStore.setItemAsync(getStoreKey(key, index), chunk)),
    )
    await SecureStore.setItemAsync(getStoreKey(key, 'count'), String(chunks.length))
  },

  async removeItem(key: string): Promise<void> {
    const chunkKeys = listChunkKeys(key, await readChunkCount(key))
    await SecureStore.deleteItemAsync(getStoreKey(key, 'count'))
    await Promise.all(chunkKeys.map((chunkKey) => SecureStore.deleteItemAsync(chunkKey)))
  },
}
