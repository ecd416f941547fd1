import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useColors } from '../theme/theme'
import { GUTTER, RADIUS, type Tone, TONES } from '../theme/tokens'
import { Icon } from './Icon'
import type { IconName } from './icons'
import { Text } from './Text'

interface EmptyStateProps {
  icon: IconName
  title: string
  message: string
  tone?: Tone
  children?: ReactNode
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <View style={[styles.tile, { backgroundColor: useColors()[TONES[tone].background] }]}>
        <Icon name={icon} color={TONES[tone].foreground} size={28} />
      </View>
      <Text variant="title" role="heading" aria-level={2} align="center">
        {title}
      </Text>
      <Text color="secondary" align="center">
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  )
}

const styles = StyleSheet.create({
  container: {
    width: '100%',
    maxWidth: 380,
    alignSelf: 'center',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: GUTTER,
    paddingVertical: 48,
  },
  tile: {
    width: 56,
    height: 56,
    marginBottom: 8,
    borderRadius: RADIUS.sheet,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actions: { marginTop: 12, minWidth: 160, gap: 8 },
})
