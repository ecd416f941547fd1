import type { MimeType } from '@keyday/shared'

export interface UploadFile {
  bytes: Uint8Array<ArrayBuffer>
  mimeType: MimeType
}

export interface PutOptions {
  onProgress?: (sentBytes: number) => void
  signal?: AbortSignal
}

/**
 * Stores the files of documents. A production implementation must check, on every call, that the
 * signed-in user may view the closing whose ID starts the key. It must also allow `remove` for a
 * key listed in that user's `discardedFiles`, because the closing may already be deleted.
 */
export interface FileStore {
  /** Resolves to a new key of the form `{closingId}/{fileName}`. Stores nothing if it rejects. */
  put(closingId: string, file: UploadFile, options?: PutOptions): Promise<string>
  /** Resolves to an `http(s):` or `file:` URL. Rejects if no file has this key. */
  getUrl(fileKey: string): Promise<string>
  /** Also resolves if no file has this key. */
  remove(fileKey: string): Promise<void>
}
