import { getAccessFields } from '@keyday/shared'
import { expect, test } from 'vitest'
import { createTestWorkspace } from '../../support/workspace'
import { createTestClosing } from '../support/test-closing'
import { buildChecklistItem } from '../support/valid-inputs'

const workspace = await createTestWorkspace()
const TASK_ITEM = buildChecklistItem({ contractDeadline: true })
const DOCUMENT_ITEM = buildChecklistItem({
  kind: 'document',
  title: 'Loan approval',
  anchorDate: 'financing',
  requestedFromRole: 'lender',
})

function applyItems(closing, items) {
  return closing.call(
    'applyChecklist',
    { checklist: { name: 'Financed buyer', items } },
    workspace.agent,
  )
}

async function findAddedRecord(closing, collection) {
  return (await closing.listChildren(collection)).find(({ checklistKey }) => checklistKey)
}

test('a checklist adds scheduled tasks and requests that the caller owns', async () => {
  const closing = await createTestClosing(workspace)

  expect(await applyItems(closing, [TASK_ITEM, DOCUMENT_ITEM])).toEqual({ addedCount: 2 })

  const commonFields = { ...getAccessFields(closing.record), ownerId: workspace.agent.id }
  expect(await findAddedRecord(closing, 'tasks')).toMatchObject({
    ...commonFields,
    title: 'Order the survey',
    dueDate: '2025-03-06',
    contractDeadline: true,
    done: false,
  })
  expect(await findAddedRecord(closing, 'documents')).toMatchObject({
    ...commonFields,
    name: 'Loan approval',
    status: 'requested',
    requestedFromRole: 'lender',
    anchorDate: 'financing',
    dueDate: null,
  })
  expect(await closing.listHistory()).toMatchObject([
    { subject: 'checklist', label: 'Financed buyer', changes: [{ to: 2 }] },
  ])
})

test('a second application adds only the missing items', async () => {
  const closing = await createTestClosing(workspace)
  await applyItems(closing, [TASK_ITEM])
  expect(await applyItems(closing, [TASK_ITEM, DOCUMENT_ITEM])).toEqual({ addedCount: 1 })
})

test('a renamed item is not added again', async () => {
  const closing = await createTestClosing(workspace)
  await applyItems(closing, [TASK_ITEM])
  const task = await findAddedRecord(closing, 'tasks')
  await closing.call('updateTask', { taskId: task.id, changes: { title: 'Call the surveyor' } })

  expect(await applyItems(closing, [TASK_ITEM])).toEqual({ addedCount: 0 })
})

test('an item with the title of an existing task is skipped', async () => {
  const closing = await createTestClosing(workspace)
  const item = buildChecklistItem({ title: 'TRANSFER  utilities' })
  expect(await applyItems(closing, [item])).toEqual({ addedCount: 0 })
})

test('an item due before the effective date is anchored to that date', async () => {
  const closing = await createTestClosing(workspace)
  await applyItems(closing, [buildChecklistItem({ anchorDate: 'funding', offsetDays: -30 })])
  expect(await findAddedRecord(closing, 'tasks')).toMatchObject({
    anchorDate: 'effective',
    offsetDays: 0,
    dueDate: '2025-03-03',
  })
})
