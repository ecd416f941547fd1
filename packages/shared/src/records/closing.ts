import * as z from 'zod'
import { HOLIDAY_CALENDARS } from '../calendar/holidays'
import { LIMITS } from '../limits'
import {
  type AccessFields,
  calendarDateSchema,
  createLineSchema,
  type Instant,
  type OwnedRecord,
} from './fields'

export const CLOSING_STATUSES = ['active', 'closed', 'cancelled'] as const
export type ClosingStatus = (typeof CLOSING_STATUSES)[number]
export const CLOSING_STATUS_LABELS: Record<ClosingStatus, string> = {
  active: 'Active',
  closed: 'Closed',
  cancelled: 'Cancelled',
}

export const SIDES = ['buyer', 'seller'] as const
export type Side = (typeof SIDES)[number]
export const SIDE_LABELS: Record<Side, string> = { buyer: 'Buyer side', seller: 'Seller side' }

/** In their usual chronological order. */
export const KEY_DATE_NAMES = [
  'effective',
  'option',
  'appraisal',
  'financing',
  'walkthrough',
  'signing',
  'funding',
] as const
export type KeyDateName = (typeof KEY_DATE_NAMES)[number]
export const keyDateNameSchema = z.enum(KEY_DATE_NAMES)

export const closingDatesSchema = z.object({
  effectiveDate: calendarDateSchema.nullable(),
  optionPeriodEnd: calendarDateSchema.nullable(),
  appraisalDate: calendarDateSchema.nullable(),
  financingDeadline: calendarDateSchema.nullable(),
  walkthroughDate: calendarDateSchema.nullable(),
  signingDate: calendarDateSchema.nullable(),
  fundingDate: calendarDateSchema.nullable(),
  holidays: z.enum(HOLIDAY_CALENDARS),
})
/** Every input to an anchored due date. */
export type ClosingDates = z.infer<typeof closingDatesSchema>
export type KeyDateField = Exclude<keyof ClosingDates, 'holidays'>

export const closingDetailsSchema = z.object({
  address: createLineSchema('the property address'),
  /** 0 means not entered. */
  purchasePriceCents: z.int().min(0).max(LIMITS.priceCents, 'Enter a price below $10 billion.'),
  side: z.enum(SIDES).nullable(),
})

export const closingFieldsSchema = z.object({
  ...closingDetailsSchema.shape,
  ...closingDatesSchema.shape,
  status: z.enum(CLOSING_STATUSES),
})
export type ClosingFields = z.infer<typeof closingFieldsSchema>

export interface Closing extends ClosingFields, OwnedRecord {
  workspaceId: string
  memberIds: string[]
  metDates: KeyDateName[]
  fundingConfirmedBy: string | null
  /** Incremented by each change to `ClosingDates`. */
  datesRevision: number
  updatedAt: Instant
}

export function getAccessFields(closing: Closing): AccessFields {
  return {
    closingId: closing.id,
    workspaceId: closing.workspaceId,
    memberIds: closing.memberIds,
    closingActive: closing.status === 'active',
  }
}
