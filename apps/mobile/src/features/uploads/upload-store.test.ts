import { setImmediate as flushPromises } from 'node:timers/promises'
import { KeydayError } from '@keyday/shared'
import { beforeEach, describe, expect, it, vi } from 'vitest'
import { UploadStore } from './upload-store'

const TARGET = { id: 'survey', closingId: 'closing', name: 'Survey' }
const FILE = { bytes: new Uint8Array(100), mimeType: 'application/pdf' }
const FILE_KEY = 'closing/new.pdf'
const NETWORK_ERROR = new KeydayError('unavailable', "Can't reach Keyday.")
const REFUSAL = new KeydayError('aborted', 'A teammate just uploaded a file here.')

let fileStore, callServer, abandonTimesByKey, store

beforeEach(() => {
  fileStore = { put: vi.fn(async () => FILE_KEY), remove: vi.fn(async () => {}) }
  callServer = vi.fn(async () => {})
  abandonTimesByKey = new Map()
  const unconfirmedFiles = {
    addKey: async (fileKey, abandonAt) => abandonTimesByKey.set(fileKey, abandonAt),
    removeKey: async (fileKey) => abandonTimesByKey.delete(fileKey),
    listAbandonedKeys: async (now) =>
      [...abandonTimesByKey.keys()].filter((fileKey) => abandonTimesByKey.get(fileKey) <= now),
  }
  store = new UploadStore({ fileStore, callServer, unconfirmedFiles })
})

async function startUpload(target = TARGET) {
  store.startUpload(target, FILE)
  await flushPromises()
}

async function cancelUpload() {
  store.cancelUpload(store.getState()[0])
  await flushPromises()
}

function retryUpload() {
  return store.runUpload(store.getState()[0])
}

function buildDiscardCall(fileKey) {
  return ['discardUnattachedFile', { closingId: 'closing', fileKey }]
}

/** Keeps the next call of `mock` pending, and returns a function that resolves it. */
function holdNextCall(mock) {
  let resolveCall
  mock.mockReturnValueOnce(new Promise((resolve) => (resolveCall = resolve)))
  return (result) => {
    resolveCall(result)
    return flushPromises()
  }
}

describe('a successful upload', () => {
  it.each([
    ['a request', {}, { previousFileKey: null, newDocumentName: null }],
    ['a new document', { isNew: true }, { previousFileKey: null, newDocumentName: 'Survey' }],
    [
      'a document with a file',
      { fileKey: 'closing/old.pdf' },
      { previousFileKey: 'closing/old.pdf', newDocumentName: null },
    ],
  ])('attaches the stored file to %s', async (_, fields, expected) => {
    await startUpload({ ...TARGET, ...fields })
    expect(callServer).toHaveBeenCalledExactlyOnceWith('attachFile', {
      closingId: 'closing',
      documentId: 'survey',
      file: { fileKey: FILE_KEY, mimeType: 'application/pdf', sizeBytes: 100 },
      ...expected,
    })
  })

  it('reports progress', async () => {
    holdNextCall(fileStore.put)
    await startUpload()
    fileStore.put.mock.lastCall[2].onProgress(40)
    expect(store.getState()).toMatchObject([{ status: 'sending', sentBytes: 40 }])
  })

  it('leaves no upload or unconfirmed key', async () => {
    await startUpload()
    expect(store.getState()).toEqual([])
    expect(abandonTimesByKey.size).toBe(0)
  })
})

describe('a failed upload', () => {
  it('changes no record if `put` rejects', async () => {
    fileStore.put.mockRejectedValueOnce(new Error('ECONNRESET'))
    await startUpload()
    expect(store.getState()).toMatchObject([
      { status: 'failed', error: "The upload didn't finish." },
    ])
    expect(callServer).not.toHaveBeenCalled()
  })

  it('retries a lost response without storing the file again', async () => {
    callServer.mockRejectedValueOnce(NETWORK_ERROR)
    await startUpload()
    await retryUpload()
    expect(fileStore.put).toHaveBeenCalledOnce()
    expect(callServer.mock.calls[1]).toEqual(callServer.mock.calls[0])
    expect(store.getState()).toEqual([])
  })

  it('shows a refusal', async () => {
    callServer.mockRejectedValueOnce(REFUSAL)
    await startUpload()
    expect(store.getState()).toMatchObject([{ status: 'refused', error: REFUSAL.message }])
  })

  it('lets the server decide about a refused file, because a resent call may have attached it', async () => {
    callServer.mockRejectedValueOnce(REFUSAL)
    await startUpload()
    expect(callServer.mock.lastCall).toEqual(buildDiscardCall(FILE_KEY))
    expect(fileStore.remove).not.toHaveBeenCalled()
  })
})

describe('a cancelled upload', () => {
  it('aborts `put`', async () => {
    holdNextCall(fileStore.put)
    await startUpload()
    await cancelUpload()
    expect(fileStore.put.mock.lastCall[2].signal.aborted).toBe(true)
    expect(store.getState()).toEqual([])
  })

  it('discards a file that `put` stored despite the abort', async () => {
    const resolvePut = holdNextCall(fileStore.put)
    await startUpload()
    await cancelUpload()
    await resolvePut(FILE_KEY)
    expect(callServer.mock.calls).toEqual([buildDiscardCall(FILE_KEY)])
  })

  it('queues a stored file while the server is unreachable', async () => {
    const resolvePut = holdNextCall(fileStore.put)
    callServer.mockRejectedValueOnce(NETWORK_ERROR)
    await startUpload()
    await cancelUpload()
    await resolvePut(FILE_KEY)
    expect([...abandonTimesByKey.keys()]).toEqual([FILE_KEY])
  })

  it('lets the server decide about a file whose response was lost', async () => {
    callServer.mockRejectedValueOnce(NETWORK_ERROR)
    await startUpload()
    await cancelUpload()
    expect(callServer.mock.lastCall).toEqual(buildDiscardCall(FILE_KEY))
    expect(fileStore.remove).not.toHaveBeenCalled()
  })

  it('is replaced by a second upload to the same document', async () => {
    const resolveFirstPut = holdNextCall(fileStore.put)
    await startUpload()
    await startUpload()
    await resolveFirstPut('closing/first.pdf')
    expect(callServer.mock.calls).toMatchObject([
      ['attachFile', { file: { fileKey: FILE_KEY } }],
      buildDiscardCall('closing/first.pdf'),
    ])
  })
})

describe('discardAbandonedFiles', () => {
  it('skips a file that is being attached', async () => {
    holdNextCall(callServer)
    await startUpload()
    await store.discardAbandonedFiles()
    expect(callServer.mock.calls.map(([name]) => name)).toEqual(['attachFile'])
  })

  it('keeps a key until the server is reachable', async () => {
    abandonTimesByKey.set(FILE_KEY, 0)
    callServer.mockRejectedValueOnce(NETWORK_ERROR)
    await store.discardAbandonedFiles()
    expect(abandonTimesByKey.has(FILE_KEY)).toBe(true)
    await store.discardAbandonedFiles()
    expect(abandonTimesByKey.has(FILE_KEY)).toBe(false)
  })
})
