import { hasErrorCode } from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { FormProvider } from 'react-hook-form'
import { StyleSheet } from 'react-native'
import * as z from 'zod'
import { signIn } from '../../auth/credentials'
import { OfflineView, useRuntime } from '../../shell'
import {
  Button,
  DetailText,
  ErrorNotice,
  FormEmailField,
  Screen,
  ScrollBody,
  SubmitContext,
  useAsyncAction,
  useSchemaForm,
} from '../../ui'
import { AuthLayout } from './AuthLayout'
import { ForgotPasswordSheet } from './ForgotPasswordSheet'
import { PasswordField } from './PasswordField'

const formSchema = z.object({
  email: z.string().trim().min(1, 'Enter your email.'),
  password: z.string().min(1, 'Enter your password.'),
})

export function SignInScreen(): ReactNode {
  const { auth } = useRuntime().backend
  const form = useSchemaForm(formSchema, { email: '', password: '' })
  const submission = useAsyncAction()
  const [isUnreachable, setIsUnreachable] = useState(false)
  const [isResetting, setIsResetting] = useState(false)

  const submitCredentials = form.handleSubmit(({ email, password }) =>
    signIn(auth, email, password).catch((error: unknown) => {
      setIsUnreachable(hasErrorCode(error, 'unavailable'))
      throw error
    }),
  )
  const submitForm = (): Promise<void> => submission.run(submitCredentials)

  if (isUnreachable) {
    return (
      <Screen>
        <ScrollBody contentContainerStyle={styles.centered}>
          <OfflineView onRetry={submitForm} isRetrying={submission.isPending} />
          <Button variant="plain" label="Back to sign-in" onPress={() => setIsUnreachable(false)} />
        </ScrollBody>
      </Screen>
    )
  }
  return (
    <>
      <AuthLayout title="Keyday" message="Every closing, every date, one place.">
        <FormProvider {...form}>
          <SubmitContext value={submitForm}>
            <FormEmailField
              autoComplete="username"
              returnKeyType="next"
              onSubmitEditing={() => form.setFocus('password')}
            />
            <PasswordField label="Password" autoComplete="current-password" />
          </SubmitContext>
        </FormProvider>
        <ErrorNotice message={submission.error} />
        <Button label="Sign in" isBusy={submission.isPending} onPress={submitForm} />
        <Button variant="plain" label="Forgot password?" onPress={() => setIsResetting(true)} />
        <DetailText align="center">
          Need an account? Your workspace owner creates accounts on the web.
        </DetailText>
      </AuthLayout>
      {isResetting && (
        <ForgotPasswordSheet
          initialEmail={form.getValues('email')}
          onClose={() => setIsResetting(false)}
        />
      )}
    </>
  )
}

const styles = StyleSheet.create({ centered: { flexGrow: 1, justifyContent: 'center' } })
