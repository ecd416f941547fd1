import {
  type CalendarDate,
  countDaysBetween,
  type DateMove,
  formatCount,
  formatDate,
  HOLIDAY_CALENDAR_LABELS,
  KEY_DATES,
} from '@keyday/shared'

interface MoveDescription {
  title: string
  subtitle?: string
  submitLabel: string
}

export function describeDateMove(
  { keyDates, changes }: DateMove,
  today: CalendarDate,
): MoveDescription {
  const holidays =
    changes.holidays && `Count with ${HOLIDAY_CALENDAR_LABELS[changes.holidays]} holidays`
  const [first] = keyDates
  if (!first)
    return {
      title: holidays ? `${holidays}?` : 'These dates are already set',
      submitLabel: 'Confirm',
    }
  if (keyDates.length > 1 || holidays) {
    return {
      title: `Change ${formatCount(keyDates.length, 'key date')}?`,
      subtitle: holidays,
      submitLabel: 'Move dates',
    }
  }

  const { noun } = KEY_DATES[first.name]
  if (first.to === null) return { title: `Clear ${noun}?`, submitLabel: 'Clear date' }
  if (first.from === null)
    return { title: `Set ${noun} to ${formatDate(first.to, today)}?`, submitLabel: 'Set date' }
  const shiftDays = countDaysBetween(first.from, first.to)
  return {
    title: `Move ${noun} to ${formatDate(first.to, today)}?`,
    subtitle: `${formatCount(Math.abs(shiftDays), 'day')} ${shiftDays < 0 ? 'earlier' : 'later'}`,
    submitLabel: 'Move dates',
  }
}
