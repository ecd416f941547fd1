import type { CacheEntry } from './device-cache'
import { Store } from './store'
import type { ViewCache } from './view-cache'

/** The last value of one view, held in memory so that it can be read during a render. */
export class CachedView<Value extends object> extends Store<CacheEntry<Value> | null> {
  constructor(
    private readonly cache: ViewCache,
    private readonly viewName: string | null,
  ) {
    super(viewName === null ? null : cache.getPreloadedView(viewName))
  }

  async loadValue(): Promise<void> {
    if (this.viewName === null || this.getState()) return
    const entry = await this.cache.readView<Value>(this.viewName)
    // A value saved during the read is newer.
    this.setState(this.getState() ?? entry)
  }

  saveValue(value: Value): void {
    if (this.viewName === null) return
    this.cache.writeView(this.viewName, value)
    this.setState({ savedAt: Date.now(), value })
  }
}
