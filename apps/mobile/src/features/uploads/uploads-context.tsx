import { createContext, type ReactNode, use, useEffect, useMemo } from 'react'
import { callFunction } from '../../data/call-function'
import { useRuntime, useSession } from '../../shell'
import { Store, useStoreState } from '../../storage/store'
import { UnconfirmedFiles } from '../../storage/unconfirmed-files'
import { type Upload, UploadStore, type UploadTarget } from './upload-store'

export const NO_FILE_STORE_MESSAGE =
  "File storage is not set up for this workspace, so files can't be uploaded or opened."

const UploadStoreContext = createContext<UploadStore | null>(null)
const NO_UPLOADS = new Store<Upload[]>([])

export function UploadsProvider({ children }: { children: ReactNode }): ReactNode {
  const { backend, fileStore } = useRuntime()
  const session = useSession()
  const userId = session.status === 'active' ? session.user.id : null
  const uploadStore = useMemo(() => {
    if (!userId || !fileStore) return null
    return new UploadStore({
      fileStore,
      callServer: (name, input) => callFunction(backend.functions, name, input),
      unconfirmedFiles: new UnconfirmedFiles(userId),
    })
  }, [backend, fileStore, userId])

  // An upload must not finish under the next user's session.
  useEffect(
    () => () => uploadStore?.getState().forEach((upload) => uploadStore.cancelUpload(upload)),
    [uploadStore],
  )
  return <UploadStoreContext value={uploadStore}>{children}</UploadStoreContext>
}

/** Returns `null` if the entry point provided no `FileStore`. */
export function useUploadStore(): UploadStore | null {
  return use(UploadStoreContext)
}

export function useUploads(): Upload[] {
  return useStoreState(useUploadStore() ?? NO_UPLOADS)
}

export function useDocumentUpload({
  id,
  closingId,
  fileKey,
}: Omit<UploadTarget, 'name'>): Upload | undefined {
  const uploadStore = useUploadStore()
  const upload = useUploads().find(
    ({ target }) => target.id === id && target.closingId === closingId,
  )
  // The record proves that the file was attached, even if the call's response was lost.
  const isAttached = Boolean(fileKey) && upload?.storedKey === fileKey
  useEffect(() => {
    if (upload && isAttached) uploadStore?.removeUpload(upload)
  }, [isAttached, upload, uploadStore])
  return isAttached ? undefined : upload
}
