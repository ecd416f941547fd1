import {
  canEditKeyDate,
  describeKeyDateEditors,
  describeNonBusinessDay,
  getKeyDate,
  KEY_DATE_NAMES,
  KEY_DATES,
  type KeyDateName,
} from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { useFormContext } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import { useActiveSession } from '../../shell'
import { FormDateField, IconButton, useToday } from '../../ui'
import type { ClosingFormValues } from './closing-form-schema'
import { CountDaysSheet } from './CountDaysSheet'
import { useFormDates } from './use-form-dates'

export function KeyDateFields(): ReactNode {
  const { user } = useActiveSession()
  const today = useToday()
  const { setValue } = useFormContext<ClosingFormValues>()
  const dates = useFormDates()
  const [countedName, setCountedName] = useState<KeyDateName | null>(null)

  function renderField(name: KeyDateName): ReactNode {
    const { field, label, noun } = KEY_DATES[name]
    const isEditable = canEditKeyDate(user.role, name)
    const date = name === 'effective' ? null : getKeyDate(dates, name)
    return (
      <View key={name} style={styles.field}>
        <FormDateField
          name={field}
          label={label}
          readOnly={!isEditable}
          hint={
            isEditable
              ? date && describeNonBusinessDay(date, dates.holidays, today)
              : describeKeyDateEditors(name)
          }
          trailing={
            name !== 'effective' && (
              <IconButton
                icon="count"
                label={`Count days to ${noun}`}
                onPress={() => setCountedName(name)}
              />
            )
          }
        />
      </View>
    )
  }

  return (
    <View style={styles.grid}>
      {KEY_DATE_NAMES.map(renderField)}
      {countedName && (
        <CountDaysSheet
          name={countedName}
          dates={dates}
          onSelect={(date) =>
            setValue(KEY_DATES[countedName].field, date, {
              shouldDirty: true,
              shouldValidate: true,
            })
          }
          onClose={() => setCountedName(null)}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
})
