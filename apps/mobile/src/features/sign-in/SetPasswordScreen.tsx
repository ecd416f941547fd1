import { router, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { FormProvider } from 'react-hook-form'
import * as z from 'zod'
import { setPassword, signIn } from '../../auth/credentials'
import { useRuntime } from '../../shell'
import { Button, ErrorNotice, SubmitContext, useAsyncAction, useSchemaForm } from '../../ui'
import { removePushToken } from '../notifications/remove-push-token'
import { AuthLayout } from './AuthLayout'
import { PasswordField } from './PasswordField'

const PASSWORD_HINT = 'Use at least 8 characters.'
const formSchema = z.object({ password: z.string().min(8, PASSWORD_HINT) })

export function SetPasswordScreen(): ReactNode {
  const { backend, pushService } = useRuntime()
  const { code = '' } = useLocalSearchParams<{ code?: string }>()
  const form = useSchemaForm(formSchema, { password: '' })
  const submission = useAsyncAction()
  const savePassword = form.handleSubmit(async ({ password }) => {
    const email = await setPassword(backend.auth, code, password)
    // Another user may be signed in on this device.
    await removePushToken(pushService)
    await signIn(backend.auth, email, password)
    router.replace('/')
  })
  const submitForm = (): Promise<void> => submission.run(savePassword)
  return (
    <AuthLayout
      title="Set your password"
      message="You'll use it to sign in to Keyday on the web and on your phone."
    >
      <FormProvider {...form}>
        <SubmitContext value={submitForm}>
          <PasswordField label="New password" hint={PASSWORD_HINT} autoComplete="new-password" />
        </SubmitContext>
      </FormProvider>
      <ErrorNotice message={submission.error} />
      <Button label="Set password and sign in" isBusy={submission.isPending} onPress={submitForm} />
      <Button variant="plain" label="Back to sign-in" onPress={() => router.replace('/')} />
    </AuthLayout>
  )
}
