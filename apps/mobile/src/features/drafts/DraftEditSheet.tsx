import {
  draftFieldsSchema,
  type DraftMessage,
  formatPartyRole,
  hasErrorCode,
  hasFields,
  pickChangedFields,
} from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { FormProvider } from 'react-hook-form'
import { FormMultiChoiceField, FormSheet, FormTextField, useSchemaForm } from '../../ui'
import type { RecordSheetProps } from '../closings/use-closing-record'
import type { DraftActions } from './use-draft-actions'

interface DraftEditSheetProps extends RecordSheetProps {
  draft: DraftMessage
  onSave: DraftActions['editDraft']
}

export function DraftEditSheet({ record, draft, onSave, onClose }: DraftEditSheetProps): ReactNode {
  const [initialFields] = useState({
    partyIds: draft.draftRecipients.map(({ partyId }) => partyId),
    subject: draft.draftSubject,
    body: draft.body,
  })
  // After one reported conflict, saving again overwrites the teammate's edit.
  const [baseRevision, setBaseRevision] = useState<number | null>(draft.draftRevision)
  const form = useSchemaForm(draftFieldsSchema, initialFields)

  const saveDraft = form.handleSubmit(async ({ partyIds, ...textFields }) => {
    const changes = {
      ...pickChangedFields(initialFields, textFields),
      ...(partyIds.join() !== initialFields.partyIds.join() && {
        partyIds: partyIds.filter((id) => record.parties.some((party) => party.id === id)),
      }),
    }
    try {
      if (hasFields(changes)) await onSave(baseRevision ?? draft.draftRevision, changes)
    } catch (error) {
      if (hasErrorCode(error, 'aborted')) setBaseRevision(null)
      throw error
    }
    onClose()
  })

  return (
    <FormSheet
      title="Edit draft"
      submitLabel="Save"
      isDirty={form.formState.isDirty}
      onSubmit={saveDraft}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <FormTextField name="subject" label="Subject" />
        <FormTextField
          name="body"
          label="Message"
          multiline
          hint="Emails always end with the wire fraud warning."
        />
        <FormMultiChoiceField
          name="partyIds"
          label="To"
          options={record.parties.map(({ id, name, role }) => ({
            value: id,
            label: `${name}, ${formatPartyRole(role)}`,
          }))}
        />
      </FormProvider>
    </FormSheet>
  )
}
