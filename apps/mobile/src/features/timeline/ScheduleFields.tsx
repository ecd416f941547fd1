import {
  type ClosingDates,
  type CountingMethod,
  describeAnchor,
  describeNonBusinessDay,
  formatLongDate,
  joinDetails,
  KEY_DATE_NAMES,
  KEY_DATES,
  resolveSchedule,
  WAITING_ON_DATE_LABEL,
} from '@keyday/shared'
import type { ReactNode } from 'react'
import { useWatch } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'
import {
  createOptions,
  FormChoiceField,
  FormDateField,
  FormTextField,
  HStack,
  layoutStyles,
  Notice,
  useToday,
} from '../../ui'
import { scheduleFormSchema, type ScheduleFormValues } from './schedule-form'

const MODE_OPTIONS = createOptions({
  none: 'No date',
  fixed: 'On a date',
  anchored: 'From a key date',
})
const DIRECTION_OPTIONS = createOptions({ before: 'Before', after: 'After' })
const ANCHOR_OPTIONS = KEY_DATE_NAMES.map((value) => ({ value, label: KEY_DATES[value].label }))
const COUNTING_OPTIONS = createOptions<CountingMethod>({
  calendar: 'Calendar',
  rolling: 'Rolling',
  business: 'Business',
  disclosure: 'Disclosure',
})
const COUNTING_HINTS: Record<CountingMethod, string> = {
  calendar: 'Every day counts, and the date never moves off a weekend or holiday.',
  rolling: 'Every day counts, but a date on a weekend or holiday moves to a business day.',
  business: 'Skips Saturdays, Sundays and holidays.',
  disclosure: 'Skips Sundays and federal holidays, as the Closing Disclosure rule does.',
}

function useScheduleValues(): ScheduleFormValues {
  return useWatch<{ schedule: ScheduleFormValues }, 'schedule'>({ name: 'schedule' })
}

export function CountingField(): ReactNode {
  return (
    <FormChoiceField
      name="schedule.counting"
      label="How to count"
      options={COUNTING_OPTIONS}
      hint={COUNTING_HINTS[useScheduleValues().counting]}
    />
  )
}

export function SchedulePreview({ dates }: { dates: ClosingDates }): ReactNode {
  const today = useToday()
  const schedule = scheduleFormSchema.safeParse(useScheduleValues()).data
  if (!schedule) return null
  const { dueDate } = resolveSchedule(schedule, dates)
  return (
    <Notice
      tone={dueDate ? 'accent' : 'neutral'}
      icon="calendar"
      message={dueDate ? formatLongDate(dueDate, today) : WAITING_ON_DATE_LABEL}
      detail={joinDetails(
        describeAnchor(schedule),
        dueDate && describeNonBusinessDay(dueDate, dates.holidays, today),
      )}
    />
  )
}

/** Edits the `schedule` value of the enclosing form. */
export function ScheduleFields({
  label,
  dates,
}: {
  label: string
  dates: ClosingDates
}): ReactNode {
  const { mode } = useScheduleValues()
  return (
    <>
      <FormChoiceField name="schedule.mode" label={label} options={MODE_OPTIONS} />
      {mode === 'fixed' && <FormDateField name="schedule.dueDate" label="Date" />}
      {mode === 'anchored' && (
        <>
          <FormChoiceField name="schedule.anchorDate" label="Key date" options={ANCHOR_OPTIONS} />
          <HStack gap={12} style={styles.offset}>
            <View style={layoutStyles.fill}>
              <FormTextField
                name="schedule.dayCount"
                label="Days"
                inputMode="numeric"
                selectTextOnFocus
              />
            </View>
            <FormChoiceField
              name="schedule.direction"
              label="Before or after"
              options={DIRECTION_OPTIONS}
            />
          </HStack>
          <CountingField />
          <SchedulePreview dates={dates} />
        </>
      )}
    </>
  )
}

const styles = StyleSheet.create({ offset: { alignItems: 'flex-start' } })
