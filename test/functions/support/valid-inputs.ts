import { randomUUID } from 'node:crypto'
import { addressDraft } from '@keyday/shared'
import {
  buildDocument,
  buildParty,
  buildTextMessage,
  buildThread,
} from '../../../dev/sample/build-records'
import { createTestUser } from '../../support/workspace'
import { CHASE_REQUEST, createTestClosing, NOW } from './test-closing'

export function buildChecklistItem(fields = {}) {
  return {
    kind: 'task',
    title: 'Order the survey',
    anchorDate: 'effective',
    offsetDays: 3,
    counting: 'calendar',
    contractDeadline: false,
    requestedFromRole: null,
    ...fields,
  }
}

function buildPendingDraft(closing, thread) {
  return {
    ...buildTextMessage(thread, { id: 'draft', author: 'assistant', body: 'All is on schedule.' }),
    ...addressDraft([buildParty(closing, { id: 'lender' })], []),
    kind: 'draft',
    request: { type: 'clientUpdate' },
    draftStatus: 'pending',
    draftSubject: 'Where things stand',
    draftRevision: 1,
    draftDocumentIds: [],
    draftFacts: [],
    approval: null,
  }
}

/** Creates a test closing that also has a received document, a pending draft and an overdue run. */
export async function createPopulatedClosing(workspace, fields) {
  const closing = await createTestClosing(workspace, fields)
  const { record } = closing
  const run = {
    id: 'overdue-run',
    userId: record.ownerId,
    request: { type: 'text', text: 'Who is the lender?' },
    deadlineAt: NOW,
  }
  const thread = buildThread(record, { id: 'thread', hasPendingDraft: true, run })
  await closing.writeChildren({
    documents: [
      buildDocument(record, {
        id: 'survey',
        name: 'Survey',
        status: 'received',
        ...closing.buildFile('survey.pdf'),
      }),
    ],
    threads: [thread],
    messages: [buildPendingDraft(record, thread)],
  })
  return closing
}

/** For each callable, builds an input that changes a populated closing or its workspace. */
export const INPUT_BUILDERS = {
  updateClosing: ({ id }) => ({ closingId: id, changes: { address: '12 Oak St' } }),
  setClosingStatus: ({ id }) => ({ closingId: id, status: 'cancelled' }),
  updateTeam: async ({ id, record }) => {
    const newMember = await createTestUser({ workspaceId: record.workspaceId })
    return { closingId: id, addUserIds: [newMember.id], removeUserIds: [] }
  },
  deleteClosing: ({ id }) => ({ closingId: id }),
  moveDates: (closing) => closing.previewMove({ appraisalDate: '2025-03-14' }),
  setDateMet: ({ id }) => ({
    closingId: id,
    keyDate: 'appraisal',
    expectedDate: '2025-03-12',
    met: true,
  }),
  confirmFunding: ({ id }) => ({ closingId: id, expectedDate: '2025-03-20', confirmed: true }),
  applyChecklist: ({ id }) => ({
    closingId: id,
    checklist: { name: 'Cash buyer', items: [buildChecklistItem()] },
  }),
  updateParty: ({ id }) => ({
    closingId: id,
    partyId: 'lender',
    changes: { email: 'new@lender.example' },
  }),
  deleteParty: ({ id }) => ({ closingId: id, partyId: 'lender' }),
  updateTask: ({ id }) => ({ closingId: id, taskId: 'utilities', changes: { done: true } }),
  deleteTask: ({ id }) => ({ closingId: id, taskId: 'utilities' }),
  updateDocument: ({ id }) => ({ closingId: id, documentId: 'survey', changes: { name: 'Plat' } }),
  attachFile: (closing) => closing.buildAttachInput('appraisal.pdf'),
  approveDocument: ({ id }) => ({
    closingId: id,
    documentId: 'survey',
    fileKey: `${id}/survey.pdf`,
  }),
  removeFile: ({ id }) => ({
    closingId: id,
    documentId: 'survey',
    fileKey: `${id}/survey.pdf`,
    returnedReason: 'Unsigned',
  }),
  deleteDocument: ({ id }) => ({ closingId: id, documentId: 'survey' }),
  discardUnattachedFile: ({ id }) => ({ closingId: id, fileKey: `${id}/unattached.pdf` }),
  assistantReply: ({ id }) => ({
    closingId: id,
    threadId: 'thread',
    runId: 'run',
    request: CHASE_REQUEST,
  }),
  expireRun: ({ id }) => ({ closingId: id, threadId: 'thread', runId: 'overdue-run' }),
  addNote: ({ id }) => ({
    closingId: id,
    threadId: 'thread',
    messageId: 'note',
    body: 'Called Marcus.',
  }),
  updateDraft: ({ id }) => ({
    closingId: id,
    messageId: 'draft',
    expectedRevision: 1,
    changes: { body: 'Nearly there.' },
  }),
  approveDraft: ({ id }) => ({
    closingId: id,
    messageId: 'draft',
    expectedRevision: 1,
    approvalId: 'approval',
  }),
  discardDraft: ({ id }) => ({ closingId: id, messageId: 'draft' }),
  createAccount: () => ({
    userId: randomUUID(),
    name: 'Sam Okafor',
    email: `${randomUUID()}@team.example`,
    role: 'agent',
  }),
  updateAccount: async ({ record }) => {
    const user = await createTestUser({ workspaceId: record.workspaceId, role: 'agent' })
    return { userId: user.id, changes: { role: 'coordinator' } }
  },
  renameWorkspace: () => ({ name: `Realty ${randomUUID()}` }),
}
