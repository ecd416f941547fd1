import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { IconButton } from './Button'
import { HStack, layoutStyles } from './layout'
import { DetailText, Text } from './Text'

export interface HeaderProps {
  title: string
  subtitle?: string
  actions?: ReactNode
  /** Without `onBack`, the header has a tab's large title. */
  onBack?: () => void
  isFullWidth?: boolean
}

export function Header({ title, subtitle, actions, onBack, isFullWidth }: HeaderProps): ReactNode {
  return (
    <HStack
      gap={4}
      style={[
        layoutStyles.content,
        isFullWidth && layoutStyles.fullWidth,
        styles.header,
        onBack && styles.withBack,
      ]}
    >
      {onBack && <IconButton icon="back" label="Back" onPress={onBack} />}
      <View style={layoutStyles.fill}>
        <Text
          variant={onBack ? 'title' : 'tabTitle'}
          role="heading"
          numberOfLines={2}
          maxFontSizeMultiplier={1.5}
        >
          {title}
        </Text>
        {subtitle ? (
          <DetailText numberOfLines={2} maxFontSizeMultiplier={1.5}>
            {subtitle}
          </DetailText>
        ) : null}
      </View>
      {actions}
    </HStack>
  )
}

const styles = StyleSheet.create({
  header: { minHeight: 68, paddingTop: 12, paddingBottom: 8 },
  withBack: { paddingHorizontal: 6 },
})
