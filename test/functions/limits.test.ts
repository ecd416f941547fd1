import { describe, expect, test } from 'vitest'
import { buildDocument, buildTask } from '../../dev/sample/build-records'
import { createTestUser, createTestWorkspace } from '../support/workspace'
import { setClock } from './support/clock'
import { CHASE_REQUEST, createTestClosing, NOW } from './support/test-closing'
import { buildChecklistItem } from './support/valid-inputs'

const workspace = await createTestWorkspace()

describe('file size', () => {
  const MAX_BYTES = 25 * 1024 * 1024
  const attachBytes = (closing, sizeBytes) =>
    closing.attachFile('a.pdf', { file: { ...closing.buildFile('a.pdf'), sizeBytes } })

  test.each([1, MAX_BYTES])('accepts %i bytes', async (sizeBytes) => {
    const closing = await createTestClosing(workspace)
    await attachBytes(closing, sizeBytes)
    expect(await closing.readChild('documents', 'appraisal')).toMatchObject({ sizeBytes })
  })

  test.each([
    [0, 'This file is empty.'],
    [MAX_BYTES + 1, 'File exceeds 25 MB'],
  ])('refuses %i bytes', async (sizeBytes, message) => {
    await expect(attachBytes(await createTestClosing(workspace), sizeBytes)).rejects.toThrow(
      message,
    )
  })
})

describe('offsets', () => {
  function setOffset(closing, offsetDays) {
    const schedule = { anchorDate: 'funding', offsetDays, counting: 'calendar', dueDate: null }
    return closing.call('updateTask', { taskId: 'utilities', changes: { schedule } })
  }

  test.each([
    [365, '2026-03-20'],
    [-365, '2024-03-20'],
  ])('accepts %i days', async (offsetDays, dueDate) => {
    const closing = await createTestClosing(workspace)
    await setOffset(closing, offsetDays)
    expect(await closing.readChild('tasks', 'utilities')).toMatchObject({ offsetDays, dueDate })
  })

  test.each([366, -366])('refuses %i days', async (offsetDays) => {
    await expect(setOffset(await createTestClosing(workspace), offsetDays)).rejects.toThrow(
      '365 days',
    )
  })

  test('refuses rescheduling to 366 days after the anchor', async () => {
    const closing = await createTestClosing(workspace)
    const input = { taskId: 'utilities', changes: { rescheduleTo: '2026-03-21' } }
    await expect(closing.call('updateTask', input)).rejects.toThrow('365 days')
  })
})

test('a team accepts its 50th member and refuses the 51st', async () => {
  const otherIds = Array.from({ length: 48 }, (_, index) => `member-${index}`)
  const closing = await createTestClosing(workspace, {
    memberIds: [workspace.coordinator.id, ...otherIds],
  })
  const addMember = ({ id }) => closing.call('updateTeam', { addUserIds: [id], removeUserIds: [] })

  await addMember(workspace.agent)

  await expect(addMember(workspace.titleOfficer)).rejects.toThrow('at most 50 team members')
  expect((await closing.readRecord()).memberIds).toHaveLength(50)
})

describe('1,000 tasks and documents', () => {
  // Three bytes a character in UTF-8, which is the most that a name can take.
  const buildLongestName = (index) => `${index} `.padEnd(200, '契')

  test('a closing accepts its 1,000th item and refuses the next', async () => {
    const closing = await createTestClosing(workspace)
    await closing.writeChildren({
      tasks: Array.from({ length: 997 }, () => buildTask(closing.record)),
    })
    const addTask = (title) =>
      closing.call('applyChecklist', {
        checklist: { name: 'Extra', items: [buildChecklistItem({ title })] },
      })

    expect(await addTask('Item 1,000')).toEqual({ addedCount: 1 })

    await expect(addTask('Item 1,001')).rejects.toThrow('at most 1,000')
    await expect(
      closing.attachFile('a.pdf', { documentId: 'new', newDocumentName: 'Survey' }),
    ).rejects.toThrow('at most 1,000')
  })

  test('a full closing with the longest titles can be moved, reported on and deleted', async () => {
    const closing = await createTestClosing(workspace)
    const tasks = Array.from({ length: 998 }, (_, index) =>
      buildTask(closing.record, {
        title: buildLongestName(index),
        anchorDate: 'funding',
        offsetDays: -2,
      }),
    )
    await closing.writeChildren({ tasks })

    await closing.moveDates({ fundingDate: '2025-03-25' })
    const dueDates = (await closing.listChildren('tasks')).map(({ dueDate }) => dueDate)
    expect(new Set(dueDates)).toEqual(new Set(['2025-03-23']))

    const { links } = await closing.askAssistant({ type: 'whatsLeft' })
    expect(links.filter(({ kind }) => kind === 'task')).toHaveLength(999)

    await closing.call('deleteClosing')
    expect(await closing.readTree()).toEqual({})
  })

  test('a chase whose draft would exceed 8,000 characters is refused', async () => {
    const closing = await createTestClosing(workspace)
    const documents = Array.from({ length: 40 }, (_, index) =>
      buildDocument(closing.record, { name: buildLongestName(index), requestedFromRole: 'lender' }),
    )
    await closing.writeChildren({ documents })
    const request = { ...CHASE_REQUEST, documentIds: documents.map(({ id }) => id) }

    await expect(closing.askAssistant(request)).rejects.toThrow('8,000 characters')
    expect(await closing.listMessages()).toEqual([])
  })
})

test('a composed subject is truncated to 200 characters', async () => {
  const closing = await createTestClosing(workspace, { address: 'a'.repeat(200) })
  expect((await closing.askAssistant(CHASE_REQUEST)).draftSubject).toHaveLength(200)
})

test('the assistant takes 30 requests a minute from one user, across closings', async () => {
  const user = await createTestUser({ workspaceId: workspace.id, role: 'owner' })
  const closing = await createTestClosing(workspace)
  const otherClosing = await createTestClosing(workspace)
  const request = { type: 'whatsLeft' }
  setClock(NOW)
  for (let index = 0; index < 30; index += 1) await closing.askAssistant(request, {}, user)

  setClock(NOW + 59_999)
  await expect(otherClosing.askAssistant(request, {}, user)).rejects.toMatchObject({
    code: 'resource-exhausted',
    message: expect.stringContaining('30 requests a minute'),
  })
  expect(await otherClosing.listMessages()).toEqual([])
  expect(await otherClosing.askAssistant(request, {}, workspace.agent)).toMatchObject({
    kind: 'text',
  })

  setClock(NOW + 60_000)
  expect(await otherClosing.askAssistant(request, {}, user)).toMatchObject({ kind: 'text' })
})
