import { type ClosingDocument, documentFieldsSchema, normalizeText } from '@keyday/shared'
import type { ReactNode } from 'react'
import { FormProvider } from 'react-hook-form'
import { useNewRecordId } from '../../shell'
import { FormSheet, FormTextField, IconTile, Row, Section, useSchemaForm } from '../../ui'
import type { UploadTarget } from './upload-store'

const formSchema = documentFieldsSchema.pick({ name: true })

interface NameDocumentSheetProps {
  closingId: string
  openRequests: ClosingDocument[]
  initialName: string
  onSelect: (target: UploadTarget) => void
  onClose: () => void
}

export function NameDocumentSheet({
  closingId,
  openRequests,
  initialName,
  onSelect,
  onClose,
}: NameDocumentSheetProps): ReactNode {
  const id = useNewRecordId()
  const form = useSchemaForm(formSchema, { name: initialName })
  const submitName = form.handleSubmit(({ name }) => {
    const [request, ...otherRequests] = openRequests.filter(
      (document) => normalizeText(document.name) === normalizeText(name),
    )
    onSelect(request && otherRequests.length === 0 ? request : { id, closingId, name, isNew: true })
  })
  return (
    <FormSheet
      title="What is this document?"
      submitLabel="Upload"
      isDirty
      onSubmit={submitName}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <FormTextField name="name" label="Document name" />
      </FormProvider>
      {openRequests.length > 0 && (
        <Section title="Or upload it as a requested document">
          {openRequests.map((request) => (
            <Row
              key={request.id}
              title={request.name}
              leading={<IconTile name="document" />}
              onPress={() => onSelect(request)}
            />
          ))}
        </Section>
      )}
    </FormSheet>
  )
}
