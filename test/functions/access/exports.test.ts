import { CALLABLES, LIMITS } from '@keyday/shared'
import { expect, test, vi } from 'vitest'

// The entry initializes the default app, which the other tests point at the emulators.
vi.doMock('firebase-admin/app', () => ({ initializeApp: vi.fn() }))
const deployedFunctions = await import('../../../apps/functions/src/index')
vi.doUnmock('firebase-admin/app')

test('the entry exports the table of callables and the schedule, and nothing else', () => {
  const expectedNames = [...Object.keys(CALLABLES), 'scheduledJobs']
  expect(Object.keys(deployedFunctions).sort()).toEqual(expectedNames.sort())
})

test('the function timeout of assistantReply exceeds the reply deadline', () => {
  const { timeoutSeconds } = deployedFunctions.assistantReply.__endpoint
  expect(timeoutSeconds * 1000).toBeGreaterThan(LIMITS.assistantTimeoutMs)
})
