import {
  canEditHolidays,
  closingDatesSchema,
  closingDetailsSchema,
  type ClosingFields,
  getClosingPath,
  getStatusChangeError,
  hasFields,
  HOLIDAY_CALENDAR_LABELS,
  KeydayError,
  pickChangedFields,
} from '@keyday/shared'
import { useLocalSearchParams } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { AppScreen, navigateBack, useActiveSession, useCallServer } from '../../shell'
import { createOptions, FormChoiceField, useSchemaForm, useToday } from '../../ui'
import { type ClosingRecord, useClosingRecord } from '../closings/use-closing-record'
import { DateMoveSheet } from '../timeline/DateMoveSheet'
import { closingFormSchema, toClosingFormValues } from './closing-form-schema'
import { ClosingForm } from './ClosingForm'

const dateChangesSchema = closingDatesSchema.partial()
const detailChangesSchema = closingDetailsSchema.partial()

function EditClosingForm({ record }: { record: ClosingRecord }): ReactNode {
  const { user } = useActiveSession()
  const today = useToday()
  const callServer = useCallServer()
  // Changes are relative to the closing as first shown, so a teammate's concurrent edit is kept.
  const [initialClosing] = useState(record.closing)
  const form = useSchemaForm(closingFormSchema, toClosingFormValues(initialClosing))
  const [unconfirmedChanges, setUnconfirmedChanges] = useState<Partial<ClosingFields> | null>(null)
  const [isSaved, setIsSaved] = useState(false)
  const closingId = initialClosing.id

  async function saveDetailsAndStatus(changes: Partial<ClosingFields>): Promise<void> {
    const details = detailChangesSchema.parse(changes)
    if (hasFields(details)) await callServer('updateClosing', { closingId, changes: details })
    if (changes.status) await callServer('setClosingStatus', { closingId, status: changes.status })
    setUnconfirmedChanges(null)
    setIsSaved(true)
  }

  async function submitFields(fields: ClosingFields): Promise<void> {
    const changes = pickChangedFields(initialClosing, fields)
    const statusError =
      changes.status &&
      getStatusChangeError(
        user.role,
        { ...fields, status: record.closing.status },
        changes.status,
        today,
      )
    if (statusError) throw new KeydayError('failed-precondition', statusError)
    if (hasFields(dateChangesSchema.parse(changes))) setUnconfirmedChanges(changes)
    else await saveDetailsAndStatus(changes)
  }

  return (
    <>
      <ClosingForm
        form={form}
        onSubmit={submitFields}
        isSaved={isSaved}
        onLeave={() => navigateBack(getClosingPath(closingId))}
      >
        <FormChoiceField
          name="holidays"
          label="Holidays"
          hint="Used to count business days and to roll deadlines."
          options={createOptions(HOLIDAY_CALENDAR_LABELS)}
          disabled={!canEditHolidays(user.role)}
        />
      </ClosingForm>
      {unconfirmedChanges && (
        <DateMoveSheet
          record={record}
          changes={dateChangesSchema.parse(unconfirmedChanges)}
          onMoved={() => saveDetailsAndStatus(unconfirmedChanges)}
          onClose={() => setUnconfirmedChanges(null)}
        />
      )}
    </>
  )
}

export function EditClosingScreen(): ReactNode {
  const { closingId } = useLocalSearchParams<{ closingId: string }>()
  const { data, error, savedAt } = useClosingRecord(closingId)
  const liveRecord = savedAt === undefined ? data : null
  return (
    <AppScreen
      title="Edit closing"
      parentPath={getClosingPath(closingId)}
      view={{ data: liveRecord, error }}
    >
      {liveRecord && <EditClosingForm record={liveRecord} />}
    </AppScreen>
  )
}
