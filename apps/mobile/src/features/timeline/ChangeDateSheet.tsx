import {
  calendarDateSchema,
  type ClosingDates,
  getKeyDate,
  KEY_DATES,
  type KeyDateName,
} from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { FormProvider } from 'react-hook-form'
import * as z from 'zod'
import { Button, FormDateField, FormSheet, HStack, useSchemaForm } from '../../ui'
import type { RecordSheetProps } from '../closings/use-closing-record'
import { DateMoveSheet } from './DateMoveSheet'

const formSchema = z.object({ date: calendarDateSchema.nullable() })

export function ChangeDateSheet({
  record,
  name,
  onClose,
}: RecordSheetProps & { name: KeyDateName }): ReactNode {
  const { field, label } = KEY_DATES[name]
  const currentDate = getKeyDate(record.closing, name)
  const form = useSchemaForm(formSchema, { date: currentDate })
  const [changes, setChanges] = useState<Partial<ClosingDates> | null>(null)

  if (changes)
    return <DateMoveSheet record={record} changes={changes} onMoved={onClose} onClose={onClose} />
  return (
    <FormSheet
      title={label}
      subtitle="You'll see what moves before anything changes."
      submitLabel="Continue"
      onSubmit={form.handleSubmit(({ date }) =>
        date === currentDate ? onClose() : setChanges({ [field]: date }),
      )}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <FormDateField name="date" label="New date" />
      </FormProvider>
      {currentDate !== null && (
        <HStack>
          <Button
            variant="plainDanger"
            label="Clear date"
            onPress={() => setChanges({ [field]: null })}
          />
        </HStack>
      )}
    </FormSheet>
  )
}
