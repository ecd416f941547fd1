import type { FileStore } from '@keyday/mobile/src/services/file-store'
import { createFileKey } from './file-key'

async function sendRequest(method: 'HEAD' | 'DELETE', url: string): Promise<void> {
  const { ok, status } = await fetch(url, { method })
  if (!ok) throw new Error(`${method} ${url} failed with status ${status}.`)
}

/** A client of `server/file-server.ts`, through which several browsers share files. */
export function createHttpFileStore(baseUrl: string): FileStore {
  const getFileUrl = (fileKey: string): string => `${baseUrl}/${fileKey}`
  return {
    async put(closingId, { bytes, mimeType }, options) {
      // `fetch` reports no upload progress. Imported on demand to keep the startup bundle small.
      const { default: axios } = await import('axios')
      const fileKey = createFileKey(closingId, mimeType)
      try {
        await axios.put(getFileUrl(fileKey), new Blob([bytes]), {
          proxy: false,
          signal: options?.signal,
          onUploadProgress: ({ loaded }) => options?.onProgress?.(loaded),
        })
      } catch (error) {
        // The server may have stored the file before the request failed.
        await sendRequest('DELETE', getFileUrl(fileKey)).catch(() => {})
        throw error
      }
      return fileKey
    },

    async getUrl(fileKey) {
      await sendRequest('HEAD', getFileUrl(fileKey))
      return getFileUrl(fileKey)
    },

    remove: (fileKey) => sendRequest('DELETE', getFileUrl(fileKey)),
  }
}
