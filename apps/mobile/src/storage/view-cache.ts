import {
  type CacheEntry,
  listCacheNameSuffixes,
  readCacheEntry,
  removeCacheEntriesContaining,
  removeCacheEntry,
  writeCacheEntry,
} from './device-cache'

// AsyncStorage on Android holds 6 MB in total, and a closing takes about 50 KB.
const MAX_CACHED_CLOSINGS = 40
const WRITE_DELAY_MS = 100
const CLOSING_VIEW_PREFIX = 'closing:'
const CLOSING_INDEX_NAME = 'closingIndex'
const LAUNCH_VIEW_NAMES = ['todayPreview', 'todayScope', 'workspace']

export function getClosingViewName(closingId: string): string {
  return CLOSING_VIEW_PREFIX + closingId
}

/** One user's last loaded views, for instant launches and offline reading. */
export class ViewCache {
  private readonly pendingWrites = new Map<string, object>()
  private readonly preloadedViews = new Map<string, CacheEntry<object> | null>()
  private operationQueue: Promise<void> = Promise.resolve()
  private isClosed = false

  constructor(private readonly userId: string) {}

  /** Reads the views of the first frame, so that `getPreloadedView` can return them synchronously. */
  async preloadLaunchViews(): Promise<void> {
    await Promise.all(
      LAUNCH_VIEW_NAMES.map(async (name) =>
        this.preloadedViews.set(name, await this.readView(name)),
      ),
    )
  }

  getPreloadedView<Value extends object>(viewName: string): CacheEntry<Value> | null {
    return (this.preloadedViews.get(viewName) ?? null) as CacheEntry<Value> | null
  }

  async readView<Value extends object>(viewName: string): Promise<CacheEntry<Value> | null> {
    const pendingValue = this.pendingWrites.get(viewName)
    if (pendingValue) return { savedAt: Date.now(), value: pendingValue as Value }
    return readCacheEntry(this.getEntryName(viewName))
  }

  /** Writes after a short delay, which merges bursts and keeps serialization out of the current frame. */
  writeView(viewName: string, value: object): void {
    if (this.pendingWrites.size === 0) setTimeout(() => void this.flushWrites(), WRITE_DELAY_MS)
    this.pendingWrites.set(viewName, value)
    this.preloadedViews.delete(viewName)
  }

  /** Returns the IDs of the cached closings, most recently written first. */
  async listClosingIds(): Promise<string[]> {
    const storedIds = await listCacheNameSuffixes(this.getEntryName(CLOSING_VIEW_PREFIX))
    const index = await readCacheEntry<string[]>(this.getEntryName(CLOSING_INDEX_NAME))
    // The index gives only the order, so a lost index cannot hide a closing from removal.
    const indexedIds = index?.value.filter((id) => storedIds.includes(id)) ?? []
    return [...new Set([...indexedIds, ...storedIds])]
  }

  /** Removes every view that holds the closing or a record with its `closingId`. */
  async removeClosing(closingId: string): Promise<void> {
    const idJson = JSON.stringify(closingId)
    this.preloadedViews.clear()
    await this.flushWrites()
    await this.enqueueOperation(async () => {
      await this.evictClosing(closingId)
      await removeCacheEntriesContaining(this.getEntryName(''), [
        `"id":${idJson}`,
        `"closingId":${idJson}`,
      ])
    })
  }

  /** Stops all further writes, so that none can follow a sign-out. */
  close(): void {
    this.isClosed = true
  }

  private getEntryName(viewName: string): string {
    return `${this.userId}:${viewName}`
  }

  private enqueueOperation(operation: () => Promise<void>): Promise<void> {
    this.operationQueue = this.operationQueue.then(operation)
    return this.operationQueue
  }

  private async writeEntry(viewName: string, value: object): Promise<boolean> {
    return this.isClosed || writeCacheEntry(this.getEntryName(viewName), value)
  }

  private evictClosing(closingId: string): Promise<void> {
    return removeCacheEntry(this.getEntryName(getClosingViewName(closingId)))
  }

  private async markClosingRecent(closingId: string): Promise<void> {
    const closingIds = [...new Set([closingId, ...(await this.listClosingIds())])]
    for (const id of closingIds.slice(MAX_CACHED_CLOSINGS)) await this.evictClosing(id)
    await this.writeEntry(CLOSING_INDEX_NAME, closingIds.slice(0, MAX_CACHED_CLOSINGS))
  }

  /** If storage is full, evicts closings, oldest first, until `value` fits. */
  private async storeView(viewName: string, value: object): Promise<void> {
    if (viewName.startsWith(CLOSING_VIEW_PREFIX)) {
      await this.markClosingRecent(viewName.slice(CLOSING_VIEW_PREFIX.length))
    }
    if (await this.writeEntry(viewName, value)) return

    for (const closingId of (await this.listClosingIds()).reverse()) {
      await this.evictClosing(closingId)
      if (await this.writeEntry(viewName, value)) return
    }
  }

  private flushWrites(): Promise<void> {
    const writes = [...this.pendingWrites]
    this.pendingWrites.clear()
    return this.enqueueOperation(async () => {
      for (const [viewName, value] of writes) await this.storeView(viewName, value)
    })
  }
}
