import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'
import { initializeTestEnvironment } from '@firebase/rules-unit-testing'
import { deleteApp, initializeApp } from 'firebase-admin/app'
import { getFirestore } from 'firebase-admin/firestore'
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDocFromServer,
  getDocsFromServer,
  query,
  setDoc,
  setLogLevel,
  updateDoc,
  where,
} from 'firebase/firestore'
import { LOOPBACK_HOST } from '../../../dev/ports'
import { resolveFromRoot } from '../../../scripts/paths'
import { connectAdmin } from '../../emulator/connect-admin'
import { TEST_PORTS } from '../../emulator/test-environment'
import { ALL_CALLERS, SIGNED_OUT } from './callers'
import { FIXTURES } from './fixtures'

export const RULES_SOURCE = readFileSync(resolveFromRoot('firebase/firestore.rules'), 'utf8')

connectAdmin(LOOPBACK_HOST, TEST_PORTS)
// The SDK logs a warning for every denied write.
setLogLevel('error')

function buildQuery(client, { path, isCollectionGroup, filters = [] }) {
  const source = isCollectionGroup ? collectionGroup(client, path) : collection(client, path)
  return query(source, ...filters.map((filter) => where(...filter)))
}

const OPERATIONS = {
  get: (client, { path }) => getDocFromServer(doc(client, path)),
  list: (client, request) => getDocsFromServer(buildQuery(client, request)),
  create: (client, { path, data }) => setDoc(doc(client, path), data),
  update: (client, { path, data }) => updateDoc(doc(client, path), data),
  delete: (client, { path }) => deleteDoc(doc(client, path)),
}
const WRITE_OPERATIONS = ['create', 'update', 'delete']

/** The engine also reports an exceeded evaluation limit as `permission-denied`. */
function isDeniedByRules(error) {
  return error.code === 'permission-denied' && !error.message.includes('maximum')
}

function initializeEnvironment(projectId, rules) {
  const firestore = { host: LOOPBACK_HOST, port: TEST_PORTS.firestore, rules }
  return initializeTestEnvironment({ projectId, firestore })
}

/** Loads the rules and `FIXTURES` into a new emulator project. */
export async function createRulesProject() {
  const projectId = `demo-rules-${randomUUID()}`
  const environment = await initializeEnvironment(projectId, RULES_SOURCE)
  const adminApp = initializeApp({ projectId }, projectId)
  const admin = getFirestore(adminApp)

  function createClient(caller) {
    return caller === SIGNED_OUT
      ? environment.unauthenticatedContext().firestore()
      : environment.authenticatedContext(caller).firestore()
  }

  async function restoreFixtures(paths) {
    const batch = admin.batch()
    for (const path of paths) {
      if (FIXTURES.has(path)) batch.set(admin.doc(path), FIXTURES.get(path))
      else batch.delete(admin.doc(path))
    }
    await batch.commit()
  }

  const clients = new Map(ALL_CALLERS.map((caller) => [caller, createClient(caller)]))
  await restoreFixtures(FIXTURES.keys())

  return {
    /** Returns `allowed` or `denied`. Reverts an allowed write, so cases run in any order. */
    async sendRequest(request) {
      try {
        await OPERATIONS[request.operation](clients.get(request.caller), request)
      } catch (error) {
        if (isDeniedByRules(error)) return 'denied'
        throw error
      }
      if (WRITE_OPERATIONS.includes(request.operation)) await restoreFixtures([request.path])
      return 'allowed'
    },
    async loadRules(rules) {
      const loader = await initializeEnvironment(projectId, rules)
      await loader.cleanup()
    },
    async close() {
      await Promise.all([environment.cleanup(), deleteApp(adminApp)])
    },
  }
}
