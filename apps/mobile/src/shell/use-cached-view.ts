import type { Instant } from '@keyday/shared'
import { useEffect, useState } from 'react'
import type { QueryError } from '../data/live-query'
import type { CacheEntry } from '../storage/device-cache'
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

/** Returns `liveData` and caches it. While `liveData` is `null`, returns the cached value instead. */
export function useCachedView<Data extends object>(
  viewName: string,
  liveData: Data | null,
  error: QueryError | null,
): ViewState<Data> {
  const { cache } = useActiveSession()
  const [cached, setCached] = useState<{ viewName: string; entry: CacheEntry<Data> | null } | null>(
    null,
  )

  useEffect(() => {
    if (liveData) return cache.writeView(viewName, liveData)
    let isCurrent = true
    void cache.readView<Data>(viewName).then((entry) => isCurrent && setCached({ viewName, entry }))
    return () => {
      isCurrent = false
      setCached(null)
    }
  }, [cache, viewName, liveData])

  const entry = cached?.viewName === viewName ? cached.entry : null
  if (liveData || !entry || error === 'denied') return { data: liveData, error }
  return { data: entry.value, savedAt: entry.savedAt, error }
}
