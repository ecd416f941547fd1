// The cases that every FileStore must pass. They use node:assert, so Jest and Vitest can run them.
import assert from 'node:assert/strict'
import { fileKeySchema, LIMITS } from '@keyday/shared'

const PDF_FILE = {
  bytes: new Uint8Array([0x25, 0x50, 0x44, 0x46, 0x00, 0xff]),
  mimeType: 'application/pdf',
}

/** Each case receives an empty `store`, `readUrl(url)` and `listFiles()`. */
export const FILE_STORE_CASES = Object.entries({
  async 'put returns a valid key that starts with the closing ID'({ store }) {
    const fileKey = await store.put('larkspur', PDF_FILE)

    assert.match(fileKeySchema.parse(fileKey), /^larkspur\/.+\.pdf$/)
  },

  async 'put returns a new key for identical bytes'({ store }) {
    assert.notEqual(await store.put('larkspur', PDF_FILE), await store.put('larkspur', PDF_FILE))
  },

  async 'put accepts a file at the size limit'({ store, readUrl }) {
    const fileKey = await store.put('larkspur', {
      ...PDF_FILE,
      bytes: new Uint8Array(LIMITS.fileBytes),
    })

    assert.equal((await readUrl(await store.getUrl(fileKey))).length, LIMITS.fileBytes)
  },

  async 'put reports progress up to the file size'({ store }) {
    let sentBytes = 0

    await store.put('larkspur', PDF_FILE, { onProgress: (byteCount) => (sentBytes = byteCount) })

    assert.equal(sentBytes, PDF_FILE.bytes.length)
  },

  async 'an aborted put stores nothing'({ store, listFiles }) {
    const controller = new AbortController()
    controller.abort()

    await assert.rejects(store.put('larkspur', PDF_FILE, { signal: controller.signal }))

    assert.equal((await listFiles()).length, 0)
  },

  async 'getUrl locates the stored bytes'({ store, readUrl }) {
    const url = await store.getUrl(await store.put('larkspur', PDF_FILE))

    assert.deepEqual([...(await readUrl(url))], [...PDF_FILE.bytes])
  },

  async 'getUrl rejects an unknown key'({ store }) {
    await assert.rejects(store.getUrl('larkspur/unknown.pdf'))
  },

  async 'remove deletes only the given file'({ store }) {
    const removedKey = await store.put('larkspur', PDF_FILE)
    const retainedKey = await store.put('larkspur', PDF_FILE)

    await store.remove(removedKey)

    await assert.rejects(store.getUrl(removedKey))
    await assert.doesNotReject(store.getUrl(retainedKey))
  },

  async 'remove accepts an unknown key'({ store }) {
    await assert.doesNotReject(store.remove('larkspur/unknown.pdf'))
  },
})
