import { formatTimeOrDate, getStreet, joinDetails, type Thread } from '@keyday/shared'
import type { ReactNode } from 'react'
import { DetailText, HStack, IconTile, Pill, Row, UnreadBadge, useToday } from '../../ui'
import { useUnreadCount } from './use-unread'

interface ThreadRowProps {
  thread: Thread
  showsAddress?: boolean
  isSelected?: boolean
  onPress: () => void
}

export function ThreadRow({
  thread,
  showsAddress,
  isSelected,
  onPress,
}: ThreadRowProps): ReactNode {
  const today = useToday()
  const unreadCount = useUnreadCount(thread)
  return (
    <Row
      title={thread.title}
      detail={joinDetails(
        showsAddress && getStreet(thread.closingAddress),
        formatTimeOrDate(thread.lastMessageAt, today),
      )}
      leading={
        <IconTile
          name="assistant"
          tone={unreadCount > 0 || thread.hasPendingDraft ? 'accent' : 'neutral'}
        />
      }
      trailing={
        <HStack gap={6}>
          {thread.hasPendingDraft && <Pill label="Draft" tone="accent" />}
          <UnreadBadge count={unreadCount} />
        </HStack>
      }
      isHighlighted={isSelected}
      onPress={onPress}
    >
      <DetailText color={unreadCount > 0 ? 'text' : 'secondary'} numberOfLines={1}>
        {thread.lastMessagePreview || 'No messages yet'}
      </DetailText>
    </Row>
  )
}
