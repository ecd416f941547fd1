import {
  CLOSING_STATUS_LABELS,
  type ClosingFields,
  listDateOrderWarnings,
  SIDE_LABELS,
} from '@keyday/shared'
import { type ReactNode, useEffect, useEffectEvent } from 'react'
import { FormProvider, type UseFormReturn } from 'react-hook-form'
import { UnsavedChangesGuard } from '../../shell'
import {
  Button,
  createOptions,
  ErrorNotice,
  FormChoiceField,
  FormTextField,
  Notice,
  ScreenFooter,
  ScrollBody,
  SectionHeader,
  useAsyncAction,
  VStack,
} from '../../ui'
import { type ClosingFormValues, describeInvalidFields } from './closing-form-schema'
import { KeyDateFields } from './KeyDateFields'
import { useFormDates } from './use-form-dates'

function DateOrderWarning(): ReactNode {
  const warnings = listDateOrderWarnings(useFormDates())
  return warnings.length > 0 && <Notice message={warnings.join(' ')} />
}

interface ClosingFormProps {
  form: UseFormReturn<ClosingFormValues, unknown, ClosingFields>
  /** Fields between the details and the key dates. */
  children: ReactNode
  teamField?: ReactNode
  onSubmit: (fields: ClosingFields) => Promise<void>
  /** Once true, the form calls `onLeave`. */
  isSaved: boolean
  onLeave: () => void
}

export function ClosingForm({
  form,
  children,
  teamField,
  onSubmit,
  isSaved,
  onLeave,
}: ClosingFormProps): ReactNode {
  const submission = useAsyncAction()
  const submitForm = form.handleSubmit(onSubmit)
  // Leaves in an effect, after the render that turns the unsaved-changes guard off.
  const leaveScreen = useEffectEvent(onLeave)
  useEffect(() => {
    if (isSaved) leaveScreen()
  }, [isSaved])

  return (
    <FormProvider {...form}>
      <ScrollBody>
        <VStack>
          <FormTextField
            name="address"
            label="Property address"
            placeholder="Street, city, state and ZIP"
            autoCapitalize="words"
          />
          <FormTextField name="price" label="Purchase price" placeholder="$" inputMode="decimal" />
          {children}
          <FormChoiceField name="side" label="Your client" options={createOptions(SIDE_LABELS)} />
          <SectionHeader title="Key dates" />
          <KeyDateFields />
          {teamField}
          <FormChoiceField
            name="status"
            label="Status"
            options={createOptions(CLOSING_STATUS_LABELS)}
          />
        </VStack>
      </ScrollBody>
      <ScreenFooter>
        <DateOrderWarning />
        <ErrorNotice
          message={describeInvalidFields(Object.keys(form.formState.errors)) ?? submission.error}
        />
        <Button
          label="Save"
          needsConnection
          isBusy={submission.isPending}
          onPress={() => submission.run(submitForm)}
        />
      </ScreenFooter>
      <UnsavedChangesGuard isDirty={form.formState.isDirty && !isSaved} />
    </FormProvider>
  )
}
