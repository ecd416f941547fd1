import * as logger from 'firebase-functions/logger'

/** Omits `error.message`, which can quote user data. */
export function buildLogEntry(operation: string, error: unknown): logger.LogEntry {
  const { name, code, message, stack } = Object(error) as Partial<Error> & { code?: unknown }
  const frames = stack
    ?.replace(message ?? '', '')
    .split('\n')
    .filter((line) => line.startsWith('    at '))
  return { severity: 'ERROR', message: `${operation} failed`, name, code, frames }
}

export function logFailure(operation: string, error: unknown): void {
  logger.write(buildLogEntry(operation, error))
}
