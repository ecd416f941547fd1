import type { ClosingStatus } from '@keyday/shared'
import type { ReactNode } from 'react'
import { queryInactiveClosings } from '../../data/queries'
import { openFromList, useActiveSession, useQuery } from '../../shell'
import { Button, EmptyState } from '../../ui'

export function openNewClosing(): void {
  openFromList('/closings/new')
}

export function EmptyList({
  status,
  isSearching,
}: {
  status: ClosingStatus
  isSearching: boolean
}): ReactNode {
  const { user } = useActiveSession()
  const closed = useQuery({ ...queryInactiveClosings(user, 'closed'), limit: 1 })
  const cancelled = useQuery({ ...queryInactiveClosings(user, 'cancelled'), limit: 1 })
  const hasInactiveClosings = [closed, cancelled].some(({ records }) => records?.length)
  if (isSearching) {
    return (
      <EmptyState
        icon="notFound"
        tone="neutral"
        title="No matches"
        message={`No ${status} closing has that address. Try fewer words or another filter.`}
      />
    )
  }
  if (status !== 'active') {
    return (
      <EmptyState
        icon="house"
        tone="neutral"
        title={`No ${status} files`}
        message={`A closing moves here when it is marked ${status}.`}
      />
    )
  }
  return (
    <EmptyState
      icon="house"
      title={hasInactiveClosings ? 'No active closings' : 'No closings yet'}
      message="Add the address and key dates, and Keyday sets up the checklist."
    >
      <Button icon="add" label="Create a closing" needsConnection onPress={openNewClosing} />
    </EmptyState>
  )
}
