import type { ClosingStatus, HistoryAction, HistoryChange, HistoryEntry } from '@keyday/shared'
import {
  describeChange,
  formatHistoryValue,
  type HistoryContext,
  isKeyDateField,
} from './describe-change'

const ACTION_VERBS: Record<HistoryAction, string> = {
  added: 'Added',
  changed: 'Changed',
  removed: 'Removed',
  completed: 'Completed',
  reopened: 'Reopened',
  met: 'Marked met:',
  unmet: 'Marked not met:',
  confirmed: 'Confirmed:',
  unconfirmed: 'Confirmation withdrawn:',
  uploaded: 'Uploaded',
  replaced: 'Replaced the file for',
  approved: 'Approved',
  returned: 'Sent back',
  fileRemoved: 'Deleted the file for',
}

const STATUS_TITLES: Record<ClosingStatus, string> = {
  active: 'Reopened the closing',
  closed: 'Marked the closing closed',
  cancelled: 'Marked the closing cancelled',
}

function describeSubject({ subject, label }: HistoryEntry): string {
  if (subject === 'closing') return 'the closing'
  if (subject === 'keyDate') return label
  if (subject === 'member') return `teammate ${label}`
  return subject === 'party' ? `party ${label}` : `${subject} “${label}”`
}

function describeDateChange(
  label: string,
  { field, from, to }: HistoryChange,
  context: HistoryContext,
): string {
  const [fromText, toText] = [from, to].map((value) => formatHistoryValue(field, value, context))
  if (from === null) return `${label}: set to ${toText}`
  return to === null
    ? `${label}: cleared, was ${fromText}`
    : `${label}: moved from ${fromText} to ${toText}`
}

function describeAction(entry: HistoryEntry): string {
  const statusChange = entry.changes.find(({ field }) => field === 'status')
  if (entry.subject === 'closing' && statusChange)
    return STATUS_TITLES[statusChange.to as ClosingStatus]
  return `${ACTION_VERBS[entry.action]} ${describeSubject(entry)}`
}

export function describeEntry(
  entry: HistoryEntry,
  context: HistoryContext,
): { title: string; lines: string[] } {
  const dateChange = entry.changes.find(({ field }) => isKeyDateField(field))
  return {
    title: dateChange
      ? describeDateChange(entry.label, dateChange, context)
      : describeAction(entry),
    lines: entry.changes
      .filter((change) => change !== dateChange)
      .map((change) =>
        describeChange(
          change,
          entry.action === 'changed' || change.itemLabel !== undefined,
          context,
        ),
      ),
  }
}
