import {
  BUILT_IN_CHECKLIST_IDS,
  BUILT_IN_CHECKLISTS,
  CONTRACT_FORM_IDS,
  CONTRACT_FORMS,
} from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { useActiveSession } from '../../shell'
import { Button, ChoiceField, HStack, type Option } from '../../ui'
import { EditChecklistSheet } from './SaveChecklistSheet'
import type { ChecklistPicker } from './use-checklist-picker'

const CONTRACT_OPTIONS = CONTRACT_FORM_IDS.map((value) => ({
  value,
  label: CONTRACT_FORMS[value].label,
}))

export function ChecklistFields({
  picker,
  isOptional,
}: {
  picker: ChecklistPicker
  isOptional?: boolean
}): ReactNode {
  const { user } = useActiveSession()
  const [isEditing, setIsEditing] = useState(false)
  const { choice, changeChoice, savedChecklists } = picker
  const ownChecklist = savedChecklists.find(
    ({ id, ownerId }) => id === choice.checklistId && ownerId === user.id,
  )
  const options: Option<string | null>[] = [
    ...BUILT_IN_CHECKLIST_IDS.map((value) => ({ value, label: BUILT_IN_CHECKLISTS[value].name })),
    ...savedChecklists.map(({ id, name }) => ({ value: id, label: name })),
    ...(isOptional ? [{ value: null, label: 'None' }] : []),
  ]

  function finishEditing(): void {
    setIsEditing(false)
    picker.preview.onExcludedChange([])
  }

  return (
    <>
      <ChoiceField
        label="Contract"
        options={CONTRACT_OPTIONS}
        value={choice.contractFormId}
        onChange={(contractFormId) => changeChoice({ contractFormId })}
      />
      <ChoiceField
        label="Checklist"
        options={options}
        value={choice.checklistId}
        onChange={(checklistId) => changeChoice({ checklistId })}
      />
      {ownChecklist && (
        <HStack>
          <Button
            variant="tinted"
            icon="edit"
            label="Edit this checklist"
            needsConnection
            onPress={() => setIsEditing(true)}
          />
        </HStack>
      )}
      {ownChecklist && isEditing && (
        <EditChecklistSheet checklist={ownChecklist} onClose={finishEditing} />
      )}
    </>
  )
}
