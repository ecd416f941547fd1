import { on } from 'node:events'
import { watch } from 'node:fs'
import { appendFile, readFile } from 'node:fs/promises'
import path from 'node:path'
import { TEST_OUTPUT_DIRECTORY } from '../emulator/test-environment'

const BUNDLE_FILE = path.join(TEST_OUTPUT_DIRECTORY, 'functions/index.js')
const LOG_FILE = path.join(TEST_OUTPUT_DIRECTORY, 'emulators.log')
const RELOAD_LOG_TEXT = 'Loaded functions definitions'
const RELOAD_TIMEOUT_MS = 90_000

async function countReloads() {
  return (await readFile(LOG_FILE, 'utf8')).split(RELOAD_LOG_TEXT).length - 1
}

/**
 * When the bundle changes, the emulator kills each idle worker at once and each busy worker when
 * its call ends. Resolves once the emulator has logged the reload.
 */
export async function restartFunctions() {
  const previousReloadCount = await countReloads()
  const watcher = watch(LOG_FILE)
  try {
    const logChanges = on(watcher, 'change', { signal: AbortSignal.timeout(RELOAD_TIMEOUT_MS) })
    // Appending never exposes a truncated bundle to a worker that is starting.
    await appendFile(BUNDLE_FILE, '\n')
    while ((await countReloads()) === previousReloadCount) await logChanges.next()
  } finally {
    watcher.close()
  }
}
