import { useCallback, useState, useSyncExternalStore } from 'react'
import { INITIAL_QUERY_STATE, type QueryState } from '../data/live-query'
import type { QuerySpec } from '../data/query-spec'
import { getQueryKey } from '../data/query-store'
import { useActiveSession } from './services'

/** Subscribes to `spec`. A `null` spec subscribes to nothing. */
export function useQuery<Result>(spec: QuerySpec<Result> | null): QueryState<Result> {
  const { queries } = useActiveSession()
  const queryKey = spec && getQueryKey(spec)
  const subscribe = useCallback(
    (listener: () => void) => (queryKey ? queries.subscribe(queryKey, listener) : () => {}),
    [queries, queryKey],
  )
  return useSyncExternalStore(subscribe, () =>
    queryKey ? queries.getState<Result>(queryKey) : INITIAL_QUERY_STATE,
  )
}

export interface PagedQueryState<Result> extends QueryState<Result> {
  hasMore: boolean
  loadMore: () => void
}

/** Keeps every loaded page live. Doubling the limit bounds total reads to twice the loaded records. */
export function usePagedQuery<Result>(
  spec: QuerySpec<Result> | null,
  pageSize: number,
): PagedQueryState<Result> {
  const queryKey = spec && getQueryKey(spec)
  const [expansion, setExpansion] = useState<{
    queryKey: string | null
    previousRecords: Result[]
  } | null>(null)
  const previousRecords = expansion?.queryKey === queryKey ? expansion.previousRecords : null
  const limit = previousRecords ? previousRecords.length * 2 : pageSize
  const { records, error } = useQuery(spec && { ...spec, limit })

  const loadMore = useCallback(() => {
    if (records?.length === limit) setExpansion({ queryKey, previousRecords: records })
  }, [records, limit, queryKey])
  const hasMore = records ? records.length === limit : previousRecords !== null
  return {
    records: error === 'denied' ? null : (records ?? previousRecords),
    error,
    hasMore,
    loadMore,
  }
}
