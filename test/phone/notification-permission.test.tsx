import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications'
import { Platform } from 'react-native'
import { PermissionStore } from '../../apps/mobile/src/features/notifications/permission-store'

const GRANTED = { status: 'granted', granted: true, canAskAgain: true }
// Android 13 and later report the same response before the first prompt and after one refusal.
const ANDROID_NOT_GRANTED = { status: 'denied', granted: false, canAskAgain: true }
const NEVER_PROMPTED = Platform.select({
  ios: { status: 'undetermined', granted: false, canAskAgain: true },
  android: ANDROID_NOT_GRANTED,
})
const REFUSED_ONCE = Platform.select({
  ios: { status: 'denied', granted: false, canAskAgain: false },
  android: ANDROID_NOT_GRANTED,
})

let permissionStore

function setPromptResponse(permission) {
  requestPermissionsAsync.mockImplementation(async () => {
    getPermissionsAsync.mockResolvedValue(permission)
    return permission
  })
}

beforeEach(() => {
  getPermissionsAsync.mockResolvedValue(NEVER_PROMPTED)
  permissionStore = new PermissionStore(null)
})

test('the first launch shows the system prompt', async () => {
  setPromptResponse(GRANTED)

  await permissionStore.refreshPermission(true)

  expect(permissionStore.getState()).toBe('granted')
})

test('returning to the foreground after a refusal does not prompt again', async () => {
  setPromptResponse(REFUSED_ONCE)
  await permissionStore.refreshPermission(true)

  await permissionStore.refreshPermission(true)

  expect(requestPermissionsAsync).toHaveBeenCalledTimes(1)
})

test('a user who turned notifications off is not prompted', async () => {
  await permissionStore.refreshPermission(false)

  expect(requestPermissionsAsync).not.toHaveBeenCalled()
})

test('a permission granted in Settings replaces a refusal', async () => {
  setPromptResponse(REFUSED_ONCE)
  await permissionStore.refreshPermission(true)
  getPermissionsAsync.mockResolvedValue(GRANTED)

  await permissionStore.refreshPermission(true)

  expect(permissionStore.getState()).toBe('granted')
})
