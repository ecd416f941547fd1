// Runs the React Native build of firebase/auth, with its HTTP requests answered in memory.
import { deleteApp, getApps, initializeApp } from 'firebase/app'
import { initializeAuth, signInWithEmailAndPassword } from 'firebase/auth'
import { SESSION_PERSISTENCE } from '../../apps/mobile/src/auth/persistence'
import { keychain } from './mocks/secure-store'

const ID_TOKEN = 'a'.repeat(3000)
const RESPONSES_BY_METHOD = {
  signInWithPassword: {
    localId: 'jordan',
    idToken: ID_TOKEN,
    refreshToken: 'refresh',
    expiresIn: '3600',
  },
  lookup: { users: [{ localId: 'jordan', email: 'jordan@team.example' }] },
}

async function restartAuth() {
  await Promise.all(getApps().map(deleteApp))
  const auth = initializeAuth(initializeApp({ apiKey: 'api-key' }), {
    persistence: SESSION_PERSISTENCE,
  })
  await auth.authStateReady()
  return auth
}

async function signIn() {
  const auth = await restartAuth()
  await signInWithEmailAndPassword(auth, 'jordan@team.example', 'password')
  return auth
}

beforeEach(() => {
  keychain.items.clear()
  fetch.mockImplementation(async (url) => {
    const [, method] = /accounts:(\w+)/.exec(url)
    return { ok: true, json: async () => RESPONSES_BY_METHOD[method] }
  })
})

test('a restart restores the session from the keychain', async () => {
  await signIn()

  const { currentUser } = await restartAuth()

  expect(await currentUser.getIdToken()).toBe(ID_TOKEN)
})

test('signing out empties the keychain', async () => {
  const auth = await signIn()

  await auth.signOut()

  expect([...keychain.items.keys()]).toEqual([])
})
