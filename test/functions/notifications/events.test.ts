import { beforeEach, describe, expect, test } from 'vitest'
import { getUserRef } from '../../../apps/functions/src/database'
import { createTestWorkspace } from '../../support/workspace'
import { listNotifications } from '../support/records'
import { CHASE_REQUEST, createTestClosing } from '../support/test-closing'

let workspace, closing

beforeEach(async () => {
  workspace = await createTestWorkspace()
  closing = await createTestClosing(workspace)
})

describe.each([
  ['draft', 'threads/thread', () => closing.askAssistant(CHASE_REQUEST)],
  ['document', 'documents/appraisal', () => closing.attachFile('a.pdf')],
])('a new %s', (kind, path, triggerEvent) => {
  test('notifies a teammate, with a link to it', async () => {
    await triggerEvent()
    expect(await listNotifications(workspace.agent)).toMatchObject([
      {
        kind,
        body: expect.stringContaining('4108 Larkspur Bend'),
        link: `/closings/${closing.id}/${path}`,
      },
    ])
  })

  test.each([{ active: false }, { pushEnabled: false }])(
    'does not notify a member with %j',
    async (fields) => {
      await getUserRef(workspace.agent.id).update(fields)
      await triggerEvent()
      expect(await listNotifications(workspace.agent)).toEqual([])
    },
  )

  test('does not notify an owner who is not on the team', async () => {
    await triggerEvent()
    expect(await listNotifications(workspace.owner)).toEqual([])
  })

  test('does not notify in an inactive closing', async () => {
    await closing.call('setClosingStatus', { status: 'cancelled' })
    await triggerEvent()
    expect(await listNotifications(workspace.agent)).toEqual([])
  })
})

test('an upload does not notify the uploader', async () => {
  await closing.attachFile('a.pdf', {}, workspace.agent)
  expect(await listNotifications(workspace.agent)).toEqual([])
})

test('a text reply does not notify', async () => {
  await closing.askAssistant({ type: 'whatsLeft' })
  expect(await listNotifications(workspace.agent)).toEqual([])
})
