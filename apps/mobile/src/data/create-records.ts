// Creates the shared records that a client owns. Later changes to them go through callables.
import {
  assertItemCapacity,
  type ChildCollection,
  type Closing,
  type ClosingFields,
  type ClosingItems,
  type DocumentFields,
  getAccessFields,
  INITIAL_DOCUMENT_STATE,
  INITIAL_TASK_STATE,
  INITIAL_THREAD_STATE,
  type PartyFields,
  resolveSchedule,
  type Schedule,
  type TaskFields,
} from '@keyday/shared'
import { serverTimestamp } from 'firebase/firestore'
import { createOwnedRecord, type Writer } from './writer'

export function createClosing(
  writer: Writer,
  closingId: string,
  fields: ClosingFields,
): Promise<void> {
  return createOwnedRecord(writer, `closings/${closingId}`, {
    ...fields,
    workspaceId: writer.user.workspaceId,
    memberIds: [writer.user.id],
    metDates: [],
    fundingConfirmedBy: null,
    datesRevision: 0,
    updatedAt: serverTimestamp(),
  })
}

function createChild(
  writer: Writer,
  closing: Closing,
  collection: ChildCollection,
  id: string,
  fields: object,
): Promise<void> {
  return createOwnedRecord(writer, `closings/${closing.id}/${collection}/${id}`, {
    ...fields,
    ...getAccessFields(closing),
  })
}

function getScheduleFields(schedule: Schedule, closing: Closing): object {
  return { ...resolveSchedule(schedule, closing), datesRevision: closing.datesRevision }
}

export function createParty(
  writer: Writer,
  closing: Closing,
  partyId: string,
  fields: PartyFields,
): Promise<void> {
  return createChild(writer, closing, 'parties', partyId, { ...fields, contactChangedAt: null })
}

export async function createTask(
  writer: Writer,
  items: ClosingItems,
  taskId: string,
  { schedule, ...fields }: TaskFields,
): Promise<void> {
  assertItemCapacity(items, 1)
  await createChild(writer, items.closing, 'tasks', taskId, {
    ...fields,
    ...INITIAL_TASK_STATE,
    ...getScheduleFields(schedule, items.closing),
  })
}

export async function createDocumentRequest(
  writer: Writer,
  items: ClosingItems,
  documentId: string,
  { schedule, ...fields }: DocumentFields,
): Promise<void> {
  assertItemCapacity(items, 1)
  await createChild(writer, items.closing, 'documents', documentId, {
    ...fields,
    ...INITIAL_DOCUMENT_STATE,
    ...getScheduleFields(schedule, items.closing),
  })
}

export function createThread(
  writer: Writer,
  closing: Closing,
  threadId: string,
  title: string,
): Promise<void> {
  return createChild(writer, closing, 'threads', threadId, {
    ...INITIAL_THREAD_STATE,
    title,
    closingAddress: closing.address,
    lastMessageAt: serverTimestamp(),
  })
}
