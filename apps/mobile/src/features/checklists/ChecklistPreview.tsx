import {
  type ChecklistItem,
  type ClosingDates,
  describeAnchor,
  formatShortDate,
  getChecklistKey,
  joinDetails,
  PARTY_ROLE_LABELS,
  scheduleChecklistItem,
} from '@keyday/shared'
import type { ReactNode } from 'react'
import { CheckRow, DetailText, Section, toggleValue, useToday } from '../../ui'

export interface ItemSelection {
  items: ChecklistItem[]
  excludedIndexes: number[]
  onExcludedChange: (excludedIndexes: number[]) => void
}

interface ChecklistPreviewProps extends ItemSelection {
  /** If given, each item shows the due date that it would get. */
  dates?: ClosingDates
  /** Items with these keys are omitted. */
  existingKeys?: Set<string>
}

const GROUPS: { title: string; includes: (item: ChecklistItem) => boolean }[] = [
  {
    title: 'Contract deadlines',
    includes: (item) => item.kind === 'task' && item.contractDeadline,
  },
  { title: 'Tasks', includes: (item) => item.kind === 'task' && !item.contractDeadline },
  { title: 'Document requests', includes: (item) => item.kind === 'document' },
]

export function ChecklistPreview({
  items,
  excludedIndexes,
  onExcludedChange,
  dates,
  existingKeys,
}: ChecklistPreviewProps): ReactNode {
  const today = useToday()

  function renderItem(item: ChecklistItem): ReactNode {
    const index = items.indexOf(item)
    const schedule = dates && scheduleChecklistItem(item, dates)
    const detail = joinDetails(
      item.requestedFromRole && PARTY_ROLE_LABELS[item.requestedFromRole],
      describeAnchor(schedule ?? item),
    )
    return (
      <CheckRow
        key={index}
        title={item.title}
        detail={detail}
        trailing={
          schedule?.dueDate ? (
            <DetailText>{formatShortDate(schedule.dueDate, today)}</DetailText>
          ) : null
        }
        isChecked={!excludedIndexes.includes(index)}
        onChange={(isChecked) => onExcludedChange(toggleValue(excludedIndexes, index, !isChecked))}
      />
    )
  }

  const newItems = items.filter((item) => !existingKeys?.has(getChecklistKey(item)))
  return GROUPS.map(({ title, includes }) => {
    const groupItems = newItems.filter(includes)
    return (
      groupItems.length > 0 && (
        <Section key={title} title={title} count={groupItems.length}>
          {groupItems.map(renderItem)}
        </Section>
      )
    )
  })
}
