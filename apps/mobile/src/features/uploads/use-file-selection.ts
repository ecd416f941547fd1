import { hasErrorCode, KeydayError, LIMITS } from '@keyday/shared'
import { useState } from 'react'
import type { UploadFile } from '../../services/file-store'
import { useAsyncAction } from '../../ui'
import { type PickedFile, pickFiles, pickPhotos, takePhoto } from './pickers'
import { readFileBytes } from './read-file-bytes'
import { readPickedFile } from './read-picked-file'
import { resizePhoto, resizeSavedPhoto } from './resize-photo'
import { suggestDocumentName } from './suggest-name'
import { validateFile } from './validate-file'

export interface FileSelection {
  /** URIs of the scanned pages, in order. */
  pages: string[]
  setPages: (pages: string[]) => void
  isPickerOpen: boolean
  isPending: boolean
  error: string | null
  needsPermission: boolean
  addFromCamera: () => Promise<void>
  addFromPhotos: () => Promise<void>
  /** Opens the file picker unless `droppedFiles` is given. */
  selectFile: (droppedFiles?: PickedFile[]) => Promise<void>
  finishScan: () => Promise<void>
}

async function combinePages(pages: string[]): Promise<UploadFile> {
  const photos = await Promise.all(pages.map(readFileBytes))
  const [firstPhoto] = photos
  if (firstPhoto && photos.length === 1) return validateFile(firstPhoto)
  // Imported on demand to keep the PDF library out of the startup bundle.
  const { buildPdf } = await import('./build-pdf')
  return validateFile(await buildPdf(photos))
}

/** Calls `onSelect` with a validated file and, if it came from the file system, a name for it. */
export function useFileSelection(
  onSelect: (file: UploadFile, suggestedName?: string) => void,
): FileSelection {
  const action = useAsyncAction()
  const [pages, setPages] = useState<string[]>([])
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const [needsPermission, setNeedsPermission] = useState(false)

  async function openPicker<Result>(picker: () => Promise<Result>): Promise<Result> {
    setIsPickerOpen(true)
    setNeedsPermission(false)
    try {
      return await picker()
    } catch (error) {
      setNeedsPermission(hasErrorCode(error, 'permission-denied'))
      throw error
    } finally {
      setIsPickerOpen(false)
    }
  }

  async function addPages(uris: string[], resizePage = resizeSavedPhoto): Promise<void> {
    if (pages.length + uris.length > LIMITS.scanPages) {
      throw new KeydayError('resource-exhausted', `A scan holds at most ${LIMITS.scanPages} pages.`)
    }
    // One at a time, because each full-size photo takes tens of megabytes in memory.
    for (const uri of uris) {
      const page = await resizePage(uri)
      setPages((currentPages) => [...currentPages, page])
    }
  }

  async function addFromPhotos(): Promise<void> {
    const uris = await openPicker(pickPhotos)
    const [firstUri] = uris
    if (firstUri && uris.length === 1 && pages.length === 0)
      onSelect(await readPickedFile({ uri: firstUri }))
    else await addPages(uris)
  }

  async function addDroppedPhotos(files: PickedFile[]): Promise<void> {
    for (const file of files) {
      if ((await readPickedFile(file)).mimeType === 'application/pdf')
        throw new KeydayError('invalid-argument', 'Drop one PDF at a time, or several photos.')
    }
    await addPages(files.map(({ uri }) => uri))
  }

  async function selectFile(droppedFiles?: PickedFile[]): Promise<void> {
    const files = droppedFiles ?? (await openPicker(pickFiles))
    const [file] = files
    if (files.length > 1 || pages.length > 0) await addDroppedPhotos(files)
    else if (file) onSelect(await readPickedFile(file), suggestDocumentName(file.name))
  }

  return {
    pages,
    setPages,
    isPickerOpen,
    isPending: action.isPending,
    error: action.error,
    needsPermission,
    addFromCamera: () =>
      action.run(() => openPicker(takePhoto).then((uris) => addPages(uris, resizePhoto))),
    addFromPhotos: () => action.run(addFromPhotos),
    selectFile: (droppedFiles) => action.run(() => selectFile(droppedFiles)),
    finishScan: async () => onSelect(await combinePages(pages)),
  }
}
