import type { Closing } from '@keyday/shared'
import { useEffect, useRef } from 'react'
import { isClosingDenied } from '../../data/closing-access'
import { queryActiveClosings } from '../../data/queries'
import { useActiveSession, useQuery, useRuntime } from '../../shell'
import { getListViewName } from './use-closing-list'

const ACTIVE_LIST_VIEW_NAME = getListViewName('active')

/** Keeps the active list cached, and removes cached closings that the user can no longer view. */
export function useClosingCacheSync(): void {
  const { firestore } = useRuntime().backend
  const { user, cache } = useActiveSession()
  const { records: activeClosings } = useQuery(queryActiveClosings(user))
  const checkedIdsRef = useRef(new Set<string>())

  useEffect(() => {
    async function syncCache(closings: Closing[]): Promise<void> {
      const previousView = cache.readView<Closing[]>(ACTIVE_LIST_VIEW_NAME)
      cache.writeView(ACTIVE_LIST_VIEW_NAME, closings)

      const previousIds = (await previousView)?.value.map(({ id }) => id) ?? []
      const uncertainIds = new Set([...previousIds, ...(await cache.listClosingIds())])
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
  }, [activeClosings, cache, firestore])
}
