import { calendarDateSchema, formatDate } from '@keyday/shared'
import { type CSSProperties, type ReactNode, useRef, useState } from 'react'
import { IconButton } from './Button'
import { useToday } from './clock'
import type { DateFieldProps } from './date-field-props'
import { Icon } from './Icon'
import { parseDateText } from './parse-date-text'
import { TextField } from './TextField'

const HIDDEN_INPUT_STYLE: CSSProperties = {
  position: 'absolute',
  left: 0,
  bottom: 0,
  visibility: 'hidden',
}

/** Accepts typed dates, and opens the browser's calendar from its button. */
export function DateField({
  value,
  onChange,
  readOnly,
  trailing,
  inputRef,
  ...field
}: DateFieldProps): ReactNode {
  const today = useToday()
  const pickerRef = useRef<HTMLInputElement>(null)
  const [typedText, setTypedText] = useState<string | null>(null)
  const date = calendarDateSchema.safeParse(value).data

  function handleChangeText(text: string): void {
    setTypedText(text)
    onChange(text.trim() === '' ? null : (parseDateText(text, today) ?? text))
  }

  const controls = (
    <>
      <input
        ref={pickerRef}
        type="date"
        value={date ?? ''}
        onChange={(event) => onChange(event.target.value || null)}
        style={HIDDEN_INPUT_STYLE}
      />
      <IconButton
        icon="calendar"
        label="Open calendar"
        onPress={() => pickerRef.current?.showPicker()}
      />
      {trailing}
    </>
  )
  return (
    <TextField
      {...field}
      ref={inputRef}
      value={typedText ?? (date ? formatDate(date, today) : (value ?? ''))}
      placeholder={readOnly ? 'Not set' : 'mm/dd/yyyy'}
      autoComplete="off"
      selectTextOnFocus
      readOnly={readOnly}
      onChangeText={handleChangeText}
      onBlur={() => setTypedText(null)}
      trailing={readOnly ? <Icon name="lock" color="secondary" size={18} /> : controls}
    />
  )
}
