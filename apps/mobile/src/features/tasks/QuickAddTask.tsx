import { NO_SCHEDULE, parseInput, taskFieldsSchema } from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { createTask } from '../../data/create-records'
import { createId } from '../../data/writer'
import { useWriter } from '../../shell'
import { IconButton, TextField, useAsyncAction, useIsOffline } from '../../ui'
import type { ClosingRecord } from '../closings/use-closing-record'
import { TaskSheet } from './TaskSheet'

export function QuickAddTask({
  record,
  onCreated,
}: {
  record: ClosingRecord
  onCreated: (taskId: string) => void
}): ReactNode {
  const writer = useWriter()
  const isOffline = useIsOffline()
  const submission = useAsyncAction()
  const [title, setTitle] = useState('')
  const [isSheetOpen, setIsSheetOpen] = useState(false)

  function finishCreation(taskId: string): void {
    // Keeps whatever the user has typed of the next title while this one was saving.
    setTitle((currentTitle) =>
      currentTitle.startsWith(title) ? currentTitle.slice(title.length) : currentTitle,
    )
    onCreated(taskId)
  }

  async function addTask(): Promise<void> {
    if (title.trim() === '') return setIsSheetOpen(true)
    const taskId = createId(writer)
    await createTask(
      writer,
      record,
      taskId,
      parseInput(taskFieldsSchema, {
        title,
        assigneeId: writer.user.id,
        contractDeadline: false,
        schedule: NO_SCHEDULE,
      }),
    )
    finishCreation(taskId)
  }

  return (
    <>
      <TextField
        label="New task title"
        isLabelHidden
        placeholder="Add a task"
        returnKeyType="done"
        blurOnSubmit={false}
        readOnly={isOffline}
        value={title}
        error={submission.error ?? undefined}
        onChangeText={setTitle}
        onSubmitEditing={() => void submission.run(addTask)}
        trailing={
          <>
            <IconButton
              icon="calendar"
              label="Add a task with details"
              needsConnection
              onPress={() => setIsSheetOpen(true)}
            />
            <IconButton
              variant="tinted"
              icon="add"
              label="Add task"
              needsConnection
              onPress={() => submission.run(addTask)}
            />
          </>
        }
      />
      {isSheetOpen && (
        <TaskSheet
          record={record}
          initialTitle={title}
          onCreated={finishCreation}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}
