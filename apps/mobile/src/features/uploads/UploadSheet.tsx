import { type ClosingDocument, formatCount } from '@keyday/shared'
import * as Linking from 'expo-linking'
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react'
import { Platform } from 'react-native'
import {
  Button,
  Card,
  DetailText,
  ErrorNotice,
  FormSheet,
  HStack,
  MenuItem,
  Notice,
  Sheet,
  Text,
} from '../../ui'
import type { UploadFile } from '../../services/file-store'
import { NameDocumentSheet } from './NameDocumentSheet'
import type { PickedFile } from './pickers'
import { ScanPages } from './ScanPages'
import type { UploadTarget } from './upload-store'
import { NO_FILE_STORE_MESSAGE, useUploadStore } from './uploads-context'
import { type FileSelection, useFileSelection } from './use-file-selection'

const REPLACEMENT_MESSAGE =
  'The current file stays until the new one is stored. The new one needs approving again.'

function SelectionStatus({ selection }: { selection: FileSelection }): ReactNode {
  if (selection.isPending && !selection.isPickerOpen)
    return <Notice tone="neutral" icon="upload" message="Getting it ready…" />
  return (
    <ErrorNotice
      message={selection.error}
      action={
        selection.needsPermission
          ? { label: 'Open Settings', onPress: Linking.openSettings }
          : undefined
      }
    />
  )
}

interface UploadSheetProps {
  closingId: string
  /** Without `target`, the sheet asks for a name or one of `openRequests`. */
  target?: UploadTarget
  openRequests?: ClosingDocument[]
  droppedFiles?: PickedFile[]
  onClose: () => void
}

export function UploadSheet({
  closingId,
  target,
  openRequests = [],
  droppedFiles,
  onClose,
}: UploadSheetProps): ReactNode {
  const uploadStore = useUploadStore()
  const [selectedFile, setSelectedFile] = useState<{
    file: UploadFile
    suggestedName: string
  } | null>(null)

  function startUpload(uploadTarget: UploadTarget, file: UploadFile): void {
    uploadStore?.startUpload(uploadTarget, file)
    onClose()
  }

  // A drop can be accidental, and replacing deletes the current file.
  const needsConfirmation = Boolean(droppedFiles && target?.fileKey)
  const selection = useFileSelection((file, suggestedName = '') =>
    target && !needsConfirmation
      ? startUpload(target, file)
      : setSelectedFile({ file, suggestedName }),
  )
  const selectFile = useEffectEvent(selection.selectFile)
  useEffect(() => {
    if (droppedFiles && uploadStore) void selectFile(droppedFiles)
  }, [droppedFiles, uploadStore])

  const title = target?.name ?? 'Add a document'
  if (!uploadStore)
    return (
      <Sheet title={title} onClose={onClose}>
        <Notice message={NO_FILE_STORE_MESSAGE} />
      </Sheet>
    )
  // On iOS a sheet is drawn above every view controller, so it would cover the picker.
  if (selection.isPickerOpen && Platform.OS === 'ios') return null
  if (selectedFile && target) {
    return (
      <FormSheet
        title="Replace the file?"
        subtitle={title}
        submitLabel="Replace"
        onSubmit={() => startUpload(target, selectedFile.file)}
        onClose={onClose}
      >
        <Text>{REPLACEMENT_MESSAGE}</Text>
      </FormSheet>
    )
  }
  if (selectedFile) {
    return (
      <NameDocumentSheet
        key={selectedFile.suggestedName}
        closingId={closingId}
        openRequests={openRequests}
        initialName={selectedFile.suggestedName}
        onSelect={(namedTarget) => startUpload(namedTarget, selectedFile.file)}
        onClose={onClose}
      />
    )
  }
  if (selection.pages.length > 0) {
    return (
      <FormSheet
        title={title}
        subtitle={
          selection.pages.length > 1
            ? `${formatCount(selection.pages.length, 'page')} will become one PDF.`
            : 'Add more pages to make one PDF.'
        }
        submitLabel={target ? 'Upload' : 'Continue'}
        isDirty
        isSubmitDisabled={selection.isPending}
        onSubmit={selection.finishScan}
        onClose={onClose}
      >
        <SelectionStatus selection={selection} />
        <ScanPages pages={selection.pages} onChange={selection.setPages} />
        <HStack wrap>
          <Button
            grow
            variant="dashed"
            icon="camera"
            label="Add a page"
            onPress={selection.addFromCamera}
          />
          <Button
            grow
            variant="dashed"
            icon="photo"
            label="Add photos"
            onPress={selection.addFromPhotos}
          />
        </HStack>
      </FormSheet>
    )
  }
  return (
    <Sheet title={title} subtitle="PDF, JPEG, PNG or HEIC, up to 25 MB" onClose={onClose}>
      <SelectionStatus selection={selection} />
      <Card>
        <MenuItem icon="camera" label="Take a photo" onPress={selection.addFromCamera} />
        <MenuItem icon="photo" label="Choose photos" onPress={selection.addFromPhotos} />
        <MenuItem icon="files" label="Choose a file" onPress={selection.selectFile} />
      </Card>
      {target?.fileKey ? <DetailText>{REPLACEMENT_MESSAGE}</DetailText> : null}
    </Sheet>
  )
}
