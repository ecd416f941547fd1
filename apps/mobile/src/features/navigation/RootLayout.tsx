import {
  DarkTheme,
  DefaultTheme,
  ThemeProvider as NavigationThemeProvider,
  Stack,
} from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import type { ReactElement, ReactNode } from 'react'
import { useColorScheme, View } from 'react-native'
import { InlineErrorProvider, SignedIn, useRuntime, useSession } from '../../shell'
import { useStoreState } from '../../storage/store'
import { createThemedStyles, ThemeProvider, useColors } from '../../theme/theme'
import { ClockProvider, layoutStyles, OfflineContext, ToastProvider, useHasPainted } from '../../ui'
import { SessionGate } from '../sign-in/SessionGate'
import { UploadsProvider } from '../uploads/uploads-context'
import { SessionTasks } from './SessionTasks'
import { SidePanes } from './SidePanes'

const PUBLIC_ROUTE_NAME = 'set-password'

function renderScreen({
  route,
  children,
}: {
  route: { name: string }
  children: ReactElement
}): ReactElement {
  return route.name === PUBLIC_ROUTE_NAME ? children : <SessionGate>{children}</SessionGate>
}

function Navigator(): ReactNode {
  const colors = useColors()
  const hasPainted = useHasPainted()
  const baseTheme = useColorScheme() === 'dark' ? DarkTheme : DefaultTheme
  return (
    <NavigationThemeProvider
      value={{
        ...baseTheme,
        colors: { ...baseTheme.colors, background: colors.page, primary: colors.accent },
      }}
    >
      <StatusBar style="auto" />
      <View style={useStyles().frame}>
        <SignedIn>
          {hasPainted && <SessionTasks />}
          <SidePanes />
        </SignedIn>
        <View role="main" style={layoutStyles.fill}>
          <Stack screenOptions={{ headerShown: false }} screenLayout={renderScreen} />
        </View>
      </View>
    </NavigationThemeProvider>
  )
}

function OfflineProvider({ children }: { children: ReactNode }): ReactNode {
  const { offlineSince } = useStoreState(useRuntime().connection)
  // With no session there is no listener that could report a restored connection.
  const isSignedOut = useSession().status === 'signedOut'
  return <OfflineContext value={offlineSince !== null && !isSignedOut}>{children}</OfflineContext>
}

export function RootLayout(): ReactNode {
  return (
    <ThemeProvider>
      <ClockProvider>
        <OfflineProvider>
          <InlineErrorProvider>
            <UploadsProvider>
              <ToastProvider>
                <Navigator />
              </ToastProvider>
            </UploadsProvider>
          </InlineErrorProvider>
        </OfflineProvider>
      </ClockProvider>
    </ThemeProvider>
  )
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
}))
