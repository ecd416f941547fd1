import { LOOPBACK_HOST } from '../../../dev/ports'
import { TEST_PORTS } from '../../emulator/test-environment'

const ACCOUNTS_URL = `http://${LOOPBACK_HOST}:${TEST_PORTS.auth}/identitytoolkit.googleapis.com/v1/accounts`

async function postAuthRequest(method, body) {
  const response = await fetch(`${ACCOUNTS_URL}:${method}?key=emulator`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  })
  const result = await response.json()
  if (!response.ok) throw new Error(result.error.message)
  return result
}

export async function fetchIdToken({ email, password }) {
  const { idToken } = await postAuthRequest('signInWithPassword', {
    email,
    password,
    returnSecureToken: true,
  })
  return idToken
}

export function setPassword(passwordCode, password) {
  return postAuthRequest('resetPassword', { oobCode: passwordCode, newPassword: password })
}
