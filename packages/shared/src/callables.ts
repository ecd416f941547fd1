import * as z from 'zod'
import { LIMITS } from './limits'
import { checklistSchema } from './records/checklist'
import {
  CLOSING_STATUSES,
  closingDatesSchema,
  closingDetailsSchema,
  keyDateNameSchema,
} from './records/closing'
import { documentFieldsSchema, fileKeySchema, storedFileSchema } from './records/document'
import { calendarDateSchema, idSchema, messageBodySchema, reasonSchema } from './records/fields'
import { assistantRequestSchema, draftFieldsSchema } from './records/message'
import { partyFieldsSchema } from './records/party'
import { taskChangesSchema } from './records/task'
import { accountFieldsSchema, USER_ROLES, workspaceNameSchema } from './records/user'

export const MEMBER_LIMIT_MESSAGE = `A closing has at most ${LIMITS.membersPerClosing} team members.`

const closingInput = z.strictObject({ closingId: idSchema })
const documentInput = closingInput.extend({ documentId: idSchema })
const draftInput = closingInput.extend({ messageId: idSchema })
const userIdsSchema = z.array(idSchema).max(LIMITS.membersPerClosing, MEMBER_LIMIT_MESSAGE)

/** Input schemas of the callables that are open to a closing's members and the workspace owner. */
export const CLOSING_CALLABLES = {
  updateClosing: closingInput.extend({ changes: closingDetailsSchema.partial().strict() }),
  setClosingStatus: closingInput.extend({ status: z.enum(CLOSING_STATUSES) }),
  updateTeam: closingInput.extend({ addUserIds: userIdsSchema, removeUserIds: userIdsSchema }),
  deleteClosing: closingInput,
  moveDates: closingInput.extend({
    changes: closingDatesSchema.partial().strict(),
    /** `DateMove.fingerprint` of the move that the user confirmed. */
    fingerprint: z.string(),
    reason: reasonSchema,
  }),
  setDateMet: closingInput.extend({
    keyDate: keyDateNameSchema,
    expectedDate: calendarDateSchema,
    met: z.boolean(),
  }),
  confirmFunding: closingInput.extend({ expectedDate: calendarDateSchema, confirmed: z.boolean() }),
  applyChecklist: closingInput.extend({ checklist: checklistSchema }),

  updateParty: closingInput.extend({
    partyId: idSchema,
    changes: partyFieldsSchema.partial().strict(),
  }),
  deleteParty: closingInput.extend({ partyId: idSchema }),

  updateTask: closingInput.extend({ taskId: idSchema, changes: taskChangesSchema }),
  deleteTask: closingInput.extend({ taskId: idSchema }),

  updateDocument: documentInput.extend({ changes: documentFieldsSchema.partial().strict() }),
  attachFile: documentInput.extend({
    file: storedFileSchema,
    /** The file that the user means to replace, or `null` if they saw none. */
    previousFileKey: fileKeySchema.nullable(),
    /** If not `null`, creates the document with this name. */
    newDocumentName: documentFieldsSchema.shape.name.nullable(),
  }),
  approveDocument: documentInput.extend({ fileKey: fileKeySchema }),
  removeFile: documentInput.extend({ fileKey: fileKeySchema, returnedReason: reasonSchema }),
  deleteDocument: documentInput,
  discardUnattachedFile: closingInput.extend({ fileKey: fileKeySchema }),

  assistantReply: closingInput.extend({
    /** `null` selects the thread of the first chased document. */
    threadId: idSchema.nullable(),
    runId: idSchema,
    request: assistantRequestSchema,
  }),
  expireRun: closingInput.extend({ threadId: idSchema, runId: idSchema }),
  addNote: closingInput.extend({
    threadId: idSchema,
    messageId: idSchema,
    body: messageBodySchema,
  }),
  updateDraft: draftInput.extend({
    expectedRevision: z.int(),
    changes: draftFieldsSchema.partial().strict(),
  }),
  approveDraft: draftInput.extend({ expectedRevision: z.int(), approvalId: idSchema }),
  discardDraft: draftInput,
}

/** Input schemas of the callables that are open to the workspace owner only. */
export const OWNER_CALLABLES = {
  createAccount: z.strictObject({ userId: idSchema, ...accountFieldsSchema.shape }),
  updateAccount: z.strictObject({
    userId: idSchema,
    changes: z.strictObject({ role: z.enum(USER_ROLES), active: z.boolean() }).partial(),
  }),
  renameWorkspace: z.strictObject({ name: workspaceNameSchema }),
}

export const CALLABLES = { ...CLOSING_CALLABLES, ...OWNER_CALLABLES }

interface CallableOutputs {
  applyChecklist: { addedCount: number }
  /** `messageId` is the `runId`, or the ID of the chase draft that was already pending. */
  assistantReply: { threadId: string; messageId: string }
  createAccount: { passwordCode: string }
}

export type CallableName = keyof typeof CALLABLES
export type ClosingCallableName = keyof typeof CLOSING_CALLABLES
export type CallableInput<Name extends CallableName> = z.infer<(typeof CALLABLES)[Name]>
export type CallableOutput<Name extends CallableName> = Name extends keyof CallableOutputs
  ? CallableOutputs[Name]
  : void
