import { beforeEach, expect, test, vi } from 'vitest'
import { PermissionStore } from './permission-store'

const notifications = vi.hoisted(() => ({
  getPermissionsAsync: vi.fn(),
  requestPermissionsAsync: vi.fn(),
}))
vi.mock('expo-notifications', () => notifications)

const UNDETERMINED = { status: 'undetermined', canAskAgain: true }
const ANDROID_UNPROMPTED = { status: 'denied', canAskAgain: true }
const BLOCKED = { status: 'denied', canAskAgain: false }

beforeEach(() => vi.resetAllMocks())

test.each([
  { permission: UNDETERMINED, shouldPrompt: true, expected: 'granted' },
  { permission: UNDETERMINED, shouldPrompt: false, expected: 'undetermined' },
  { permission: ANDROID_UNPROMPTED, shouldPrompt: true, expected: 'granted' },
  { permission: BLOCKED, shouldPrompt: true, expected: 'denied' },
])(
  '$permission with shouldPrompt $shouldPrompt ends as $expected',
  async ({ permission, shouldPrompt, expected }) => {
    notifications.getPermissionsAsync.mockResolvedValue(permission)
    notifications.requestPermissionsAsync.mockResolvedValue({ status: 'granted' })
    const store = new PermissionStore(null)
    await store.refreshPermission(shouldPrompt)
    expect(store.getState()).toBe(expected)
  },
)

test('a refusal on Android is not followed by a second prompt', async () => {
  notifications.getPermissionsAsync.mockResolvedValue(ANDROID_UNPROMPTED)
  notifications.requestPermissionsAsync.mockResolvedValue({ status: 'denied' })
  const store = new PermissionStore(null)
  await store.refreshPermission(true)
  await store.refreshPermission(true)
  expect(notifications.requestPermissionsAsync).toHaveBeenCalledOnce()
})
