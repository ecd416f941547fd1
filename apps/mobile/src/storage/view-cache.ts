import {
  type CacheEntry,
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

export function getClosingViewName(closingId: string): string {
  return CLOSING_VIEW_PREFIX + closingId
}

/** One user's last loaded views, for instant launches and offline reading. */
export class ViewCache {
  private readonly pendingWrites = new Map<string, object>()
  private operationQueue: Promise<void> = Promise.resolve()
  private isClosed = false

  constructor(private readonly userId: string) {}

  async readView<Value extends object>(viewName: string): Promise<CacheEntry<Value> | null> {
    const pendingValue = this.pendingWrites.get(viewName)
    if (pendingValue) return { savedAt: Date.now(), value: pendingValue as Value }
    return readCacheEntry(this.getEntryName(viewName))
  }

  /** Writes after a short delay, which merges bursts and keeps serialization out of the current frame. */
  writeView(viewName: string, value: object): void {
    if (this.pendingWrites.size === 0) setTimeout(() => void this.flushWrites(), WRITE_DELAY_MS)
    this.pendingWrites.set(viewName, value)
  }

  /** Returns the IDs of the cached closings, most recently written first. */
  async listClosingIds(): Promise<string[]> {
    const closingIds = (await readCacheEntry<string[]>(this.getEntryName(CLOSING_INDEX_NAME)))
      ?.value
    return Array.isArray(closingIds) ? closingIds : []
  }

  /** Removes the closing's own view and every other view that includes the closing. */
  async removeClosing(closingId: string): Promise<void> {
    await this.flushWrites()
    await this.enqueueOperation(async () => {
      await this.writeEntry(
        CLOSING_INDEX_NAME,
        (await this.listClosingIds()).filter((id) => id !== closingId),
      )
      await removeCacheEntriesContaining(JSON.stringify(closingId))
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

  private async retainClosings(closingIds: string[], retainedCount: number): Promise<void> {
    for (const closingId of closingIds.slice(retainedCount)) {
      await removeCacheEntry(this.getEntryName(getClosingViewName(closingId)))
    }
    await this.writeEntry(CLOSING_INDEX_NAME, closingIds.slice(0, retainedCount))
  }

  private async storeView(viewName: string, value: object): Promise<void> {
    if (viewName.startsWith(CLOSING_VIEW_PREFIX)) {
      const closingIds = new Set([
        viewName.slice(CLOSING_VIEW_PREFIX.length),
        ...(await this.listClosingIds()),
      ])
      await this.retainClosings([...closingIds], MAX_CACHED_CLOSINGS)
    }
    if (await this.writeEntry(viewName, value)) return

    const closingIds = await this.listClosingIds()
    await this.retainClosings(closingIds, Math.ceil(closingIds.length / 2))
    await this.writeEntry(viewName, value)
  }

  private flushWrites(): Promise<void> {
    const writes = [...this.pendingWrites]
    this.pendingWrites.clear()
    return this.enqueueOperation(async () => {
      for (const [viewName, value] of writes) await this.storeView(viewName, value)
    })
  }
}
