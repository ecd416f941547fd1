import { fireEvent, screen } from '@testing-library/react-native'
import { getPermissionsAsync } from 'expo-notifications'
import { DeviceEventEmitter, Linking, Platform, RefreshControl, Share } from 'react-native'
import { setFirestoreReachable, writeWithoutSnapshot } from './mocks/firestore'
import { pressButton, runAndFlush } from './support/interactions'
import { createPushService, DENIED_PERMISSION, launchApp, WEB_ORIGIN } from './support/launch-app'
import { CLOSING_PATH, THREAD_PATH } from './support/workspace'

const OFFLINE_BANNER = 'Offline — showing saved data.'

function setConnected(isConnected) {
  setFirestoreReachable(isConnected)
  const state = { type: isConnected ? 'wifi' : 'none', isConnected, details: {} }
  return runAndFlush(() => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state))
}

describe('network', () => {
  test('NetInfo makes no reachability probe', async () => {
    await launchApp(CLOSING_PATH)

    await setConnected(true)

    expect(fetch).not.toHaveBeenCalled()
  })

  test('losing the network shows the offline banner', async () => {
    await launchApp(CLOSING_PATH)

    await setConnected(false)

    expect(screen.getByText(OFFLINE_BANNER)).toBeOnTheScreen()
  })

  test('regaining the network removes the offline banner', async () => {
    await launchApp(CLOSING_PATH)
    await setConnected(false)

    await setConnected(true)

    expect(screen.queryByText(OFFLINE_BANNER)).toBeNull()
  })

  test('pull-to-refresh reloads Today', async () => {
    await launchApp('/')
    writeWithoutSnapshot('closings/larkspur/tasks/inspection', { title: 'Order the survey' })
    const [refreshControl] = screen.UNSAFE_getAllByType(RefreshControl)

    await runAndFlush(() => fireEvent(refreshControl, 'refresh'))

    expect(screen.getByText('Order the survey')).toBeOnTheScreen()
    expect(refreshControl.props.refreshing).toBe(false)
  })
})

describe('notifications', () => {
  test('a granted permission registers the device', async () => {
    const pushService = createPushService()

    await launchApp('/account', { pushService })

    expect(pushService.register).toHaveBeenCalledTimes(1)
  })

  test('a tapped notification opens its link', async () => {
    const pushService = createPushService()
    await launchApp('/', { pushService })
    const [listener] = pushService.onReceive.mock.lastCall

    await runAndFlush(() =>
      listener({ title: 'New draft', body: '', link: THREAD_PATH, wasOpened: true }),
    )

    expect(screen.getByText('Called the lender.')).toBeOnTheScreen()
  })

  test('with the permission denied, Account links to Settings', async () => {
    getPermissionsAsync.mockResolvedValue(DENIED_PERMISSION)
    await launchApp('/account')

    await pressButton('Open Settings')

    expect(screen.getByText('Notifications off — enable in Settings.')).toBeOnTheScreen()
    expect(Linking.openSettings).toHaveBeenCalledTimes(1)
  })

  test('with no PushService, Account says that notifications are not set up', async () => {
    await launchApp('/account', { pushService: null })

    expect(screen.getByText(/Notifications are not set up/)).toBeOnTheScreen()
    expect(getPermissionsAsync).not.toHaveBeenCalled()
  })
})

describe('other apps', () => {
  test.each([
    ['Call', 'tel:5125550142'],
    ['Text', 'sms:5125550142'],
    ['Email', 'mailto:marcus@lender.example'],
  ])('%s opens %s', async (action, expectedUrl) => {
    await launchApp(`${CLOSING_PATH}?segment=parties`)

    await pressButton(new RegExp(`^${action} Marcus Oyelaran`))

    expect(Linking.openURL.mock.calls).toEqual([[expectedUrl]])
  })

  test('a device with no mail app says so', async () => {
    Linking.openURL.mockRejectedValue(new Error('Unable to open URL'))
    await launchApp(`${CLOSING_PATH}?segment=parties`)

    await pressButton(/^Email Marcus Oyelaran/)

    expect(screen.getByText(/no app set up for email/)).toBeOnTheScreen()
  })

  test("an approved text opens Messages with the platform's URL syntax", async () => {
    await launchApp(THREAD_PATH)

    await pressButton('Approve & send')

    expect(Linking.openURL).toHaveBeenCalledWith(
      Platform.select({
        ios: 'sms:5125550142&body=Please%20send%20the%20report.',
        android: 'sms:5125550142?body=Please%20send%20the%20report.',
      }),
    )
  })

  test('Share link passes the web link to the share sheet', async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' })
    const url = WEB_ORIGIN + CLOSING_PATH
    await launchApp(CLOSING_PATH)

    await pressButton('Closing menu')
    await pressButton('Share link')

    expect(share).toHaveBeenCalledWith(Platform.select({ ios: { url }, android: { message: url } }))
  })
})
