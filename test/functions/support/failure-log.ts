import { afterEach, beforeEach, vi } from 'vitest'
import * as failureLog from '../../../apps/functions/src/log-failure'

/** For a test file that causes failures on purpose. Also restores every spy after each test. */
export function stubFailureLog() {
  beforeEach(() => {
    vi.spyOn(failureLog, 'logFailure').mockReturnValue()
  })
  afterEach(() => {
    vi.restoreAllMocks()
  })
}
