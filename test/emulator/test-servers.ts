import express from 'express'
import { LOOPBACK_HOST } from '../../dev/ports'
import { createFileServer } from '../../dev/server/file-server'
import { waitForExitSignal } from '../../dev/server/exit-signal'
import { checkPrerequisites } from './prerequisites'
import { startEmulators } from './start-emulators'
import {
  TEST_FILES_DIRECTORY,
  TEST_OUTPUT_DIRECTORY,
  TEST_PORTS,
  TEST_WEB_DIRECTORY,
} from './test-environment'

function createWebServer(): express.Express {
  return express()
    .use(express.static(TEST_WEB_DIRECTORY))
    .use((_request, response) => response.sendFile('index.html', { root: TEST_WEB_DIRECTORY }))
}

/** Runs the emulators, file server and web server around `runTests`, then exits with its exit code. */
export async function runWithTestServers(
  runTests: () => Promise<number>,
  functionsEntryFile?: string,
): Promise<never> {
  await checkPrerequisites(LOOPBACK_HOST, TEST_PORTS)
  const interrupted = waitForExitSignal().then(() => 130)
  createFileServer(TEST_FILES_DIRECTORY, TEST_PORTS.web).listen(TEST_PORTS.files, LOOPBACK_HOST)
  createWebServer().listen(TEST_PORTS.web, LOOPBACK_HOST)
  const emulators = await startEmulators({
    host: LOOPBACK_HOST,
    ports: TEST_PORTS,
    workingDirectory: TEST_OUTPUT_DIRECTORY,
    functionsEntryFile,
  })
  process.exit(
    await Promise.race([emulators.ready.then(runTests), interrupted]).finally(emulators.stop),
  )
}
