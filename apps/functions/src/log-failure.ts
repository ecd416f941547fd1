import * as logger from 'firebase-functions/logger'

/** Omits `error.message`, which can quote user data. */
export function logFailure(operation: string, error: unknown): void {
  const { name, code, stack } = Object(error) as { name?: string; code?: unknown; stack?: string }
  const frames = stack?.split('\n').filter((line) => line.startsWith('    at '))
  logger.write({ severity: 'ERROR', message: `${operation} failed`, name, code, frames })
}
