import {
  type ClosingDocument,
  getClosingPath,
  getStreet,
  KEY_DATES,
  type KeyDateName,
  keyDateNameSchema,
  NO_SCHEDULE,
  type Task,
} from '@keyday/shared'
import { useLocalSearchParams } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { AppScreen } from '../../shell'
import { Button, ScrollBody, Section } from '../../ui'
import { ChaseSheet } from '../chase/ChaseSheet'
import {
  type ClosingRecord,
  NOT_FOUND_VIEW,
  useClosingRecord,
} from '../closings/use-closing-record'
import { DocumentRow } from '../documents/DocumentRow'
import { DocumentSheet } from '../documents/DocumentSheet'
import { SubjectHistory } from '../history/SubjectHistory'
import { TaskRow } from '../tasks/TaskRow'
import { TaskSheet } from '../tasks/TaskSheet'
import { ChangeDateSheet } from './ChangeDateSheet'
import { KeyDateCard } from './KeyDateCard'
import { listDependents } from './timeline-entries'

function KeyDateDetails({ record, name }: { record: ClosingRecord; name: KeyDateName }): ReactNode {
  const [sheet, setSheet] = useState<'changeDate' | 'newTask' | 'newRequest' | null>(null)
  const [editedTask, setEditedTask] = useState<Task | null>(null)
  const [chasedDocument, setChasedDocument] = useState<ClosingDocument | null>(null)
  const { tasks, documents } = listDependents(record, name)
  const sheetProps = { record, onClose: () => setSheet(null) }
  const initialSchedule = { ...NO_SCHEDULE, anchorDate: name, offsetDays: 0 }
  return (
    <>
      <ScrollBody>
        <KeyDateCard
          closing={record.closing}
          name={name}
          onChangeDate={() => setSheet('changeDate')}
        />
        <Section
          title="Tasks"
          count={tasks.length}
          emptyText="No tasks depend on this date."
          action={
            <Button
              variant="plain"
              label="Add"
              accessibilityLabel="Add a task"
              needsConnection
              onPress={() => setSheet('newTask')}
            />
          }
        >
          {tasks.map((task) => (
            <TaskRow key={task.id} task={task} onEdit={setEditedTask} />
          ))}
        </Section>
        <Section
          title="Documents"
          count={documents.length}
          emptyText="No documents depend on this date."
          action={
            <Button
              variant="plain"
              label="Request"
              needsConnection
              onPress={() => setSheet('newRequest')}
            />
          }
        >
          {documents.map((document) => (
            <DocumentRow
              key={document.id}
              document={document}
              parties={record.parties}
              showsAnchor
              onChase={setChasedDocument}
            />
          ))}
        </Section>
        <SubjectHistory record={record} subjectId={name} />
      </ScrollBody>
      {sheet === 'changeDate' && <ChangeDateSheet {...sheetProps} name={name} />}
      {sheet === 'newTask' && <TaskSheet {...sheetProps} initialSchedule={initialSchedule} />}
      {sheet === 'newRequest' && (
        <DocumentSheet {...sheetProps} initialSchedule={initialSchedule} />
      )}
      {editedTask && (
        <TaskSheet record={record} task={editedTask} onClose={() => setEditedTask(null)} />
      )}
      {chasedDocument && (
        <ChaseSheet target={chasedDocument} onClose={() => setChasedDocument(null)} />
      )}
    </>
  )
}

export function KeyDateScreen(): ReactNode {
  const { closingId, keyDate } = useLocalSearchParams<{ closingId: string; keyDate: string }>()
  const view = useClosingRecord(closingId)
  const name = keyDateNameSchema.safeParse(keyDate).data
  const record = view.data
  return (
    <AppScreen
      title={name ? KEY_DATES[name].label : 'Key date'}
      subtitle={record ? getStreet(record.closing.address) : undefined}
      parentPath={getClosingPath(closingId)}
      view={name ? view : NOT_FOUND_VIEW}
    >
      {record && name && <KeyDateDetails record={record} name={name} />}
    </AppScreen>
  )
}
