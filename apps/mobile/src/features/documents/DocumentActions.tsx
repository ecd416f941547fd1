import type { ClosingDocument } from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { createChildPatch } from '../../data/patches'
import { useCallServer, useInlineAction } from '../../shell'
import { Button, Card, HStack, Notice } from '../../ui'
import { ChaseButton } from '../chase/ChaseButton'
import { ChaseSheet } from '../chase/ChaseSheet'
import type { PickedFile } from '../uploads/pickers'
import { UploadRow } from '../uploads/UploadRow'
import { useDocumentUpload } from '../uploads/uploads-context'
import { UploadSheet } from '../uploads/UploadSheet'
import { useFileDrop } from '../uploads/use-file-drop'
import { SendBackSheet } from './SendBackSheet'

export function DocumentActions({ document }: { document: ClosingDocument }): ReactNode {
  const callServer = useCallServer()
  const runInline = useInlineAction()
  const upload = useDocumentUpload(document)
  const [uploadProps, setUploadProps] = useState<{
    target: ClosingDocument
    droppedFiles?: PickedFile[]
  } | null>(null)
  const [returnedFileKey, setReturnedFileKey] = useState<string | null>(null)
  const [isChasing, setIsChasing] = useState(false)
  const isDragging = useFileDrop((droppedFiles) =>
    setUploadProps({ target: document, droppedFiles }),
  )
  const { id: documentId, closingId, fileKey, status } = document

  function approveFile(approvedFileKey: string): void {
    const patch = createChildPatch('documents', document, { status: 'approved' })
    runInline(() =>
      callServer('approveDocument', { closingId, documentId, fileKey: approvedFileKey }, patch),
    )
  }

  const buttons =
    fileKey === null ? (
      <HStack wrap>
        <ChaseButton document={document} isLarge onPress={() => setIsChasing(true)} />
        <Button
          grow
          icon="upload"
          label="Upload"
          needsConnection
          onPress={() => setUploadProps({ target: document })}
        />
      </HStack>
    ) : (
      <HStack wrap>
        <Button
          grow
          variant="outline"
          icon="undo"
          label="Send back"
          needsConnection
          onPress={() => setReturnedFileKey(fileKey)}
        />
        {status === 'received' && (
          <Button
            grow
            icon="check"
            label="Approve"
            needsConnection
            onPress={() => approveFile(fileKey)}
          />
        )}
      </HStack>
    )
  return (
    <>
      {upload ? (
        <Card>
          <UploadRow upload={upload} />
        </Card>
      ) : (
        buttons
      )}
      {isDragging && (
        <Notice
          tone="accent"
          icon="upload"
          message={fileKey ? 'Drop to replace the file' : 'Drop to upload'}
        />
      )}
      {uploadProps && (
        <UploadSheet {...uploadProps} closingId={closingId} onClose={() => setUploadProps(null)} />
      )}
      {returnedFileKey !== null && (
        <SendBackSheet
          document={document}
          fileKey={returnedFileKey}
          onClose={() => setReturnedFileKey(null)}
        />
      )}
      {isChasing && <ChaseSheet target={document} onClose={() => setIsChasing(false)} />}
    </>
  )
}
