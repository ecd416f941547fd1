import type { ReactNode } from 'react'
import { View } from 'react-native'
import { createThemedStyles, useColors } from '../theme/theme'
import { RADIUS, type Tone, TONES } from '../theme/tokens'
import { Icon } from './Icon'
import type { IconName } from './icons'
import { Text } from './Text'

export function Pill({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string
  tone?: Tone
  icon?: IconName
}): ReactNode {
  const { foreground, background } = TONES[tone]
  return (
    <View style={[useStyles().pill, { backgroundColor: useColors()[background] }]}>
      <Text variant="pill" weight="500" color={foreground} maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
      {icon && <Icon name={icon} color={foreground} size={12} />}
    </View>
  )
}

export function formatBadgeCount(count: number): string {
  return count > 99 ? '99+' : String(count)
}

export function UnreadBadge({ count }: { count: number }): ReactNode {
  const styles = useStyles()
  if (count === 0) return null
  return (
    <View role="img" aria-label={`${count} unread`} style={styles.badge}>
      <Text variant="pill" weight="700" color="onAccent" maxFontSizeMultiplier={1.4}>
        {formatBadgeCount(count)}
      </Text>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 8,
    paddingVertical: 3,
    borderRadius: RADIUS.capsule,
  },
  badge: {
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.late,
  },
}))
