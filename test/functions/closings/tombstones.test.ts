import { expect, test } from 'vitest'
import { getUserRef } from '../../../apps/functions/src/database'
import { createTestWorkspace } from '../../support/workspace'
import { listRecords } from '../support/records'
import { createTestClosing } from '../support/test-closing'

const workspace = await createTestWorkspace()
const { owner, coordinator: creator } = workspace

function listFormerClosings(user) {
  return listRecords(getUserRef(user.id).collection('formerClosings'))
}

test.each([
  ['deleteParty', 'partyId', 'lender'],
  ['deleteTask', 'taskId', 'utilities'],
  ['deleteDocument', 'documentId', 'appraisal'],
])('%s leaves a tombstone', async (name, idField, id) => {
  const closing = await createTestClosing(workspace)

  await closing.call(name, { [idField]: id })

  expect(await closing.listChildren('recordTombstones')).toEqual([{ id }])
})

test("a deleted closing is among its creator's former closings", async () => {
  const closing = await createTestClosing(workspace)

  await closing.call('deleteClosing', {}, owner)

  expect(await listFormerClosings(creator)).toContainEqual({ id: closing.id })
})

test("a closing whose creator left its team is among the creator's former closings", async () => {
  const closing = await createTestClosing(workspace)

  await closing.call('updateTeam', { addUserIds: [], removeUserIds: [creator.id] })

  expect(await listFormerClosings(creator)).toContainEqual({ id: closing.id })
})
