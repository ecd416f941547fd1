export const ERROR_CODES = [
  'invalid-argument',
  'unauthenticated',
  'permission-denied',
  'not-found',
  'already-exists',
  'failed-precondition',
  'resource-exhausted',
  // The record changed after the caller read it.
  'aborted',
  'unavailable',
] as const
export type ErrorCode = (typeof ERROR_CODES)[number]

export const NOT_FOUND_MESSAGE = 'Not found or no access.'

/** An expected failure. `message` is shown to the user unchanged. */
export class KeydayError extends Error {
  readonly code: ErrorCode

  constructor(code: ErrorCode, message: string) {
    super(message)
    this.name = 'KeydayError'
    this.code = code
  }

  /** True if the outcome is unknown and the same request may succeed later. */
  get retryable(): boolean {
    return this.code === 'unavailable'
  }
}

export function hasErrorCode(error: unknown, code: ErrorCode): boolean {
  return error instanceof KeydayError && error.code === code
}

export function getErrorMessage(error: unknown): string {
  return error instanceof KeydayError ? error.message : 'Something went wrong. Try again.'
}
