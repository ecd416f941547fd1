import { once } from 'node:events'
import { mkdtemp, readdir, rm } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { afterEach, beforeEach, test } from 'vitest'
import { FILE_STORE_CASES } from '../../test/phone/support/file-store-contract'
import { getPorts, LOOPBACK_HOST } from '../ports'
import { createFileServer } from '../server/file-server'
import { createHttpFileStore } from './http-file-store'

let rootDirectory
let server

beforeEach(async () => {
  rootDirectory = await mkdtemp(path.join(tmpdir(), 'keyday-files-'))
  server = createFileServer(rootDirectory, getPorts().web).listen(0, LOOPBACK_HOST)
  await once(server, 'listening')
})

afterEach(async () => {
  server.close()
  server.closeAllConnections()
  await rm(rootDirectory, { recursive: true })
})

test.each(FILE_STORE_CASES)('%s', (_name, runCase) =>
  runCase({
    store: createHttpFileStore(`http://${LOOPBACK_HOST}:${server.address().port}`),
    readUrl: async (url) => new Uint8Array(await (await fetch(url)).arrayBuffer()),
    listFiles: () => readdir(rootDirectory),
  }),
)
