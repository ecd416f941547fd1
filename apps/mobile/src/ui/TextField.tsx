import { type ReactNode, type Ref, use, useState } from 'react'
import { StyleSheet, TextInput, type TextInputProps } from 'react-native'
import { useColors } from '../theme/theme'
import { TOUCH_TARGET } from '../theme/tokens'
import { Field, FieldBox, type FieldProps } from './Field'
import { SubmitContext } from './FormSheet'
import { Icon } from './Icon'
import type { IconName } from './icons'

type InputProps = TextInputProps & { ref?: Ref<TextInput> }

/** An unframed input. Its container draws the focus ring. */
export function PlainInput({ style, ...props }: InputProps): ReactNode {
  const colors = useColors()
  return (
    <TextInput
      placeholderTextColor={colors.secondary}
      cursorColor={colors.accent}
      {...props}
      style={[styles.input, { color: colors.text }, style]}
    />
  )
}

export interface TextFieldProps extends FieldProps, InputProps {
  icon?: IconName
  trailing?: ReactNode
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  trailing,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false)
  const submitForm = use(SubmitContext)
  return (
    <Field label={label} isLabelHidden={isLabelHidden} hint={hint} error={error}>
      <FieldBox isFocused={isFocused} isInvalid={Boolean(error)} isReadOnly={inputProps.readOnly}>
        {icon && <Icon name={icon} color="secondary" size={18} />}
        <PlainInput
          aria-label={label}
          onSubmitEditing={inputProps.multiline ? undefined : () => submitForm?.()}
          {...inputProps}
          onFocus={() => setIsFocused(true)}
          onBlur={(event) => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          style={[icon && styles.afterIcon, inputProps.multiline && styles.multiline]}
        />
        {trailing}
      </FieldBox>
    </Field>
  )
}

const styles = StyleSheet.create({
  // Mobile Safari zooms in on an input whose font is smaller than 16.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    paddingVertical: 10,
    paddingRight: 12,
    fontSize: 16,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  afterIcon: { paddingLeft: 8 },
  multiline: { minHeight: 220, textAlignVertical: 'top' },
})
