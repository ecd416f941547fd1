import { fireEvent, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'
import { ThemeProvider } from '../../apps/mobile/src/theme/theme'
import { ClockProvider } from '../../apps/mobile/src/ui/clock'
import { DateField } from '../../apps/mobile/src/ui/DateField'
import { NATIVE_MODULES } from './mocks/native-modules'
import { findNativeViews, pressButton, runAndFlush } from './support/interactions'

const openAndroidDialog = NATIVE_MODULES.RNCDatePicker.open
const onChange = jest.fn()
let closeAndroidDialog

function FundingField(props) {
  return (
    <ThemeProvider>
      <ClockProvider>
        <DateField label="Funding" value="2027-03-20" onChange={onChange} {...props} />
      </ClockProvider>
    </ThemeProvider>
  )
}

function findIosPicker() {
  return findNativeViews(/DateTimePicker/)[0]
}

/** Returns `undefined` if no picker has opened. */
function getPreselectedTimestamp() {
  return Platform.OS === 'ios'
    ? findIosPicker()?.props.date
    : openAndroidDialog.mock.lastCall?.[0].value
}

function pickInstant(isoInstant) {
  const timestamp = Date.parse(isoInstant)
  return runAndFlush(() =>
    Platform.OS === 'ios'
      ? fireEvent(findIosPicker(), 'change', { nativeEvent: { timestamp } })
      : closeAndroidDialog({ action: 'dateSetAction', timestamp }),
  )
}

beforeEach(() => {
  openAndroidDialog.mockImplementation(
    () => new Promise((resolve) => (closeAndroidDialog = resolve)),
  )
})

test.each([
  ['America/Los_Angeles', '2027-03-25T23:30:00-07:00'],
  ['Asia/Manila', '2027-03-25T00:15:00+08:00'],
])('in %s, picking %s stores the local day', async (timeZone, isoInstant) => {
  setTimeZone(timeZone)
  render(<FundingField />)

  await pressButton('Funding')
  await pickInstant(isoInstant)

  expect(onChange.mock.calls).toEqual([['2027-03-25']])
})

test.each([
  ['America/Los_Angeles', '2027-03-20T00:00:00-07:00'],
  ['Asia/Manila', '2027-03-20T00:00:00+08:00'],
])('in %s, the picker opens on the stored day', async (timeZone, expectedInstant) => {
  setTimeZone(timeZone)
  render(<FundingField />)

  await pressButton('Funding')

  expect(getPreselectedTimestamp()).toBe(Date.parse(expectedInstant))
})

test('a read-only field opens no picker', async () => {
  render(<FundingField readOnly />)

  await pressButton('Funding')

  expect(getPreselectedTimestamp()).toBeUndefined()
})

test('Clear stores null', async () => {
  render(<FundingField />)

  await pressButton('Clear Funding')

  expect(onChange.mock.calls).toEqual([[null]])
})

if (Platform.OS === 'ios') {
  test('an empty field can take the preselected day', async () => {
    render(<FundingField value={null} />)

    await pressButton('Funding')
    await pressButton(/^Use /)

    expect(onChange.mock.calls).toEqual([['2027-03-10']])
  })
}

if (Platform.OS === 'android') {
  test('a render does not reset the open dialog', async () => {
    render(<FundingField />)
    await pressButton('Funding')

    screen.rerender(<FundingField hint="A teammate changed this closing." />)

    expect(openAndroidDialog).toHaveBeenCalledTimes(1)
  })

  test('dismissing the dialog stores nothing', async () => {
    render(<FundingField />)
    await pressButton('Funding')

    await runAndFlush(() => closeAndroidDialog({ action: 'dismissedAction' }))

    expect(onChange).not.toHaveBeenCalled()
  })
}
