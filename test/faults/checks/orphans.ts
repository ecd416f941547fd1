import { findMismatches } from './derived-fields'

function* findOrphanedFiles({ children, fileKeys }) {
  const attachedKeys = children.documents.flatMap(({ fileKey }) => fileKey ?? [])
  for (const fileKey of fileKeys) {
    if (!attachedKeys.includes(fileKey)) yield `file ${fileKey} belongs to no document`
  }
  for (const fileKey of attachedKeys) {
    if (!fileKeys.includes(fileKey)) yield `file ${fileKey} is attached but not stored`
  }
}

function* findOrphanedChildren({ closing, children }) {
  if (closing?.status === 'deleting') yield 'the deletion did not finish'
  for (const [collection, records] of Object.entries(children)) {
    for (const { id, threadId } of records) {
      if (closing === null) yield `${collection}/${id} has no closing`
      else if (threadId && !children.threads.some((thread) => thread.id === threadId)) {
        yield `${collection}/${id} has no thread`
      }
    }
  }
}

function* findWrongDraftReferences({ children }) {
  const pendingDrafts = children.messages.filter(({ draftStatus }) => draftStatus === 'pending')
  for (const thread of children.threads) {
    const hasPendingDraft = pendingDrafts.some(({ threadId }) => threadId === thread.id)
    yield* findMismatches('threads', thread, { hasPendingDraft })
  }
  for (const document of children.documents) {
    const drafts = pendingDrafts.filter((draft) => draft.draftDocumentIds.includes(document.id))
    if (drafts.length > 1) yield `documents/${document.id} has ${drafts.length} pending drafts`
    yield* findMismatches('documents', document, { pendingDraftId: drafts[0]?.id ?? null })
  }
}

function* findWrongPartyReferences({ children }) {
  for (const document of children.documents.filter((other) => other.requestedFromPartyId)) {
    const party = children.parties.find(({ id }) => id === document.requestedFromPartyId)
    if (party) yield* findMismatches('documents', document, { requestedFromRole: party.role })
    else yield `documents/${document.id} is requested from a deleted party`
  }
}

function* findFormerMemberReferences({ closing, children }, { users }) {
  const outsiderIds = users
    .filter(({ id, role }) => role !== 'owner' && !closing?.memberIds.includes(id))
    .map(({ id }) => id)
  for (const { id, done, assigneeId } of children.tasks) {
    if (!done && outsiderIds.includes(assigneeId)) yield `tasks/${id} is assigned to a non-member`
  }
  for (const { id, userId } of children.threadReads) {
    if (outsiderIds.includes(userId)) yield `threadReads/${id} belongs to a non-member`
  }
}

export function* findOrphans(tree, run) {
  yield* findOrphanedFiles(tree)
  yield* findOrphanedChildren(tree)
  yield* findWrongDraftReferences(tree)
  yield* findWrongPartyReferences(tree)
  yield* findFormerMemberReferences(tree, run)
}
