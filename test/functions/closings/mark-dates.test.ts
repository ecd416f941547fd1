import { expect, test } from 'vitest'
import { createTestWorkspace } from '../../support/workspace'
import { getResultCode } from '../support/call'
import { createTestClosing } from '../support/test-closing'

const workspace = await createTestWorkspace()
const { agent, titleOfficer } = workspace
const FUNDING_DATE = '2025-03-20'

test('a date can be marked met and unmarked', async () => {
  const closing = await createTestClosing(workspace, { metDates: ['appraisal'] })
  const input = { keyDate: 'funding', expectedDate: FUNDING_DATE }

  await closing.call('setDateMet', { ...input, met: true }, titleOfficer)
  expect((await closing.readRecord()).metDates).toEqual(['appraisal', 'funding'])

  await closing.call('setDateMet', { ...input, met: false })
  expect((await closing.readRecord()).metDates).toEqual(['appraisal'])
  expect(await closing.listHistory()).toMatchObject([
    { subjectId: 'funding', action: 'met' },
    { subjectId: 'funding', action: 'unmet' },
  ])
})

test('an agent cannot mark funding met', async () => {
  const closing = await createTestClosing(workspace)
  const input = { keyDate: 'funding', expectedDate: FUNDING_DATE, met: true }
  expect(await getResultCode(closing.call('setDateMet', input, agent))).toBe('permission-denied')
})

test('the effective date cannot be marked met', async () => {
  const closing = await createTestClosing(workspace)
  const input = { keyDate: 'effective', expectedDate: '2025-03-03', met: true }
  await expect(closing.call('setDateMet', input)).rejects.toThrow('not a deadline')
})

test('the funding confirmation keeps the first user who gave it', async () => {
  const closing = await createTestClosing(workspace)
  const input = { expectedDate: FUNDING_DATE, confirmed: true }

  await closing.call('confirmFunding', input, titleOfficer)
  await closing.call('confirmFunding', input)

  expect((await closing.readRecord()).fundingConfirmedBy).toBe(titleOfficer.id)
  expect(await closing.listHistory()).toMatchObject([
    { action: 'confirmed', userId: titleOfficer.id },
  ])
})

test('the funding confirmation can be withdrawn', async () => {
  const closing = await createTestClosing(workspace, { fundingConfirmedBy: titleOfficer.id })

  await closing.call('confirmFunding', { expectedDate: FUNDING_DATE, confirmed: false })

  expect((await closing.readRecord()).fundingConfirmedBy).toBeNull()
  expect(await closing.listHistory()).toMatchObject([{ action: 'unconfirmed' }])
})

test.each([
  ['setDateMet', { keyDate: 'funding', met: true }],
  ['confirmFunding', { confirmed: true }],
])('%s is refused once the date has moved', async (name, fields) => {
  const closing = await createTestClosing(workspace)
  await closing.moveDates({ fundingDate: '2025-03-25' })
  expect(await getResultCode(closing.call(name, { ...fields, expectedDate: FUNDING_DATE }))).toBe(
    'aborted',
  )
})
