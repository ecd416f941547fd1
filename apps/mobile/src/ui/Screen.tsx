import type { ReactNode } from 'react'
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { createThemedStyles } from '../theme/theme'
import { layoutStyles, VStack } from './layout'

export function Screen({ children }: { children: ReactNode }): ReactNode {
  const { top, left, right } = useSafeAreaInsets()
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[useStyles().screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}
    >
      {children}
    </KeyboardAvoidingView>
  )
}

/** Returns the props that every scrolling screen body shares. */
export function useScrollProps(): ScrollViewProps {
  const { bottom } = useSafeAreaInsets()
  return {
    contentInsetAdjustmentBehavior: 'automatic',
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: [layoutStyles.content, { paddingBottom: bottom + 24 }],
  }
}

export function ScrollBody({ contentContainerStyle, ...props }: ScrollViewProps): ReactNode {
  const scrollProps = useScrollProps()
  return (
    <ScrollView
      {...scrollProps}
      {...props}
      contentContainerStyle={[scrollProps.contentContainerStyle, contentContainerStyle]}
    />
  )
}

/** Non-scrolling content between the header and the body. */
export function Toolbar({ children }: { children: ReactNode }): ReactNode {
  return (
    <VStack gap={10} style={[layoutStyles.content, useStyles().toolbar]}>
      {children}
    </VStack>
  )
}

/** Stays above the keyboard and the home indicator. */
export function ScreenFooter({
  hasDivider = true,
  children,
}: {
  hasDivider?: boolean
  children: ReactNode
}): ReactNode {
  const styles = useStyles()
  const { bottom } = useSafeAreaInsets()
  return (
    <View
      style={[styles.footer, hasDivider && styles.divider, { paddingBottom: Math.max(bottom, 12) }]}
    >
      <VStack gap={8} style={layoutStyles.content}>
        {children}
      </VStack>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  toolbar: { paddingBottom: 10 },
  footer: { paddingTop: 10 },
  divider: { borderTopWidth: 1, borderTopColor: colors.divider },
}))
