import { type ClosingDocument, getDocumentPath } from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { useCallServer, useShareLink } from '../../shell'
import { ConfirmSheet, MenuItem, MenuSheet } from '../../ui'
import type { RecordSheetProps } from '../closings/use-closing-record'
import { UploadSheet } from '../uploads/UploadSheet'
import { DocumentSheet } from './DocumentSheet'

interface DocumentMenuProps extends RecordSheetProps {
  document: ClosingDocument
  onDelete: () => Promise<void>
}

export function DocumentMenu({
  record,
  document: liveDocument,
  onDelete,
  onClose,
}: DocumentMenuProps): ReactNode {
  const callServer = useCallServer()
  const shareLink = useShareLink()
  const [step, setStep] = useState<'menu' | 'edit' | 'replace' | 'deleteFile' | 'delete'>('menu')
  // Actions apply to the file that the user saw, not to one that a teammate uploads meanwhile.
  const [document] = useState(liveDocument)
  const { id: documentId, closingId, name, fileKey } = document

  function shareDocument(): void {
    onClose()
    shareLink(getDocumentPath(closingId, documentId))
  }

  if (step === 'edit')
    return <DocumentSheet record={record} document={document} onClose={onClose} />
  if (step === 'replace')
    return <UploadSheet closingId={closingId} target={document} onClose={onClose} />
  if (step === 'deleteFile' && fileKey) {
    return (
      <ConfirmSheet
        title="Delete the file?"
        message={`The file is deleted for the whole team, and “${name}” is requested again.`}
        submitLabel="Delete file"
        isDestructive
        onConfirm={() =>
          callServer('removeFile', { closingId, documentId, fileKey, returnedReason: '' })
        }
        onClose={onClose}
      />
    )
  }
  if (step === 'delete') {
    return (
      <ConfirmSheet
        title="Delete the document?"
        message={`“${name}”${fileKey ? ' and its file' : ''} will be deleted for the whole team.`}
        submitLabel="Delete document"
        isDestructive
        onConfirm={onDelete}
        onClose={onClose}
      />
    )
  }
  return (
    <MenuSheet title={name} onClose={onClose}>
      <MenuItem
        icon="edit"
        label="Rename or edit"
        needsConnection
        onPress={() => setStep('edit')}
      />
      <MenuItem icon="share" label="Share link" onPress={shareDocument} />
      {fileKey !== null && (
        <MenuItem
          icon="files"
          label="Replace file"
          needsConnection
          onPress={() => setStep('replace')}
        />
      )}
      {fileKey !== null && (
        <MenuItem
          icon="cancel"
          label="Delete file"
          isDestructive
          needsConnection
          onPress={() => setStep('deleteFile')}
        />
      )}
      <MenuItem
        icon="trash"
        label="Delete document"
        isDestructive
        needsConnection
        onPress={() => setStep('delete')}
      />
    </MenuSheet>
  )
}
