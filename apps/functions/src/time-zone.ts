import { TZDate } from '@date-fns/tz'
import { type CalendarDate, type Instant, toCalendarDate, type User } from '@keyday/shared'
import { isValid } from 'date-fns/isValid'

/** Returns the user's time zone, or else an owner's in `workspaceUsers`, or else UTC. */
export function resolveTimeZone(user: User, workspaceUsers: User[]): string {
  const owners = workspaceUsers.filter(({ role, active }) => active && role === 'owner')
  // Clients write `timeZone`, so the name may not be a valid one.
  const validUser = [user, ...owners].find(
    ({ timeZone }) => timeZone !== null && isValid(new TZDate(0, timeZone)),
  )
  return validUser?.timeZone ?? 'UTC'
}

export function getLocalDate(instant: Instant, timeZone: string): CalendarDate {
  return toCalendarDate(new TZDate(instant, timeZone))
}
