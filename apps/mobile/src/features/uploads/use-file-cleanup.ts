import { useEffect, useRef } from 'react'
import { acknowledgeDiscardedFile } from '../../data/own-records'
import { queryDiscardedFiles } from '../../data/queries'
import { useQuery, useRuntime, useWriter } from '../../shell'
import { useIsOffline } from '../../ui'
import { useUploadStore } from './uploads-context'

/** Removes the files that no record references. A failed removal stays queued for the next launch. */
export function useFileCleanup(): void {
  const { fileStore } = useRuntime()
  const writer = useWriter()
  const uploadStore = useUploadStore()
  const isOffline = useIsOffline()
  const { records: discardedFiles } = useQuery(fileStore && queryDiscardedFiles(writer.user))
  const startedKeysRef = useRef(new Set<string>())

  useEffect(() => {
    if (!isOffline) void uploadStore?.discardAbandonedFiles()
  }, [isOffline, uploadStore])

  useEffect(() => {
    if (isOffline || !fileStore) return
    const startedKeys = startedKeysRef.current
    for (const { id, fileKey } of discardedFiles ?? []) {
      if (startedKeys.has(fileKey)) continue
      startedKeys.add(fileKey)
      fileStore
        .remove(fileKey)
        .then(() => acknowledgeDiscardedFile(writer, id))
        .then(
          () => startedKeys.delete(fileKey),
          () => {},
        )
    }
  }, [discardedFiles, fileStore, isOffline, writer])
}
