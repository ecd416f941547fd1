import type { CalendarDate } from '../calendar/calendar-date'
import type { Closing, ClosingStatus, KeyDateName } from '../records/closing'
import type { User, UserRole } from '../records/user'

function isCoordinator(role: UserRole): boolean {
  return role === 'owner' || role === 'coordinator'
}

export function canViewClosing(
  user: User,
  closing: Pick<Closing, 'workspaceId' | 'memberIds'>,
): boolean {
  if (!user.active || user.workspaceId !== closing.workspaceId) return false
  return user.role === 'owner' || closing.memberIds.includes(user.id)
}

/** Governs changing the team and deleting the closing. */
export function canManageClosing(
  user: User,
  closing: Pick<Closing, 'workspaceId' | 'memberIds' | 'ownerId'>,
): boolean {
  return canViewClosing(user, closing) && (isCoordinator(user.role) || closing.ownerId === user.id)
}

export function describeManagers(action: string): string {
  return `Only the workspace owner, a coordinator or the person who created this closing can ${action}.`
}

export function canEditKeyDate(role: UserRole, name: KeyDateName): boolean {
  if (isCoordinator(role)) return true
  return name === 'funding' ? role === 'title_escrow' : role === 'agent'
}

export function describeKeyDateEditors(name: KeyDateName): string {
  return name === 'funding'
    ? 'Only title and escrow, a coordinator or the owner can change this date.'
    : 'Only an agent, a coordinator or the owner can change this date.'
}

/** Returns why `role` cannot change the status to `nextStatus`, or `null` if it can. */
export function getStatusChangeError(
  role: UserRole,
  closing: Pick<Closing, 'status' | 'fundingDate'>,
  nextStatus: ClosingStatus,
  today: CalendarDate,
): string | null {
  if (nextStatus === closing.status) return null
  if (nextStatus === 'active') {
    return isCoordinator(role) ? null : 'Only a coordinator or the owner can reopen a closing.'
  }
  if (closing.status !== 'active') return `This closing is ${closing.status}. Reopen it first.`
  if (nextStatus === 'closed' && (closing.fundingDate === null || closing.fundingDate > today)) {
    return 'A closing needs a funding date on or before today to be marked closed.'
  }
  return null
}
