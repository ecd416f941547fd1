import { type ClosingItems, getErrorMessage, NO_SCHEDULE } from '@keyday/shared'
import { useState } from 'react'
import { createTask } from '../../data/create-records'
import { createId } from '../../data/writer'
import { useWriter } from '../../shell'

interface FailedTask {
  taskId: string
  title: string
  errorMessage: string
}

interface QuickAdd {
  /** Returns the new task's ID without waiting for the write, so that writes can overlap. */
  addTask: (title: string) => string
  failedTasks: FailedTask[]
  retryFailedTasks: () => void
}

export function useQuickAdd(items: ClosingItems): QuickAdd {
  const writer = useWriter()
  const [failedTasks, setFailedTasks] = useState<FailedTask[]>([])

  function writeTask(taskId: string, title: string): void {
    createTask(writer, items, taskId, {
      title,
      assigneeId: writer.user.id,
      contractDeadline: false,
      schedule: NO_SCHEDULE,
    }).catch((error: unknown) => {
      const failedTask = { taskId, title, errorMessage: getErrorMessage(error) }
      setFailedTasks((current) => [...current, failedTask])
    })
  }

  return {
    addTask(title) {
      const taskId = createId(writer)
      writeTask(taskId, title)
      return taskId
    },
    failedTasks,
    retryFailedTasks() {
      setFailedTasks([])
      for (const { taskId, title } of failedTasks) writeTask(taskId, title)
    },
  }
}
