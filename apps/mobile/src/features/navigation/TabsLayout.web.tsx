import { Tabs } from 'expo-router/js-tabs'
import type { ReactNode } from 'react'
import { useHasSidebar } from '../../shell'
import { BottomBar } from './TabLinks'

export function TabsLayout(): ReactNode {
  const hasSidebar = useHasSidebar()
  return (
    <Tabs
      backBehavior="history"
      detachInactiveScreens
      screenOptions={{ headerShown: false }}
      tabBar={() => !hasSidebar && <BottomBar />}
    />
  )
}
