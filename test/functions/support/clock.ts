import { onTestFinished, vi } from 'vitest'

/** Freezes `Date` in this process until the test ends. Timers and the emulators keep real time. */
export function setClock(time) {
  vi.setSystemTime(time)
  onTestFinished(() => {
    vi.useRealTimers()
  })
}
