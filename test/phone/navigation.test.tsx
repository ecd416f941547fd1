import { fireEvent, screen } from '@testing-library/react-native'
import { Keyboard, Linking, Modal, Platform } from 'react-native'
import { findNativeViews, pressButton, runAndFlush, typeText } from './support/interactions'
import { launchApp, WEB_ORIGIN } from './support/launch-app'
import { CLOSING_PATH, THREAD_PATH } from './support/workspace'

function listTabs() {
  return findNativeViews(/^RNSTabsScreen/).map(({ props }) => [props.title, props.badgeValue])
}

function receiveLink(url) {
  return runAndFlush(() => {
    for (const [, listener] of Linking.addEventListener.mock.calls) listener({ url })
  })
}

describe('native tabs', () => {
  test('Threads has the unread count as its badge', async () => {
    await launchApp('/')

    expect(listTabs()).toEqual([
      ['Today', undefined],
      ['Closings', undefined],
      ['Threads', '2'],
      ['Account', undefined],
    ])
  })

  test('reading the thread removes the badge', async () => {
    await launchApp('/')

    await receiveLink(WEB_ORIGIN + THREAD_PATH)
    await pressButton('Back')

    expect(listTabs()).toContainEqual(['Threads', undefined])
  })
})

describe('links', () => {
  test.each([WEB_ORIGIN + THREAD_PATH, `keyday:/${THREAD_PATH}`])(
    '%s opens the thread in the running app',
    async (url) => {
      await launchApp('/')

      await receiveLink(url)

      expect(screen.getByText('Called the lender.')).toBeOnTheScreen()
    },
  )

  test('a link opens its thread after sign-in', async () => {
    await launchApp(THREAD_PATH, { userId: null })

    await typeText('Email', 'jordan@team.example')
    await typeText('Password', 'password')
    await pressButton('Sign in')

    expect(screen.getByText('Called the lender.')).toBeOnTheScreen()
  })

  test('Back leads from a launch link to the tabs', async () => {
    await launchApp(CLOSING_PATH)

    await pressButton('Back')

    expect(screen.getByLabelText('Search closings')).toBeOnTheScreen()
  })
})

describe('sheets', () => {
  test('a sheet does not cover a screen that a link opens', async () => {
    await launchApp(CLOSING_PATH)
    await pressButton('Closing menu')

    await receiveLink(WEB_ORIGIN + THREAD_PATH)

    expect(screen.queryByText('Delete closing', { includeHiddenElements: true })).toBeNull()
  })

  test('opening a sheet dismisses the keyboard that would cover it', async () => {
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss')
    await launchApp(THREAD_PATH)

    await pressButton('Chase document')

    expect(dismissKeyboard).toHaveBeenCalledTimes(1)
  })

  test('leaving an edited form asks first', async () => {
    await launchApp('/closings')
    await pressButton('New closing')
    await typeText('Property address', '77 Tern Hollow')

    await pressButton('Back')

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen()
  })

  if (Platform.OS === 'android') {
    test('the system Back button closes only the top sheet', async () => {
      await launchApp(`${CLOSING_PATH}?segment=tasks`)
      await pressButton(/^Book the inspection/)
      await pressButton('Delete task')

      await runAndFlush(() => fireEvent(screen.UNSAFE_getAllByType(Modal).at(-1), 'requestClose'))

      expect(screen.queryByText(/^Delete .*\?$/)).toBeNull()
      expect(screen.getByText('Edit task')).toBeOnTheScreen()
    })
  }
})

describe('the workspace page', () => {
  test("is not linked from the owner's Account", async () => {
    await launchApp('/account', { userId: 'morgan' })

    expect(screen.getByText('Morgan Hale')).toBeOnTheScreen()
    expect(screen.queryByText('Manage workspace')).toBeNull()
  })

  test('is not found at its path', async () => {
    await launchApp('/workspace', { userId: 'morgan' })

    expect(screen.getByText('Not found or no access.')).toBeOnTheScreen()
  })
})
