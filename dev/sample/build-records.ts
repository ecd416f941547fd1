// Builders of complete stored records, shared by the sample workspace, the tests and the benchmark.
import { randomUUID } from 'node:crypto'
import {
  type AccessFields,
  type Closing,
  type ClosingDocument,
  getAccessFields,
  INITIAL_DOCUMENT_STATE,
  INITIAL_TASK_STATE,
  INITIAL_THREAD_STATE,
  NO_SCHEDULE,
  type OwnedRecord,
  type Party,
  resolveSchedule,
  type Task,
  type TextMessage,
  type Thread,
  type User,
} from '@keyday/shared'

export function buildUser(fields: Partial<User> = {}): User {
  const id = fields.id ?? randomUUID()
  return {
    id,
    workspaceId: 'workspace',
    name: 'Jordan Reyes',
    email: `${id}@team.example`,
    role: 'coordinator',
    active: true,
    pushEnabled: true,
    timeZone: 'America/Chicago',
    ...fields,
  }
}

export function buildClosing(fields: Partial<Closing> = {}): Closing {
  const ownerId = fields.ownerId ?? fields.memberIds?.[0] ?? 'creator'
  const createdAt = fields.createdAt ?? Date.parse('2025-01-06T15:00:00Z')
  return {
    id: randomUUID(),
    workspaceId: 'workspace',
    ownerId,
    memberIds: [ownerId],
    createdAt,
    updatedAt: createdAt,
    address: '4108 Larkspur Bend, Austin, TX 78745',
    purchasePriceCents: 61_500_000,
    status: 'active',
    side: 'buyer',
    effectiveDate: null,
    optionPeriodEnd: null,
    appraisalDate: null,
    financingDeadline: null,
    walkthroughDate: null,
    signingDate: null,
    fundingDate: null,
    holidays: 'federal',
    metDates: [],
    fundingConfirmedBy: null,
    datesRevision: 0,
    ...fields,
  }
}

function buildChildFields(closing: Closing): OwnedRecord & AccessFields {
  return {
    id: randomUUID(),
    ownerId: closing.ownerId,
    createdAt: closing.createdAt,
    ...getAccessFields(closing),
  }
}

export function buildParty(closing: Closing, fields: Partial<Party> = {}): Party {
  return {
    ...buildChildFields(closing),
    name: 'Marcus Oyelaran',
    role: 'lender',
    email: 'marcus@lender.example',
    phone: null,
    contactChangedAt: null,
    ...fields,
  }
}

/** An anchored task's `dueDate` is computed from `closing`. */
export function buildTask(closing: Closing, fields: Partial<Task> = {}): Task {
  const task = {
    ...buildChildFields(closing),
    ...INITIAL_TASK_STATE,
    ...NO_SCHEDULE,
    datesRevision: closing.datesRevision,
    title: 'Book the inspection',
    assigneeId: null,
    contractDeadline: false,
    ...fields,
  }
  return { ...task, ...resolveSchedule(task, closing) }
}

/** An anchored document's `dueDate` is computed from `closing`. */
export function buildDocument(
  closing: Closing,
  fields: Partial<ClosingDocument> = {},
): ClosingDocument {
  const document = {
    ...buildChildFields(closing),
    ...INITIAL_DOCUMENT_STATE,
    ...NO_SCHEDULE,
    datesRevision: closing.datesRevision,
    name: 'Appraisal report',
    requestedFromPartyId: null,
    requestedFromRole: null,
    ...fields,
  }
  return { ...document, ...resolveSchedule(document, closing) }
}

export function buildThread(closing: Closing, fields: Partial<Thread> = {}): Thread {
  return {
    ...buildChildFields(closing),
    ...INITIAL_THREAD_STATE,
    title: 'Weekly check',
    closingAddress: closing.address,
    lastMessageAt: closing.createdAt,
    ...fields,
  }
}

export function buildTextMessage(thread: Thread, fields: Partial<TextMessage> = {}): TextMessage {
  return {
    id: randomUUID(),
    closingId: thread.closingId,
    threadId: thread.id,
    kind: 'text',
    author: 'user',
    userId: thread.ownerId,
    body: "What's left?",
    links: [],
    createdAt: thread.lastMessageAt,
    ...fields,
  }
}
