// The part of firebase/firestore that the app calls, over an in-memory map. It applies no rules.
const OPERATORS = {
  '==': (actual, expected) => actual === expected,
  '<=': (actual, expected) => actual !== null && actual <= expected,
  '>': (actual, expected) => actual > expected,
  'array-contains': (actual, expected) => actual.includes(expected),
}

const recordsByPath = new Map()
const listeners = new Set()
let isReachable = true
let generatedIdCount = 0

export function resetFirestore(records) {
  listeners.clear()
  recordsByPath.clear()
  isReachable = true
  for (const [path, record] of Object.entries(records)) recordsByPath.set(path, record)
}

export function setFirestoreReachable(value) {
  isReachable = value
}

/** Changes a record without notifying listeners, like a change that the device missed. */
export function writeWithoutSnapshot(path, changes) {
  recordsByPath.set(path, { ...recordsByPath.get(path), ...changes })
}

function notifyListeners() {
  for (const listener of listeners) listener()
}

function readDocument(path) {
  const record = recordsByPath.get(path)
  return {
    id: path.split('/').at(-1),
    ref: { path },
    metadata: { fromCache: false },
    exists: () => record !== undefined,
    data: () => record,
  }
}

function readQuery({ path, group, filters = [] }) {
  return [...recordsByPath.keys()]
    .filter((recordPath) => {
      const parentSegments = recordPath.split('/').slice(0, -1)
      return group ? parentSegments.at(-1) === group : parentSegments.join('/') === path
    })
    .map(readDocument)
    .filter((document) => filters.every((filter) => filter(document.data())))
}

export function onSnapshot(target, _options, { next }) {
  let previousDocuments = []
  function emitSnapshot() {
    if (!isReachable || !listeners.has(emitSnapshot)) return
    if (target.id) return next(readDocument(target.path))
    const documents = readQuery(target)
    const changes = [
      ...previousDocuments.map((doc) => ({ doc, oldIndex: 0, newIndex: -1 })),
      ...documents.map((doc, newIndex) => ({ doc, oldIndex: -1, newIndex })),
    ]
    previousDocuments = documents
    next({ docs: documents, docChanges: () => changes, metadata: { fromCache: false } })
  }
  listeners.add(emitSnapshot)
  void Promise.resolve().then(emitSnapshot)
  return () => listeners.delete(emitSnapshot)
}

export function doc(parent, ...segments) {
  const path = segments.join('/') || `${parent.path}/generated-${++generatedIdCount}`
  return { path, id: path.split('/').at(-1) }
}

export async function setDoc({ path }, fields) {
  writeWithoutSnapshot(path, fields)
  await Promise.resolve().then(notifyListeners)
}

export const updateDoc = setDoc
export const getDocFromServer = async ({ path }) => readDocument(path)
export const serverTimestamp = () => Date.now()
export const collection = (_firestore, ...segments) => ({ path: segments.join('/') })
export const collectionGroup = (_firestore, group) => ({ group })
export const query = (source, ...filters) => ({ ...source, filters })
export const where = (field, operator, value) => (record) =>
  OPERATORS[operator](record[field], value)
// Results keep their insertion order, and no fixture exceeds a page.
export const orderBy = () => () => true
export const limit = () => () => true
export const disableNetwork = async () => {}
export const enableNetwork = async () => notifyListeners()
