import * as z from 'zod'
import type { CalendarDate } from '../calendar/calendar-date'
import { createEmailSchema, createLineSchema, type Instant } from './fields'

export const USER_ROLES = ['owner', 'coordinator', 'agent', 'title_escrow'] as const
export type UserRole = (typeof USER_ROLES)[number]
export const USER_ROLE_LABELS: Record<UserRole, string> = {
  owner: 'Workspace owner',
  coordinator: 'Coordinator',
  agent: 'Agent',
  title_escrow: 'Title and escrow',
}

export const accountEmailSchema = createEmailSchema('Enter one email address.')

export const accountFieldsSchema = z.object({
  name: createLineSchema('a name'),
  email: accountEmailSchema,
  role: z.enum(USER_ROLES),
})
export type AccountFields = z.infer<typeof accountFieldsSchema>

export interface User extends AccountFields {
  id: string
  workspaceId: string
  active: boolean
  pushEnabled: boolean
  /** IANA name. `null` until the user's first launch. */
  timeZone: string | null
  /** The last local day for which the reminder job processed this user. */
  lastReminderDate?: CalendarDate
}

export const workspaceNameSchema = createLineSchema('a workspace name')

export interface Workspace {
  id: string
  name: string
}

export interface UserNotification {
  id: string
  kind: 'draft' | 'document' | 'reminder'
  title: string
  body: string
  /** In-app path that a tap opens. */
  link: string
  createdAt: Instant
  expiresAt: Instant
}

/** A stored file that no record references. The user's app removes it from the `FileStore`. */
export interface DiscardedFile {
  id: string
  fileKey: string
}
