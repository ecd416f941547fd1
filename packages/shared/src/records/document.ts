import * as z from 'zod'
import { LIMITS } from '../limits'
import {
  type AccessFields,
  createLineSchema,
  idSchema,
  type Instant,
  type OwnedRecord,
} from './fields'
import { partyRoleSchema } from './party'
import { type ScheduledRecord, scheduleSchema } from './schedule'

export const DOCUMENT_STATUSES = ['requested', 'received', 'approved'] as const
export type DocumentStatus = (typeof DOCUMENT_STATUSES)[number]
export const DOCUMENT_STATUS_LABELS: Record<DocumentStatus, string> = {
  requested: 'Requested',
  received: 'Received',
  approved: 'Approved',
}

export const FILE_TOO_LARGE_MESSAGE = 'File exceeds 25 MB'
export const EMPTY_FILE_MESSAGE = 'This file is empty.'
export const FILE_FORMATS_MESSAGE = 'Upload a PDF, JPEG, PNG or HEIC file.'

export const mimeTypeSchema = z.enum(
  ['application/pdf', 'image/jpeg', 'image/png', 'image/heic'],
  FILE_FORMATS_MESSAGE,
)
export type MimeType = z.infer<typeof mimeTypeSchema>
export const FILE_EXTENSIONS: Record<MimeType, string> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/heic': 'heic',
}

/** `{closingId}/{fileName}` */
export const fileKeySchema = z
  .string()
  .regex(/^[\w-]{1,128}\/\w[\w.-]{0,199}$/, 'That file is not valid.')

export const storedFileSchema = z.object({
  fileKey: fileKeySchema,
  mimeType: mimeTypeSchema,
  sizeBytes: z.int().min(1, EMPTY_FILE_MESSAGE).max(LIMITS.fileBytes, FILE_TOO_LARGE_MESSAGE),
})

export const documentFieldsSchema = z.object({
  name: createLineSchema('a document name'),
  requestedFromPartyId: idSchema.nullable(),
  /** If `requestedFromPartyId` is set, a copy of that party's role. */
  requestedFromRole: partyRoleSchema.nullable(),
  schedule: scheduleSchema,
})
export type DocumentFields = z.infer<typeof documentFieldsSchema>

export interface ClosingDocument
  extends Omit<DocumentFields, 'schedule'>, ScheduledRecord, OwnedRecord, AccessFields {
  status: DocumentStatus
  fileKey: string | null
  mimeType: MimeType | null
  sizeBytes: number | null
  uploadedBy: string | null
  uploadedAt: Instant | null
  lastChasedAt: Instant | null
  returnedReason: string | null
  pendingDraftId: string | null
}

export const NO_FILE_STATE = {
  status: 'requested',
  fileKey: null,
  mimeType: null,
  sizeBytes: null,
  uploadedBy: null,
  uploadedAt: null,
} satisfies Partial<ClosingDocument>

export const INITIAL_DOCUMENT_STATE = {
  ...NO_FILE_STATE,
  lastChasedAt: null,
  returnedReason: null,
  pendingDraftId: null,
} satisfies Partial<ClosingDocument>
