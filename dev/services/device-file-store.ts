import type { FileStore } from '@keyday/mobile/src/services/file-store'
import { File, Paths } from 'expo-file-system'
import { createFileKey } from './file-key'

function getFile(fileKey: string): File {
  return new File(Paths.document, 'files', fileKey)
}

/** Stores files in the app's document directory, so they open on this device only. */
export function createDeviceFileStore(): FileStore {
  return {
    async put(closingId, { bytes, mimeType }, options) {
      if (options?.signal?.aborted) throw new Error('FileStore.put was aborted.')
      const fileKey = createFileKey(closingId, mimeType)
      const file = getFile(fileKey)
      file.create({ intermediates: true })
      try {
        file.write(bytes)
      } catch (error) {
        file.delete()
        throw error
      }
      options?.onProgress?.(bytes.length)
      return fileKey
    },

    async getUrl(fileKey) {
      const file = getFile(fileKey)
      if (!file.exists) throw new Error(`No file on this device has the key ${fileKey}.`)
      return file.uri
    },

    async remove(fileKey) {
      const file = getFile(fileKey)
      if (file.exists) file.delete()
    },
  }
}
