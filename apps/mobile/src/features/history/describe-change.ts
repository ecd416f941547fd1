import {
  type CalendarDate,
  capitalizeFirst,
  formatCount,
  formatPrice,
  formatShortDate,
  type HistoryChange,
  type HistoryValue,
  KEY_DATES,
  type KeyDateName,
  type Party,
  PARTY_ROLE_LABELS,
  type PartyRole,
} from '@keyday/shared'
import { preventLineBreaks } from '../../ui/prevent-line-breaks'

export interface HistoryContext {
  today: CalendarDate
  parties: Party[]
  getUserLabel: (userId: string) => string
}

const FIELD_LABELS: Record<string, string> = {
  purchasePriceCents: 'Price',
  dueDate: 'Due',
  anchorDate: 'Counted from',
  offsetDays: 'Offset',
  assigneeId: 'Assignee',
  contractDeadline: 'Contract deadline',
  requestedFromPartyId: 'Requested from',
  requestedFromRole: 'Owed by',
  itemCount: 'Items added',
  draftTo: 'To',
}

const EMPTY_VALUE_LABELS: Record<string, string> = { assigneeId: 'unassigned', dueDate: 'no date' }
const FREE_TEXT_FIELDS = ['address', 'title', 'name']

export function isKeyDateField(field: string): boolean {
  return Object.values(KEY_DATES).some((keyDate) => keyDate.field === field)
}

export function formatHistoryValue(
  field: string,
  value: HistoryValue,
  context: HistoryContext,
): string {
  if (value === null) return EMPTY_VALUE_LABELS[field] ?? 'none'
  if (typeof value === 'boolean') return value ? 'yes' : 'no'
  if (typeof value === 'number') {
    if (field === 'purchasePriceCents') return formatPrice(value) || 'none'
    return field === 'offsetDays'
      ? `${formatCount(Math.abs(value), 'day')} ${value < 0 ? 'before' : 'after'}`
      : String(value)
  }
  if (field === 'dueDate' || isKeyDateField(field))
    return preventLineBreaks(formatShortDate(value, context.today))
  switch (field) {
    case 'anchorDate':
      return KEY_DATES[value as KeyDateName].label
    case 'assigneeId':
      return context.getUserLabel(value)
    case 'requestedFromPartyId':
      return context.parties.find(({ id }) => id === value)?.name ?? 'a removed party'
    case 'role':
    case 'requestedFromRole':
      return PARTY_ROLE_LABELS[value as PartyRole]
    case 'status':
    case 'side':
    case 'holidays':
    case 'counting':
      return capitalizeFirst(value)
    default:
      return value
  }
}

/** Returns "Label: old → new", or "Label: value" if `showsTransition` is false. */
export function describeChange(
  { field, from, to, itemLabel }: HistoryChange,
  showsTransition: boolean,
  context: HistoryContext,
): string {
  const label = itemLabel ?? FIELD_LABELS[field] ?? capitalizeFirst(field)
  if (!showsTransition) return `${label}: ${formatHistoryValue(field, to ?? from, context)}`
  // Between two right-to-left values, an arrow would point from the new value to the old one.
  if (FREE_TEXT_FIELDS.includes(field)) return `${label}: from “${from}” to “${to}”`
  return `${label}: ${formatHistoryValue(field, from, context)} → ${formatHistoryValue(field, to, context)}`
}
