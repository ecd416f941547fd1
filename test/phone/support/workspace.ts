// One closing with a record of each kind. In every test, today is 2027-03-10.
import { getAccessFields, getThreadReadId } from '@keyday/shared'
import {
  buildClosing,
  buildDocument,
  buildParty,
  buildTask,
  buildTextMessage,
  buildThread,
  buildUser,
} from '../../../dev/sample/build-records'

export const CLOSING_PATH = '/closings/larkspur'
export const THREAD_PATH = `${CLOSING_PATH}/threads/weekly`
export const REQUESTED_DOCUMENT_PATH = `${CLOSING_PATH}/documents/appraisal`
export const RECEIVED_DOCUMENT_PATH = `${CLOSING_PATH}/documents/survey`

const closing = buildClosing({
  id: 'larkspur',
  memberIds: ['jordan', 'priya'],
  effectiveDate: '2027-02-26',
  optionPeriodEnd: '2027-03-05',
  appraisalDate: '2027-03-12',
  fundingDate: '2027-03-31',
})
const lender = buildParty(closing, { id: 'marcus', phone: '(512) 555-0142' })
const thread = buildThread(closing, { id: 'weekly', hasPendingDraft: true })

const draft = buildTextMessage(thread, {
  id: 'draft',
  kind: 'draft',
  author: 'assistant',
  body: 'Please send the report.',
  request: { type: 'chase', documentIds: ['appraisal'], partyId: lender.id },
  draftStatus: 'pending',
  draftTo: lender.phone,
  draftChannel: 'sms',
  draftRecipients: [
    {
      partyId: lender.id,
      name: lender.name,
      role: lender.role,
      address: lender.phone,
      contactChangedAt: null,
    },
  ],
  draftSubject: 'Appraisal report',
  draftRevision: 1,
  draftDocumentIds: ['appraisal'],
  draftFacts: [],
  approval: null,
})

const childrenByCollection = {
  parties: [lender, buildParty(closing, { name: 'Dana Whitlock', role: 'buyer', email: null })],
  tasks: [
    buildTask(closing, {
      id: 'inspection',
      anchorDate: 'appraisal',
      offsetDays: -1,
      assigneeId: 'jordan',
    }),
    buildTask(closing, {
      title: 'Confirm the utilities',
      anchorDate: 'walkthrough',
      offsetDays: 0,
    }),
    buildTask(closing, { title: 'Open escrow', done: true, doneAt: closing.createdAt }),
  ],
  documents: [
    buildDocument(closing, {
      id: 'appraisal',
      anchorDate: 'appraisal',
      offsetDays: 0,
      requestedFromPartyId: lender.id,
      pendingDraftId: draft.id,
    }),
    buildDocument(closing, {
      id: 'survey',
      name: 'Survey',
      status: 'received',
      fileKey: 'larkspur/survey.pdf',
      mimeType: 'application/pdf',
      sizeBytes: 2048,
      uploadedBy: 'priya',
      uploadedAt: closing.createdAt,
    }),
  ],
  threads: [thread],
  threadReads: [
    {
      ...getAccessFields(closing),
      id: getThreadReadId(thread.id, 'jordan'),
      threadId: thread.id,
      threadTitle: thread.title,
      userId: 'jordan',
      unreadCount: 2,
      lastReadAt: 0,
      lastMessageAt: thread.lastMessageAt,
    },
  ],
  messages: [
    draft,
    buildTextMessage(thread, {
      author: 'assistant',
      body: 'One task is open.',
      links: [
        {
          kind: 'task',
          targetId: 'inspection',
          label: 'Book the inspection',
          detail: '',
          isLate: false,
        },
      ],
    }),
    buildTextMessage(thread, {
      kind: 'error',
      author: 'assistant',
      body: 'The request failed.',
      request: { type: 'whatsLeft' },
    }),
    buildTextMessage(thread, { kind: 'note', body: 'Called the lender.' }),
    buildTextMessage(thread),
  ],
  history: [
    {
      id: 'move',
      userId: 'priya',
      createdAt: closing.createdAt,
      subject: 'keyDate',
      subjectId: 'appraisal',
      label: 'Appraisal',
      action: 'changed',
      changes: [{ field: 'appraisalDate', from: '2027-03-11', to: '2027-03-12' }],
      reason: 'The appraiser rescheduled',
      origin: null,
    },
  ],
}

export const RECORDS_BY_PATH = {
  'workspaces/workspace': { name: 'Bluestem Realty' },
  'users/jordan': buildUser({ id: 'jordan' }),
  'users/priya': buildUser({ id: 'priya', name: 'Priya Raman', role: 'agent' }),
  'users/morgan': buildUser({ id: 'morgan', name: 'Morgan Hale', role: 'owner' }),
  'closings/larkspur': closing,
}
for (const [collection, records] of Object.entries(childrenByCollection)) {
  for (const record of records)
    RECORDS_BY_PATH[`closings/larkspur/${collection}/${record.id}`] = record
}
