import type { ClosingContents, HistoryEntry, HistorySubject, OwnedRecord } from '@keyday/shared'

function toAddition(
  subject: HistorySubject,
  label: string,
  { id, ownerId, createdAt }: OwnedRecord,
): HistoryEntry {
  return {
    id: `added:${id}`,
    userId: ownerId,
    createdAt,
    subject,
    subjectId: id,
    label,
    action: 'added',
    changes: [],
    reason: null,
    origin: null,
  }
}

/**
 * Merges stored `entries` with the additions, which are derived from each record's `ownerId` and
 * `createdAt`. If `hasOlderEntries`, additions older than the oldest loaded entry are omitted.
 */
export function mergeAdditions(
  entries: HistoryEntry[],
  { closing, parties, tasks, documents }: ClosingContents,
  hasOlderEntries: boolean,
): HistoryEntry[] {
  // One stored entry covers all the items of a checklist.
  const additions = [
    ...tasks
      .filter(({ checklistKey }) => !checklistKey)
      .map((task) => toAddition('task', task.title, task)),
    ...documents
      .filter(({ checklistKey }) => !checklistKey)
      .map((document) => toAddition('document', document.name, document)),
    ...parties.map((party) => toAddition('party', party.name, party)),
    ...entries.flatMap(({ subject, subjectId, label, origin }) =>
      origin ? toAddition(subject, label, { ...origin, id: subjectId }) : [],
    ),
    toAddition('closing', closing.address, closing),
  ]
  const earliestInstant = hasOlderEntries ? (entries.at(-1)?.createdAt ?? 0) : 0
  return [...entries, ...additions.filter(({ createdAt }) => createdAt >= earliestInstant)].sort(
    (left, right) => right.createdAt - left.createdAt,
  )
}
