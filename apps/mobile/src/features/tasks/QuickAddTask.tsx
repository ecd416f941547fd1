import { formatList, taskFieldsSchema, truncateLine } from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { ErrorNotice, IconButton, TextField, useIsOffline } from '../../ui'
import type { ClosingRecord } from '../closings/use-closing-record'
import { TaskSheet } from './TaskSheet'
import { useQuickAdd } from './use-quick-add'

const FAILED_TITLE_MAX_LENGTH = 40

export function QuickAddTask({
  record,
  onCreated,
}: {
  record: ClosingRecord
  onCreated: (taskId: string) => void
}): ReactNode {
  const isOffline = useIsOffline()
  const { addTask, failedTasks, retryFailedTasks } = useQuickAdd(record)
  const [title, setTitle] = useState('')
  const [titleError, setTitleError] = useState<string>()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  const failedTitles = failedTasks.map(
    (task) => `“${truncateLine(task.title, FAILED_TITLE_MAX_LENGTH)}”`,
  )

  function changeTitle(text: string): void {
    setTitle(text)
    setTitleError(undefined)
  }

  function finishCreation(taskId: string): void {
    changeTitle('')
    onCreated(taskId)
  }

  function submitTitle(): void {
    if (title.trim() === '') return
    const { data, error } = taskFieldsSchema.shape.title.safeParse(title)
    if (error) setTitleError(error.issues[0]?.message)
    else finishCreation(addTask(data))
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
        error={titleError}
        onChangeText={changeTitle}
        onSubmitEditing={submitTitle}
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
              onPress={title.trim() === '' ? () => setIsSheetOpen(true) : submitTitle}
            />
          </>
        }
      />
      {failedTasks[0] && (
        <ErrorNotice
          message={`Not added: ${formatList(failedTitles)}. ${failedTasks[0].errorMessage}`}
          action={{ label: 'Retry', onPress: retryFailedTasks }}
        />
      )}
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
