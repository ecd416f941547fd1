import {
  type Checklist,
  checklistSchema,
  extractChecklistItems,
  parseInput,
  type SavedChecklist,
} from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { FormProvider } from 'react-hook-form'
import { createChecklist, deleteChecklist, updateChecklist } from '../../data/own-records'
import { useNewRecordId, useWriter } from '../../shell'
import { DeleteButton, FormSheet, FormTextField, useSchemaForm, useShowToast } from '../../ui'
import type { RecordSheetProps } from '../closings/use-closing-record'
import { excludeItems } from './checklist-choice'
import { ChecklistPreview } from './ChecklistPreview'

const nameSchema = checklistSchema.pick({ name: true })

interface ChecklistEditorProps {
  title: string
  initialChecklist: Checklist
  onSave: (checklist: Checklist) => Promise<void>
  onClose: () => void
  children?: ReactNode
}

function ChecklistEditor({
  title,
  initialChecklist,
  onSave,
  onClose,
  children,
}: ChecklistEditorProps): ReactNode {
  const showToast = useShowToast()
  const [{ items }] = useState(initialChecklist)
  const form = useSchemaForm(nameSchema, { name: initialChecklist.name })
  const [excludedIndexes, setExcludedIndexes] = useState<number[]>([])
  const saveChecklist = form.handleSubmit(async ({ name }) => {
    await onSave(parseInput(checklistSchema, excludeItems({ name, items }, excludedIndexes)))
    showToast({ message: 'Checklist saved' })
    onClose()
  })
  return (
    <FormSheet
      title={title}
      subtitle="Everyone in the workspace can use it. Only you can change it."
      submitLabel="Save checklist"
      isDirty={form.formState.isDirty}
      onSubmit={saveChecklist}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <FormTextField name="name" label="Checklist name" />
      </FormProvider>
      {children}
      <ChecklistPreview
        items={items}
        excludedIndexes={excludedIndexes}
        onExcludedChange={setExcludedIndexes}
      />
    </FormSheet>
  )
}

export function SaveChecklistSheet({ record, onClose }: RecordSheetProps): ReactNode {
  const writer = useWriter()
  const checklistId = useNewRecordId()
  return (
    <ChecklistEditor
      title="Save as a checklist"
      initialChecklist={{ name: '', items: extractChecklistItems(record) }}
      onSave={(checklist) => createChecklist(writer, checklistId, checklist)}
      onClose={onClose}
    />
  )
}

export function EditChecklistSheet({
  checklist,
  onClose,
}: {
  checklist: SavedChecklist
  onClose: () => void
}): ReactNode {
  const writer = useWriter()
  return (
    <ChecklistEditor
      title="Edit checklist"
      initialChecklist={checklist}
      onSave={(changes) => updateChecklist(writer, checklist.id, changes)}
      onClose={onClose}
    >
      <DeleteButton
        label="Delete checklist"
        message={`“${checklist.name}” will be deleted for the whole workspace. Closings that used it keep their items.`}
        onDelete={() => deleteChecklist(writer, checklist.id).then(onClose)}
      />
    </ChecklistEditor>
  )
}
