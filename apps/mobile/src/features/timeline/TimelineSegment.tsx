import {
  describeAnchor,
  formatCount,
  getDocumentPath,
  getKeyDatePath,
  joinDetails,
  KEY_DATES,
  type KeyDateName,
  type Task,
} from '@keyday/shared'
import { router } from 'expo-router'
import { type ReactElement, type ReactNode, useState } from 'react'
import { useUserLabel } from '../../shell'
import { Button, SectionHeader, useToday, VirtualList } from '../../ui'
import type { SegmentProps } from '../closings/use-closing-record'
import { TaskSheet } from '../tasks/TaskSheet'
import { listDependents, listTimelineEntries, type TimelineEntry } from './timeline-entries'
import { TimelineRow, TodayLine } from './TimelineRow'

export function TimelineSegment({ record, focusedId }: SegmentProps): ReactNode {
  const { closing, tasks } = record
  const today = useToday()
  const getUserLabel = useUserLabel()
  const [showsDoneTasks, setShowsDoneTasks] = useState(false)
  const [editedTask, setEditedTask] = useState<Task | null>(null)
  const doneTaskCount = tasks.filter(
    (task) => task.done && !task.contractDeadline && task.dueDate !== null,
  ).length

  function describeKeyDate(name: KeyDateName): string {
    const dependents = listDependents(record, name)
    return joinDetails(
      closing.metDates.includes(name) && 'Met',
      name === 'funding' &&
        closing.fundingConfirmedBy &&
        `${getUserLabel(closing.fundingConfirmedBy)} confirmed`,
      dependents.tasks.length > 0 && formatCount(dependents.tasks.length, 'task'),
      dependents.documents.length > 0 && formatCount(dependents.documents.length, 'document'),
    )
  }

  function renderEntry(entry: TimelineEntry): ReactElement {
    if (entry.kind === 'today') return <TodayLine />
    if (entry.kind === 'heading') return <SectionHeader title={entry.id} count={entry.count} />

    const rowProps = {
      date: entry.date,
      isTracked: closing.status === 'active',
      isHighlighted: entry.id === focusedId,
    }
    if (entry.kind === 'keyDate') {
      const { name } = entry
      const isComplete =
        name === 'effective'
          ? entry.date !== null && entry.date <= today
          : closing.metDates.includes(name)
      return (
        <TimelineRow
          {...rowProps}
          marker="keyDate"
          title={KEY_DATES[name].label}
          detail={describeKeyDate(name)}
          isComplete={isComplete}
          onPress={() => router.push(getKeyDatePath(closing.id, name))}
        />
      )
    }
    if (entry.kind === 'document') {
      const { document } = entry
      return (
        <TimelineRow
          {...rowProps}
          marker="item"
          title={document.name}
          detail={describeAnchor(document)}
          isComplete={false}
          onPress={() => router.push(getDocumentPath(closing.id, document.id))}
        />
      )
    }
    const { task } = entry
    return (
      <TimelineRow
        {...rowProps}
        marker={task.contractDeadline ? 'deadline' : 'item'}
        title={task.title}
        detail={joinDetails(
          task.done && 'Done',
          task.contractDeadline && 'Contract deadline',
          task.dueDate === null && describeAnchor(task),
        )}
        isComplete={task.done}
        onPress={() => setEditedTask(task)}
      />
    )
  }

  return (
    <>
      <VirtualList
        items={listTimelineEntries(record, today, showsDoneTasks)}
        getKey={({ id }) => id}
        renderItem={renderEntry}
        focusedKey={focusedId}
        ListHeaderComponent={
          doneTaskCount > 0 ? (
            <Button
              variant="plain"
              label={`${showsDoneTasks ? 'Hide' : 'Show'} ${formatCount(doneTaskCount, 'finished task')}`}
              onPress={() => setShowsDoneTasks(!showsDoneTasks)}
            />
          ) : null
        }
      />
      {editedTask && (
        <TaskSheet record={record} task={editedTask} onClose={() => setEditedTask(null)} />
      )}
    </>
  )
}
