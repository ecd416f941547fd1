import { router, usePathname } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { openTab, useWorkspaceView } from '../../shell'
import { createThemedStyles } from '../../theme/theme'
import { RADIUS, TOUCH_TARGET } from '../../theme/tokens'
import {
  DetailText,
  HStack,
  Icon,
  layoutStyles,
  Logo,
  Text,
  Touchable,
  UnreadBadge,
} from '../../ui'
import { useTotalUnreadCount } from '../threads/use-unread'
import { type Tab, TABS } from './tabs'

function ThreadsBadge(): ReactNode {
  return <UnreadBadge count={useTotalUnreadCount()} />
}

function TabLink({
  tab,
  isActive,
  isInSidebar = false,
}: {
  tab: Tab
  isActive: boolean
  isInSidebar?: boolean
}): ReactNode {
  const styles = useStyles()
  const pathname = usePathname()
  const isOnTab = TABS.some(({ path }) => path === pathname)
  const color = isActive ? 'accent' : 'secondary'
  return (
    <Touchable
      role="link"
      aria-current={isActive ? 'page' : undefined}
      onPress={() => (isOnTab ? router.navigate(tab.path) : openTab(tab.path))}
      style={
        isInSidebar ? [styles.sidebarLink, isActive && styles.activeSidebarLink] : styles.barLink
      }
    >
      <Icon name={tab.icon} color={color} size={isInSidebar ? 20 : 22} />
      <Text
        variant={isInSidebar ? 'row' : 'pill'}
        weight={isActive ? '700' : undefined}
        color={color}
        style={isInSidebar && layoutStyles.fill}
      >
        {tab.label}
      </Text>
      {tab.routeName === 'threads' && (
        <View style={!isInSidebar && styles.barBadge}>
          <ThreadsBadge />
        </View>
      )}
    </Touchable>
  )
}

export function BottomBar(): ReactNode {
  const pathname = usePathname()
  return (
    <View role="navigation" style={useStyles().bar}>
      {TABS.map((tab) => (
        <TabLink key={tab.path} tab={tab} isActive={tab.path === pathname} />
      ))}
    </View>
  )
}

export function Sidebar({ activePath }: { activePath: Tab['path'] }): ReactNode {
  const styles = useStyles()
  return (
    <View role="navigation" style={styles.sidebar}>
      <HStack gap={10} style={styles.brand}>
        <Logo size={32} />
        <View style={layoutStyles.fill}>
          <Text weight="700">Keyday</Text>
          <DetailText variant="pill" numberOfLines={1}>
            {useWorkspaceView().data?.workspace.name}
          </DetailText>
        </View>
      </HStack>
      {TABS.map((tab) => (
        <TabLink key={tab.path} tab={tab} isActive={tab.path === activePath} isInSidebar />
      ))}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.page,
  },
  barLink: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: 8, outlineOffset: -2 },
  barBadge: { position: 'absolute', top: 3, left: '54%' },
  sidebar: {
    width: 200,
    padding: 10,
    gap: 2,
    borderRightWidth: 1,
    borderRightColor: colors.border,
    backgroundColor: colors.field,
  },
  brand: { paddingHorizontal: 6, paddingTop: 8, paddingBottom: 16 },
  sidebarLink: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: 12,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    borderRadius: RADIUS.control,
  },
  activeSidebarLink: { backgroundColor: colors.accentTint },
}))
