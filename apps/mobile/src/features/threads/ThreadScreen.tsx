import { getClosingPath, getSegmentPath, getStreet, getThreadPath, idSchema } from '@keyday/shared'
import { router, useLocalSearchParams, useNavigation } from 'expo-router'
import { type ReactNode, useEffect } from 'react'
import { queryMessages } from '../../data/queries'
import { AppScreen, findQueryError, useNewRecordId, usePagedQuery, useShareLink } from '../../shell'
import { IconButton } from '../../ui'
import { selectChildView, useClosingRecord } from '../closings/use-closing-record'
import { Conversation } from './Conversation'
import { useMarkThreadRead } from './use-unread'

/** Route parameter of a thread that its first message will create. */
export const NEW_THREAD_ID = 'new'
const PAGE_SIZE = 30

export function ThreadScreen(): ReactNode {
  const { closingId, threadId: routeThreadId } = useLocalSearchParams<{
    closingId: string
    threadId: string
  }>()
  const navigation = useNavigation<{ setParams: (params: { threadId: string }) => void }>()
  const shareLink = useShareLink()
  const generatedId = useNewRecordId()
  const isUnsaved = routeThreadId === NEW_THREAD_ID
  const threadId = isUnsaved ? generatedId : routeThreadId

  const view = selectChildView(
    useClosingRecord(closingId),
    ({ threads }) =>
      threads.find(({ id }) => id === threadId)?.title ?? (isUnsaved ? 'New thread' : undefined),
  )
  const hasValidIds = [closingId, threadId].every((id) => idSchema.safeParse(id).success)
  const messages = usePagedQuery(hasValidIds ? queryMessages(closingId, threadId) : null, PAGE_SIZE)
  useMarkThreadRead(
    { id: threadId, closingId },
    messages.records?.some(({ author }) => author === 'assistant') ?? false,
  )

  const hasMessages = Boolean(messages.records?.length)
  useEffect(() => {
    if (isUnsaved && hasMessages) navigation.setParams({ threadId })
  }, [hasMessages, isUnsaved, navigation, threadId])

  const record = view.data?.record
  return (
    <AppScreen
      title={view.data?.child ?? 'Thread'}
      subtitle={record && getStreet(record.closing.address)}
      parentPath={getSegmentPath(closingId, 'messages')}
      view={{ ...view, data: view.data && messages.records, error: findQueryError(view, messages) }}
      actions={
        record &&
        !isUnsaved && (
          <>
            <IconButton
              icon="house"
              label="Open closing"
              onPress={() => router.push(getClosingPath(closingId))}
            />
            <IconButton
              icon="share"
              label="Share link"
              onPress={() => shareLink(getThreadPath(closingId, threadId))}
            />
          </>
        )
      }
    >
      {record && messages.records && (
        <Conversation
          key={threadId}
          record={record}
          threadId={threadId}
          routeThreadId={routeThreadId}
          messages={messages.records}
          onLoadOlder={messages.hasMore ? messages.loadMore : undefined}
        />
      )}
    </AppScreen>
  )
}
