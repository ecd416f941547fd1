import { describe, expect, test } from 'vitest'
import { createTestWorkspace } from '../../support/workspace'
import { getResultCode } from '../support/call'
import { createTestClosing } from '../support/test-closing'

const workspace = await createTestWorkspace()
const documentId = 'appraisal'

describe('updateDocument', () => {
  test('renames the document and records it', async () => {
    const closing = await createTestClosing(workspace)

    await closing.call('updateDocument', { documentId, changes: { name: 'Valuation' } })

    expect((await closing.readChild('documents', documentId)).name).toBe('Valuation')
    expect(await closing.listHistory()).toMatchObject([
      { changes: [{ field: 'name', from: 'Appraisal report', to: 'Valuation' }] },
    ])
  })

  test('computes an anchored due date', async () => {
    const closing = await createTestClosing(workspace)
    const schedule = { anchorDate: 'funding', offsetDays: -3, counting: 'calendar', dueDate: null }
    await closing.call('updateDocument', { documentId, changes: { schedule } })
    expect((await closing.readChild('documents', documentId)).dueDate).toBe('2025-03-17')
  })

  test('takes the role from the named party', async () => {
    const closing = await createTestClosing(workspace)
    await closing.call('updateDocument', {
      documentId,
      changes: { requestedFromPartyId: 'buyer', requestedFromRole: 'hoa' },
    })
    expect((await closing.readChild('documents', documentId)).requestedFromRole).toBe('buyer')
  })

  test('refuses an unknown party', async () => {
    const closing = await createTestClosing(workspace)
    const input = { documentId, changes: { requestedFromPartyId: 'unknown' } }
    await expect(closing.call('updateDocument', input)).rejects.toThrow('no longer on this closing')
  })
})

test('a received document can be approved', async () => {
  const closing = await createTestClosing(workspace)
  const fileKey = await closing.attachFile('a.pdf')

  await closing.call('approveDocument', { documentId, fileKey })

  expect((await closing.readChild('documents', documentId)).status).toBe('approved')
  expect((await closing.listHistory()).at(-1).action).toBe('approved')
})

test('a document with no file cannot be approved', async () => {
  const closing = await createTestClosing(workspace)
  const { fileKey } = closing.buildFile('a.pdf')
  expect(await getResultCode(closing.call('approveDocument', { documentId, fileKey }))).toBe(
    'aborted',
  )
})

test.each([
  { returnedReason: 'Unsigned', reason: 'Unsigned', action: 'returned' },
  { returnedReason: '', reason: null, action: 'fileRemoved' },
])(
  'removeFile restores the request, queues the file and records $action',
  async ({ returnedReason, reason, action }) => {
    const closing = await createTestClosing(workspace)
    const request = await closing.readChild('documents', documentId)
    const fileKey = await closing.attachFile('a.pdf')

    await closing.call('removeFile', { documentId, fileKey, returnedReason })

    expect(await closing.readChild('documents', documentId)).toEqual({
      ...request,
      returnedReason: reason,
    })
    expect(await closing.listQueuedFileKeys()).toEqual([fileKey])
    expect((await closing.listHistory()).at(-1)).toMatchObject({ action, reason })
  },
)

test.each([
  ['approveDocument', {}],
  ['removeFile', { returnedReason: 'Unsigned' }],
])('%s is refused once the file has been replaced', async (name, fields) => {
  const closing = await createTestClosing(workspace)
  const fileKey = await closing.attachFile('old.pdf')
  await closing.attachFile('new.pdf', { previousFileKey: fileKey })

  expect(await getResultCode(closing.call(name, { documentId, fileKey, ...fields }))).toBe(
    'aborted',
  )
})

test('a new upload clears the reason for the return', async () => {
  const closing = await createTestClosing(workspace)
  const fileKey = await closing.attachFile('old.pdf')
  await closing.call('removeFile', { documentId, fileKey, returnedReason: 'Unsigned' })

  await closing.attachFile('new.pdf')

  expect((await closing.readChild('documents', documentId)).returnedReason).toBeNull()
})

test('deleting a document queues its file', async () => {
  const closing = await createTestClosing(workspace)
  const fileKey = await closing.attachFile('a.pdf')

  await closing.call('deleteDocument', { documentId })

  expect(await closing.listChildren('documents')).toEqual([])
  expect(await closing.listQueuedFileKeys()).toEqual([fileKey])
  expect((await closing.listHistory()).at(-1)).toMatchObject({
    action: 'removed',
    label: 'Appraisal report',
  })
})
