import { useIsFocused, useNavigation } from 'expo-router'
import { Tabs } from 'expo-router/js-tabs'
import { type ReactNode, useEffect } from 'react'
import { StyleSheet, View } from 'react-native'
import { useHasSidebar } from '../../shell'
import { layoutStyles, useHasPainted } from '../../ui'
import { BottomBar } from './TabLinks'

function TabScene({ children }: { children: ReactNode }): ReactNode {
  const navigation = useNavigation()
  const hasPainted = useHasPainted()
  // Until an action stores the tabs' state, the first tab switch replaces the browser's history entry.
  useEffect(() => {
    if (hasPainted) navigation.setParams(undefined)
  }, [hasPainted, navigation])
  // Inactive tabs stay mounted, and would otherwise remain in the keyboard's focus order.
  return <View style={useIsFocused() ? layoutStyles.fill : styles.hidden}>{children}</View>
}

export function TabsLayout(): ReactNode {
  const hasSidebar = useHasSidebar()
  return (
    <Tabs
      backBehavior="fullHistory"
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      tabBar={() => !hasSidebar && <BottomBar />}
    />
  )
}

const styles = StyleSheet.create({ hidden: { display: 'none' } })
