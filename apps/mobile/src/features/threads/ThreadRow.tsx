import { formatTimeOrDate, getStreet, type Thread } from '@keyday/shared'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { DetailText, HStack, IconTile, Pill, Row, UnreadBadge, useToday, VStack } from '../../ui'
import { describeLastMessage } from './describe-thread'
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
      detail={showsAddress && getStreet(thread.closingAddress)}
      leading={
        <IconTile
          name="assistant"
          tone={unreadCount > 0 || thread.hasPendingDraft ? 'accent' : 'neutral'}
        />
      }
      trailing={
        <VStack gap={4} style={styles.status}>
          <DetailText variant="pill">{formatTimeOrDate(thread.lastMessageAt, today)}</DetailText>
          <HStack gap={6}>
            {thread.hasPendingDraft && <Pill label="Draft" tone="accent" />}
            <UnreadBadge count={unreadCount} />
          </HStack>
        </VStack>
      }
      isHighlighted={isSelected}
      onPress={onPress}
    >
      <DetailText color={unreadCount > 0 ? 'text' : 'secondary'} numberOfLines={1}>
        {describeLastMessage(thread)}
      </DetailText>
    </Row>
  )
}

const styles = StyleSheet.create({ status: { alignItems: 'flex-end' } })
