import { getAccessFields } from '@keyday/shared'
import { expect, test } from 'vitest'
import { createTestWorkspace } from '../../support/workspace'
import { createTestClosing } from '../support/test-closing'

const workspace = await createTestWorkspace()
const { owner, agent } = workspace

test.each([
  ['adding a member', 'active', 'updateTeam', { addUserIds: [owner.id], removeUserIds: [] }],
  ['removing a member', 'active', 'updateTeam', { addUserIds: [], removeUserIds: [agent.id] }],
  ['cancelling', 'active', 'setClosingStatus', { status: 'cancelled' }],
  ['reopening', 'closed', 'setClosingStatus', { status: 'active' }],
])('%s rewrites the access fields of every child', async (_title, status, name, input) => {
  const closing = await createTestClosing(workspace, { status })
  await closing.askAssistant({ type: 'whatsLeft' })

  await closing.call(name, input)

  const expectedFields = getAccessFields(await closing.readRecord())
  expect(expectedFields).not.toEqual(getAccessFields(closing.record))
  for (const collection of ['parties', 'tasks', 'documents', 'threads', 'threadReads']) {
    const children = await closing.listChildren(collection)
    expect(children, collection).not.toEqual([])
    for (const child of children) expect(child, collection).toMatchObject(expectedFields)
  }
})
