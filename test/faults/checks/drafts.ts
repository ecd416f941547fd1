import { findMismatches } from './derived-fields'

const CHASE_INTERVAL_MS = 24 * 60 * 60 * 1000

/** The app opens the mail app for each accepted approval, so each distinct one is a send. */
export function* findRepeatedSends({ children }, { deliveries }) {
  const approvals = deliveries.filter(({ name, error }) => name === 'approveDraft' && !error)
  for (const { id, draftStatus } of children.messages.filter(({ kind }) => kind === 'draft')) {
    const approvalIds = new Set(
      approvals.filter(({ input }) => input.messageId === id).map(({ input }) => input.approvalId),
    )
    if (approvalIds.size > 1) yield `messages/${id} has ${approvalIds.size} accepted approvals`

    const entryCount = children.history.filter(({ subjectId }) => subjectId === id).length
    if (entryCount !== (draftStatus === 'sent' ? 1 : 0)) {
      yield `messages/${id} is ${draftStatus} and has ${entryCount} approvals in the history`
    }
  }
}

export function* findRepeatedChases({ children }) {
  const sentDrafts = children.messages.filter(({ draftStatus }) => draftStatus === 'sent')
  for (const documentId of new Set(sentDrafts.flatMap((draft) => draft.draftDocumentIds))) {
    const chaseTimes = sentDrafts
      .filter(({ draftDocumentIds }) => draftDocumentIds.includes(documentId))
      .map(({ approval }) => approval.approvedAt)
      .sort((left, right) => left - right)
    for (let index = 1; index < chaseTimes.length; index += 1) {
      const intervalMs = chaseTimes[index] - chaseTimes[index - 1]
      if (intervalMs < CHASE_INTERVAL_MS) {
        yield `documents/${documentId} was chased again after ${intervalMs} ms`
      }
    }

    const document = children.documents.find(({ id }) => id === documentId)
    if (document) yield* findMismatches('documents', document, { lastChasedAt: chaseTimes.at(-1) })
  }
}
