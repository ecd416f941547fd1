import {
  type ClosingDocument,
  documentFieldsSchema,
  findSoleOwingParty,
  hasFields,
  NO_SCHEDULE,
  type Party,
  pickChangedFields,
  type Schedule,
} from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { FormProvider } from 'react-hook-form'
import * as z from 'zod'
import { createDocumentRequest } from '../../data/create-records'
import { useCallServer, useNewRecordId, useWriter } from '../../shell'
import { FormChoiceField, FormSheet, FormTextField, useSchemaForm } from '../../ui'
import type { RecordSheetProps } from '../closings/use-closing-record'
import { isSameSchedule, scheduleFormSchema, toScheduleFormValues } from '../timeline/schedule-form'
import { ScheduleFields } from '../timeline/ScheduleFields'
import { listSourceOptions, resolveSource } from './party-options'

const formSchema = documentFieldsSchema
  .pick({ name: true })
  .extend({ source: z.string().nullable(), schedule: scheduleFormSchema })

function getSource(document: ClosingDocument, parties: Party[]): string | null {
  return findSoleOwingParty(document, parties)?.id ?? document.requestedFromRole
}

interface DocumentSheetProps extends RecordSheetProps {
  /** Without `document`, the sheet creates a request. */
  document?: ClosingDocument
  initialSchedule?: Schedule
}

export function DocumentSheet({
  record,
  document: liveDocument,
  initialSchedule = NO_SCHEDULE,
  onClose,
}: DocumentSheetProps): ReactNode {
  const { closing, parties } = record
  const writer = useWriter()
  const callServer = useCallServer()
  const newDocumentId = useNewRecordId()
  // Changes are relative to the document as first shown, so a teammate's concurrent edit is kept.
  const [document] = useState(liveDocument)
  const [initialSource] = useState(document ? getSource(document, parties) : null)
  const form = useSchemaForm(formSchema, {
    name: document?.name ?? '',
    source: initialSource,
    schedule: toScheduleFormValues(document ?? initialSchedule),
  })

  const saveDocument = form.handleSubmit(async ({ name, source, schedule }) => {
    if (document) {
      const changes = {
        ...pickChangedFields(document, { name }),
        ...(source !== initialSource && resolveSource(source, parties)),
        ...(!isSameSchedule(document, schedule) && { schedule }),
      }
      if (hasFields(changes))
        await callServer('updateDocument', {
          closingId: closing.id,
          documentId: document.id,
          changes,
        })
    } else {
      await createDocumentRequest(writer, record, newDocumentId, {
        name,
        schedule,
        ...resolveSource(source, parties),
      })
    }
    onClose()
  })

  return (
    <FormSheet
      title={document ? 'Edit document' : 'Request a document'}
      submitLabel={document ? 'Save' : 'Add request'}
      isDirty={form.formState.isDirty}
      onSubmit={saveDocument}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <FormTextField name="name" label="Document name" autoFocus={!document} />
        <FormChoiceField
          name="source"
          label="Who owes it"
          options={listSourceOptions(parties, initialSource)}
        />
        <ScheduleFields label="Needed by" dates={closing} />
      </FormProvider>
    </FormSheet>
  )
}
