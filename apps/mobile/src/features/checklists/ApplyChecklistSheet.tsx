import {
  canEditHolidays,
  type ChecklistItem,
  CONTRACT_FORMS,
  formatCount,
  getChecklistKey,
  getExistingChecklistKeys,
  HOLIDAY_CALENDAR_LABELS,
  planDateMove,
} from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { useActiveSession, useCallServer } from '../../shell'
import { FormSheet, Notice, useShowToast } from '../../ui'
import type { RecordSheetProps } from '../closings/use-closing-record'
import { DateMoveSheet } from '../timeline/DateMoveSheet'
import { ChecklistFields } from './ChecklistFields'
import { ChecklistPreview } from './ChecklistPreview'
import { useChecklistPicker } from './use-checklist-picker'

export function ApplyChecklistSheet({ record, onClose }: RecordSheetProps): ReactNode {
  const { closing } = record
  const { user } = useActiveSession()
  const callServer = useCallServer()
  const showToast = useShowToast()
  const picker = useChecklistPicker({
    checklistId: closing.side === 'seller' ? 'listing' : 'financed',
    contractFormId: closing.holidays === 'texas' ? 'texas' : 'other',
  })
  const [isConfirmingMove, setIsConfirmingMove] = useState(false)

  // A contract form's deadlines are correct only when counted with that form's holidays.
  const { contractFormId } = picker.choice
  const holidays =
    contractFormId === 'other' ? closing.holidays : CONTRACT_FORMS[contractFormId].holidays
  const changesHolidays = holidays !== closing.holidays
  const isForbidden = changesHolidays && !canEditHolidays(user.role)
  const existingKeys = getExistingChecklistKeys(record)
  const isExisting = (item: ChecklistItem): boolean => existingKeys.has(getChecklistKey(item))
  const existingItemCount = picker.preview.items.filter(isExisting).length
  const newItemCount = picker.selection?.items.filter((item) => !isExisting(item)).length ?? 0

  async function applyChecklist(): Promise<void> {
    if (!picker.selection) return
    const { addedCount } = await callServer('applyChecklist', {
      closingId: closing.id,
      checklist: picker.selection,
    })
    showToast({ message: `${formatCount(addedCount, 'item')} added` })
    onClose()
  }

  async function submitChoice(): Promise<void> {
    const { changes, fingerprint, items } = planDateMove(record, { holidays })
    if (changesHolidays && items.length > 0) return setIsConfirmingMove(true)
    if (changesHolidays)
      await callServer('moveDates', { closingId: closing.id, changes, fingerprint, reason: '' })
    await applyChecklist()
  }

  if (isConfirmingMove) {
    return (
      <DateMoveSheet
        record={record}
        changes={{ holidays }}
        onMoved={applyChecklist}
        onClose={() => setIsConfirmingMove(false)}
      />
    )
  }
  return (
    <FormSheet
      title="Add a checklist"
      subtitle="The contract governs. You can edit every date later."
      submitLabel={newItemCount > 0 ? `Add ${formatCount(newItemCount, 'item')}` : 'Nothing to add'}
      isSubmitDisabled={newItemCount === 0 || isForbidden}
      onSubmit={submitChoice}
      onClose={onClose}
    >
      <ChecklistFields picker={picker} />
      {changesHolidays && (
        <Notice
          tone={isForbidden ? 'soon' : 'info'}
          icon="calendar"
          message={`This contract switches the closing to ${HOLIDAY_CALENDAR_LABELS[holidays]} holidays.${isForbidden ? ' Only an agent, a coordinator or the owner can do that.' : ''}`}
        />
      )}
      {existingItemCount > 0 && (
        <Notice
          tone="neutral"
          icon="check"
          message={`This closing already has ${formatCount(existingItemCount, 'item')} from this checklist.`}
        />
      )}
      <ChecklistPreview
        {...picker.preview}
        dates={{ ...closing, holidays }}
        existingKeys={existingKeys}
      />
    </FormSheet>
  )
}
