import { type ErrorBoundaryProps, router } from 'expo-router'
import type { ReactNode } from 'react'
import { clearCache } from '../storage/device-cache'
import { ThemeProvider } from '../theme/theme'
import { Button, EmptyState, Screen } from '../ui'

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  async function returnToToday(): Promise<void> {
    // A corrupt cached view would crash the next render too.
    await clearCache()
    await retry()
    router.replace('/')
  }

  return (
    <ThemeProvider>
      <Screen>
        <EmptyState
          icon="warning"
          tone="late"
          title="Something went wrong"
          message="This screen stopped working. Everything you saved is safe."
        >
          <Button label="Go to Today" onPress={returnToToday} />
        </EmptyState>
      </Screen>
    </ThemeProvider>
  )
}
