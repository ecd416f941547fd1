// Entry point of `npm run dev`. With --reset, deletes the saved data first.
import { mkdir, rm } from 'node:fs/promises'
import { parseArgs } from 'node:util'
import { getSetPasswordPath, USER_ROLE_LABELS } from '@keyday/shared'
import { execa } from 'execa'
import waitOn from 'wait-on'
import { runScheduledJobs } from '../../apps/functions/src/scheduled-jobs'
import { EXPO_ENVIRONMENT } from '../../scripts/expo-environment'
import { resolveFromRoot } from '../../scripts/paths'
import { connectAdmin } from '../../test/emulator/connect-admin'
import { checkPrerequisites } from '../../test/emulator/prerequisites'
import { startEmulators } from '../../test/emulator/start-emulators'
import { getPorts, LOOPBACK_HOST } from '../ports'
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from '../sample/accounts'
import { loadSampleWorkspace } from '../sample/load-sample-workspace'
import { waitForExitSignal } from './exit-signal'
import { createFileServer } from './file-server'

const STATE_DIRECTORY = resolveFromRoot('dev/.state')
const DATA_DIRECTORY = resolveFromRoot(STATE_DIRECTORY, 'data')
const FILES_DIRECTORY = resolveFromRoot(STATE_DIRECTORY, 'files')
const SCHEDULE_INTERVAL_MS = 60_000
const EXPORT_INTERVAL_MS = 60_000

const { values: flags } = parseArgs({ options: { reset: { type: 'boolean' } } })
const host = process.env.KEYDAY_HOST ?? LOOPBACK_HOST
const ports = getPorts()
const webUrl = `http://${host}:${ports.web}`

/** The Auth emulator logs password reset links instead of emailing them. */
function printPasswordResetLink(logLine: string): void {
  const code = /To reset the password .*oobCode=([\w-]+)/.exec(logLine)?.[1]
  if (code) console.log(`Password reset link: ${webUrl}${getSetPasswordPath(code)}`)
}

function printLogins(): void {
  console.log(`\nKeyday is running at ${webUrl}`)
  if (host !== LOOPBACK_HOST) console.log(`In Expo Go, open exp://${host}:${ports.web}`)
  console.log(`\nEvery login has the password ${SAMPLE_PASSWORD}`)
  for (const { email, role, note } of SAMPLE_ACCOUNTS) {
    console.log(`  ${email.padEnd(32)}${USER_ROLE_LABELS[role]}${note ? `, ${note}` : ''}`)
  }
  console.log('\nPress Ctrl-C to save your data and stop.\n')
}

await checkPrerequisites(host, ports)
if (flags.reset) await rm(STATE_DIRECTORY, { recursive: true, force: true })
await mkdir(DATA_DIRECTORY, { recursive: true })
console.log('Starting the emulators and the app…')

const interrupted = waitForExitSignal()
createFileServer(FILES_DIRECTORY, ports.web).listen(ports.files, host)
const emulators = await startEmulators({
  host,
  ports,
  workingDirectory: STATE_DIRECTORY,
  dataDirectory: DATA_DIRECTORY,
  onLogLine: printPasswordResetLink,
})
const expo = execa(
  'expo',
  ['start', host === LOOPBACK_HOST ? '--localhost' : '--lan', '--port', String(ports.web)],
  {
    cwd: resolveFromRoot('dev'),
    // `--localhost` binds to the first address of "localhost", which must be the IPv4 one.
    env: {
      ...EXPO_ENVIRONMENT,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
      NODE_OPTIONS: '--dns-result-order=ipv4first',
    },
    preferLocal: true,
    stdio: ['ignore', 'inherit', 'inherit'],
    detached: true,
    reject: false,
  },
)

async function serveUntilFailure(): Promise<never> {
  await emulators.ready
  connectAdmin(host, ports)
  await loadSampleWorkspace(FILES_DIRECTORY)
  setInterval(() => void runScheduledJobs(Date.now()).catch(console.error), SCHEDULE_INTERVAL_MS)
  // Limits what is lost if this process is killed before it can export on exit.
  setInterval(() => void emulators.exportData().catch(console.error), EXPORT_INTERVAL_MS)
  await Promise.race([waitOn({ resources: [`tcp:${host}:${ports.web}`] }).then(printLogins), expo])
  await Promise.race([emulators.exited, expo])
  throw new Error(`A server exited unexpectedly. The emulators' log is in ${STATE_DIRECTORY}`)
}

try {
  await Promise.race([serveUntilFailure(), interrupted])
} catch (error) {
  console.error((error as Error).message)
  process.exitCode = 1
}
expo.kill()
await Promise.all([emulators.stop(), expo])
process.exit()
