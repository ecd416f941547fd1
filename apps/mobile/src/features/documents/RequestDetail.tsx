import { type CalendarDate, isOverdue } from '@keyday/shared'
import type { ReactNode } from 'react'
import { DetailText, preventLineBreaks, useToday } from '../../ui'
import { describeNeededBy } from './describe-document'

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
        {preventLineBreaks(describeNeededBy(dueDate, today))}
      </DetailText>
    </>
  )
}
