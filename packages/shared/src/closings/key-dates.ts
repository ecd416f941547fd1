import { type CalendarDate, compareDates } from '../calendar/calendar-date'
import {
  type Closing,
  type ClosingDates,
  KEY_DATE_NAMES,
  type KeyDateField,
  type KeyDateName,
} from '../records/closing'

interface KeyDateDefinition {
  field: KeyDateField
  label: string
  /** The name inside a sentence, as in "2 days before funding". */
  noun: string
}

export const KEY_DATES: Record<KeyDateName, KeyDateDefinition> = {
  effective: { field: 'effectiveDate', label: 'Contract effective', noun: 'the effective date' },
  option: { field: 'optionPeriodEnd', label: 'Option period ends', noun: 'the option deadline' },
  appraisal: { field: 'appraisalDate', label: 'Appraisal', noun: 'the appraisal' },
  financing: {
    field: 'financingDeadline',
    label: 'Financing deadline',
    noun: 'the financing deadline',
  },
  walkthrough: { field: 'walkthroughDate', label: 'Walkthrough', noun: 'the walkthrough' },
  signing: { field: 'signingDate', label: 'Signing', noun: 'signing' },
  funding: { field: 'fundingDate', label: 'Funding', noun: 'funding' },
}

export function getKeyDate(dates: ClosingDates, name: KeyDateName): CalendarDate | null {
  return dates[KEY_DATES[name].field]
}

export interface KeyDeadline {
  name: KeyDateName
  date: CalendarDate
  isMet: boolean
}

/** Returns the key dates that are set, in date order. The effective date is not a deadline. */
export function listKeyDeadlines(closing: Closing): KeyDeadline[] {
  const deadlines: KeyDeadline[] = []
  for (const name of KEY_DATE_NAMES) {
    const date = getKeyDate(closing, name)
    if (date !== null && name !== 'effective') {
      deadlines.push({ name, date, isMet: closing.metDates.includes(name) })
    }
  }
  return deadlines.sort((left, right) => compareDates(left.date, right.date))
}

export function listUnmetDeadlines(closing: Closing): KeyDeadline[] {
  return listKeyDeadlines(closing).filter((deadline) => !deadline.isMet)
}

/** Returns `closing.metDates` with `name` included if and only if `isMet`. */
export function getMetDatesAfter(
  closing: Closing,
  name: KeyDateName,
  isMet: boolean,
): KeyDateName[] {
  return KEY_DATE_NAMES.filter((other) =>
    other === name ? isMet : closing.metDates.includes(other),
  )
}

/** These warnings never block a save. */
export function listDateOrderWarnings({
  fundingDate,
  appraisalDate,
  optionPeriodEnd,
}: ClosingDates): string[] {
  if (fundingDate === null) return []
  const warnings: string[] = []
  if (appraisalDate !== null && fundingDate < appraisalDate) {
    warnings.push('Funding falls before the appraisal date.')
  }
  if (optionPeriodEnd !== null && fundingDate < optionPeriodEnd) {
    warnings.push('Funding falls before the option period ends.')
  }
  return warnings
}
