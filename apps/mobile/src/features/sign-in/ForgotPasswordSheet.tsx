import { accountFieldsSchema } from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { FormProvider } from 'react-hook-form'
import { requestPasswordReset } from '../../auth/credentials'
import { useRuntime } from '../../shell'
import { Button, FormEmailField, FormSheet, Sheet, Text, useSchemaForm } from '../../ui'

const formSchema = accountFieldsSchema.pick({ email: true })

export function ForgotPasswordSheet({
  initialEmail,
  onClose,
}: {
  initialEmail: string
  onClose: () => void
}): ReactNode {
  const { auth } = useRuntime().backend
  const form = useSchemaForm(formSchema, { email: initialEmail })
  const [sentEmail, setSentEmail] = useState<string | null>(null)
  const sendLink = form.handleSubmit(({ email }) =>
    requestPasswordReset(auth, email).then(() => setSentEmail(email)),
  )

  if (sentEmail) {
    return (
      <Sheet
        title="Check your email"
        onClose={onClose}
        footer={<Button label="Done" onPress={onClose} />}
      >
        <Text>If {sentEmail} has an account, a link to set a new password is on its way.</Text>
      </Sheet>
    )
  }
  return (
    <FormSheet
      title="Reset your password"
      submitLabel="Send link"
      onSubmit={sendLink}
      onClose={onClose}
    >
      <Text>We&apos;ll email you a link to set a new password.</Text>
      <FormProvider {...form}>
        <FormEmailField autoComplete="username" autoFocus />
      </FormProvider>
    </FormSheet>
  )
}
