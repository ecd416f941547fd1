import { type ChaseRequest, type ClosingDocument, findSoleOwingParty } from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { Card, EmptyState, IconTile, Row, Sheet } from '../../ui'
import type { RecordSheetProps } from '../closings/use-closing-record'
import { describeOwingParty } from '../documents/describe-document'
import { RequestDetail } from '../documents/RequestDetail'
import { sortDocuments } from '../documents/sort-documents'
import { ChaseButton } from './ChaseButton'
import { ChaseSheet } from './ChaseSheet'
import { RecipientPrompt } from './RecipientPrompt'
import { findChaseRecipientId } from './recipients'

/** Picks the document and recipient of a chase that the caller sends in its own thread. */
export function ChasePicker({
  record,
  onSelect,
  onClose,
}: RecordSheetProps & { onSelect: (request: ChaseRequest) => void }): ReactNode {
  const [unresolvedDocument, setUnresolvedDocument] = useState<ClosingDocument | null>(null)
  const documents = sortDocuments(record.documents).filter(({ status }) => status === 'requested')

  function selectDocument(document: ClosingDocument, partyId: string | null): void {
    if (partyId === null || document.pendingDraftId !== null) return setUnresolvedDocument(document)
    onSelect({ type: 'chase', documentIds: [document.id], partyId })
    onClose()
  }

  if (unresolvedDocument?.pendingDraftId)
    return <ChaseSheet target={unresolvedDocument} onClose={onClose} />
  if (unresolvedDocument) {
    return (
      <RecipientPrompt
        record={record}
        document={unresolvedDocument}
        onSelect={(partyId) => selectDocument(unresolvedDocument, partyId)}
        onClose={onClose}
      />
    )
  }
  return (
    <Sheet title="Which document?" onClose={onClose}>
      {documents.length === 0 && (
        <EmptyState
          icon="documentApproved"
          title="Nothing to chase"
          message="Request a document under Documents, then chase it from here."
        />
      )}
      <Card>
        {documents.map((document) => (
          <Row
            key={document.id}
            title={document.name}
            detail={
              <RequestDetail
                text={
                  findSoleOwingParty(document, record.parties)?.name ??
                  describeOwingParty(document, record.parties) ??
                  ''
                }
                dueDate={document.dueDate}
              />
            }
            leading={<IconTile name="document" />}
            trailingControl={
              <ChaseButton
                document={document}
                onPress={() =>
                  selectDocument(document, findChaseRecipientId(document, record.parties))
                }
              />
            }
          />
        ))}
      </Card>
    </Sheet>
  )
}
