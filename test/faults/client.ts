import { hasErrorCode, KeydayError, NOT_FOUND_MESSAGE } from '@keyday/shared'
import { deleteApp, initializeApp } from 'firebase/app'
import { getAuth, signInWithEmailAndPassword } from 'firebase/auth'
import { getFirestore, setLogLevel } from 'firebase/firestore'
import { getFunctions } from 'firebase/functions'
import { callFunction } from '../../apps/mobile/src/data/call-function'
import { listenToQuery } from '../../apps/mobile/src/data/listen'
import { queryChildren } from '../../apps/mobile/src/data/queries'
import { createId } from '../../apps/mobile/src/data/writer'
import { UploadStore } from '../../apps/mobile/src/features/uploads/upload-store'
import { connectEmulators, EMULATOR_APP_OPTIONS } from '../../dev/connect-emulators'
import { LOOPBACK_HOST } from '../../dev/ports'
import { createHttpFileStore } from '../../dev/services/http-file-store'
import { TEST_PORTS } from '../emulator/test-environment'
import { reconnectOnStall } from './reconnect-on-stall'
import { InMemoryUnconfirmedFiles } from './unconfirmed-files'

const RETRY_PERCENTAGE = 70

// The SDK logs each write that the rules refuse, and the run causes many on purpose.
setLogLevel('silent')

/** One user's app without its screens: the real data layer, behind a `FaultyNetwork`. */
export class Client {
  constructor({ user, workspace, network, random }) {
    this.user = user
    this.workspace = workspace
    this.network = network
    this.random = random
    this.app = initializeApp(EMULATOR_APP_OPTIONS, user.id)
    this.backend = {
      auth: getAuth(this.app),
      firestore: getFirestore(this.app),
      functions: getFunctions(this.app),
    }
    connectEmulators(this.backend, LOOPBACK_HOST, TEST_PORTS)
    this.writer = { firestore: this.backend.firestore, user }
    this.fileStore = createHttpFileStore(`http://${LOOPBACK_HOST}:${TEST_PORTS.files}`)
    this.uploadStore = new UploadStore({
      fileStore: this.fileStore,
      callServer: (name, input) => network.sendRequest(this.buildCall(name, input)),
      unconfirmedFiles: new InMemoryUnconfirmedFiles(),
    })
  }

  signIn() {
    return signInWithEmailAndPassword(this.backend.auth, this.user.email, this.user.password)
  }

  closeApp() {
    return deleteApp(this.app)
  }

  createId() {
    return createId(this.writer)
  }

  /** A unique value identifies the request that stored it. */
  createUniqueText(prefix) {
    return `${prefix} ${this.createId()}`
  }

  /** Resolves to the records of the listener's first server result. */
  readQuery(spec) {
    const result = new Promise((resolve, reject) => {
      const stopListening = listenToQuery(this.backend.firestore, spec, {
        onRows(rows) {
          stopListening()
          resolve(rows.map(({ record }) => record))
        },
        onError(error) {
          const isDenied = error.code === 'permission-denied'
          reject(isDenied ? new KeydayError('not-found', NOT_FOUND_MESSAGE) : error)
        },
      })
    })
    return reconnectOnStall(this.backend.firestore, result)
  }

  listChildren(closing, collection) {
    return this.readQuery(queryChildren(closing.id, collection))
  }

  async pickChild(closing, collection, isCandidate = () => true) {
    return this.random.pickItem((await this.listChildren(closing, collection)).filter(isCandidate))
  }

  async loadItems(closing) {
    const [tasks, documents] = await Promise.all([
      this.listChildren(closing, 'tasks'),
      this.listChildren(closing, 'documents'),
    ])
    return { closing, tasks, documents }
  }

  /** Whether the user taps Retry after a connection error. */
  shouldRetry() {
    return this.random.pickBoolean(RETRY_PERCENTAGE)
  }

  async sendRequest(request) {
    try {
      return await this.network.sendRequest(request)
    } catch (error) {
      if (!hasErrorCode(error, 'unavailable') || !this.shouldRetry()) throw error
      return this.network.sendRequest(request)
    }
  }

  /** Sends a direct Firestore write. */
  sendWrite({ name, input, send }) {
    const { firestore } = this.backend
    return this.sendRequest({ name, input, send: () => reconnectOnStall(firestore, send()) })
  }

  callServer(name, closing, input = {}) {
    return this.sendRequest(this.buildCall(name, { closingId: closing.id, ...input }))
  }

  buildCall(name, input) {
    return { name, input, send: () => callFunction(this.backend.functions, name, input) }
  }
}
