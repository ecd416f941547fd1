import {
  type Closing,
  type Deadline,
  getKeyDatePath,
  getSegmentPath,
  getStreet,
} from '@keyday/shared'
import type { NotificationContent } from './notify'

const MAX_NAMED_DEADLINES = 3

/** Returns one notification for all of `deadlines`, or `null` if there are none. */
export function buildReminder(
  deadlines: Deadline[],
  closings: Closing[],
): NotificationContent | null {
  const [first] = deadlines
  if (!first) return null
  const streets = new Map(closings.map(({ id, address }) => [id, getStreet(address)]))

  if (deadlines.length === 1) {
    return {
      kind: 'reminder',
      title: `Tomorrow: ${first.title}`,
      body: streets.get(first.closingId) ?? '',
      link:
        first.kind === 'keyDate'
          ? getKeyDatePath(first.closingId, first.id)
          : getSegmentPath(first.closingId, 'tasks', first.id),
    }
  }
  const lines = deadlines
    .slice(0, MAX_NAMED_DEADLINES)
    .map(({ title, closingId }) => `${title} (${streets.get(closingId)})`)
  if (deadlines.length > MAX_NAMED_DEADLINES)
    lines.push(`and ${deadlines.length - MAX_NAMED_DEADLINES} more`)
  return {
    kind: 'reminder',
    title: `${deadlines.length} deadlines tomorrow`,
    body: lines.join(', '),
    link: `/?day=${first.date}`,
  }
}
