// Describes what each request must have stored at the moment that the server accepted it.
import { getChecklistKey, KEY_DATE_NAMES, KEY_DATES } from '@keyday/shared'

/** Other operations also change these, so the checks for orphans and anchored dates cover them. */
const DERIVED_FIELDS = ['assigneeId', 'requestedFromPartyId', 'requestedFromRole', 'dueDate']
const ANCHOR_FIELDS = ['anchorDate', 'offsetDays', 'counting']
const UNIQUE_TEXT_FIELDS = ['address', 'title', 'name']

/** The value of a write that may have changed the field, to a value that the input does not give. */
export const ANY_VALUE = Symbol('any value')

/** `readValue(tree)` returns the stored value, or `undefined` if its record is deleted. */
function buildWrite(key, value, readValue) {
  return { key, value, readValue: (tree) => (tree.closing ? readValue(tree) : undefined) }
}

function allowAnyValue(key) {
  return { key, value: ANY_VALUE }
}

/** `recordPath` is `closing` or `{collection}/{id}`. */
function findRecord({ closing, children }, recordPath) {
  if (recordPath === 'closing') return closing
  const [collection, recordId] = recordPath.split('/')
  return children[collection].find(({ id }) => id === recordId)
}

function expectClosingExists(value) {
  return { key: 'closing exists', value, readValue: ({ closing }) => closing !== null }
}

function expectExists(recordPath, value) {
  return buildWrite(`${recordPath} exists`, value, (tree) => Boolean(findRecord(tree, recordPath)))
}

function expectField(recordPath, field, value) {
  return buildWrite(
    `${recordPath} ${field}`,
    value,
    (tree) => findRecord(tree, recordPath)?.[field],
  )
}

function expectFields(recordPath, { schedule, ...fields }) {
  return Object.entries({ ...fields, ...schedule })
    .filter(([field]) => !DERIVED_FIELDS.includes(field))
    .map(([field, value]) => expectField(recordPath, field, value))
}

function expectCreation(recordPath, fields) {
  return [expectExists(recordPath, true), ...expectFields(recordPath, fields)]
}

/** History proves that an edit was stored, also once a later edit has replaced its value. */
function expectEdit(recordPath, changes) {
  const historyWrites = UNIQUE_TEXT_FIELDS.filter((field) => field in changes).map((field) =>
    buildWrite(`history has "${changes[field]}"`, true, ({ children }) =>
      children.history.some((entry) => entry.changes.some(({ to }) => to === changes[field])),
    ),
  )
  return [...expectFields(recordPath, changes), ...historyWrites]
}

function expectIncludes(field, item, value) {
  return buildWrite(`${field} includes ${item}`, value, ({ closing }) =>
    closing[field].includes(item),
  )
}

/** The server chooses the item's ID, so a deleted item is found by its title in the history. */
function expectChecklistItem(item) {
  return buildWrite(`"${item.title}" was added`, true, ({ children }) => {
    const { tasks, documents, history } = children
    return (
      [...tasks, ...documents].some(({ checklistKey }) => checklistKey === getChecklistKey(item)) ||
      history.some(({ label }) => label === item.title)
    )
  })
}

function listMoveWrites({ changes }) {
  const movedNames = KEY_DATE_NAMES.filter((name) => KEY_DATES[name].field in changes)
  return [
    ...expectFields('closing', changes),
    ...movedNames.map((name) => allowAnyValue(`metDates includes ${name}`)),
    ...(movedNames.includes('funding') ? [allowAnyValue('funding is confirmed')] : []),
  ]
}

function listTaskWrites({ taskId, changes }) {
  if (!changes.rescheduleTo) return expectEdit(`tasks/${taskId}`, changes)
  return ANCHOR_FIELDS.map((field) => allowAnyValue(`tasks/${taskId} ${field}`))
}

/** A member's `threadReads` are deleted when they leave the team. */
function listThreadReadWrites({ id, lastReadAt }) {
  return [
    buildWrite(`threadReads/${id} was read after ${lastReadAt}`, true, (tree) => {
      const threadRead = findRecord(tree, `threadReads/${id}`)
      return threadRead && threadRead.lastReadAt > lastReadAt
    }),
  ]
}

/** Requests that carry an ID or a precondition. However late a repeat is, it must change nothing. */
export const AT_MOST_ONCE_REQUESTS = {
  createClosing: ({ fields }) => [expectClosingExists(true), ...expectFields('closing', fields)],
  createParty: ({ partyId, fields }) => expectCreation(`parties/${partyId}`, fields),
  createTask: ({ taskId, fields }) => expectCreation(`tasks/${taskId}`, fields),
  createDocumentRequest: ({ documentId, fields }) =>
    expectCreation(`documents/${documentId}`, fields),
  createThread: ({ threadId, fields }) => expectCreation(`threads/${threadId}`, fields),
  moveDates: listMoveWrites,
  attachFile: ({ documentId, file }) =>
    expectCreation(`documents/${documentId}`, { fileKey: file.fileKey, status: 'received' }),
  approveDocument: ({ documentId }) =>
    expectFields(`documents/${documentId}`, { status: 'approved' }),
  removeFile: ({ documentId }) =>
    expectFields(`documents/${documentId}`, { fileKey: null, status: 'requested' }),
  addNote: ({ messageId, body }) => expectCreation(`messages/${messageId}`, { body }),
  assistantReply: (_input, output) =>
    output ? expectCreation(`messages/${output.messageId}`, { threadId: output.threadId }) : [],
  updateDraft: ({ messageId, changes }) => expectFields(`messages/${messageId}`, changes),
  approveDraft: ({ messageId }) => expectFields(`messages/${messageId}`, { draftStatus: 'sent' }),
  discardDraft: ({ messageId }) =>
    expectFields(`messages/${messageId}`, { draftStatus: 'discarded' }),
}

/** Requests that state the intended value. A repeat is a new save of it, and the last save wins. */
export const LAST_WRITE_WINS_REQUESTS = {
  deleteClosing: () => [expectClosingExists(false)],
  updateClosing: ({ changes }) => expectEdit('closing', changes),
  setClosingStatus: ({ status }) => expectFields('closing', { status }),
  updateTeam: ({ addUserIds, removeUserIds }) => [
    ...addUserIds.map((userId) => expectIncludes('memberIds', userId, true)),
    ...removeUserIds.map((userId) => expectIncludes('memberIds', userId, false)),
  ],
  setDateMet: ({ keyDate, met }) => [expectIncludes('metDates', keyDate, met)],
  confirmFunding: ({ confirmed }) => [
    buildWrite(
      'funding is confirmed',
      confirmed,
      (tree) => tree.closing.fundingConfirmedBy !== null,
    ),
  ],
  applyChecklist: ({ checklist }) => checklist.items.map(expectChecklistItem),
  updateParty: ({ partyId, changes }) => expectEdit(`parties/${partyId}`, changes),
  deleteParty: ({ partyId }) => [expectExists(`parties/${partyId}`, false)],
  updateTask: listTaskWrites,
  deleteTask: ({ taskId }) => [expectExists(`tasks/${taskId}`, false)],
  updateDocument: ({ documentId, changes }) => expectEdit(`documents/${documentId}`, changes),
  deleteDocument: ({ documentId }) => [expectExists(`documents/${documentId}`, false)],
  markThreadRead: listThreadReadWrites,
  // The check for orphans covers the stored files.
  discardUnattachedFile: () => [],
  acknowledgeDiscardedFile: () => [],
}
