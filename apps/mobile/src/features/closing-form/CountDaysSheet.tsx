import {
  type CalendarDate,
  type ClosingDates,
  KEY_DATES,
  type KeyDateName,
  resolveSchedule,
} from '@keyday/shared'
import type { ReactNode } from 'react'
import { FormProvider } from 'react-hook-form'
import * as z from 'zod'
import { FormSheet, FormTextField, Notice, useSchemaForm } from '../../ui'
import { scheduleFormSchema, toScheduleFormValues } from '../timeline/schedule-form'
import { CountingField, SchedulePreview } from '../timeline/ScheduleFields'

const formSchema = z.object({ schedule: scheduleFormSchema })
const DEFAULT_SCHEDULE = toScheduleFormValues({
  anchorDate: 'effective',
  offsetDays: 10,
  counting: 'calendar',
  dueDate: null,
})

interface CountDaysSheetProps {
  name: KeyDateName
  dates: ClosingDates
  onSelect: (date: CalendarDate | null) => void
  onClose: () => void
}

export function CountDaysSheet({ name, dates, onSelect, onClose }: CountDaysSheetProps): ReactNode {
  const form = useSchemaForm(formSchema, { schedule: { ...DEFAULT_SCHEDULE, dayCount: '' } })
  const selectDate = form.handleSubmit(({ schedule }) => {
    onSelect(resolveSchedule(schedule, dates).dueDate)
    onClose()
  })
  return (
    <FormSheet
      title={KEY_DATES[name].label}
      subtitle="Count from the effective date"
      submitLabel="Use this date"
      isSubmitDisabled={dates.effectiveDate === null}
      onSubmit={selectDate}
      onClose={onClose}
    >
      {dates.effectiveDate === null ? (
        <Notice message="Enter the contract's effective date first." />
      ) : (
        <FormProvider {...form}>
          <FormTextField
            name="schedule.dayCount"
            label="Days after the effective date"
            inputMode="numeric"
            autoFocus
          />
          <CountingField />
          <SchedulePreview dates={dates} />
        </FormProvider>
      )}
    </FormSheet>
  )
}
