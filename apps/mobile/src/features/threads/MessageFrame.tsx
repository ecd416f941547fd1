import { formatInstant, type Instant } from '@keyday/shared'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { useUserLabel, useWorkspaceUsers } from '../../shell'
import { createThemedStyles } from '../../theme/theme'
import { RADIUS } from '../../theme/tokens'
import {
  Avatar,
  DetailText,
  HStack,
  IconTile,
  layoutStyles,
  Pill,
  Text,
  useToday,
  VStack,
} from '../../ui'

interface MessageFrameProps {
  /** The author. `null` is the assistant. */
  userId: string | null
  createdAt?: Instant
  isNote?: boolean
  children: ReactNode
}

export function MessageFrame({
  userId,
  createdAt,
  isNote,
  children,
}: MessageFrameProps): ReactNode {
  const today = useToday()
  const getUserLabel = useUserLabel()
  const author = useWorkspaceUsers().find(({ id }) => id === userId)
  return (
    <VStack testID="message" gap={6} style={useStyles().frame}>
      <HStack gap={10}>
        {userId === null ? (
          <IconTile name="assistant" tone="accent" />
        ) : (
          <Avatar name={author?.name ?? ''} />
        )}
        <Text variant="section" numberOfLines={1} style={layoutStyles.shrink}>
          {userId === null ? 'Assistant' : getUserLabel(userId)}
        </Text>
        {createdAt !== undefined && <DetailText>{formatInstant(createdAt, today)}</DetailText>}
        {isNote && <Pill label="Note" />}
      </HStack>
      {children}
    </VStack>
  )
}

export function UserMessage({
  body,
  ...frameProps
}: Omit<MessageFrameProps, 'children'> & { body: string }): ReactNode {
  const styles = useStyles()
  return (
    <MessageFrame {...frameProps}>
      <View style={[styles.bubble, frameProps.isNote && styles.note]}>
        <Text selectable>{body}</Text>
      </View>
    </MessageFrame>
  )
}

const useStyles = createThemedStyles((colors) => ({
  frame: { paddingVertical: 7 },
  bubble: {
    marginLeft: 42,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accentTint,
  },
  note: { backgroundColor: colors.field },
}))
