import type { Instant } from '@keyday/shared'
import { useEffect, useMemo, useSyncExternalStore } from 'react'
import type { QueryError } from '../data/live-query'
import { CachedView } from '../storage/cached-view'
import { useActiveSession } from './services'

export interface ViewState<Data> {
  data: Data | null
  error: QueryError | null
  /** When `data` was written to the cache. Absent if `data` is live. */
  savedAt?: Instant
}

export function findQueryError(...states: { error: QueryError | null }[]): QueryError | null {
  return states.find(({ error }) => error !== null)?.error ?? null
}

/**
 * Returns `liveData` and caches it. While `liveData` is `null`, returns the cached value instead.
 * A `null` `viewName` turns caching off.
 */
export function useCachedView<Data extends object>(
  viewName: string | null,
  liveData: Data | null,
  error: QueryError | null,
): ViewState<Data> {
  const { cache } = useActiveSession()
  const view = useMemo(() => new CachedView<Data>(cache, viewName), [cache, viewName])
  // The snapshot is constant while `liveData` is set, so saving it causes no second render.
  const entry = useSyncExternalStore(view.subscribe, () => (liveData ? null : view.getState()))

  useEffect(() => {
    if (liveData) view.saveValue(liveData)
    else void view.loadValue()
  }, [view, liveData])

  if (liveData || !entry || error === 'denied') return { data: liveData, error }
  return { data: entry.value, savedAt: entry.savedAt, error }
}
