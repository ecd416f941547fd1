import { KeydayError } from '@keyday/shared'
import { acknowledgeDiscardedFile } from '../../../apps/mobile/src/data/own-records'
import { queryDiscardedFiles } from '../../../apps/mobile/src/data/queries'

const PDF_FILE = { bytes: new TextEncoder().encode('%PDF-1.7'), mimeType: 'application/pdf' }

function hasFile({ fileKey }) {
  return fileKey !== null
}

/** Resolves to the store's only upload once it is unsuccessful, or to `undefined` on success. */
function waitForUpload(uploadStore) {
  return new Promise((resolve) => {
    const unsubscribe = uploadStore.subscribe(() => {
      const [upload] = uploadStore.getState()
      if (upload?.status === 'sending' || upload?.status === 'attaching') return
      unsubscribe()
      resolve(upload)
    })
  })
}

/** Uploads like a user who may tap Retry once, and otherwise dismisses the error. */
async function runUpload(client, target) {
  const { uploadStore } = client
  uploadStore.startUpload(target, PDF_FILE)
  const firstAttempt = await waitForUpload(uploadStore)
  if (firstAttempt?.status === 'failed' && client.shouldRetry()) {
    await uploadStore.runUpload(firstAttempt)
  }

  const [upload] = uploadStore.getState()
  if (!upload) return
  uploadStore.cancelUpload(upload)
  throw new KeydayError(upload.status === 'failed' ? 'unavailable' : 'aborted', upload.error)
}

export async function uploadFile(client, closing) {
  const newDocument = {
    id: client.createId(),
    closingId: closing.id,
    name: client.createUniqueText('Upload'),
    isNew: true,
  }
  const isNew = client.random.pickBoolean(30)
  await runUpload(client, isNew ? newDocument : await client.pickChild(closing, 'documents'))
}

export async function approveDocument(client, closing) {
  const { id, fileKey } = await client.pickChild(closing, 'documents', hasFile)
  await client.callServer('approveDocument', closing, { documentId: id, fileKey })
}

export async function removeFile(client, closing) {
  const { id, fileKey } = await client.pickChild(closing, 'documents', hasFile)
  const returnedReason = client.random.pickItem(['', 'A signature is missing'])
  await client.callServer('removeFile', closing, { documentId: id, fileKey, returnedReason })
}

/** Does the work of the app's `useFileCleanup`. */
export async function cleanUpFiles(client) {
  await client.uploadStore.discardAbandonedFiles()
  for (const { id, fileKey } of await client.readQuery(queryDiscardedFiles(client.user))) {
    await client.fileStore.remove(fileKey)
    await client.sendWrite({
      name: 'acknowledgeDiscardedFile',
      input: { fileKey },
      send: () => acknowledgeDiscardedFile(client.writer, id),
    })
  }
}
