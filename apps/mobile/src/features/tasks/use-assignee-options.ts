import type { Closing } from '@keyday/shared'
import { useActiveSession, useUserLabel, useWorkspaceUsers } from '../../shell'
import type { Option } from '../../ui'

export function useAssigneeOptions(
  { memberIds }: Closing,
  currentAssigneeId: string | null,
): Option<string | null>[] {
  const { user } = useActiveSession()
  const getUserLabel = useUserLabel()
  const teammates = useWorkspaceUsers().filter(
    ({ id, active }) =>
      id !== user.id && (id === currentAssigneeId || (active && memberIds.includes(id))),
  )
  return [
    ...[user, ...teammates].map(({ id }) => ({ value: id, label: getUserLabel(id) })),
    { value: null, label: 'Unassigned' },
  ]
}
