import type { ReactNode, Ref } from 'react'
import type { TextInput } from 'react-native'
import type { FieldProps } from './Field'

export interface DateFieldProps extends FieldProps {
  /** A `CalendarDate`, `null` if empty, or on the web the typed text if it is not a date. */
  value: string | null
  onChange: (value: string | null) => void
  readOnly?: boolean
  trailing?: ReactNode
  /** Set on the web only, where the field is a text input. */
  inputRef?: Ref<TextInput>
}
