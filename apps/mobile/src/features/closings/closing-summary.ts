import {
  type CalendarDate,
  type Closing,
  type ClosingItems,
  formatCount,
  formatCountdown,
  formatList,
  formatShortDate,
  listUnmetDeadlines,
} from '@keyday/shared'
import type { ClosingRecord } from './use-closing-record'

export function describeFunding(
  { status, fundingDate, metDates }: Closing,
  today: CalendarDate,
): string {
  if (status === 'cancelled') return 'Contract cancelled'
  if (fundingDate === null) return 'No funding date'
  if (status === 'closed' || metDates.includes('funding'))
    return `Funded ${formatShortDate(fundingDate, today)}`
  const countdown = formatCountdown(fundingDate, today).toLowerCase()
  return fundingDate < today ? `Funding ${countdown}` : `Funds ${countdown}`
}

export function isReadyToClose(
  { status, fundingDate, metDates }: Closing,
  today: CalendarDate,
): boolean {
  return (
    status === 'active' &&
    metDates.includes('funding') &&
    fundingDate !== null &&
    fundingDate <= today
  )
}

function formatNonZeroCounts(...counts: Parameters<typeof formatCount>[]): string {
  return formatList(counts.filter(([count]) => count > 0).map((count) => formatCount(...count)))
}

/** Returns an empty string if nothing is open. */
export function describeOpenItems({ closing, tasks, documents }: ClosingItems): string {
  return formatNonZeroCounts(
    [listUnmetDeadlines(closing).length, 'key date'],
    [tasks.filter(({ done }) => !done).length, 'task'],
    [documents.filter(({ status }) => status === 'requested').length, 'document request'],
  )
}

export function describeDeletion({ parties, tasks, documents, threads }: ClosingRecord): string {
  const contents = formatNonZeroCounts(
    [parties.length, 'party', 'parties'],
    [tasks.length, 'task'],
    [documents.length, 'document'],
    [documents.filter(({ fileKey }) => fileKey !== null).length, 'uploaded file'],
    [threads.length, 'thread'],
  )
  return `This deletes the closing and its history for the whole team${contents && `, along with ${contents}`}. It can't be undone.`
}
