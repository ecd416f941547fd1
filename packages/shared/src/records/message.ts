import * as z from 'zod'
import { LIMITS } from '../limits'
import { createLineSchema, idSchema, type Instant, messageBodySchema } from './fields'
import type { PartyRole } from './party'

export const assistantRequestSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('whatsLeft') }),
  z.object({ type: z.literal('clientUpdate') }),
  z.object({
    type: z.literal('chase'),
    documentIds: z.array(idSchema).min(1).max(LIMITS.itemsPerClosing),
    /** `null` resolves the recipient from the first document. */
    partyId: idSchema.nullable(),
  }),
  z.object({ type: z.literal('text'), text: messageBodySchema }),
])
export type AssistantRequest = z.infer<typeof assistantRequestSchema>
export type ChaseRequest = Extract<AssistantRequest, { type: 'chase' }>

export const QUICK_ACTION_LABELS = {
  whatsLeft: "What's left?",
  clientUpdate: 'Draft client update',
  chase: 'Chase document',
} as const

export const ASSISTANT_TIMEOUT_MESSAGE = 'The assistant did not answer within 60 seconds.'

/** A tappable reference from a message to part of the closing. */
export interface MessageLink {
  kind: 'keyDate' | 'task' | 'document' | 'party' | 'side'
  /** A record ID or `KeyDateName`. `null` links to the whole segment. */
  targetId: string | null
  label: string
  detail: string
  isLate: boolean
}

interface BaseMessage {
  id: string
  closingId: string
  threadId: string
  author: 'user' | 'assistant'
  /** The author, or the user whom the assistant answered. */
  userId: string
  body: string
  links: MessageLink[]
  createdAt: Instant
}

export interface TextMessage extends BaseMessage {
  kind: 'text' | 'note'
}

export interface ErrorMessage extends BaseMessage {
  kind: 'error'
  /** Sent again by Retry. */
  request: AssistantRequest
}

export type DraftChannel = 'email' | 'sms'

export interface DraftRecipient {
  partyId: string
  name: string
  role: PartyRole
  /** Email address or phone number, according to `draftChannel`. */
  address: string
  contactChangedAt: Instant | null
}

/** A value that a draft relies on. The draft is stale once the record's value differs. */
export interface DraftFact {
  kind:
    | 'address'
    | 'status'
    | 'side'
    | 'keyDate'
    | 'dateMet'
    | 'taskDueDate'
    | 'documentDueDate'
    | 'documentState'
  targetId: string
  label: string
  value: string | null
}

export interface DraftMessage extends BaseMessage {
  kind: 'draft'
  /** Sent again by Redraft. */
  request: AssistantRequest
  draftStatus: 'pending' | 'sent' | 'discarded'
  draftTo: string
  draftChannel: DraftChannel
  draftRecipients: DraftRecipient[]
  draftSubject: string
  draftRevision: number
  /** The documents that this draft chases. */
  draftDocumentIds: string[]
  draftFacts: DraftFact[]
  approval: { id: string; userId: string; approvedAt: Instant } | null
}

export type Message = TextMessage | ErrorMessage | DraftMessage

export const draftFieldsSchema = z.object({
  partyIds: z
    .array(idSchema)
    .min(1, 'Choose at least one recipient.')
    .max(20, 'Choose at most 20 recipients.'),
  subject: createLineSchema('a subject'),
  body: messageBodySchema,
})
export type DraftFields = z.infer<typeof draftFieldsSchema>
