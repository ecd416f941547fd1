import { getKeyDate } from '../closings/key-dates'
import type { KeyDateName } from '../records/closing'
import type { ClosingContents } from '../records/closing-contents'
import type { DraftFact, DraftMessage } from '../records/message'
import { getPartyAddress } from './recipients'

export type DraftFactReference = Omit<DraftFact, 'value'>

const DELETED = 'deleted'
const DONE = 'done'
const RECEIVED = 'received'

export function readFactValue(
  { kind, targetId }: DraftFactReference,
  { closing, tasks, documents }: ClosingContents,
): string | null {
  switch (kind) {
    case 'address':
      return closing.address
    case 'status':
      return closing.status
    case 'side':
      return closing.side
    case 'keyDate':
      return getKeyDate(closing, targetId as KeyDateName)
    case 'dateMet':
      return String(closing.metDates.includes(targetId as KeyDateName))
    case 'taskDueDate': {
      const task = tasks.find(({ id }) => id === targetId)
      if (!task) return DELETED
      return task.done ? DONE : task.dueDate
    }
    case 'documentDueDate': {
      const document = documents.find(({ id }) => id === targetId)
      return document ? document.dueDate : DELETED
    }
    case 'documentState': {
      const document = documents.find(({ id }) => id === targetId)
      if (!document) return DELETED
      if (document.status !== 'requested') return RECEIVED
      const source = document.requestedFromPartyId ?? document.requestedFromRole
      return source === null ? 'requested' : `requested:${source}`
    }
  }
}

function describeChangedFact(
  { kind, label, value }: DraftFact,
  currentValue: string | null,
): string {
  if (kind === 'address' || kind === 'status' || kind === 'side')
    return `The closing's ${kind} changed.`
  if (currentValue === DELETED) return `“${label}” was deleted.`
  if (currentValue === DONE) return `“${label}” is now done.`
  if (kind === 'dateMet')
    return `“${label}” is ${currentValue === 'true' ? 'now' : 'no longer'} marked met.`
  if (kind !== 'documentState') return `The date for “${label}” moved.`
  if (currentValue === RECEIVED) return `“${label}” has arrived.`
  return value === RECEIVED ? `“${label}” is requested again.` : `The party for “${label}” changed.`
}

/** Returns why `draft` no longer matches `contents`, or `null` if it is current. */
export function findStaleReason(draft: DraftMessage, contents: ClosingContents): string | null {
  for (const recipient of draft.draftRecipients) {
    const party = contents.parties.find(({ id }) => id === recipient.partyId)
    if (!party) return `${recipient.name} was removed from this closing.`
    const isUnchanged =
      party.name === recipient.name &&
      party.role === recipient.role &&
      getPartyAddress(party, draft.draftChannel) === recipient.address
    if (!isUnchanged) return `The details for ${recipient.name} changed.`
  }
  for (const fact of draft.draftFacts) {
    const currentValue = readFactValue(fact, contents)
    if (currentValue !== fact.value) return describeChangedFact(fact, currentValue)
  }
  return null
}
