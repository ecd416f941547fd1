import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'
import { CachedView } from './cached-view'
import {
  clearCache,
  readCacheEntry,
  removeOutdatedCacheEntries,
  writeCacheEntry,
} from './device-cache'
import { getClosingViewName, ViewCache } from './view-cache'

const storage = vi.hoisted(() => ({ items: new Map<string, string>(), maxItemCount: Infinity }))

vi.mock('@react-native-async-storage/async-storage', () => ({
  default: {
    getAllKeys: async () => [...storage.items.keys()],
    getItem: async (key: string) => storage.items.get(key) ?? null,
    removeItem: async (key: string) => storage.items.delete(key),
    multiRemove: async (keys: string[]) => keys.forEach((key) => storage.items.delete(key)),
    async setItem(key: string, text: string) {
      const isFull = !storage.items.has(key) && storage.items.size >= storage.maxItemCount
      if (isFull) throw new Error('Storage is full.')
      storage.items.set(key, text)
    },
  },
}))

let cache: ViewCache

beforeEach(() => {
  vi.useFakeTimers()
  storage.items.clear()
  storage.maxItemCount = Infinity
  cache = new ViewCache('jordan')
})
afterEach(() => vi.useRealTimers())

async function storeView(viewName: string, value: object) {
  cache.writeView(viewName, value)
  await vi.runAllTimersAsync()
}

async function storeClosings(closingIds: string[]) {
  for (const id of closingIds) await storeView(getClosingViewName(id), { closing: { id } })
}

function corruptItem(viewName: string, corruptText: (text: string) => string) {
  const [key, text] = [...storage.items].find(([itemKey]) => itemKey.endsWith(viewName))!
  storage.items.set(key, corruptText(text))
}

describe('reading and writing', () => {
  test('the next launch reads the last value and the time it was saved', async () => {
    cache.writeView('today', { count: 1 })
    await storeView('today', { count: 2 })
    expect(await new ViewCache('jordan').readView('today')).toEqual({
      savedAt: Date.now(),
      value: { count: 2 },
    })
  })

  test('a value is readable before its delayed write', async () => {
    cache.writeView('today', { count: 1 })
    expect(await cache.readView('today')).toMatchObject({ value: { count: 1 } })
  })

  test('another user reads nothing', async () => {
    await storeView('today', { count: 1 })
    expect(await new ViewCache('priya').readView('today')).toBeNull()
  })

  test('a write that is pending at sign-out is dropped', async () => {
    cache.writeView(getClosingViewName('a'), { count: 1 })
    cache.close()
    await vi.runAllTimersAsync()
    expect(storage.items.size).toBe(0)
  })

  test.each([
    ['empty', () => ''],
    ['truncated', (text: string) => text.slice(0, -3)],
    ['valid JSON of another shape', (text: string) => text.replace('count', 'mount')],
  ])('an entry that is %s is a cache miss', async (_description, corruptText) => {
    await storeView('today', { count: 1 })
    corruptItem('today', corruptText)
    expect(await cache.readView('today')).toBeNull()
  })
})

describe('eviction', () => {
  test('only the 40 most recently written closings are kept', async () => {
    await storeClosings(Array.from({ length: 40 }, (_, index) => String(index)))
    await storeClosings(['0', 'newest'])
    const closingIds = await cache.listClosingIds()
    expect(closingIds).toHaveLength(40)
    expect(closingIds).not.toContain('1')
  })

  test.each([
    [
      ['a', 'b', 'c'],
      ['c', 'b'],
    ],
    [['a'], []],
  ])('full storage evicts the oldest of %j to fit Today', async (storedIds, expectedIds) => {
    await storeClosings(storedIds)
    storage.maxItemCount = storage.items.size
    await storeView('today', { count: 1 })
    expect(await cache.readView('today')).not.toBeNull()
    expect(await cache.listClosingIds()).toEqual(expectedIds)
  })

  test('a write that cannot fit does not block later writes', async () => {
    storage.maxItemCount = 0
    await storeView('today', { count: 1 })
    storage.maxItemCount = Infinity
    await storeView('today', { count: 2 })
    expect(await cache.readView('today')).toMatchObject({ value: { count: 2 } })
  })

  test('closings are still listed if their index is corrupt', async () => {
    await storeClosings(['a'])
    corruptItem('closingIndex', () => '')
    expect(await cache.listClosingIds()).toEqual(['a'])
  })
})

describe('removeClosing', () => {
  test('removes every stored or pending view that includes the closing', async () => {
    await storeClosings(['a', 'b'])
    await storeView('closings', [{ id: 'a' }, { id: 'b' }])
    cache.writeView('threads', [{ closingId: 'a' }])
    await cache.removeClosing('a')
    expect(await cache.listClosingIds()).toEqual(['b'])
    expect(await cache.readView('closings')).toBeNull()
    expect(await cache.readView('threads')).toBeNull()
  })

  test.each(['id', 'active', 'jordan'])('removes nothing for the unknown ID "%s"', async (id) => {
    await writeCacheEntry('user', { id: 'jordan' })
    await storeView('closings', [{ id: 'a', status: 'active' }])
    await cache.removeClosing(id)
    expect(await cache.readView('closings')).not.toBeNull()
    expect(await readCacheEntry('user')).not.toBeNull()
  })
})

describe('format versions', () => {
  beforeEach(async () => {
    storage.items.set('keyday:cache:0:priya:today', '{}').set('unrelated', '')
    await storeView('today', { count: 1 })
  })

  test('removeOutdatedCacheEntries removes only older versions', async () => {
    await removeOutdatedCacheEntries()
    expect([...storage.items.keys()]).toEqual(['unrelated', expect.stringMatching(/jordan:today$/)])
  })

  test('clearCache removes every version and user', async () => {
    await clearCache()
    expect([...storage.items.keys()]).toEqual(['unrelated'])
  })
})

describe('CachedView', () => {
  test('keeps a value that was saved while an older one was loading', async () => {
    await storeView('today', { count: 1 })
    const view = new CachedView(cache, 'today')
    const loading = view.loadValue()
    view.saveValue({ count: 2 })
    await loading
    expect(view.getState()?.value).toEqual({ count: 2 })
  })

  test('keeps its value if storage is full', async () => {
    storage.maxItemCount = 0
    const view = new CachedView(cache, 'today')
    view.saveValue({ count: 1 })
    await vi.runAllTimersAsync()
    await view.loadValue()
    expect(view.getState()?.value).toEqual({ count: 1 })
  })
})
