import {
  CLOSING_SEGMENTS,
  type ClosingSegment,
  formatCount,
  formatPrice,
  joinDetails,
  SIDE_LABELS,
  splitAddress,
} from '@keyday/shared'
import { router, useLocalSearchParams } from 'expo-router'
import { type ComponentType, type ReactNode, useState } from 'react'
import { useWindowDimensions } from 'react-native'
import { AppScreen } from '../../shell'
import {
  DetailText,
  HStack,
  IconButton,
  layoutStyles,
  Notice,
  ProgressBar,
  Segments,
  Text,
  Toolbar,
  useToday,
  VStack,
} from '../../ui'
import { DocumentsSegment } from '../documents/DocumentsSegment'
import { PartiesSegment } from '../parties/PartiesSegment'
import { TasksSegment } from '../tasks/TasksSegment'
import { MessagesSegment } from '../threads/MessagesSegment'
import { TimelineSegment } from '../timeline/TimelineSegment'
import { describeFunding, isReadyToClose } from './closing-summary'
import { ClosingMenu, StatusSheet } from './ClosingMenu'
import { StatusPill } from './StatusPill'
import { type ClosingRecord, type SegmentProps, useClosingRecord } from './use-closing-record'

const SEGMENTS: Record<ClosingSegment, { label: string; Content: ComponentType<SegmentProps> }> = {
  timeline: { label: 'Timeline', Content: TimelineSegment },
  parties: { label: 'Parties', Content: PartiesSegment },
  tasks: { label: 'Tasks', Content: TasksSegment },
  documents: { label: 'Documents', Content: DocumentsSegment },
  messages: { label: 'Messages', Content: MessagesSegment },
}
const SEGMENT_OPTIONS = CLOSING_SEGMENTS.map((value) => ({ value, label: SEGMENTS[value].label }))
/** Below this window width per unit of font scale, the Active pill would wrap the address. */
const COMPACT_HEADER_WIDTH = 360

function ClosingProgress({
  record: { closing, tasks, documents },
}: {
  record: ClosingRecord
}): ReactNode {
  const doneCount = tasks.filter(({ done }) => done).length
  const receivedCount = documents.filter(({ status }) => status !== 'requested').length
  return (
    <VStack gap={6}>
      <HStack wrap gap={2}>
        <Text variant="detail" weight="700" style={layoutStyles.grow}>
          {describeFunding(closing, useToday())}
        </Text>
        <DetailText>
          {joinDetails(
            tasks.length > 0 && `${doneCount} of ${formatCount(tasks.length, 'task')}`,
            documents.length > 0 &&
              `${receivedCount} of ${formatCount(documents.length, 'document')}`,
          )}
        </DetailText>
      </HStack>
      <ProgressBar
        label="Tasks and documents complete"
        value={doneCount + receivedCount}
        total={tasks.length + documents.length}
      />
    </VStack>
  )
}

export function ClosingScreen(): ReactNode {
  const params = useLocalSearchParams<{ closingId: string; segment?: string; item?: string }>()
  const view = useClosingRecord(params.closingId)
  const today = useToday()
  const { width, fontScale } = useWindowDimensions()
  const [sheet, setSheet] = useState<'menu' | 'markClosed' | null>(null)
  const record = view.data
  if (!record) return <AppScreen title="Closing" parentPath="/closings" view={view} />

  const { closing } = record
  const { street, locality } = splitAddress(closing.address)
  const segment = CLOSING_SEGMENTS.find((name) => name === params.segment) ?? 'timeline'
  const { Content } = SEGMENTS[segment]
  const showsStatus = closing.status !== 'active' || width / fontScale >= COMPACT_HEADER_WIDTH
  const sheetProps = { record, onClose: () => setSheet(null) }
  return (
    <AppScreen
      title={street}
      subtitle={joinDetails(
        locality,
        formatPrice(closing.purchasePriceCents),
        closing.side && SIDE_LABELS[closing.side],
      )}
      parentPath="/closings"
      view={view}
      actions={
        <>
          {showsStatus && <StatusPill status={closing.status} />}
          <IconButton icon="more" label="Closing menu" onPress={() => setSheet('menu')} />
        </>
      }
    >
      <Toolbar>
        <ClosingProgress record={record} />
        {isReadyToClose(closing, today) && (
          <Notice
            tone="accent"
            icon="done"
            message="This closing has funded."
            action={{ label: 'Mark closed', onPress: () => setSheet('markClosed') }}
          />
        )}
        <Segments
          label="Parts of the closing"
          options={SEGMENT_OPTIONS}
          value={segment}
          onChange={(value) => router.setParams({ segment: value, item: undefined })}
        />
      </Toolbar>
      <Content record={record} focusedId={params.item} />
      {sheet === 'menu' && <ClosingMenu {...sheetProps} />}
      {sheet === 'markClosed' && <StatusSheet {...sheetProps} status="closed" />}
    </AppScreen>
  )
}
