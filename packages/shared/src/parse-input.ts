import type * as z from 'zod'
import { KeydayError } from './errors'

/** Returns the parsed `input`, or throws `invalid-argument` with the first issue's message. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): z.output<Schema> {
  const result = schema.safeParse(input, { error: () => 'That request is not valid.' })
  if (result.success) return result.data
  throw new KeydayError('invalid-argument', result.error.issues[0]?.message ?? result.error.message)
}
