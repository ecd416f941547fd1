import { type ClosingDocument, DOCUMENT_STATUS_LABELS, DOCUMENT_STATUSES } from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { Button, Card, CardList, EmptyState, HStack, VStack } from '../../ui'
import { ChaseSheet } from '../chase/ChaseSheet'
import type { SegmentProps } from '../closings/use-closing-record'
import type { PickedFile } from '../uploads/pickers'
import { UploadRow } from '../uploads/UploadRow'
import { useUploads } from '../uploads/uploads-context'
import { UploadSheet } from '../uploads/UploadSheet'
import { useFileDrop } from '../uploads/use-file-drop'
import { DocumentRow } from './DocumentRow'
import { DocumentSheet } from './DocumentSheet'
import { sortDocuments } from './sort-documents'

export function DocumentsSegment({ record, focusedId }: SegmentProps): ReactNode {
  const { closing, parties } = record
  const [uploadProps, setUploadProps] = useState<{ droppedFiles?: PickedFile[] } | null>(null)
  const [isRequesting, setIsRequesting] = useState(false)
  const [chasedDocument, setChasedDocument] = useState<ClosingDocument | null>(null)
  const isDragging = useFileDrop((droppedFiles) => setUploadProps({ droppedFiles }))
  const documents = sortDocuments(record.documents)
  const newUploads = useUploads().filter(
    ({ target }) =>
      target.closingId === closing.id && !documents.some(({ id }) => id === target.id),
  )

  const header = (
    <VStack gap={10}>
      <HStack wrap gap={10}>
        <Button
          grow
          variant={isDragging ? 'solid' : 'dashed'}
          icon={isDragging ? 'upload' : 'camera'}
          label={isDragging ? 'Drop to upload' : 'Scan or upload'}
          needsConnection
          onPress={() => setUploadProps({})}
        />
        <Button
          grow
          variant="dashed"
          icon="add"
          label="Request"
          needsConnection
          onPress={() => setIsRequesting(true)}
        />
      </HStack>
      {newUploads.length > 0 && (
        <Card>
          {newUploads.map((upload) => (
            <UploadRow key={upload.target.id} upload={upload} />
          ))}
        </Card>
      )}
    </VStack>
  )
  return (
    <>
      <CardList
        sections={DOCUMENT_STATUSES.map((status) => ({
          title: DOCUMENT_STATUS_LABELS[status],
          items: documents.filter((document) => document.status === status),
        }))}
        getKey={({ id }) => id}
        renderItem={(document) => (
          <DocumentRow
            document={document}
            parties={parties}
            isHighlighted={document.id === focusedId}
            onChase={setChasedDocument}
          />
        )}
        focusedKey={focusedId}
        ListHeaderComponent={header}
        ListEmptyComponent={
          newUploads.length > 0 ? null : (
            <EmptyState
              icon="document"
              title="No documents yet"
              message="Upload what you have, and request what others owe."
            />
          )
        }
      />
      {uploadProps && (
        <UploadSheet
          {...uploadProps}
          closingId={closing.id}
          openRequests={documents.filter(({ status }) => status === 'requested')}
          onClose={() => setUploadProps(null)}
        />
      )}
      {isRequesting && <DocumentSheet record={record} onClose={() => setIsRequesting(false)} />}
      {chasedDocument && (
        <ChaseSheet target={chasedDocument} onClose={() => setChasedDocument(null)} />
      )}
    </>
  )
}
