import {
  addCalendarDays,
  type CalendarDate,
  formatCountdown,
  formatDate,
  type Task,
  WAITING_ON_DATE_LABEL,
} from '@keyday/shared'
import type { ReactNode } from 'react'
import type { Tone } from '../../theme/tokens'
import { type IconName, Pill, useToday } from '../../ui'

function getDueTone(date: CalendarDate, today: CalendarDate): Tone {
  if (date < today) return 'late'
  return date === today ? 'soon' : 'neutral'
}

export function CountdownPill({ date, icon }: { date: CalendarDate; icon?: IconName }): ReactNode {
  const today = useToday()
  return <Pill label={formatCountdown(date, today)} tone={getDueTone(date, today)} icon={icon} />
}

/** Shows a countdown up to tomorrow, and the date after that or if the closing is not active. */
export function DuePill({
  task: { dueDate, anchorDate, closingActive },
}: {
  task: Task
}): ReactNode {
  const today = useToday()
  if (dueDate === null) return anchorDate && <Pill label={WAITING_ON_DATE_LABEL} />
  return closingActive && dueDate <= addCalendarDays(today, 1) ? (
    <CountdownPill date={dueDate} />
  ) : (
    <Pill label={formatDate(dueDate, today)} />
  )
}
