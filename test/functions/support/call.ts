import * as callables from '../../../apps/functions/src/callables'
import { LOOPBACK_HOST, PROJECT_ID } from '../../../dev/ports'
import { TEST_PORTS } from '../../emulator/test-environment'
import { fetchIdToken } from './auth'

const FUNCTIONS_URL = `http://${LOOPBACK_HOST}:${TEST_PORTS.functions}/${PROJECT_ID}/us-central1`

// Keeps in-process calls away from a model that the developer's shell has configured.
delete process.env.MODEL_BASE_URL

/** Runs the handler in this process, where a test can set the clock and the environment. */
export function callInProcess(user, name, data) {
  return callables[name].run({ auth: { uid: user.id }, data })
}

/** Calls the Functions emulator, signed out if `user` is `null`. Rejects like `callInProcess`. */
export async function callOverHttp(user, name, data) {
  const response = await fetch(`${FUNCTIONS_URL}/${name}`, {
    method: 'POST',
    headers: {
      'Content-Type': 'application/json',
      ...(user && { Authorization: `Bearer ${await fetchIdToken(user)}` }),
    },
    body: JSON.stringify({ data }),
  })
  const { result, error } = await response.json()
  if (!error) return result
  const code = error.status.toLowerCase().replaceAll('_', '-')
  throw Object.assign(new Error(error.message), { code, details: error.details })
}

/** Resolves to `ok`, or to the error code with which `call` rejects. */
export function getResultCode(call) {
  return call.then(
    () => 'ok',
    (error) => error.code,
  )
}
