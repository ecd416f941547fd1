import { existsSync } from 'node:fs'
import { readdir } from 'node:fs/promises'
import path from 'node:path'
import { decodeRecord } from '@keyday/shared'
import { decodeDocument, getClosingRef } from '../../apps/functions/src/database'
import { TEST_FILES_DIRECTORY } from '../emulator/test-environment'

const NO_CHILDREN = {
  parties: [],
  tasks: [],
  documents: [],
  threads: [],
  threadReads: [],
  messages: [],
  history: [],
}

async function listFileKeys(closingId) {
  const directory = path.join(TEST_FILES_DIRECTORY, closingId)
  const fileNames = existsSync(directory) ? await readdir(directory) : []
  return fileNames.map((fileName) => `${closingId}/${fileName}`)
}

/**
 * Returns everything stored for `closingId`, bypassing the rules. `closing` is `null` if it does
 * not exist. Each child has `createTime`, the `Timestamp` of the commit that created it.
 */
export async function readClosingTree(closingId) {
  const closingRef = getClosingRef(closingId)
  const children = { ...NO_CHILDREN }
  for (const collection of await closingRef.listCollections()) {
    children[collection.id] = (await collection.get()).docs.map((snapshot) => ({
      ...decodeRecord(snapshot),
      createTime: snapshot.createTime,
    }))
  }
  return {
    closingId,
    closing: decodeDocument(await closingRef.get()),
    children,
    fileKeys: await listFileKeys(closingId),
  }
}
