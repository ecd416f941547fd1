import type { FileStore } from '@keyday/mobile/src/services/file-store'
import axios from 'axios'
import { createFileKey } from './file-key'

/** A client of `server/file-server.ts`, through which several browsers share files. */
export function createHttpFileStore(baseUrl: string): FileStore {
  const client = axios.create({ baseURL: baseUrl, proxy: false })
  return {
    async put(closingId, { bytes, mimeType }, options) {
      const fileKey = createFileKey(closingId, mimeType)
      try {
        await client.put(fileKey, new Blob([bytes]), {
          signal: options?.signal,
          onUploadProgress: ({ loaded }) => options?.onProgress?.(loaded),
        })
      } catch (error) {
        // The server may have stored the file before the request failed.
        await client.delete(fileKey).catch(() => {})
        throw error
      }
      return fileKey
    },

    async getUrl(fileKey) {
      await client.head(fileKey)
      return `${baseUrl}/${fileKey}`
    },

    async remove(fileKey) {
      await client.delete(fileKey)
    },
  }
}
