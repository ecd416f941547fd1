import { describe, expect, test } from 'vitest'
import { createTestWorkspace } from '../support/workspace'
import { callInProcess } from './support/call'
import { readAffectedRecords } from './support/records'
import { buildChecklistItem, createPopulatedClosing, INPUT_BUILDERS } from './support/valid-inputs'

const workspace = await createTestWorkspace()
const MIXED_TEXT = `<b onclick="x()">&amp;</b> **José** #1 5% 👩‍👩‍👧 🏡 عقد البيع חוזה `

const TEXT_FIELDS = [
  ['updateClosing', 'address', 200, (address) => ({ changes: { address } })],
  ['moveDates', 'reason', 500, (reason) => ({ reason })],
  [
    'applyChecklist',
    'name',
    200,
    (name) => ({ checklist: { name, items: [buildChecklistItem()] } }),
  ],
  [
    'applyChecklist',
    'title',
    200,
    (title) => ({ checklist: { name: 'Cash', items: [buildChecklistItem({ title })] } }),
  ],
  ['updateParty', 'name', 200, (name) => ({ changes: { name } })],
  ['updateTask', 'title', 200, (title) => ({ changes: { title } })],
  ['updateDocument', 'name', 200, (name) => ({ changes: { name } })],
  ['attachFile', 'name', 200, (newDocumentName) => ({ documentId: 'new', newDocumentName })],
  ['removeFile', 'reason', 500, (returnedReason) => ({ returnedReason })],
  ['assistantReply', 'text', 8000, (text) => ({ request: { type: 'text', text } })],
  ['addNote', 'body', 8000, (body) => ({ body })],
  ['updateDraft', 'subject', 200, (subject) => ({ changes: { subject } })],
  ['updateDraft', 'body', 8000, (body) => ({ changes: { body } })],
  ['createAccount', 'name', 200, (name) => ({ name })],
  ['renameWorkspace', 'name', 200, (name) => ({ name })],
]

describe.each(TEXT_FIELDS)('%s %s', (name, _field, maxLength, buildFields) => {
  async function submitText(closing, text) {
    const input = { ...(await INPUT_BUILDERS[name](closing)), ...buildFields(text) }
    return callInProcess(workspace.owner, name, input)
  }

  test(`stores ${maxLength} characters of markup, emoji and right-to-left text intact`, async () => {
    const closing = await createPopulatedClosing(workspace)
    const text = MIXED_TEXT.padEnd(maxLength, 'م')

    await submitText(closing, text)

    expect(JSON.stringify(await readAffectedRecords(name, closing))).toContain(JSON.stringify(text))
  })

  test('refuses one more character and names the limit', async () => {
    const closing = await createPopulatedClosing(workspace)

    await expect(submitText(closing, 'a'.repeat(maxLength + 1))).rejects.toMatchObject({
      code: 'invalid-argument',
      message: expect.stringContaining(`${maxLength.toLocaleString('en-US')} characters`),
    })
  })
})

test('an unpaired surrogate is stored as the replacement character', async () => {
  const closing = await createPopulatedClosing(workspace)

  await closing.call('updateTask', { taskId: 'utilities', changes: { title: 'Keys \ud83c' } })

  expect((await closing.readChild('tasks', 'utilities')).title).toBe('Keys \ufffd')
})
