import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useColors } from '../theme/theme'
import { RADIUS, type Tone, TONES, TOUCH_TARGET } from '../theme/tokens'
import { Icon } from './Icon'
import type { IconName } from './icons'
import { HStack } from './layout'
import { Text } from './Text'
import { type PressHandler, Touchable } from './Touchable'

export interface NoticeAction {
  label: string
  onPress: PressHandler
}

interface NoticeProps {
  message: string
  detail?: string
  tone?: Tone
  icon?: IconName
  action?: NoticeAction
}

export function Notice({
  message,
  detail,
  tone = 'soon',
  icon = 'warning',
  action,
}: NoticeProps): ReactNode {
  const { foreground, background } = TONES[tone]
  return (
    <HStack
      role={tone === 'late' ? 'alert' : 'status'}
      aria-live="polite"
      gap={10}
      style={[styles.notice, { backgroundColor: useColors()[background] }]}
    >
      <Icon name={icon} color={foreground} size={18} />
      <View style={styles.message}>
        <Text variant="detail" color={foreground}>
          {message}
        </Text>
        {detail ? (
          <Text variant="pill" color={foreground}>
            {detail}
          </Text>
        ) : null}
      </View>
      {action && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="detail" weight="700" color={foreground}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </HStack>
  )
}

/** Renders nothing if `message` is empty. */
export function ErrorNotice({
  message,
  action,
}: {
  message: string | null | undefined
  action?: NoticeAction
}): ReactNode {
  return message ? <Notice tone="late" message={message} action={action} /> : null
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 12, borderRadius: RADIUS.control },
  message: { flex: 1, paddingVertical: 8 },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
})
