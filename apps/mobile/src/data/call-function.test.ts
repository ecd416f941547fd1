import type { Functions } from 'firebase/functions'
import { beforeEach, expect, test, vi } from 'vitest'
import { callFunction } from './call-function'

const { callable, getIdToken, signOut } = vi.hoisted(() => ({
  callable: vi.fn(),
  getIdToken: vi.fn(),
  signOut: vi.fn(),
}))
vi.mock('firebase/functions', () => ({ httpsCallable: () => callable }))
vi.mock('firebase/auth', () => ({ getAuth: () => ({ currentUser: { getIdToken }, signOut }) }))

function renameWorkspace(name = 'Cedar Realty') {
  return callFunction({} as Functions, 'renameWorkspace', { name })
}

beforeEach(() => vi.resetAllMocks())

test('invalid input is rejected without a request', async () => {
  await expect(renameWorkspace('')).rejects.toMatchObject({ code: 'invalid-argument' })
  expect(callable).not.toHaveBeenCalled()
})

test("a refusal keeps the server's code and message", async () => {
  callable.mockRejectedValue({ code: 'functions/not-found', details: { userMessage: 'Gone.' } })
  await expect(renameWorkspace()).rejects.toMatchObject({ code: 'not-found', message: 'Gone.' })
})

test('a lost connection is retryable', async () => {
  callable.mockRejectedValue({ code: 'functions/internal' })
  await expect(renameWorkspace()).rejects.toHaveProperty('retryable', true)
})

test.each([
  ['auth/invalid-refresh-token', 1],
  ['auth/network-request-failed', 0],
])(
  'after an unauthenticated call, the refresh error %s signs out %i times',
  async (code, expectedCount) => {
    callable.mockRejectedValue({ code: 'functions/unauthenticated' })
    getIdToken.mockRejectedValue({ code })
    await expect(renameWorkspace()).rejects.toThrow()
    expect(signOut).toHaveBeenCalledTimes(expectedCount)
  },
)
