import {
  type CalendarDate,
  type ClosingDocument,
  findSoleOwingParty,
  formatCountdown,
  formatDate,
  formatPartyRole,
  joinDetails,
  type Party,
  PARTY_ROLE_LABELS,
} from '@keyday/shared'

const KILOBYTE = 1024
const MEGABYTE = 1024 * KILOBYTE

type SizeUnit = 'KB' | 'MB'

function chooseUnit(sizeBytes: number): SizeUnit {
  return sizeBytes <= 999 * KILOBYTE ? 'KB' : 'MB'
}

function formatAmount(sizeBytes: number, unit: SizeUnit): string {
  return unit === 'KB' ? String(Math.ceil(sizeBytes / KILOBYTE)) : (sizeBytes / MEGABYTE).toFixed(1)
}

export function formatFileSize(sizeBytes: number): string {
  const unit = chooseUnit(sizeBytes)
  return `${formatAmount(sizeBytes, unit)} ${unit}`
}

export function formatProgress(sentBytes: number, totalBytes: number): string {
  return `${formatAmount(sentBytes, chooseUnit(totalBytes))} of ${formatFileSize(totalBytes)}`
}

export function describeFile({ mimeType, sizeBytes }: ClosingDocument): string {
  return joinDetails(
    mimeType === 'application/pdf' ? 'PDF' : 'Photo',
    formatFileSize(sizeBytes ?? 0),
  )
}

/** Returns "Marcus Oyelaran, lender" if one party owes the document, otherwise the role. */
export function describeOwingParty(document: ClosingDocument, parties: Party[]): string | null {
  const party = findSoleOwingParty(document, parties)
  if (party) return `${party.name}, ${formatPartyRole(party.role)}`
  return document.requestedFromRole && PARTY_ROLE_LABELS[document.requestedFromRole]
}

export function describeNeededBy(dueDate: CalendarDate, today: CalendarDate): string {
  return dueDate <= today
    ? formatCountdown(dueDate, today).toLowerCase()
    : `by ${formatDate(dueDate, today)}`
}
