import type { ReactNode } from 'react'
import { ActivityIndicator, View } from 'react-native'
import { createThemedStyles, useColors } from '../theme/theme'
import { type ColorName, RADIUS, TOUCH_TARGET } from '../theme/tokens'
import { Icon } from './Icon'
import type { IconName } from './icons'
import { layoutStyles } from './layout'
import { type DisabledProps, useIsDisabled } from './offline-context'
import { Text } from './Text'
import { type PressHandler, Touchable } from './Touchable'

const LABEL_COLORS = {
  solid: 'onAccent',
  danger: 'onAccent',
  outline: 'text',
  dashed: 'accent',
  tinted: 'accent',
  muted: 'text',
  plain: 'accent',
  plainDanger: 'late',
} satisfies Record<string, ColorName>
type ButtonVariant = keyof typeof LABEL_COLORS

const PLAIN_VARIANTS: ButtonVariant[] = ['plain', 'plainDanger']
const COMPACT_VARIANTS: ButtonVariant[] = ['tinted', 'muted', ...PLAIN_VARIANTS]

export interface ButtonProps extends DisabledProps {
  label: string
  onPress: PressHandler
  accessibilityLabel?: string
  variant?: ButtonVariant
  icon?: IconName
  isBusy?: boolean
  grow?: boolean
}

export function Button({
  label,
  onPress,
  accessibilityLabel,
  variant = 'solid',
  icon,
  isBusy = false,
  grow,
  ...props
}: ButtonProps): ReactNode {
  const styles = useStyles()
  const colors = useColors()
  const isDisabled = useIsDisabled(props)
  const isCompact = COMPACT_VARIANTS.includes(variant)
  const color = isDisabled ? 'secondary' : LABEL_COLORS[variant]
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      aria-label={accessibilityLabel ?? label}
      style={[styles.target, grow && layoutStyles.grow]}
    >
      <View
        style={[
          styles.surface,
          isCompact && styles.compact,
          styles[variant],
          isDisabled && !PLAIN_VARIANTS.includes(variant) && styles.muted,
        ]}
      >
        {isBusy ? (
          <ActivityIndicator aria-hidden size="small" color={colors[color]} />
        ) : (
          icon && <Icon name={icon} color={color} size={18} />
        )}
        <Text
          variant={isCompact ? 'detail' : 'section'}
          weight="600"
          color={color}
          align="center"
          style={layoutStyles.shrink}
        >
          {label}
        </Text>
      </View>
    </Touchable>
  )
}

interface IconButtonProps extends DisabledProps {
  icon: IconName
  label: string
  onPress: PressHandler
  variant?: 'solid' | 'tinted'
}

export function IconButton({
  icon,
  label,
  onPress,
  variant,
  ...props
}: IconButtonProps): ReactNode {
  const styles = useStyles()
  const isDisabled = useIsDisabled(props)
  const enabledColor = variant ? LABEL_COLORS[variant] : 'text'
  return (
    <Touchable onPress={onPress} disabled={isDisabled} aria-label={label} style={styles.target}>
      <View style={[styles.circle, variant && styles[isDisabled ? 'muted' : variant]]}>
        <Icon name={icon} color={isDisabled ? 'outline' : enabledColor} />
      </View>
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  surface: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 14,
    paddingVertical: 6,
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  compact: { minHeight: 34, paddingHorizontal: 11 },
  circle: {
    width: 40,
    height: 40,
    borderRadius: RADIUS.capsule,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
  solid: { backgroundColor: colors.accent },
  danger: { backgroundColor: colors.late },
  outline: { borderWidth: 1, borderColor: colors.border },
  dashed: { borderWidth: 1, borderColor: colors.outline, borderStyle: 'dashed' },
  tinted: { backgroundColor: colors.accentTint },
  muted: { backgroundColor: colors.field },
  plain: { paddingHorizontal: 2 },
  plainDanger: { paddingHorizontal: 2 },
}))
