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
    const isExisting = existingKeys?.has(getChecklistKey(item)) ?? false
    const detail = joinDetails(
      item.requestedFromRole && PARTY_ROLE_LABELS[item.requestedFromRole],
      describeAnchor(schedule ?? item),
    )
    return (
      <CheckRow
        key={index}
        title={item.title}
        detail={isExisting ? 'Already on this closing' : detail}
        trailing={
          schedule?.dueDate && !isExisting ? (
            <DetailText>{formatShortDate(schedule.dueDate, today)}</DetailText>
          ) : null
        }
        disabled={isExisting}
        isChecked={!isExisting && !excludedIndexes.includes(index)}
        onChange={(isChecked) => onExcludedChange(toggleValue(excludedIndexes, index, !isChecked))}
      />
    )
  }

  return GROUPS.map(({ title, includes }) => {
    const groupItems = items.filter(includes)
    return (
      groupItems.length > 0 && (
        <Section key={title} title={title} count={groupItems.length}>
          {groupItems.map(renderItem)}
        </Section>
      )
    )
  })
}
