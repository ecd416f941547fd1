import { KEY_DATES } from '@keyday/shared'
import { describe, expect, test } from 'vitest'
import { buildTask } from '../../../dev/sample/build-records'
import { createTestWorkspace } from '../../support/workspace'
import { getResultCode } from '../support/call'
import { createTestClosing } from '../support/test-closing'

const workspace = await createTestWorkspace()
const { agent, titleOfficer } = workspace

async function readDueDate(closing, taskId = 'utilities') {
  return (await closing.readChild('tasks', taskId)).dueDate
}

test('a move shifts only the items anchored to that date', async () => {
  const closing = await createTestClosing(workspace)
  await closing.writeChildren({
    tasks: [buildTask(closing.record, { id: 'fixed', dueDate: '2025-03-18' })],
  })

  await closing.moveDates({ fundingDate: '2025-03-25' })

  expect(await closing.readRecord()).toMatchObject({ fundingDate: '2025-03-25', datesRevision: 1 })
  expect(await readDueDate(closing)).toBe('2025-03-23')
  expect(await readDueDate(closing, 'fixed')).toBe('2025-03-18')
  expect((await closing.readChild('documents', 'appraisal')).dueDate).toBe('2025-03-13')
})

test('history holds the reason and each old and new date', async () => {
  const closing = await createTestClosing(workspace)

  await closing.call(
    'moveDates',
    await closing.previewMove({ appraisalDate: '2025-03-17' }, 'Appraiser is ill'),
  )

  expect(await closing.listHistory()).toMatchObject([
    {
      subject: 'keyDate',
      subjectId: 'appraisal',
      reason: 'Appraiser is ill',
      changes: [
        { field: 'appraisalDate', from: '2025-03-12', to: '2025-03-17' },
        { itemLabel: 'Appraisal report', from: '2025-03-13', to: '2025-03-18' },
      ],
    },
  ])
})

test('setting and clearing an anchor sets and clears the due date', async () => {
  const closing = await createTestClosing(workspace, { fundingDate: null })

  // The offset spans the end of daylight saving time.
  await closing.moveDates({ fundingDate: '2025-11-03' })
  expect(await readDueDate(closing)).toBe('2025-11-01')

  await closing.moveDates({ fundingDate: null })
  expect(await readDueDate(closing)).toBeNull()
})

test('changing the holidays recounts business days', async () => {
  const closing = await createTestClosing(workspace, { effectiveDate: '2025-11-26' })
  const task = buildTask(closing.record, {
    anchorDate: 'effective',
    offsetDays: 1,
    counting: 'business',
  })
  await closing.writeChildren({ tasks: [task] })

  // Texas also observes the Friday after Thanksgiving.
  await closing.moveDates({ holidays: 'texas' })

  expect(await readDueDate(closing, task.id)).toBe('2025-12-01')
  expect(await closing.listHistory()).toMatchObject([
    {
      changes: [
        { field: 'holidays', from: 'federal', to: 'texas' },
        { field: 'dueDate', from: '2025-11-28', to: '2025-12-01' },
      ],
    },
  ])
})

test.each([
  ['fundingDate', { metDates: ['appraisal'], fundingConfirmedBy: null }],
  ['appraisalDate', { metDates: ['funding'], fundingConfirmedBy: titleOfficer.id }],
])('moving %s clears only its own marks', async (field, expectedMarks) => {
  const closing = await createTestClosing(workspace, {
    metDates: ['appraisal', 'funding'],
    fundingConfirmedBy: titleOfficer.id,
  })
  await closing.moveDates({ [field]: '2025-03-18' })
  expect(await closing.readRecord()).toMatchObject(expectedMarks)
})

test('funding may fall before the appraisal', async () => {
  const closing = await createTestClosing(workspace)
  await closing.moveDates({ fundingDate: '2025-03-10' })
  expect((await closing.readRecord()).fundingDate).toBe('2025-03-10')
})

describe('roles', () => {
  const fields = Object.values(KEY_DATES).map(({ field }) => field)

  test.each(fields.filter((field) => field !== 'fundingDate'))(
    'an agent can move %s, and title cannot',
    async (field) => {
      const closing = await createTestClosing(workspace)
      const changes = { [field]: '2025-03-18' }
      expect(await getResultCode(closing.moveDates(changes, titleOfficer))).toBe(
        'permission-denied',
      )
      expect(await getResultCode(closing.moveDates(changes, agent))).toBe('ok')
    },
  )

  test('title can move fundingDate, and an agent cannot', async () => {
    const closing = await createTestClosing(workspace)
    const changes = { fundingDate: '2025-03-18' }
    expect(await getResultCode(closing.moveDates(changes, agent))).toBe('permission-denied')
    expect(await getResultCode(closing.moveDates(changes, titleOfficer))).toBe('ok')
  })

  test('title cannot change the holidays', async () => {
    const closing = await createTestClosing(workspace)
    expect(await getResultCode(closing.moveDates({ holidays: 'texas' }, titleOfficer))).toBe(
      'permission-denied',
    )
  })

  test('one forbidden date refuses the whole move', async () => {
    const closing = await createTestClosing(workspace)
    const treeBefore = await closing.readTree()

    await expect(
      closing.moveDates({ appraisalDate: '2025-03-14', fundingDate: '2025-03-25' }, agent),
    ).rejects.toThrow('Only title and escrow')

    expect(await closing.readTree()).toEqual(treeBefore)
  })
})

test.each([
  ['moved another date', (closing) => closing.moveDates({ appraisalDate: '2025-03-14' })],
  ['deleted a dependent', (closing) => closing.call('deleteTask', { taskId: 'utilities' })],
  [
    'rescheduled a dependent',
    (closing) =>
      closing.call('updateTask', { taskId: 'utilities', changes: { rescheduleTo: '2025-03-19' } }),
  ],
  [
    'added a dependent',
    (closing) =>
      closing.writeChildren({
        tasks: [buildTask(closing.record, { anchorDate: 'funding', offsetDays: 0 })],
      }),
  ],
])('a confirmed move changes nothing if a teammate %s', async (_title, changeClosing) => {
  const closing = await createTestClosing(workspace)
  const input = await closing.previewMove({ fundingDate: '2025-03-25' })
  await changeClosing(closing)
  const treeBefore = await closing.readTree()

  expect(await getResultCode(closing.call('moveDates', input))).toBe('aborted')
  expect(await closing.readTree()).toEqual(treeBefore)
})

test('a delayed repeat does not redo a move that was reverted', async () => {
  const closing = await createTestClosing(workspace)
  const input = await closing.previewMove({ fundingDate: '2025-03-25' })
  await closing.call('moveDates', input)
  await closing.moveDates({ fundingDate: '2025-03-20' })

  expect(await getResultCode(closing.call('moveDates', input))).toBe('aborted')
})
