import { randomUUID } from 'node:crypto'
import { getThreadReadId, planDateMove } from '@keyday/shared'
import { FieldValue } from 'firebase-admin/firestore'
import { getClosingRef, getUserRef } from '../../../apps/functions/src/database'
import {
  buildDocument,
  buildParty,
  buildTask,
  buildThread,
} from '../../../dev/sample/build-records'
import { writeClosing } from '../../../dev/sample/write-records'
import { buildTeamClosing } from '../../support/workspace'
import { callInProcess } from './call'
import { listRecords, readDocumentTree, readRecord } from './records'

/** An instant between the test closing's effective date and its first deadline. */
export const NOW = Date.parse('2025-03-05T16:00:00Z')
export const CHASE_REQUEST = { type: 'chase', documentIds: ['appraisal'], partyId: null }

function buildChildren(closing) {
  return {
    parties: [
      buildParty(closing, { id: 'lender' }),
      buildParty(closing, {
        id: 'buyer',
        role: 'buyer',
        name: 'Dana Whitfield',
        email: 'dana@buyer.example',
      }),
    ],
    tasks: [
      buildTask(closing, {
        id: 'utilities',
        title: 'Transfer utilities',
        anchorDate: 'funding',
        offsetDays: -2,
      }),
    ],
    documents: [
      buildDocument(closing, {
        id: 'appraisal',
        requestedFromPartyId: 'lender',
        requestedFromRole: 'lender',
        anchorDate: 'appraisal',
        offsetDays: 1,
      }),
    ],
    threads: [buildThread(closing, { id: 'thread' })],
  }
}

/** A stored closing. Calls run in process, as the coordinator unless a `user` is given. */
class TestClosing {
  constructor(record, defaultUser) {
    this.id = record.id
    this.ref = getClosingRef(record.id)
    this.record = record
    this.defaultUser = defaultUser
  }

  call(name, input = {}, user = this.defaultUser) {
    return callInProcess(user, name, { closingId: this.id, ...input })
  }

  /** Also resets the closing's own fields, so it belongs before a test's first call. */
  writeChildren(children) {
    return writeClosing(this.record, children)
  }

  readRecord() {
    return readRecord(this.ref)
  }

  readTree() {
    return readDocumentTree(this.ref)
  }

  readChild(collection, id) {
    return readRecord(this.ref.collection(collection).doc(id))
  }

  listChildren(collection) {
    return listRecords(this.ref.collection(collection))
  }

  listHistory() {
    return listRecords(this.ref.collection('history').orderBy('createdAt'))
  }

  listMessages() {
    return listRecords(this.ref.collection('messages').orderBy('createdAt'))
  }

  async listQueuedFileKeys(user = this.defaultUser) {
    const files = await listRecords(getUserRef(user.id).collection('discardedFiles'))
    return files.map(({ fileKey }) => fileKey).filter((fileKey) => fileKey.startsWith(this.id))
  }

  /** Returns the input of `moveDates`, as the app's confirmation builds it. */
  async previewMove(changes, reason = '') {
    const [closing, tasks, documents] = await Promise.all([
      this.readRecord(),
      this.listChildren('tasks'),
      this.listChildren('documents'),
    ])
    const { fingerprint } = planDateMove({ closing, tasks, documents }, changes)
    return { closingId: this.id, changes, fingerprint, reason }
  }

  async moveDates(changes, user) {
    return this.call('moveDates', await this.previewMove(changes), user)
  }

  buildFile(fileName) {
    return { fileKey: `${this.id}/${fileName}`, mimeType: 'application/pdf', sizeBytes: 2048 }
  }

  buildAttachInput(fileName, fields = {}) {
    return {
      closingId: this.id,
      documentId: 'appraisal',
      file: this.buildFile(fileName),
      previousFileKey: null,
      newDocumentName: null,
      ...fields,
    }
  }

  /** Returns the `fileKey`. */
  async attachFile(fileName, fields, user) {
    const input = this.buildAttachInput(fileName, fields)
    await this.call('attachFile', input, user)
    return input.file.fileKey
  }

  /** Returns the assistant's message. */
  async askAssistant(request, fields = {}, user) {
    const input = { threadId: 'thread', runId: randomUUID(), request, ...fields }
    const { messageId } = await this.call('assistantReply', input, user)
    return this.readChild('messages', messageId)
  }

  approveDraft({ id, draftRevision }, user) {
    return this.call(
      'approveDraft',
      { messageId: id, expectedRevision: draftRevision, approvalId: randomUUID() },
      user,
    )
  }

  /** Makes the write that the app makes when `user` opens the thread. */
  markThreadRead(user) {
    return this.ref
      .collection('threadReads')
      .doc(getThreadReadId('thread', user.id))
      .update({ lastReadAt: FieldValue.serverTimestamp(), unreadCount: 0 })
  }

  async readUnreadCount(user) {
    const threadRead = await this.readChild('threadReads', getThreadReadId('thread', user.id))
    return threadRead?.unreadCount ?? 0
  }
}

export async function createTestClosing(workspace, fields = {}) {
  const record = buildTeamClosing(workspace, {
    effectiveDate: '2025-03-03',
    appraisalDate: '2025-03-12',
    fundingDate: '2025-03-20',
    ...fields,
  })
  await writeClosing(record, buildChildren(record))
  return new TestClosing(record, workspace.coordinator)
}
