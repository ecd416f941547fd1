import { type Closing, CLOSING_STATUSES, type Thread } from '@keyday/shared'
import { useEffect, useRef } from 'react'
import { isClosingDenied } from '../../data/closing-access'
import { queryActiveClosings } from '../../data/queries'
import { useActiveSession, useQuery, useRuntime } from '../../shell'
import type { ViewCache } from '../../storage/view-cache'
import { THREADS_VIEW_NAME } from '../threads/ThreadsScreen'
import { getListViewName } from './use-closing-list'

async function listCachedClosingIds(cache: ViewCache): Promise<string[]> {
  const [recordIds, threadList, ...closingLists] = await Promise.all([
    cache.listClosingIds(),
    cache.readView<Thread[]>(THREADS_VIEW_NAME),
    ...CLOSING_STATUSES.map((status) => cache.readView<Closing[]>(getListViewName(status))),
  ])
  return [
    ...recordIds,
    ...(threadList?.value ?? []).map(({ closingId }) => closingId),
    ...closingLists.flatMap((list) => list?.value ?? []).map(({ id }) => id),
  ]
}

/** Keeps the active list cached, and removes cached closings that the user can no longer view. */
export function useClosingCacheSync(): void {
  const { firestore } = useRuntime().backend
  const { user, cache } = useActiveSession()
  const { records: activeClosings } = useQuery(queryActiveClosings(user))
  const checkedIdsRef = useRef(new Set<string>())

  useEffect(() => {
    let isCurrent = true
    async function syncCache(closings: Closing[]): Promise<void> {
      const uncertainIds = new Set(await listCachedClosingIds(cache))
      if (!isCurrent) return
      cache.writeView(getListViewName('active'), closings)

      for (const { id } of closings) {
        uncertainIds.delete(id)
        checkedIdsRef.current.delete(id)
      }
      for (const closingId of uncertainIds) {
        if (checkedIdsRef.current.has(closingId)) continue
        checkedIdsRef.current.add(closingId)
        if (await isClosingDenied(firestore, closingId)) await cache.removeClosing(closingId)
      }
    }
    if (activeClosings) void syncCache(activeClosings)
    return () => {
      isCurrent = false
    }
  }, [activeClosings, cache, firestore])
}
