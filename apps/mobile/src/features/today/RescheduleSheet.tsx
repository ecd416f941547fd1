import {
  addCalendarDays,
  calendarDateSchema,
  describeAnchor,
  formatDate,
  getStreet,
  hasFields,
  pickChangedFields,
  planTaskUpdate,
  type Task,
  type TaskChanges,
  taskFieldsSchema,
} from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { FormProvider } from 'react-hook-form'
import { createChildPatch } from '../../data/patches'
import { useCallServer, useUndoableAction } from '../../shell'
import {
  Button,
  FormChoiceField,
  FormDateField,
  FormSheet,
  HStack,
  Notice,
  useNow,
  useSchemaForm,
  useToday,
} from '../../ui'
import { RecordLoaderSheet } from '../closings/RecordLoaderSheet'
import type { RecordSheetProps } from '../closings/use-closing-record'
import { useAssigneeOptions } from '../tasks/use-assignee-options'
import { getInverseChanges } from './inverse-changes'

const formSchema = taskFieldsSchema
  .pick({ assigneeId: true })
  .extend({ rescheduleTo: calendarDateSchema })
const SHORTCUTS = [
  { label: 'Today', days: 0 },
  { label: 'Tomorrow', days: 1 },
  { label: 'In 3 days', days: 3 },
  { label: 'In a week', days: 7 },
]

function RescheduleForm({
  record: { closing },
  task,
  onClose,
}: RecordSheetProps & { task: Task }): ReactNode {
  const today = useToday()
  const now = useNow()
  const callServer = useCallServer()
  const runUndoable = useUndoableAction()
  const [initialValues] = useState({
    assigneeId: task.assigneeId,
    rescheduleTo: task.dueDate ?? today,
  })
  const form = useSchemaForm(formSchema, initialValues)
  const anchorText = describeAnchor(task)

  function updateTask(currentTask: Task, changes: TaskChanges): Promise<void> {
    const update = planTaskUpdate(currentTask, changes, closing, now)
    const patch = createChildPatch('tasks', task, update)
    return callServer('updateTask', { closingId: closing.id, taskId: task.id, changes }, patch)
  }

  const saveTask = form.handleSubmit((values) => {
    const changes = pickChangedFields(initialValues, values)
    const updatedTask = { ...task, ...planTaskUpdate(task, changes, closing, now) }
    onClose()
    if (!hasFields(changes)) return
    void runUndoable({
      message: changes.rescheduleTo
        ? `Moved to ${formatDate(changes.rescheduleTo, today)}: ${task.title}`
        : `Reassigned: ${task.title}`,
      apply: () => updateTask(task, changes),
      undo: () => updateTask(updatedTask, getInverseChanges(task, changes)),
    })
  })

  return (
    <FormSheet
      title={task.title}
      subtitle={getStreet(closing.address)}
      submitLabel="Save"
      onSubmit={saveTask}
      onClose={onClose}
    >
      {task.contractDeadline && (
        <Notice message="This is a contract deadline. Move it only if the contract was amended." />
      )}
      <FormProvider {...form}>
        <FormDateField
          name="rescheduleTo"
          label="Due"
          hint={anchorText && `Now: ${anchorText}. A new date still moves with that key date.`}
        />
        <HStack wrap gap={6}>
          {SHORTCUTS.map(({ label, days }) => (
            <Button
              key={label}
              variant="muted"
              label={label}
              onPress={() =>
                form.setValue('rescheduleTo', addCalendarDays(today, days), {
                  shouldValidate: true,
                })
              }
            />
          ))}
        </HStack>
        <FormChoiceField
          name="assigneeId"
          label="Assignee"
          options={useAssigneeOptions(closing, task.assigneeId)}
        />
      </FormProvider>
    </FormSheet>
  )
}

export function RescheduleSheet({
  target,
  onClose,
}: {
  target: Pick<Task, 'id' | 'closingId' | 'title'>
  onClose: () => void
}): ReactNode {
  return (
    <RecordLoaderSheet
      title={target.title}
      closingId={target.closingId}
      findChild={({ tasks }) => tasks.find(({ id }) => id === target.id)}
      onClose={onClose}
    >
      {(record, task) => <RescheduleForm record={record} task={task} onClose={onClose} />}
    </RecordLoaderSheet>
  )
}
