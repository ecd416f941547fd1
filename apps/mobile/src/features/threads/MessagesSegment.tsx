import { getThreadPath } from '@keyday/shared'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { Button, CardList, EmptyState } from '../../ui'
import type { SegmentProps } from '../closings/use-closing-record'
import { ThreadRow } from './ThreadRow'
import { NEW_THREAD_ID } from './ThreadScreen'

export function MessagesSegment({ record: { closing, threads } }: SegmentProps): ReactNode {
  const openThread = (threadId: string): void => router.push(getThreadPath(closing.id, threadId))
  return (
    <CardList
      sections={[
        {
          title: 'Threads',
          items: [...threads].sort((left, right) => right.lastMessageAt - left.lastMessageAt),
        },
      ]}
      getKey={({ id }) => id}
      renderItem={(thread) => <ThreadRow thread={thread} onPress={() => openThread(thread.id)} />}
      ListHeaderComponent={
        <Button
          variant="dashed"
          icon="add"
          label="New thread"
          needsConnection
          onPress={() => openThread(NEW_THREAD_ID)}
        />
      }
      ListEmptyComponent={
        <EmptyState
          icon="assistant"
          title="No threads yet"
          message="Start one to ask what's left, draft a client update or log a call."
        />
      }
    />
  )
}
