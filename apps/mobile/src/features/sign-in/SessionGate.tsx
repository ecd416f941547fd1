import { useIsFocused } from 'expo-router'
import type { ReactNode } from 'react'
import { ActivityIndicator } from 'react-native'
import { OfflineView, SignedIn, useRuntime, useSession } from '../../shell'
import { useColors } from '../../theme/theme'
import { Button, layoutStyles, Screen, useIsOffline } from '../../ui'
import { useSignOut } from '../account/use-sign-out'
import { AuthLayout } from './AuthLayout'
import { SignInScreen } from './SignInScreen'

function SessionFallback(): ReactNode {
  const { connection } = useRuntime()
  const signOut = useSignOut()
  const { status } = useSession()
  const colors = useColors()
  const isOffline = useIsOffline()
  if (!useIsFocused()) return null
  if (status === 'signedOut') return <SignInScreen />
  if (status === 'noAccess') {
    return (
      <AuthLayout
        title="This account has no access"
        message="It isn't an active member of a workspace. Ask your workspace owner to add or reactivate it."
      >
        <Button variant="outline" label="Sign out" onPress={signOut} />
      </AuthLayout>
    )
  }
  return (
    <Screen>
      {isOffline ? (
        <OfflineView onRetry={() => connection.reconnect()} />
      ) : (
        <ActivityIndicator aria-label="Loading" color={colors.accent} style={layoutStyles.fill} />
      )}
    </Screen>
  )
}

/** Shows Sign-in in place of the screen. The route does not change, so a link survives sign-in. */
export function SessionGate({ children }: { children: ReactNode }): ReactNode {
  return <SignedIn fallback={<SessionFallback />}>{children}</SignedIn>
}
