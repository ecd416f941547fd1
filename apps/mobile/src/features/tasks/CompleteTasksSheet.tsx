import { formatCount, formatDate, joinDetails, type Task } from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { useCallServer } from '../../shell'
import { Card, CheckRow, FormSheet, toggleValue, useToday } from '../../ui'

/** Completes several overdue tasks, as is needed when a closing is entered part-way through. */
export function CompleteTasksSheet({
  tasks,
  onClose,
}: {
  tasks: Task[]
  onClose: () => void
}): ReactNode {
  const today = useToday()
  const callServer = useCallServer()
  // A contract deadline must be selected deliberately.
  const [selectedTasks, setSelectedTasks] = useState(tasks.filter((task) => !task.contractDeadline))

  async function completeTasks(): Promise<void> {
    for (const { closingId, id } of selectedTasks) {
      await callServer('updateTask', { closingId, taskId: id, changes: { done: true } })
    }
    onClose()
  }

  return (
    <FormSheet
      title="Which are already done?"
      submitLabel={`Mark ${formatCount(selectedTasks.length, 'task')} done`}
      isSubmitDisabled={selectedTasks.length === 0}
      onSubmit={completeTasks}
      onClose={onClose}
    >
      <Card>
        {tasks.map((task) => (
          <CheckRow
            key={task.id}
            title={task.title}
            detail={joinDetails(
              task.contractDeadline && 'Contract deadline',
              task.dueDate && formatDate(task.dueDate, today),
            )}
            isChecked={selectedTasks.includes(task)}
            onChange={(isChecked) => setSelectedTasks(toggleValue(selectedTasks, task, isChecked))}
          />
        ))}
      </Card>
    </FormSheet>
  )
}
