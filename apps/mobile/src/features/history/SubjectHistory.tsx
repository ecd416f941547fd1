import type { ReactNode } from 'react'
import { querySubjectHistory } from '../../data/queries'
import { useQuery } from '../../shell'
import { Section } from '../../ui'
import type { ClosingRecord } from '../closings/use-closing-record'
import { HistoryRow } from './HistoryRow'

/** The changes to one key date or document, newest first. */
export function SubjectHistory({
  record,
  subjectId,
}: {
  record: ClosingRecord
  subjectId: string
}): ReactNode {
  const { records } = useQuery(querySubjectHistory(record.closing.id, subjectId))
  if (!records?.length) return null
  const entries = [...records].sort((left, right) => right.createdAt - left.createdAt)
  return (
    <Section title="Changes">
      {entries.map((entry) => (
        <HistoryRow key={entry.id} entry={entry} parties={record.parties} />
      ))}
    </Section>
  )
}
