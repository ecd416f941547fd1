import { CollectionReference } from 'firebase-admin/firestore'
import { beforeEach, expect, test, vi } from 'vitest'
import * as reminders from '../../../apps/functions/src/notifications/send-reminders'
import { runScheduledJobs } from '../../../apps/functions/src/scheduled-jobs'
import { createTestWorkspace } from '../../support/workspace'
import { getResultCode } from '../support/call'
import { stubFailureLog } from '../support/failure-log'
import { CHASE_REQUEST, createTestClosing, NOW } from '../support/test-closing'

beforeEach(() => {
  // The real function would write to the users of every test that shares the emulator.
  vi.spyOn(reminders, 'sendReminders').mockResolvedValue()
})
stubFailureLog()

const workspace = await createTestWorkspace()

/** Creates a closing with a record in every child collection, and two files. */
async function createClosingWithFiles(fields) {
  const closing = await createTestClosing(workspace, fields)
  await closing.askAssistant(CHASE_REQUEST)
  const fileKeys = [
    await closing.attachFile('appraisal.pdf', {}, workspace.agent),
    await closing.attachFile('survey.pdf', { documentId: 'survey', newDocumentName: 'Survey' }),
  ]
  return { closing, fileKeys }
}

function failCollectionDeletes(shouldFail) {
  const { listDocuments } = CollectionReference.prototype
  return vi
    .spyOn(CollectionReference.prototype, 'listDocuments')
    .mockImplementation(async function () {
      if (shouldFail(this)) throw new Error('Connection lost')
      return listDocuments.call(this)
    })
}

async function interruptDeletion(closing, shouldFail = () => true) {
  const spy = failCollectionDeletes(shouldFail)
  expect(await getResultCode(closing.call('deleteClosing'))).toBe('unavailable')
  spy.mockRestore()
}

test('deletion leaves no child and queues every file for the caller', async () => {
  const { closing, fileKeys } = await createClosingWithFiles()

  await closing.call('deleteClosing')

  expect(await closing.readTree()).toEqual({})
  expect(await closing.listQueuedFileKeys()).toEqual(fileKeys)
})

test('an interrupted deletion hides the children and refuses other calls', async () => {
  const closing = await createTestClosing(workspace)

  await interruptDeletion(closing)

  expect(await closing.readChild('tasks', 'utilities')).toMatchObject({
    workspaceId: '',
    memberIds: [],
    closingActive: false,
  })
  expect(await getResultCode(closing.call('setClosingStatus', { status: 'active' }))).toBe(
    'not-found',
  )
})

test('a second call finishes an interrupted deletion', async () => {
  const { closing, fileKeys } = await createClosingWithFiles()
  await interruptDeletion(closing)

  await closing.call('deleteClosing')

  expect(await closing.readTree()).toEqual({})
  expect(await closing.listQueuedFileKeys()).toEqual(fileKeys)
})

test('the schedule finishes a partial deletion and leaves other closings unchanged', async () => {
  const { closing, fileKeys } = await createClosingWithFiles()
  const otherClosing = await createTestClosing(workspace)
  const otherTree = await otherClosing.readTree()
  await interruptDeletion(closing, ({ id }) => id === 'messages')

  await runScheduledJobs(NOW)

  expect(await closing.readTree()).toEqual({})
  expect(await closing.listQueuedFileKeys()).toEqual(fileKeys)
  expect(await otherClosing.readTree()).toEqual(otherTree)
})

test('the schedule queues the files of a deletion that stopped after its first step', async () => {
  const { closing, fileKeys } = await createClosingWithFiles()
  await closing.ref.update({ status: 'deleting', deletedBy: workspace.owner.id })

  await runScheduledJobs(NOW)

  expect(await closing.readTree()).toEqual({})
  expect(await closing.listQueuedFileKeys(workspace.owner)).toEqual(fileKeys)
})

test('a deletion that fails again does not block the next one', async () => {
  // The schedule processes closings in ID order.
  const failingClosing = await createTestClosing(workspace, { id: `a-${workspace.id}` })
  const nextClosing = await createTestClosing(workspace, { id: `b-${workspace.id}` })
  await interruptDeletion(failingClosing)
  await interruptDeletion(nextClosing)
  failCollectionDeletes(({ parent }) => parent.id === failingClosing.id)

  await runScheduledJobs(NOW)

  expect((await failingClosing.readRecord()).status).toBe('deleting')
  expect(await nextClosing.readTree()).toEqual({})
})

test('the schedule also sends the reminders', async () => {
  await runScheduledJobs(NOW)

  const [users, now] = reminders.sendReminders.mock.lastCall
  expect(users.map(({ id }) => id)).toContain(workspace.agent.id)
  expect(now).toBe(NOW)
})
