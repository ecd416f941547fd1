import { act, fireEvent, screen, within } from '@testing-library/react-native'

function isString(value) {
  return typeof value === 'string'
}

function getHostElement(element) {
  return isString(element.type) ? element : getHostElement(element.parent)
}

/** A browser draws such a string, but React Native does not. */
function findStringsOutsideText() {
  return screen.UNSAFE_root.findAll(({ children }) => children.some(isString))
    .filter((element) => getHostElement(element).type !== 'Text')
    .flatMap(({ children }) => children.filter(isString))
}

/** Runs `action` and every promise and zero-delay timer that it starts, then validates the tree. */
export async function runAndFlush(action = () => {}) {
  await act(async () => {
    void action()
  })
  await act(() => jest.advanceTimersByTimeAsync(0))
  expect(findStringsOutsideText()).toEqual([])
}

/** Searches only the top sheet if one is open, because it covers every other button. */
export function pressButton(name) {
  const topSheet = findNativeViews(/^(Modal|RNSFullWindowOverlay)$/).at(-1)
  const button = (topSheet ? within(topSheet) : screen).getByRole('button', { name })
  return runAndFlush(() => fireEvent.press(button))
}

export function typeText(label, text) {
  const input = screen.getByLabelText(label)
  return runAndFlush(() => fireEvent.changeText(input, text))
}

/** Finds native views, which have no role or text of their own in the test renderer. */
export function findNativeViews(typePattern) {
  return screen.UNSAFE_root.findAll(({ type }) => isString(type) && typePattern.test(type))
}
