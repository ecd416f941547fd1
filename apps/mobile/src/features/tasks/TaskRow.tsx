import { describeAnchor, isOverdue, joinDetails, type Task } from '@keyday/shared'
import { memo, type ReactNode } from 'react'
import { useUserLabel } from '../../shell'
import { Checkbox, Row, useToday } from '../../ui'
import { DuePill } from '../timeline/due-labels'
import { useSetTaskDone } from './use-set-task-done'

interface TaskRowProps {
  task: Task
  isHighlighted?: boolean
  onEdit: (task: Task) => void
}

export const TaskRow = memo(function TaskRow({
  task,
  isHighlighted,
  onEdit,
}: TaskRowProps): ReactNode {
  const today = useToday()
  const getUserLabel = useUserLabel()
  const setTaskDone = useSetTaskDone()
  const openColor = task.closingActive && isOverdue(task.dueDate, today) ? 'late' : 'text'
  return (
    <Row
      title={task.title}
      titleColor={task.done ? 'secondary' : openColor}
      detail={joinDetails(
        task.contractDeadline && 'Contract deadline',
        describeAnchor(task),
        task.assigneeId && getUserLabel(task.assigneeId),
      )}
      leadingControl={
        <Checkbox
          label={task.title}
          isChecked={task.done}
          needsConnection
          onChange={(isDone) => setTaskDone(task, isDone)}
        />
      }
      trailing={!task.done && <DuePill task={task} />}
      isHighlighted={isHighlighted}
      onPress={() => onEdit(task)}
    />
  )
})
