import type { Closing, ClosingStatus } from '@keyday/shared'
import { useEffect, useMemo } from 'react'
import { queryActiveClosings, queryInactiveClosings } from '../../data/queries'
import {
  useActiveSession,
  useCachedView,
  usePagedQuery,
  useQuery,
  type ViewState,
} from '../../shell'
import { searchClosings, sortByNextKeyDate } from './closing-list'

const PAGE_SIZE = 30

export function getListViewName(status: ClosingStatus): string {
  return `closings:${status}`
}

interface ClosingList {
  view: ViewState<Closing[]>
  matches: Closing[]
  hasMore: boolean
  loadMore: () => void
}

export function useClosingList(status: ClosingStatus, searchText: string): ClosingList {
  const { user } = useActiveSession()
  const isActive = status === 'active'
  const active = useQuery(queryActiveClosings(user))
  const { hasMore, loadMore, ...inactive } = usePagedQuery(
    isActive ? null : queryInactiveClosings(user, status),
    PAGE_SIZE,
  )
  const { records, error } = isActive ? active : inactive
  const view = useCachedView(getListViewName(status), records, error)

  // Firestore has no text search, so a search loads every page.
  useEffect(() => {
    if (searchText !== '' && hasMore) loadMore()
  }, [searchText, hasMore, loadMore])

  const sortedClosings = useMemo(
    () => (isActive ? sortByNextKeyDate(view.data ?? []) : (view.data ?? [])),
    [isActive, view.data],
  )
  const matches = useMemo(
    () => searchClosings(sortedClosings, searchText),
    [sortedClosings, searchText],
  )
  return { view, matches, hasMore, loadMore }
}
