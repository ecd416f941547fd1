import {
  canManageClosing,
  type ClosingStatus,
  describeManagers,
  extractChecklistItems,
  getClosingPath,
  getStatusChangeError,
  getStreet,
  hasErrorCode,
} from '@keyday/shared'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useActiveSession, useCallServer, useShareLink } from '../../shell'
import { ConfirmSheet, type IconName, MenuItem, MenuSheet, Notice, useToday } from '../../ui'
import { SaveChecklistSheet } from '../checklists/SaveChecklistSheet'
import { describeDeletion, describeOpenItems } from './closing-summary'
import type { RecordSheetProps } from './use-closing-record'
import { useExitClosing } from './use-exit-closing'

const STATUS_ACTIONS: Record<
  ClosingStatus,
  { icon: IconName; label: string; question: string; message: string }
> = {
  closed: {
    icon: 'done',
    label: 'Mark closed',
    question: 'Mark this closing closed?',
    message: 'It leaves Today and moves to Closed. A coordinator or the owner can reopen it.',
  },
  cancelled: {
    icon: 'cancel',
    label: 'Mark cancelled',
    question: 'Mark this closing cancelled?',
    message: 'It leaves Today and moves to Cancelled. A coordinator or the owner can reopen it.',
  },
  active: {
    icon: 'undo',
    label: 'Reopen',
    question: 'Reopen this closing?',
    message: 'Its open dates, tasks and documents return to Today.',
  },
}

export function StatusSheet({
  record,
  status,
  onClose,
}: RecordSheetProps & { status: ClosingStatus }): ReactNode {
  const callServer = useCallServer()
  const { label, question, message } = STATUS_ACTIONS[status]
  const openItems = describeOpenItems(record)
  return (
    <ConfirmSheet
      title={question}
      message={message}
      submitLabel={label}
      cancelLabel="Not now"
      onConfirm={() => callServer('setClosingStatus', { closingId: record.closing.id, status })}
      onClose={onClose}
    >
      {status === 'closed' && openItems !== '' && <Notice message={`Still open: ${openItems}.`} />}
    </ConfirmSheet>
  )
}

function DeleteSheet({ record, onClose }: RecordSheetProps): ReactNode {
  const callServer = useCallServer()
  const exitClosing = useExitClosing()
  const street = getStreet(record.closing.address)

  function deleteClosing(): Promise<void> {
    return exitClosing({
      run: () =>
        callServer('deleteClosing', { closingId: record.closing.id }).catch((error: unknown) => {
          if (!hasErrorCode(error, 'not-found')) throw error
        }),
      pendingMessage: `Deleting ${street}…`,
      successMessage: `Deleted ${street}`,
      failureMessage: `Couldn't delete ${street}.`,
    })
  }

  return (
    <ConfirmSheet
      title={`Delete ${street}?`}
      message={describeDeletion(record)}
      submitLabel="Delete closing"
      isDestructive
      onConfirm={deleteClosing}
      onClose={onClose}
    />
  )
}

export function ClosingMenu({ record, onClose }: RecordSheetProps): ReactNode {
  const { user } = useActiveSession()
  const today = useToday()
  const shareLink = useShareLink()
  const [step, setStep] = useState<ClosingStatus | 'menu' | 'delete' | 'saveChecklist'>('menu')
  const { closing } = record
  const path = getClosingPath(closing.id)
  const canDelete = canManageClosing(user, closing)
  const hasChecklistItems = extractChecklistItems(record).length > 0
  const nextStatuses: ClosingStatus[] =
    closing.status === 'active' ? ['closed', 'cancelled'] : ['active']

  function closeAndRun(action: () => void): void {
    onClose()
    action()
  }

  if (step === 'delete') return <DeleteSheet record={record} onClose={onClose} />
  if (step === 'saveChecklist') return <SaveChecklistSheet record={record} onClose={onClose} />
  if (step !== 'menu') return <StatusSheet record={record} status={step} onClose={onClose} />
  return (
    <MenuSheet title={getStreet(closing.address)} onClose={onClose}>
      <MenuItem
        icon="edit"
        label="Edit closing"
        needsConnection
        onPress={() => closeAndRun(() => router.push(`${path}/edit`))}
      />
      <MenuItem
        icon="history"
        label="History"
        onPress={() => closeAndRun(() => router.push(`${path}/history`))}
      />
      <MenuItem
        icon="share"
        label="Share link"
        onPress={() => closeAndRun(() => shareLink(path))}
      />
      <MenuItem
        icon="save"
        label="Save as a checklist"
        detail={hasChecklistItems ? null : 'Add a task or a document request first.'}
        disabled={!hasChecklistItems}
        needsConnection
        onPress={() => setStep('saveChecklist')}
      />
      {nextStatuses.map((status) => {
        const error = getStatusChangeError(user.role, closing, status, today)
        const { icon, label } = STATUS_ACTIONS[status]
        return (
          <MenuItem
            key={status}
            icon={icon}
            label={label}
            detail={error}
            disabled={error !== null}
            needsConnection
            onPress={() => setStep(status)}
          />
        )
      })}
      <MenuItem
        icon="trash"
        label="Delete closing"
        detail={canDelete ? null : describeManagers('delete it')}
        disabled={!canDelete}
        isDestructive
        needsConnection
        onPress={() => setStep('delete')}
      />
    </MenuSheet>
  )
}
