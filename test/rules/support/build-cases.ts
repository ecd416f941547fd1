// A case is a request (`caller`, `operation`, `path`, and `data` or `filters`) with a `name` and
// the `expected` outcome. The Vitest files and the mutation script run the same cases.
import { inspect } from 'node:util'
import { ALL_CALLERS } from './callers'
import { overrideData } from './requests'

export function buildCase(request, isAllowed, detail = '') {
  const name = `${request.caller} ${isAllowed ? 'can' : 'cannot'} ${request.operation} ${request.path}`
  return {
    ...request,
    name: `${name} ${detail}`.trim(),
    expected: isAllowed ? 'allowed' : 'denied',
  }
}

export function buildCallerCases(buildRequest, allowedCallers, detail = '') {
  return ALL_CALLERS.map((caller) =>
    buildCase(buildRequest(caller), allowedCallers.includes(caller), detail),
  )
}

export function buildDataCase(request, fields, isAllowed) {
  const options = {
    compact: true,
    breakLength: Infinity,
    maxStringLength: 40,
    maxArrayLength: 8,
    depth: 1,
  }
  return buildCase(overrideData(request, fields), isAllowed, `with ${inspect(fields, options)}`)
}

/** `valuesByField` maps a field to its `allowed` and `denied` values. Each case sets one field. */
export function buildFieldCases(request, valuesByField) {
  return Object.entries(valuesByField).flatMap(([field, { allowed = [], denied = [] }]) => [
    ...allowed.map((value) => buildDataCase(request, { [field]: value }, true)),
    ...denied.map((value) => buildDataCase(request, { [field]: value }, false)),
  ])
}

/** The rules must allow what `schema` outputs for an input, and deny an input that it rejects. */
export function partitionBySchema(schema, inputs) {
  const isValid = (input) => schema.safeParse(input).success
  return {
    allowed: inputs.filter(isValid).map((input) => schema.parse(input)),
    denied: inputs.filter((input) => !isValid(input)),
  }
}
