import {
  type ClosingDocument,
  describeAnchor,
  DOCUMENT_STATUS_LABELS,
  type DocumentStatus,
  formatDate,
  formatInstant,
  getSegmentPath,
  getStreet,
  joinDetails,
  type Party,
  WAITING_ON_DATE_LABEL,
} from '@keyday/shared'
import { useLocalSearchParams } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { AppScreen, navigateBack, useCallServer } from '../../shell'
import type { Tone } from '../../theme/tokens'
import {
  Card,
  IconButton,
  IconTile,
  Notice,
  Pill,
  Row,
  ScreenFooter,
  ScrollBody,
  useToday,
  VStack,
} from '../../ui'
import { selectChildView, useClosingRecord } from '../closings/use-closing-record'
import { SubjectHistory } from '../history/SubjectHistory'
import { CountdownPill } from '../timeline/due-labels'
import { describeOwingParty } from './describe-document'
import { DocumentActions } from './DocumentActions'
import { DocumentMenu } from './DocumentMenu'
import { FileCard } from './FileCard'

const STATUS_TONES: Record<DocumentStatus, Tone> = {
  requested: 'soon',
  received: 'info',
  approved: 'accent',
}

function RequestCard({
  document,
  parties,
}: {
  document: ClosingDocument
  parties: Party[]
}): ReactNode {
  const today = useToday()
  const { dueDate, anchorDate, createdAt, lastChasedAt } = document
  const isOutstanding = document.status === 'requested' && document.closingActive
  const owingParty = describeOwingParty(document, parties)
  const hasSchedule = (dueDate ?? anchorDate) !== null
  if (document.fileKey !== null && owingParty === null && !hasSchedule) return null
  return (
    <Card>
      <Row
        title={owingParty ? `From ${owingParty}` : 'No party chosen'}
        detail={joinDetails(
          `Added ${formatInstant(createdAt, today)}`,
          lastChasedAt !== null && `Last chased ${formatInstant(lastChasedAt, today)}`,
        )}
        leading={<IconTile name="person" />}
      />
      {hasSchedule && (
        <Row
          title={dueDate ? `Needed by ${formatDate(dueDate, today)}` : WAITING_ON_DATE_LABEL}
          detail={describeAnchor(document)}
          leading={<IconTile name="calendar" />}
          trailing={dueDate !== null && isOutstanding && <CountdownPill date={dueDate} />}
        />
      )}
    </Card>
  )
}

export function DocumentScreen(): ReactNode {
  const { closingId, documentId } = useLocalSearchParams<{
    closingId: string
    documentId: string
  }>()
  const callServer = useCallServer()
  const liveView = selectChildView(useClosingRecord(closingId), ({ documents }) =>
    documents.find(({ id }) => id === documentId),
  )
  // Shown from the start of a deletion until the screen closes, in place of "Not found".
  const [frozenView, setFrozenView] = useState<typeof liveView | null>(null)
  const view = frozenView ?? liveView
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const parentPath = getSegmentPath(closingId, 'documents')

  async function deleteDocument(): Promise<void> {
    setFrozenView(liveView)
    try {
      await callServer('deleteDocument', { closingId, documentId })
    } catch (error) {
      setFrozenView(null)
      throw error
    }
    navigateBack(parentPath)
  }

  if (!view.data) return <AppScreen title="Document" parentPath={parentPath} view={view} />

  const { record, child: document } = view.data
  return (
    <AppScreen
      title={document.name}
      subtitle={getStreet(record.closing.address)}
      parentPath={parentPath}
      view={view}
      actions={
        <>
          <Pill
            label={DOCUMENT_STATUS_LABELS[document.status]}
            tone={STATUS_TONES[document.status]}
          />
          <IconButton icon="more" label="Document menu" onPress={() => setIsMenuOpen(true)} />
        </>
      }
    >
      <ScrollBody>
        <VStack>
          {document.returnedReason !== null && (
            <Notice icon="undo" message={`Sent back: ${document.returnedReason}`} />
          )}
          {document.fileKey !== null && (
            <FileCard key={document.fileKey} document={document} fileKey={document.fileKey} />
          )}
          <RequestCard document={document} parties={record.parties} />
        </VStack>
        <SubjectHistory record={record} subjectId={document.id} />
      </ScrollBody>
      <ScreenFooter>
        <DocumentActions document={document} />
      </ScreenFooter>
      {isMenuOpen && (
        <DocumentMenu
          record={record}
          document={document}
          onDelete={deleteDocument}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </AppScreen>
  )
}
