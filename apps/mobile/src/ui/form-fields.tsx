// Binds the kit's fields to the enclosing react-hook-form `FormProvider`.
import type { ReactNode } from 'react'
import { useController } from 'react-hook-form'
import { ChoiceField, type ChoiceFieldProps, MultiChoiceField } from './ChoiceField'
import type { DateFieldProps } from './date-field-props'
import { DateField } from './DateField'
import { TextField, type TextFieldProps } from './TextField'

type BoundProps<Props> = Omit<Props, 'value' | 'onChange' | 'error'> & { name: string }

export function FormTextField({ name, ...props }: BoundProps<TextFieldProps>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name })
  return (
    <TextField
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  )
}

export function FormDateField({ name, ...props }: BoundProps<DateFieldProps>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ name })
  return (
    <DateField
      {...props}
      inputRef={ref}
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
    />
  )
}

export function FormChoiceField({
  name,
  ...props
}: BoundProps<ChoiceFieldProps<string | null>>): ReactNode {
  const { field, fieldState } = useController({ name })
  return (
    <ChoiceField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  )
}

export function FormMultiChoiceField({
  name,
  ...props
}: BoundProps<ChoiceFieldProps<string>>): ReactNode {
  const { field, fieldState } = useController({ name })
  return (
    <MultiChoiceField
      {...props}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  )
}

export function FormEmailField(props: Partial<BoundProps<TextFieldProps>>): ReactNode {
  return (
    <FormTextField
      name="email"
      label="Email"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete="off"
      {...props}
    />
  )
}
