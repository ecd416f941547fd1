import {
  formatInstant,
  type HistoryEntry,
  type HistorySubject,
  joinDetails,
  type Party,
} from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { useUserLabel } from '../../shell'
import { DetailText, type IconName, IconTile, Row, Text, useToday } from '../../ui'
import { describeEntry } from './describe-entry'

const SUBJECT_ICONS: Record<HistorySubject, IconName> = {
  closing: 'house',
  keyDate: 'calendar',
  member: 'team',
  party: 'person',
  task: 'done',
  document: 'document',
  checklist: 'checklist',
  draft: 'mail',
}
const COLLAPSED_LINE_COUNT = 5

export function HistoryRow({
  entry,
  parties,
}: {
  entry: HistoryEntry
  parties: Party[]
}): ReactNode {
  const today = useToday()
  const getUserLabel = useUserLabel()
  const [isExpanded, setIsExpanded] = useState(false)
  const { title, lines } = describeEntry(entry, { today, parties, getUserLabel })
  const shownLines = isExpanded ? lines : lines.slice(0, COLLAPSED_LINE_COUNT)
  const hiddenCount = lines.length - shownLines.length
  return (
    <Row
      title={title}
      detail={joinDetails(
        `${getUserLabel(entry.userId)}, ${formatInstant(entry.createdAt, today)}`,
        entry.reason && `“${entry.reason}”`,
      )}
      leading={<IconTile name={SUBJECT_ICONS[entry.subject]} />}
      onPress={hiddenCount > 0 ? () => setIsExpanded(true) : undefined}
    >
      {shownLines.length > 0 && <Text variant="detail">{shownLines.join('\n')}</Text>}
      {hiddenCount > 0 && <DetailText color="accent">Show {hiddenCount} more</DetailText>}
    </Row>
  )
}
