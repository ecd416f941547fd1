import { ExpoRoot } from 'expo-router'
import type { ReactNode } from 'react'

// Fast Refresh needs `require.context` in a module that exports only components.
export function Routes(): ReactNode {
  return <ExpoRoot context={require.context('../../app')} />
}
