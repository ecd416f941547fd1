import type { Task } from '@keyday/shared'
import { createChildPatch } from '../../data/patches'
import { useCallServer, useUndoableAction } from '../../shell'

/** Returns a function that completes or reopens a task at once, with Undo. */
export function useSetTaskDone(): (
  task: Pick<Task, 'id' | 'closingId' | 'title'>,
  isDone: boolean,
) => Promise<void> {
  const callServer = useCallServer()
  const runUndoable = useUndoableAction()
  return (task, isDone) => {
    const setDone = (done: boolean): Promise<void> =>
      callServer(
        'updateTask',
        { closingId: task.closingId, taskId: task.id, changes: { done } },
        createChildPatch('tasks', task, { done, doneAt: done ? Date.now() : null }),
      )
    return runUndoable({
      message: `${isDone ? 'Done' : 'Reopened'}: ${task.title}`,
      apply: () => setDone(isDone),
      undo: () => setDone(!isDone),
    })
  }
}
