import {
  draftFieldsSchema,
  type DraftMessage,
  hasErrorCode,
  hasFields,
  type Party,
  pickChangedFields,
} from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { FormProvider } from 'react-hook-form'
import {
  Button,
  Card,
  FormMultiChoiceField,
  FormSheet,
  FormTextField,
  Row,
  useSchemaForm,
} from '../../ui'
import { isReachable } from '../chase/recipients'
import type { RecordSheetProps } from '../closings/use-closing-record'
import { listPartyOptions } from '../documents/party-options'
import { PartySheet } from '../parties/PartySheet'
import { describeRecipients } from './describe-draft'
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
  const [unreachableParty, setUnreachableParty] = useState<Party | null>(null)
  const [isChoosingRecipients, setIsChoosingRecipients] = useState(false)
  const form = useSchemaForm(draftFieldsSchema, initialFields)

  const saveDraft = form.handleSubmit(async ({ partyIds, ...textFields }) => {
    const partyWithoutContact = record.parties.find(
      (party) => partyIds.includes(party.id) && !isReachable(party),
    )
    if (partyWithoutContact) return setUnreachableParty(partyWithoutContact)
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

  if (unreachableParty) {
    const resumeEditing = (): void => setUnreachableParty(null)
    return (
      <PartySheet
        record={record}
        party={unreachableParty}
        onReachable={resumeEditing}
        onClose={resumeEditing}
      />
    )
  }
  return (
    <FormSheet
      title="Edit draft"
      submitLabel="Save"
      isDirty={form.formState.isDirty}
      onSubmit={saveDraft}
      onClose={onClose}
    >
      <FormProvider {...form}>
        {isChoosingRecipients ? (
          <FormMultiChoiceField
            name="partyIds"
            label="To"
            options={listPartyOptions(record.parties)}
          />
        ) : (
          <Card>
            <Row
              title={describeRecipients(draft)}
              trailingControl={
                <Button
                  variant="tinted"
                  label="Change"
                  accessibilityLabel="Change recipients"
                  onPress={() => setIsChoosingRecipients(true)}
                />
              }
            />
          </Card>
        )}
        <FormTextField name="subject" label="Subject" />
        <FormTextField
          name="body"
          label="Message"
          multiline
          hint="Emails always end with the wire fraud warning."
        />
      </FormProvider>
    </FormSheet>
  )
}
