// The cache is an optimization, so storage failures are handled here as cache misses.
import type { Instant } from '@keyday/shared'
import AsyncStorage from '@react-native-async-storage/async-storage'
import * as z from 'zod'

const NAMESPACE = 'keyday:cache:'
/** Increment when the shape of any cached value changes. Older entries are then ignored. */
const FORMAT_VERSION = 1
const KEY_PREFIX = `${NAMESPACE}${FORMAT_VERSION}:`

const entrySchema = z.object({
  savedAt: z.number(),
  value: z.custom((value) => typeof value === 'object' && value !== null),
})

export interface CacheEntry<Value> {
  savedAt: Instant
  value: Value
}

export async function readCacheEntry<Value extends object>(
  name: string,
): Promise<CacheEntry<Value> | null> {
  try {
    const json = await AsyncStorage.getItem(KEY_PREFIX + name)
    return json === null ? null : (entrySchema.parse(JSON.parse(json)) as CacheEntry<Value>)
  } catch {
    return null
  }
}

/** Resolves to false if the write failed, as it does when storage is full. */
export function writeCacheEntry(name: string, value: object): Promise<boolean> {
  return AsyncStorage.setItem(
    KEY_PREFIX + name,
    JSON.stringify({ savedAt: Date.now(), value }),
  ).then(
    () => true,
    () => false,
  )
}

export async function removeCacheEntry(name: string): Promise<void> {
  await AsyncStorage.removeItem(KEY_PREFIX + name).catch(() => {})
}

async function listCacheKeys(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys().catch(() => [])
  return keys.filter((key) => key.startsWith(NAMESPACE))
}

/** Removes every entry whose serialized value contains `text`, and every unreadable one. */
export async function removeCacheEntriesContaining(text: string): Promise<void> {
  for (const key of await listCacheKeys()) {
    const json = await AsyncStorage.getItem(key).catch(() => null)
    if (json === null || json.includes(text)) await AsyncStorage.removeItem(key).catch(() => {})
  }
}

/** Removes the entries of every user and every format version. */
export async function clearCache(): Promise<void> {
  await AsyncStorage.multiRemove(await listCacheKeys()).catch(() => {})
}
