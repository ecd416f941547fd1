// The cache is an optimization, so storage failures are handled here as cache misses.
import type { Instant } from '@keyday/shared'
import AsyncStorage from '@react-native-async-storage/async-storage'

const NAMESPACE = 'keyday:cache:'
/** Increment when the shape of any cached value changes. Older entries are then ignored. */
const FORMAT_VERSION = 1
const KEY_PREFIX = `${NAMESPACE}${FORMAT_VERSION}:`

export interface CacheEntry<Value> {
  savedAt: Instant
  value: Value
}

/** Prefixes `json` with its 32-bit FNV-1a hash, which detects corruption that is still valid JSON. */
function addChecksum(json: string): string {
  let hash = 0x811c9dc5
  for (let index = 0; index < json.length; index += 1) {
    hash = Math.imul(hash ^ json.charCodeAt(index), 0x01000193)
  }
  return `${hash}:${json}`
}

export async function readCacheEntry<Value extends object>(
  name: string,
): Promise<CacheEntry<Value> | null> {
  const storedText = await AsyncStorage.getItem(KEY_PREFIX + name).catch(() => null)
  const json = storedText?.slice(storedText.indexOf(':') + 1)
  return json && addChecksum(json) === storedText ? (JSON.parse(json) as CacheEntry<Value>) : null
}

/** Resolves to false if the write failed, as it does when storage is full. */
export function writeCacheEntry(name: string, value: object): Promise<boolean> {
  const json = JSON.stringify({ savedAt: Date.now(), value })
  return AsyncStorage.setItem(KEY_PREFIX + name, addChecksum(json)).then(
    () => true,
    () => false,
  )
}

export async function removeCacheEntry(name: string): Promise<void> {
  await AsyncStorage.removeItem(KEY_PREFIX + name).catch(() => {})
}

async function listKeys(keyPrefix: string): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys().catch(() => [])
  return keys.filter((key) => key.startsWith(keyPrefix))
}

async function removeKeys(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys).catch(() => {})
}

/** Returns the remainder of each entry name that starts with `namePrefix`. */
export async function listCacheNameSuffixes(namePrefix: string): Promise<string[]> {
  const keyPrefix = KEY_PREFIX + namePrefix
  return (await listKeys(keyPrefix)).map((key) => key.slice(keyPrefix.length))
}

/** Removes each entry under `namePrefix` that is unreadable or whose JSON has any of `substrings`. */
export async function removeCacheEntriesContaining(
  namePrefix: string,
  substrings: string[],
): Promise<void> {
  for (const key of await listKeys(KEY_PREFIX + namePrefix)) {
    const storedText = await AsyncStorage.getItem(key).catch(() => null)
    if (storedText === null || substrings.some((substring) => storedText.includes(substring))) {
      await removeKeys([key])
    }
  }
}

/** Removes the entries of other format versions, which no eviction would otherwise reach. */
export async function removeOutdatedCacheEntries(): Promise<void> {
  await removeKeys((await listKeys(NAMESPACE)).filter((key) => !key.startsWith(KEY_PREFIX)))
}

/** Removes the entries of every user and every format version. */
export async function clearCache(): Promise<void> {
  await removeKeys(await listKeys(NAMESPACE))
}
