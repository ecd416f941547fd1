import { type ClosingDocument, reasonSchema } from '@keyday/shared'
import type { ReactNode } from 'react'
import { FormProvider } from 'react-hook-form'
import * as z from 'zod'
import { useCallServer } from '../../shell'
import { FormSheet, FormTextField, Text, useSchemaForm } from '../../ui'

const formSchema = z.object({ returnedReason: reasonSchema.min(1, 'Say what needs fixing.') })

export function SendBackSheet({
  document,
  fileKey,
  onClose,
}: {
  document: ClosingDocument
  fileKey: string
  onClose: () => void
}): ReactNode {
  const callServer = useCallServer()
  const form = useSchemaForm(formSchema, { returnedReason: '' })
  const sendBack = form.handleSubmit(({ returnedReason }) =>
    callServer('removeFile', {
      closingId: document.closingId,
      documentId: document.id,
      fileKey,
      returnedReason,
    }).then(onClose),
  )
  return (
    <FormSheet
      title="Send it back?"
      subtitle={document.name}
      submitLabel="Send back"
      isDirty={form.formState.isDirty}
      onSubmit={sendBack}
      onClose={onClose}
    >
      <Text>
        This file is deleted and the document is requested again. The next chase gives your reason.
      </Text>
      <FormProvider {...form}>
        <FormTextField
          name="returnedReason"
          label="Reason"
          placeholder="Page 3 is not signed"
          autoFocus
        />
      </FormProvider>
    </FormSheet>
  )
}
