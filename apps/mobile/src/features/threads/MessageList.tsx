import type { Message } from '@keyday/shared'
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
  assistant,
  onRetry,
}: { assistant: Assistant } & Pick<MessageHandlers, 'onRetry'>): ReactNode {
  const { user } = useActiveSession()
  const { unsentRequestText, isTyping, localFailure } = assistant
  return (
    <>
      {unsentRequestText !== null && <UserMessage userId={user.id} body={unsentRequestText} />}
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
  const listRef = useRef<FlatList<Message>>(null)
  const alignedIdRef = useRef<string>(null)

  const isSending = assistant.unsentRequestText !== null
  useEffect(() => {
    if (isSending) listRef.current?.scrollToOffset({ offset: 0, animated: false })
  }, [isSending])

  /** A reply can be taller than the screen, and its first lines matter most. */
  function showStartOfNewest({ id }: Message): void {
    if (alignedIdRef.current === id) return
    alignedIdRef.current = id
    requestAnimationFrame(() =>
      listRef.current?.scrollToIndex({ index: 0, viewPosition: 1, animated: false }),
    )
  }

  return (
    <FlatList
      ref={listRef}
      inverted
      data={assistant.messages}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <View onLayout={index === 0 ? () => showStartOfNewest(item) : undefined}>
          <MessageItem {...handlers} record={record} message={item} isNewest={index === 0} />
        </View>
      )}
      ListHeaderComponent={<RunStatus assistant={assistant} onRetry={handlers.onRetry} />}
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
      onEndReached={onLoadOlder}
      onEndReachedThreshold={0.5}
      onScrollToIndexFailed={() => listRef.current?.scrollToOffset({ offset: 0 })}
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
