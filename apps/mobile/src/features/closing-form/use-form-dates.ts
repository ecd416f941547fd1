import { calendarDateSchema, type ClosingDates, KEY_DATES } from '@keyday/shared'
import { useWatch } from 'react-hook-form'
import { type ClosingFormValues, EMPTY_CLOSING_FORM } from './closing-form-schema'

/** Returns the form's dates, with any text that is not yet a valid date as `null`. */
export function useFormDates(): ClosingDates {
  const dates = { ...EMPTY_CLOSING_FORM, ...useWatch<ClosingFormValues>() }
  for (const { field } of Object.values(KEY_DATES))
    dates[field] = calendarDateSchema.safeParse(dates[field]).data ?? null
  return dates
}
