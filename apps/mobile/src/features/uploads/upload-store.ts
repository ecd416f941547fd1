import { getErrorMessage, hasErrorCode, KeydayError } from '@keyday/shared'
import { millisecondsInDay } from 'date-fns/constants'
import type { FileStore, UploadFile } from '../../services/file-store'
import type { CallServer } from '../../shell/use-backend'
import { Store } from '../../storage/store'
import type { UnconfirmedFiles } from '../../storage/unconfirmed-files'

export interface UploadTarget {
  id: string
  closingId: string
  name: string
  /** The file that the upload replaces. */
  fileKey?: string | null
  /** If true, the document is created once its file is stored. */
  isNew?: boolean
}

export interface Upload {
  target: UploadTarget
  file: UploadFile
  controller: AbortController
  /** A `failed` upload can be retried. A `refused` one cannot. */
  status: 'sending' | 'attaching' | 'failed' | 'refused'
  sentBytes: number
  storedKey: string | null
  error: string | null
}

interface Dependencies {
  fileStore: FileStore
  callServer: CallServer
  unconfirmedFiles: UnconfirmedFiles
}

/** Runs uploads outside React, so that they continue when the user leaves the screen. */
export class UploadStore extends Store<Upload[]> {
  constructor(private readonly dependencies: Dependencies) {
    super([])
  }

  startUpload(target: UploadTarget, file: UploadFile): void {
    const upload: Upload = {
      target,
      file,
      controller: new AbortController(),
      status: 'sending',
      sentBytes: 0,
      storedKey: null,
      error: null,
    }
    const previousUpload = this.getState().find((other) => other.target.id === target.id)
    if (previousUpload) this.cancelUpload(previousUpload)
    this.setState([...this.getState(), upload])
    void this.runUpload(upload)
  }

  /** Also retries a failed upload, without sending a file that is already stored. */
  async runUpload(upload: Upload): Promise<void> {
    try {
      const fileKey = upload.storedKey ?? (await this.sendFile(upload))
      if (upload.controller.signal.aborted) return await this.abandonFile(fileKey)
      await this.attachFile(upload, fileKey)
      this.removeUpload(upload)
    } catch (error) {
      this.updateUpload(upload, {
        status: hasErrorCode(error, 'unavailable') ? 'failed' : 'refused',
        error: getErrorMessage(error),
      })
    }
  }

  cancelUpload(upload: Upload): void {
    upload.controller.abort()
    this.removeUpload(upload)
    if (upload.storedKey === null || upload.status === 'attaching') return
    void this.abandonFile(upload.storedKey)
  }

  removeUpload({ controller }: Upload): void {
    this.setState(this.getState().filter((upload) => upload.controller !== controller))
  }

  /** The server decides whether each file is attached. A key is kept for later if the server is unreachable. */
  async discardAbandonedFiles(): Promise<void> {
    const { callServer, unconfirmedFiles } = this.dependencies
    for (const fileKey of await unconfirmedFiles.listAbandonedKeys(Date.now())) {
      const [closingId = ''] = fileKey.split('/')
      try {
        await callServer('discardUnattachedFile', { closingId, fileKey })
      } catch (error) {
        if (hasErrorCode(error, 'unavailable')) return
      }
      await unconfirmedFiles.removeKey(fileKey)
    }
  }

  private async sendFile(upload: Upload): Promise<string> {
    this.updateUpload(upload, { status: 'sending', sentBytes: 0, error: null })
    try {
      return await this.dependencies.fileStore.put(upload.target.closingId, upload.file, {
        signal: upload.controller.signal,
        onProgress: (sentBytes) => this.updateUpload(upload, { sentBytes }),
      })
    } catch {
      throw new KeydayError('unavailable', "The upload didn't finish.")
    }
  }

  private async attachFile(upload: Upload, fileKey: string): Promise<void> {
    const { callServer, unconfirmedFiles } = this.dependencies
    const { target, file } = upload
    this.updateUpload(upload, {
      status: 'attaching',
      storedKey: fileKey,
      sentBytes: file.bytes.length,
      error: null,
    })
    await unconfirmedFiles.addKey(fileKey, Date.now() + millisecondsInDay)
    try {
      await callServer('attachFile', {
        closingId: target.closingId,
        documentId: target.id,
        file: { fileKey, mimeType: file.mimeType, sizeBytes: file.bytes.length },
        previousFileKey: target.fileKey ?? null,
        newDocumentName: target.isNew ? target.name : null,
      })
    } catch (error) {
      if (!hasErrorCode(error, 'unavailable')) void this.abandonFile(fileKey)
      throw error
    }
    await unconfirmedFiles.removeKey(fileKey)
  }

  /** Never removes the file directly, because an earlier copy of the call may have attached it. */
  private async abandonFile(fileKey: string): Promise<void> {
    await this.dependencies.unconfirmedFiles.addKey(fileKey, Date.now())
    await this.discardAbandonedFiles()
  }

  private updateUpload({ controller }: Upload, changes: Partial<Upload>): void {
    this.setState(
      this.getState().map((upload) =>
        upload.controller === controller ? { ...upload, ...changes } : upload,
      ),
    )
  }
}
