import {
  hasFields,
  NO_SCHEDULE,
  pickChangedFields,
  type Schedule,
  type Task,
  taskFieldsSchema,
} from '@keyday/shared'
import type { ReactNode } from 'react'
import { Controller, FormProvider } from 'react-hook-form'
import * as z from 'zod'
import { createTask } from '../../data/create-records'
import { useCallServer, useNewRecordId, useWriter } from '../../shell'
import {
  Card,
  CheckRow,
  DeleteButton,
  FormChoiceField,
  FormSheet,
  FormTextField,
  useSchemaForm,
} from '../../ui'
import type { RecordSheetProps } from '../closings/use-closing-record'
import { isSameSchedule, scheduleFormSchema, toScheduleFormValues } from '../timeline/schedule-form'
import { ScheduleFields } from '../timeline/ScheduleFields'
import { useAssigneeOptions } from './use-assignee-options'

const formSchema = taskFieldsSchema.extend({ schedule: scheduleFormSchema, done: z.boolean() })

interface TaskSheetProps extends RecordSheetProps {
  /** The task as it was when the sheet opened. Without it, the sheet creates a task. */
  task?: Task
  initialTitle?: string
  initialSchedule?: Schedule
  onCreated?: (taskId: string) => void
}

export function TaskSheet({
  record,
  task,
  initialTitle = '',
  initialSchedule = NO_SCHEDULE,
  onCreated,
  onClose,
}: TaskSheetProps): ReactNode {
  const writer = useWriter()
  const callServer = useCallServer()
  const newTaskId = useNewRecordId()
  const closingId = record.closing.id
  const isDeleted = task !== undefined && !record.tasks.some(({ id }) => id === task.id)
  const assigneeId = task ? task.assigneeId : writer.user.id
  const assigneeOptions = useAssigneeOptions(record.closing, assigneeId)
  const form = useSchemaForm(formSchema, {
    title: task?.title ?? initialTitle,
    assigneeId,
    contractDeadline: task?.contractDeadline ?? false,
    done: task?.done ?? false,
    schedule: toScheduleFormValues(task ?? initialSchedule),
  })

  const saveTask = form.handleSubmit(async ({ schedule, done, ...fields }) => {
    if (task) {
      const changes = {
        ...pickChangedFields(task, { ...fields, done }),
        ...(!isSameSchedule(task, schedule) && { schedule }),
      }
      if (hasFields(changes))
        await callServer('updateTask', { closingId, taskId: task.id, changes })
    } else {
      await createTask(writer, record, newTaskId, { ...fields, schedule })
      onCreated?.(newTaskId)
    }
    onClose()
  })

  return (
    <FormSheet
      title={task ? 'Edit task' : 'New task'}
      subtitle={isDeleted ? 'This task was just deleted.' : undefined}
      isSubmitDisabled={isDeleted}
      submitLabel={task ? 'Save' : 'Add task'}
      isDirty={form.formState.isDirty}
      onSubmit={saveTask}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <FormTextField name="title" label="Title" autoFocus={!task} />
        {task && (
          <Card>
            <Controller
              control={form.control}
              name="done"
              render={({ field }) => (
                <CheckRow title="Done" isChecked={field.value} onChange={field.onChange} />
              )}
            />
          </Card>
        )}
        <ScheduleFields label="Due" dates={record.closing} />
        <FormChoiceField name="assigneeId" label="Assignee" options={assigneeOptions} />
        <Card>
          <Controller
            control={form.control}
            name="contractDeadline"
            render={({ field }) => (
              <CheckRow
                title="Contract deadline"
                detail="Stands out on the Timeline and Today, and appears in client updates."
                isChecked={field.value}
                onChange={field.onChange}
              />
            )}
          />
        </Card>
      </FormProvider>
      {task && (
        <DeleteButton
          label="Delete task"
          message={`“${task.title}” will be deleted for the whole team.`}
          onDelete={() => callServer('deleteTask', { closingId, taskId: task.id }).then(onClose)}
        />
      )}
    </FormSheet>
  )
}
