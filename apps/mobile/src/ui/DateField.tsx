import { formatDate, toCalendarDate } from '@keyday/shared'
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker'
import { parseISO } from 'date-fns/parseISO'
import { type ReactNode, useState } from 'react'
import { Keyboard, Platform, StyleSheet } from 'react-native'
import { useColors } from '../theme/theme'
import { TOUCH_TARGET } from '../theme/tokens'
import { Button, IconButton } from './Button'
import { useToday } from './clock'
import type { DateFieldProps } from './date-field-props'
import { Field, FieldBox } from './Field'
import { Icon } from './Icon'
import { Text } from './Text'
import { Touchable } from './Touchable'

export function DateField({
  value,
  onChange,
  readOnly,
  trailing,
  ...field
}: DateFieldProps): ReactNode {
  const today = useToday()
  const colors = useColors()
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const text = value ? formatDate(value, today) : 'Not set'
  const pickerProps = {
    value: parseISO(value ?? today),
    onValueChange: (_event: unknown, date: Date) => onChange(toCalendarDate(date)),
  }

  function togglePicker(): void {
    Keyboard.dismiss()
    // On Android, every render of the picker component resets the day selected in its dialog.
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps)
    else setIsPickerOpen(!isPickerOpen)
  }

  function selectDate(date: string | null): void {
    setIsPickerOpen(false)
    onChange(date)
  }

  return (
    <Field {...field}>
      <FieldBox isFocused={isPickerOpen} isInvalid={Boolean(field.error)} isReadOnly={readOnly}>
        <Touchable
          aria-label={field.label}
          aria-valuetext={text}
          disabled={readOnly}
          onPress={togglePicker}
          style={styles.value}
        >
          <Icon name={readOnly ? 'lock' : 'calendar'} color="secondary" size={18} />
          <Text color={value ? 'text' : 'secondary'}>{text}</Text>
        </Touchable>
        {!readOnly && value !== null && (
          <IconButton
            icon="close"
            label={`Clear ${field.label}`}
            onPress={() => selectDate(null)}
          />
        )}
        {!readOnly && trailing}
      </FieldBox>
      {isPickerOpen && (
        <>
          <DateTimePicker {...pickerProps} display="inline" accentColor={colors.accent} />
          {/* The inline picker fires no event for the day that it preselects. */}
          <Button
            variant="tinted"
            label={`Use ${formatDate(value ?? today, today)}`}
            onPress={() => selectDate(value ?? today)}
          />
        </>
      )}
    </Field>
  )
}

const styles = StyleSheet.create({
  value: { flex: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 8 },
})
