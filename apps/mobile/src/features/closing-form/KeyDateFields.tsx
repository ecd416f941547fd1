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
import { FormDateField, IconButton, Notice, useToday } from '../../ui'
import type { ClosingFormValues } from './closing-form-schema'
import { CountDaysSheet } from './CountDaysSheet'
import { useFormDates } from './use-form-dates'

export function KeyDateFields(): ReactNode {
  const { user } = useActiveSession()
  const today = useToday()
  const { setValue } = useFormContext<ClosingFormValues>()
  const dates = useFormDates()
  const [countedName, setCountedName] = useState<KeyDateName | null>(null)
  // One notice replaces the same hint under six locked fields.
  const editsOnlyFunding = !canEditKeyDate(user.role, 'effective')

  function renderField(name: KeyDateName): ReactNode {
    const { field, label, noun } = KEY_DATES[name]
    const isEditable = canEditKeyDate(user.role, name)
    const date = name === 'effective' ? null : getKeyDate(dates, name)
    const lockedHint = editsOnlyFunding ? null : describeKeyDateEditors(name)
    return (
      <View key={name} style={styles.field}>
        <FormDateField
          name={field}
          label={label}
          readOnly={!isEditable}
          hint={
            isEditable ? date && describeNonBusinessDay(date, dates.holidays, today) : lockedHint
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
      {editsOnlyFunding && (
        <View style={styles.notice}>
          <Notice
            tone="neutral"
            icon="lock"
            message="You can change the funding date. An agent, a coordinator or the owner sets the others."
          />
        </View>
      )}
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
  notice: { width: '100%' },
  field: { flexGrow: 1, flexShrink: 1, flexBasis: 320 },
})
