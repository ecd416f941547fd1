import { CONTRACT_FORMS, getClosingPath } from '@keyday/shared'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { AppScreen, useActiveSession, useNewRecordId, useWorkspaceUsers } from '../../shell'
import { Button, Card, Icon, IconTile, MultiChoiceField, Row, Sheet, useSchemaForm } from '../../ui'
import { describeChecklist, findBuiltInChecklist } from '../checklists/checklist-choice'
import { ChecklistFields } from '../checklists/ChecklistFields'
import { ChecklistPreview } from '../checklists/ChecklistPreview'
import { type ChecklistPicker, useChecklistPicker } from '../checklists/use-checklist-picker'
import { closingFormSchema, EMPTY_CLOSING_FORM } from './closing-form-schema'
import { ClosingForm } from './ClosingForm'
import { useCreateClosing } from './use-create-closing'
import { useFormDates } from './use-form-dates'

function ChecklistSummary({ picker }: { picker: ChecklistPicker }): ReactNode {
  const dates = useFormDates()
  const [isPreviewOpen, setIsPreviewOpen] = useState(false)
  const closePreview = (): void => setIsPreviewOpen(false)
  if (!picker.selection) return null
  return (
    <>
      <Card>
        <Row
          title={describeChecklist(picker.selection)}
          detail="Preview and untick items"
          leading={<IconTile name="checklist" tone="accent" />}
          trailing={<Icon name="forward" color="secondary" />}
          onPress={() => setIsPreviewOpen(true)}
        />
      </Card>
      {isPreviewOpen && (
        <Sheet
          title={picker.selection.name}
          subtitle="The contract governs. You can edit every date later."
          onClose={closePreview}
          footer={<Button label="Done" onPress={closePreview} />}
        >
          <ChecklistPreview {...picker.preview} dates={dates} />
        </Sheet>
      )}
    </>
  )
}

export function NewClosingScreen(): ReactNode {
  const { user } = useActiveSession()
  const teammates = useWorkspaceUsers().filter(({ id, active }) => active && id !== user.id)
  const closingId = useNewRecordId()
  const createClosing = useCreateClosing(closingId)
  const form = useSchemaForm(closingFormSchema, EMPTY_CLOSING_FORM)
  const [teammateIds, setTeammateIds] = useState<string[]>([])
  const [isSaved, setIsSaved] = useState(false)
  const picker = useChecklistPicker(
    { checklistId: null, contractFormId: 'other' },
    ({ checklistId, contractFormId }) => {
      const side = findBuiltInChecklist(checklistId)?.side
      if (side) form.setValue('side', side)
      if (contractFormId) form.setValue('holidays', CONTRACT_FORMS[contractFormId].holidays)
    },
  )

  return (
    <AppScreen title="New closing" parentPath="/closings">
      <ClosingForm
        form={form}
        onSubmit={(fields) =>
          createClosing({ fields, teammateIds, checklist: picker.selection }).then(() =>
            setIsSaved(true),
          )
        }
        isSaved={isSaved}
        onLeave={() => router.replace(getClosingPath(closingId))}
        teamField={
          teammates.length > 0 && (
            <MultiChoiceField
              label="Team"
              hint="Only the team and the workspace owner see this closing."
              options={teammates.map(({ id, name }) => ({ value: id, label: name }))}
              value={teammateIds}
              onChange={setTeammateIds}
            />
          )
        }
      >
        <ChecklistFields picker={picker} isOptional />
        <ChecklistSummary picker={picker} />
      </ClosingForm>
    </AppScreen>
  )
}
