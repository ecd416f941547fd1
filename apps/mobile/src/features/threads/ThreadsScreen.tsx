import { getThreadPath } from '@keyday/shared'
import { router, usePathname } from 'expo-router'
import type { ReactNode } from 'react'
import { queryAllThreads } from '../../data/queries'
import {
  AppScreen,
  openFromList,
  useActiveSession,
  useCachedView,
  usePagedQuery,
} from '../../shell'
import { Button, CardList, EmptyState } from '../../ui'
import { ThreadRow } from './ThreadRow'

export const THREADS_VIEW_NAME = 'threads'
const PAGE_SIZE = 30

export function ThreadsScreen(): ReactNode {
  const { user } = useActiveSession()
  const pathname = usePathname()
  const { records, error, loadMore } = usePagedQuery(queryAllThreads(user), PAGE_SIZE)
  const view = useCachedView(THREADS_VIEW_NAME, records, error)
  return (
    <AppScreen title="Threads" view={view}>
      <CardList
        sections={[{ items: view.data ?? [] }]}
        getKey={({ closingId, id }) => getThreadPath(closingId, id)}
        renderItem={(thread) => {
          const path = getThreadPath(thread.closingId, thread.id)
          return (
            <ThreadRow
              thread={thread}
              showsAddress
              isSelected={path === pathname}
              onPress={() => openFromList(path)}
            />
          )
        }}
        onEndReached={loadMore}
        ListEmptyComponent={
          <EmptyState
            icon="threads"
            title="No threads yet"
            message="Every thread belongs to a closing. Open one and start a thread under Messages."
          >
            <Button
              variant="outline"
              label="Go to Closings"
              onPress={() => router.navigate('/closings')}
            />
          </EmptyState>
        }
      />
    </AppScreen>
  )
}
