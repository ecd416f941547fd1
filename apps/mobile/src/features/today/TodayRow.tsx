import {
  canEditKeyDate,
  formatCountdown,
  getSegmentPath,
  getThreadPath,
  isOverdue,
  type KeyDateDeadline,
  type TaskDeadline,
} from '@keyday/shared'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { queryActiveClosings } from '../../data/queries'
import { useActiveSession, useQuery, useUserLabel } from '../../shell'
import { RADIUS, TOUCH_TARGET } from '../../theme/tokens'
import {
  Checkbox,
  IconTile,
  Pill,
  Row,
  Touchable,
  UnreadBadge,
  useIsOffline,
  useToday,
} from '../../ui'
import { ChaseButton } from '../chase/ChaseButton'
import { RequestDetail } from '../documents/RequestDetail'
import { useSetTaskDone } from '../tasks/use-set-task-done'
import { CountdownPill } from '../timeline/due-labels'
import { useMarkDateMet } from '../timeline/use-mark-date-met'
import { UploadRow } from '../uploads/UploadRow'
import { useDocumentUpload } from '../uploads/uploads-context'
import { describeDocument, describeKeyDate, describeReply, describeTask } from './row-details'
import type { DocumentItem, ReplyItem, TodayItem } from './today-data'

export type TodaySheet =
  { kind: 'reschedule'; target: TaskDeadline } | { kind: 'chase' | 'upload'; target: DocumentItem }

interface RowProps<Item> {
  item: Item
  street: string
  onOpenSheet: (sheet: TodaySheet) => void
}

function KeyDateRow({ item, street }: RowProps<KeyDateDeadline>): ReactNode {
  const { user } = useActiveSession()
  const markDateMet = useMarkDateMet()
  const closing = useQuery(queryActiveClosings(user)).records?.find(
    ({ id }) => id === item.closingId,
  )
  const canMark = canEditKeyDate(user.role, item.id)
  return (
    <Row
      title={item.title}
      titleColor={isOverdue(item.date, useToday()) ? 'late' : 'text'}
      detail={describeKeyDate(item, street)}
      leading={!canMark && <IconTile name="flag" />}
      leadingControl={
        canMark && (
          <Checkbox
            label={`Mark met: ${item.title}, ${street}`}
            uncheckedIcon="flag"
            isChecked={false}
            disabled={!closing}
            needsConnection
            onChange={() => closing && markDateMet(closing, item.id, true)}
          />
        )
      }
      trailing={<CountdownPill date={item.date} />}
      onPress={() => router.push(getSegmentPath(item.closingId, 'timeline', item.id))}
    />
  )
}

function DueTaskRow({ item, street, onOpenSheet }: RowProps<TaskDeadline>): ReactNode {
  const today = useToday()
  const getUserLabel = useUserLabel()
  const setTaskDone = useSetTaskDone()
  return (
    <Row
      title={item.title}
      titleColor={isOverdue(item.date, today) ? 'late' : 'text'}
      detail={describeTask(item, street, getUserLabel)}
      leadingControl={
        <Checkbox
          label={`${item.title}, ${street}`}
          isChecked={false}
          needsConnection
          onChange={() => setTaskDone(item, true)}
        />
      }
      trailingControl={
        <Touchable
          aria-label={`${formatCountdown(item.date, today)}. Reschedule or reassign: ${item.title}`}
          disabled={useIsOffline()}
          onPress={() => onOpenSheet({ kind: 'reschedule', target: item })}
          style={styles.control}
        >
          <CountdownPill date={item.date} icon="expand" />
        </Touchable>
      }
      onPress={() => router.push(getSegmentPath(item.closingId, 'tasks', item.id))}
    />
  )
}

function OutstandingRow({ item, street, onOpenSheet }: RowProps<DocumentItem>): ReactNode {
  const today = useToday()
  const isOffline = useIsOffline()
  const upload = useDocumentUpload(item)
  if (upload) return <UploadRow upload={upload} />
  return (
    <Row
      title={item.name}
      detail={<RequestDetail text={describeDocument(item, street, today)} dueDate={item.dueDate} />}
      leadingControl={
        <Touchable
          aria-label={`Upload: ${item.name}`}
          disabled={isOffline}
          onPress={() => onOpenSheet({ kind: 'upload', target: item })}
          style={[styles.control, isOffline && styles.disabled]}
        >
          <IconTile name="upload" tone={isOverdue(item.dueDate, today) ? 'late' : 'neutral'} />
        </Touchable>
      }
      trailingControl={
        <ChaseButton document={item} onPress={() => onOpenSheet({ kind: 'chase', target: item })} />
      }
      onPress={() => router.push(getSegmentPath(item.closingId, 'documents', item.id))}
    />
  )
}

function ReplyRow({ item, street }: RowProps<ReplyItem>): ReactNode {
  return (
    <Row
      title={item.title}
      detail={describeReply(item, street, useToday())}
      leading={<IconTile name="assistant" tone="accent" />}
      trailing={
        item.hasPendingDraft ? (
          <Pill label="Draft" tone="accent" />
        ) : (
          <UnreadBadge count={item.unreadCount} />
        )
      }
      onPress={() => router.push(getThreadPath(item.closingId, item.id))}
    />
  )
}

export function TodayRow({ item, ...props }: RowProps<TodayItem>): ReactNode {
  switch (item.kind) {
    case 'keyDate':
      return <KeyDateRow {...props} item={item} />
    case 'task':
      return <DueTaskRow {...props} item={item} />
    case 'document':
      return <OutstandingRow {...props} item={item} />
    case 'reply':
      return <ReplyRow {...props} item={item} />
  }
}

const styles = StyleSheet.create({
  control: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  },
  disabled: { opacity: 0.45 },
})
