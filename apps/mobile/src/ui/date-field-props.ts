import type { ReactNode } from 'react'
import type { FieldProps } from './Field'

export interface DateFieldProps extends FieldProps {
  /** A `CalendarDate`, `null` if empty, or on the web the typed text if it is not a date. */
  value: string | null
  onChange: (value: string | null) => void
  readOnly?: boolean
  trailing?: ReactNode
}
