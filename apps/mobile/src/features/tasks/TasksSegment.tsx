import type { Task } from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { View } from 'react-native'
import { useActiveSession } from '../../shell'
import {
  Button,
  CardList,
  ChoiceField,
  createOptions,
  EmptyState,
  HStack,
  layoutStyles,
  Toolbar,
  useToday,
} from '../../ui'
import { ApplyChecklistSheet } from '../checklists/ApplyChecklistSheet'
import type { SegmentProps } from '../closings/use-closing-record'
import { CompleteTasksSheet } from './CompleteTasksSheet'
import { QuickAddTask } from './QuickAddTask'
import { groupTasks, OVERDUE_TITLE } from './task-groups'
import { TaskRow } from './TaskRow'
import { TaskSheet } from './TaskSheet'

const SCOPE_OPTIONS = createOptions({ all: 'All', mine: 'Mine' })

export function TasksSegment({ record, focusedId }: SegmentProps): ReactNode {
  const { user } = useActiveSession()
  const today = useToday()
  const [scope, setScope] = useState<'all' | 'mine'>('all')
  const [editedTask, setEditedTask] = useState<Task | null>(null)
  const [createdTaskId, setCreatedTaskId] = useState<string>()
  const [isChecklistOpen, setIsChecklistOpen] = useState(false)
  const [reviewedTasks, setReviewedTasks] = useState<Task[] | null>(null)
  const hasTasks = record.tasks.length > 0
  const tasks = record.tasks.filter(({ assigneeId }) => scope === 'all' || assigneeId === user.id)
  const highlightedId = createdTaskId ?? focusedId
  const sections = groupTasks(tasks, today).map(({ title, items }) => ({
    title,
    items,
    action: title === OVERDUE_TITLE && items.length > 1 && (
      <Button
        variant="plain"
        label="Catch up"
        needsConnection
        onPress={() => setReviewedTasks(items)}
      />
    ),
  }))

  const checklistButton = (
    <Button
      variant={hasTasks ? 'plain' : 'solid'}
      icon="checklist"
      label="Add a checklist"
      needsConnection
      onPress={() => setIsChecklistOpen(true)}
    />
  )
  const filters = (
    <HStack wrap>
      <View style={layoutStyles.grow}>
        <ChoiceField
          label="Whose tasks"
          isLabelHidden
          options={SCOPE_OPTIONS}
          value={scope}
          onChange={setScope}
        />
      </View>
      {checklistButton}
    </HStack>
  )
  return (
    <>
      <Toolbar>
        <QuickAddTask record={record} onCreated={setCreatedTaskId} />
      </Toolbar>
      <CardList
        sections={sections}
        getKey={({ id }) => id}
        renderItem={(task) => (
          <TaskRow task={task} isHighlighted={task.id === highlightedId} onEdit={setEditedTask} />
        )}
        focusedKey={highlightedId}
        ListHeaderComponent={hasTasks ? filters : null}
        ListEmptyComponent={
          hasTasks ? (
            <EmptyState
              icon="done"
              title="Nothing assigned to you"
              message="Switch to All to see the rest of the team's tasks."
            />
          ) : (
            <EmptyState
              icon="checklist"
              title="No tasks yet"
              message="Start from a checklist, or type the first task above."
            >
              {checklistButton}
            </EmptyState>
          )
        }
      />
      {editedTask && (
        <TaskSheet record={record} task={editedTask} onClose={() => setEditedTask(null)} />
      )}
      {reviewedTasks && (
        <CompleteTasksSheet tasks={reviewedTasks} onClose={() => setReviewedTasks(null)} />
      )}
      {isChecklistOpen && (
        <ApplyChecklistSheet record={record} onClose={() => setIsChecklistOpen(false)} />
      )}
    </>
  )
}
