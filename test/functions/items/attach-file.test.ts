import { getAccessFields } from '@keyday/shared'
import { describe, expect, test } from 'vitest'
import { createTestWorkspace } from '../../support/workspace'
import { getResultCode } from '../support/call'
import { setClock } from '../support/clock'
import { createTestClosing, NOW } from '../support/test-closing'

const workspace = await createTestWorkspace()
const { titleOfficer } = workspace
const NEW_DOCUMENT = { documentId: 'survey', newDocumentName: 'Survey' }

test('an upload marks the request received', async () => {
  const closing = await createTestClosing(workspace)
  const request = await closing.readChild('documents', 'appraisal')
  setClock(NOW)

  await closing.attachFile('a.pdf', {}, titleOfficer)

  expect(await closing.readChild('documents', 'appraisal')).toEqual({
    ...request,
    ...closing.buildFile('a.pdf'),
    status: 'received',
    uploadedBy: titleOfficer.id,
    uploadedAt: NOW,
  })
  expect(await closing.listHistory()).toMatchObject([
    { subjectId: 'appraisal', action: 'uploaded' },
  ])
})

test('an upload with a name creates a document', async () => {
  const closing = await createTestClosing(workspace)
  const fileKey = await closing.attachFile('a.pdf', NEW_DOCUMENT, titleOfficer)
  expect(await closing.readChild('documents', 'survey')).toMatchObject({
    ...getAccessFields(closing.record),
    name: 'Survey',
    status: 'received',
    ownerId: titleOfficer.id,
    fileKey,
  })
})

test('a replacement needs approval again and queues the old file', async () => {
  const closing = await createTestClosing(workspace)
  const previousFileKey = await closing.attachFile('old.pdf')
  await closing.call('approveDocument', { documentId: 'appraisal', fileKey: previousFileKey })

  const fileKey = await closing.attachFile('new.pdf', { previousFileKey }, titleOfficer)

  expect(await closing.readChild('documents', 'appraisal')).toMatchObject({
    status: 'received',
    fileKey,
  })
  expect(await closing.listQueuedFileKeys(titleOfficer)).toEqual([previousFileKey])
  expect((await closing.listHistory()).at(-1).action).toBe('replaced')
})

test('an upload to a deleted request is refused', async () => {
  const closing = await createTestClosing(workspace)
  await closing.call('deleteDocument', { documentId: 'appraisal' })
  await expect(closing.attachFile('a.pdf')).rejects.toThrow('This document was deleted.')
})

test('two documents cannot share a file', async () => {
  const closing = await createTestClosing(workspace)
  await closing.attachFile('a.pdf')
  expect(await getResultCode(closing.attachFile('a.pdf', NEW_DOCUMENT))).toBe('already-exists')
})

test.each([
  [{ fileKey: 'other-closing/a.pdf' }, 'belongs to another closing'],
  [{ fileKey: 'closing/../a.pdf' }, 'not valid'],
  [{ mimeType: 'application/msword' }, 'PDF, JPEG, PNG or HEIC'],
])('a file with %j is refused', async (fields, message) => {
  const closing = await createTestClosing(workspace)
  const file = { ...closing.buildFile('a.pdf'), ...fields }
  await expect(closing.attachFile('a.pdf', { file })).rejects.toThrow(message)
})

describe('discardUnattachedFile', () => {
  test('queues only a file that no document references', async () => {
    const closing = await createTestClosing(workspace)
    const attachedKey = await closing.attachFile('attached.pdf')
    const unattachedKey = closing.buildFile('unattached.pdf').fileKey

    await closing.call('discardUnattachedFile', { fileKey: attachedKey })
    await closing.call('discardUnattachedFile', { fileKey: unattachedKey })

    expect(await closing.listQueuedFileKeys()).toEqual([unattachedKey])
  })

  test("refuses another closing's file", async () => {
    const closing = await createTestClosing(workspace)
    await expect(
      closing.call('discardUnattachedFile', { fileKey: 'other-closing/a.pdf' }),
    ).rejects.toThrow('belongs to another closing')
  })
})

describe('a delayed attachFile cannot attach a discarded file', () => {
  test('after the app abandoned the upload', async () => {
    const closing = await createTestClosing(workspace)
    await closing.call('discardUnattachedFile', { fileKey: closing.buildFile('a.pdf').fileKey })

    expect(await getResultCode(closing.attachFile('a.pdf'))).toBe('failed-precondition')
    expect((await closing.readChild('documents', 'appraisal')).status).toBe('requested')
  })

  test('after a teammate sent the file back', async () => {
    const closing = await createTestClosing(workspace)
    const fileKey = await closing.attachFile('a.pdf')
    await closing.call(
      'removeFile',
      { documentId: 'appraisal', fileKey, returnedReason: 'Unsigned' },
      titleOfficer,
    )

    expect(await getResultCode(closing.attachFile('a.pdf'))).toBe('failed-precondition')
    expect((await closing.readChild('documents', 'appraisal')).status).toBe('requested')
  })

  test('after a teammate deleted the new document', async () => {
    const closing = await createTestClosing(workspace)
    await closing.attachFile('a.pdf', NEW_DOCUMENT)
    await closing.call('deleteDocument', { documentId: 'survey' }, titleOfficer)

    expect(await getResultCode(closing.attachFile('a.pdf', NEW_DOCUMENT))).toBe(
      'failed-precondition',
    )
    expect(await closing.readChild('documents', 'survey')).toBeNull()
  })
})
