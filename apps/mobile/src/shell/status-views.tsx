import { NOT_FOUND_MESSAGE } from '@keyday/shared'
import type { ReactNode } from 'react'
import { Button, EmptyState, type PressHandler } from '../ui'
import { openTab } from './navigation'

export function OfflineView({
  onRetry,
  isRetrying,
}: {
  onRetry: PressHandler
  isRetrying?: boolean
}): ReactNode {
  return (
    <EmptyState
      icon="offline"
      tone="soon"
      title="You're offline"
      message="This screen needs a connection. Check your network, then try again."
    >
      <Button label="Retry" isBusy={isRetrying} onPress={onRetry} />
    </EmptyState>
  )
}

export function LoadFailedView({ onRetry }: { onRetry: PressHandler }): ReactNode {
  return (
    <EmptyState
      icon="warning"
      tone="soon"
      title="This didn't load"
      message="Your data is safe. Try again in a moment."
    >
      <Button label="Retry" onPress={onRetry} />
    </EmptyState>
  )
}

export function NotFoundView(): ReactNode {
  return (
    <EmptyState
      icon="notFound"
      tone="neutral"
      title={NOT_FOUND_MESSAGE}
      message="It may have been deleted, or you may not be on its team."
    >
      <Button variant="outline" label="Go to Today" onPress={() => openTab('/')} />
    </EmptyState>
  )
}
