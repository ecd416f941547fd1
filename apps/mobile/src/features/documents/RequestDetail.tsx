import { type CalendarDate, isOverdue } from '@keyday/shared'
import type { ReactNode } from 'react'
import { DetailText, useToday } from '../../ui'
import { describeNeededBy } from './describe-document'

const NON_BREAKING_SPACE = '\u00A0'

/** Renders `text` followed by the needed-by date, which is red once it has passed. */
export function RequestDetail({
  text,
  dueDate,
}: {
  text: string
  dueDate: CalendarDate | null
}): ReactNode {
  const today = useToday()
  if (dueDate === null) return text
  return (
    <>
      {text && `${text} · `}
      <DetailText color={isOverdue(dueDate, today) ? 'late' : 'secondary'}>
        {describeNeededBy(dueDate, today).replaceAll(' ', NON_BREAKING_SPACE)}
      </DetailText>
    </>
  )
}
