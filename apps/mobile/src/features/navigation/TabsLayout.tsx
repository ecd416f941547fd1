import { NativeTabs } from 'expo-router/unstable-native-tabs'
import type { ReactNode } from 'react'
import { useColors } from '../../theme/theme'
import { formatBadgeCount } from '../../ui'
import { useTotalUnreadCount } from '../threads/use-unread'
import { TABS } from './tabs'

export function TabsLayout(): ReactNode {
  const colors = useColors()
  const unreadCount = useTotalUnreadCount()
  return (
    <NativeTabs
      tintColor={colors.accent}
      backgroundColor={colors.page}
      indicatorColor={colors.accentTint}
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
    >
      {TABS.map(({ routeName, label, iosSymbol, androidSymbol }) => (
        <NativeTabs.Trigger key={routeName} name={routeName}>
          <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon sf={iosSymbol} md={androidSymbol} />
          {routeName === 'threads' && unreadCount > 0 && (
            <NativeTabs.Trigger.Badge>{formatBadgeCount(unreadCount)}</NativeTabs.Trigger.Badge>
          )}
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  )
}
