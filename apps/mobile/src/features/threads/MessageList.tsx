import { describeRequest, type Message } from '@keyday/shared'
import { type ReactNode, useEffect, useRef } from 'react'
import { FlatList, StyleSheet, View } from 'react-native'
import { useActiveSession } from '../../shell'
import { Button, ErrorNotice, layoutStyles } from '../../ui'
import type { ClosingRecord } from '../closings/use-closing-record'
import { MessageFrame, UserMessage } from './MessageFrame'
import { type MessageHandlers, MessageItem } from './MessageItem'
import { TypingDots } from './TypingDots'
import type { Assistant } from './use-assistant'

function RunStatus({
  record,
  assistant,
  onRetry,
}: Pick<MessageListProps, 'record' | 'assistant' | 'onRetry'>): ReactNode {
  const { user } = useActiveSession()
  const { unsentRequest, isTyping, localFailure } = assistant
  return (
    <>
      {unsentRequest && (
        <UserMessage userId={user.id} body={describeRequest(unsentRequest, record)} />
      )}
      {isTyping && (
        <MessageFrame userId={null}>
          <TypingDots />
        </MessageFrame>
      )}
      {localFailure && (
        <MessageFrame userId={null}>
          <ErrorNotice
            message={localFailure.message}
            action={{
              label: 'Retry',
              onPress: () => onRetry(localFailure.request, localFailure.runId),
            }}
          />
        </MessageFrame>
      )}
    </>
  )
}

interface MessageListProps extends MessageHandlers {
  record: ClosingRecord
  assistant: Assistant
  /** Absent once the oldest message has loaded. */
  onLoadOlder?: () => void
}

export function MessageList({
  record,
  assistant,
  onLoadOlder,
  ...handlers
}: MessageListProps): ReactNode {
  const { user } = useActiveSession()
  const listRef = useRef<FlatList<Message>>(null)
  const listHeightRef = useRef(Infinity)
  const scrollOffsetRef = useRef(0)
  const newestRef = useRef({ id: '', height: 0 })

  const isSending = assistant.unsentRequest !== null
  useEffect(() => {
    if (isSending) listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [isSending])

  /** A reply can be taller than the screen, and its first lines matter most. */
  function showStartOfNewest({ id, userId }: Message, height: number): void {
    const previous = newestRef.current
    newestRef.current = { id, height }
    const isReadingOlder = scrollOffsetRef.current > previous.height
    if (previous.id === id || (isReadingOlder && userId !== user.id)) return
    // On the first render, the list may report its height after the message does.
    requestAnimationFrame(() => {
      const offset = Math.max(0, height - listHeightRef.current)
      listRef.current?.scrollToOffset({ offset, animated: false })
    })
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={assistant.messages}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <View
          onLayout={
            index === 0
              ? ({ nativeEvent }) => showStartOfNewest(item, nativeEvent.layout.height)
              : undefined
          }
        >
          <MessageItem {...handlers} record={record} message={item} isNewest={index === 0} />
        </View>
      )}
      ListHeaderComponent={
        <RunStatus record={record} assistant={assistant} onRetry={handlers.onRetry} />
      }
      ListFooterComponent={
        onLoadOlder && (
          <Button
            variant="plain"
            label="Show earlier messages"
            needsConnection
            onPress={onLoadOlder}
          />
        )
      }
      onLayout={({ nativeEvent }) => {
        listHeightRef.current = nativeEvent.layout.height
      }}
      onScroll={({ nativeEvent }) => {
        scrollOffsetRef.current = nativeEvent.contentOffset.y
      }}
      onEndReached={onLoadOlder}
      onEndReachedThreshold={0.5}
      windowSize={7}
      tabIndex={0}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layoutStyles.content, styles.content]}
    />
  )
}

// In an inverted list, `flex-end` is the top of the screen.
const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'flex-end' } })
