import * as z from 'zod'
import { ITEM_LIMIT_MESSAGE, LIMITS } from '../limits'
import { createLineSchema, type OwnedRecord } from './fields'
import { partyRoleSchema } from './party'
import { anchorSchema } from './schedule'

export const checklistItemSchema = anchorSchema.extend({
  kind: z.enum(['task', 'document']),
  title: createLineSchema('a title'),
  contractDeadline: z.boolean(),
  requestedFromRole: partyRoleSchema.nullable(),
})
export type ChecklistItem = z.infer<typeof checklistItemSchema>

export const checklistSchema = z.object({
  name: createLineSchema('a checklist name'),
  items: z
    .array(checklistItemSchema)
    .min(1, 'Choose at least one item.')
    .max(LIMITS.itemsPerClosing, ITEM_LIMIT_MESSAGE),
})
export type Checklist = z.infer<typeof checklistSchema>

export interface SavedChecklist extends Checklist, OwnedRecord {}
