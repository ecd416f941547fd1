import { describe, expect, test } from 'vitest'
import { createTestWorkspace } from '../../support/workspace'
import { getResultCode } from '../support/call'
import { setClock } from '../support/clock'
import { createTestClosing, NOW } from '../support/test-closing'

const workspace = await createTestWorkspace()

describe('updateClosing', () => {
  test('records who changed which fields and when, with the old and new values', async () => {
    const closing = await createTestClosing(workspace)
    setClock(NOW)

    await closing.call(
      'updateClosing',
      { changes: { purchasePriceCents: 45_000_000, side: 'buyer' } },
      workspace.agent,
    )

    expect(await closing.readRecord()).toEqual({
      ...closing.record,
      purchasePriceCents: 45_000_000,
      updatedAt: NOW,
    })
    expect(await closing.listHistory()).toMatchObject([
      {
        userId: workspace.agent.id,
        createdAt: NOW,
        subject: 'closing',
        action: 'changed',
        changes: [{ field: 'purchasePriceCents', from: 61_500_000, to: 45_000_000 }],
      },
    ])
  })

  test('copies a new address to the threads', async () => {
    const closing = await createTestClosing(workspace)
    await closing.call('updateClosing', { changes: { address: ' 12  Oak St ' } })
    expect((await closing.readChild('threads', 'thread')).closingAddress).toBe('12 Oak St')
  })
})

describe('setClosingStatus', () => {
  test.each([
    ['2025-03-19T23:59:59-05:00', 'failed-precondition'],
    ['2025-03-20T00:00:00-05:00', 'ok'],
  ])(
    "closing at %s, the caller's time, with funding on March 20 gives %s",
    async (time, expectedCode) => {
      const closing = await createTestClosing(workspace)
      setClock(time)
      expect(await getResultCode(closing.call('setClosingStatus', { status: 'closed' }))).toBe(
        expectedCode,
      )
    },
  )

  test('closing needs a funding date', async () => {
    const closing = await createTestClosing(workspace, { fundingDate: null })
    await expect(closing.call('setClosingStatus', { status: 'closed' })).rejects.toThrow(
      'needs a funding date',
    )
  })

  test('cancelling needs no date, and is recorded', async () => {
    const closing = await createTestClosing(workspace, { fundingDate: null })

    await closing.call('setClosingStatus', { status: 'cancelled' })

    expect((await closing.readRecord()).status).toBe('cancelled')
    expect(await closing.listHistory()).toMatchObject([
      { changes: [{ field: 'status', from: 'active', to: 'cancelled' }] },
    ])
  })

  test('a cancelled closing cannot be closed', async () => {
    const closing = await createTestClosing(workspace, { status: 'cancelled' })
    await expect(closing.call('setClosingStatus', { status: 'closed' })).rejects.toThrow(
      'Reopen it first.',
    )
  })

  test.each([
    ['owner', 'ok'],
    ['coordinator', 'ok'],
    ['agent', 'permission-denied'],
    ['titleOfficer', 'permission-denied'],
  ])('reopening as %s gives %s', async (userName, expectedCode) => {
    const closing = await createTestClosing(workspace, { status: 'closed' })
    const call = closing.call('setClosingStatus', { status: 'active' }, workspace[userName])
    expect(await getResultCode(call)).toBe(expectedCode)
  })
})
