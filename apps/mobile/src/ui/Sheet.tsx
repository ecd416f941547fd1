import { type ReactNode, useEffect, useState } from 'react'
import { Animated, KeyboardAvoidingView, Platform, ScrollView, View } from 'react-native'
import { initialWindowMetrics, useSafeAreaInsets } from 'react-native-safe-area-context'
import { createThemedStyles, useIsWide } from '../theme/theme'
import { FLOATING_SHADOW, GUTTER, RADIUS } from '../theme/tokens'
import { IconButton } from './Button'
import { layoutStyles, VStack } from './layout'
import { Overlay } from './Overlay'
import { DetailText, Text } from './Text'
import { useReducedMotion } from './use-reduced-motion'

export interface SheetProps {
  title: string
  subtitle?: string
  onClose: () => void
  footer?: ReactNode
  children?: ReactNode
}

function useEntranceOffset(): Animated.Value {
  const [offset] = useState(() => new Animated.Value(24))
  const isMotionReduced = useReducedMotion()
  useEffect(() => {
    Animated.timing(offset, {
      toValue: 0,
      duration: isMotionReduced ? 0 : 140,
      useNativeDriver: Platform.OS !== 'web',
    }).start()
  }, [offset, isMotionReduced])
  return offset
}

/** A bottom sheet on a phone and a dialog on a wide window. It is open while it is mounted. */
export function Sheet({ title, subtitle, onClose, footer, children }: SheetProps): ReactNode {
  const styles = useStyles()
  const isWide = useIsWide()
  const { top, bottom } = useSafeAreaInsets()
  // Inside a native tab, `bottom` includes the tab bar, which the sheet covers.
  const bottomInset = Math.min(bottom, initialWindowMetrics?.insets.bottom ?? bottom)
  const translateY = useEntranceOffset()
  return (
    <Overlay label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, isWide && styles.centered, { paddingTop: top + 24 }]}
      >
        <View
          style={styles.backdrop}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            isWide && styles.dialog,
            { paddingBottom: Math.max(bottomInset, GUTTER), transform: [{ translateY }] },
          ]}
        >
          <View style={styles.header}>
            <View style={styles.dot} />
            <View style={[layoutStyles.fill, styles.titles]}>
              <Text variant="title" role="heading" aria-level={2} numberOfLines={3}>
                {title}
              </Text>
              {subtitle ? <DetailText numberOfLines={2}>{subtitle}</DetailText> : null}
            </View>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.body, Boolean(footer) && styles.bodyAboveFooter]}
            tabIndex={0}
          >
            {children}
          </ScrollView>
          {footer ? (
            <VStack gap={10} style={styles.footer}>
              {footer}
            </VStack>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  )
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1, justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.backdrop },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 560,
    alignSelf: 'center',
    backgroundColor: colors.surface,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: FLOATING_SHADOW,
  },
  dialog: { maxWidth: 520, marginBottom: 24, borderRadius: RADIUS.sheet },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingLeft: GUTTER,
    paddingRight: 6,
    paddingTop: 10,
    paddingBottom: 6,
  },
  dot: {
    width: 8,
    height: 8,
    marginTop: 18,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.brand,
  },
  titles: { paddingTop: 10 },
  body: { paddingHorizontal: GUTTER, paddingVertical: 4, gap: 12 },
  bodyAboveFooter: { paddingBottom: GUTTER },
  footer: {
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}))
