import { createWriteStream } from 'node:fs'
import { copyFile, mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { createInterface } from 'node:readline'
import { execa } from 'execa'
import { type Ports, PROJECT_ID } from '../../dev/ports'
import { buildFunctions } from '../../scripts/build-functions'
import { resolveFromRoot } from '../../scripts/paths'
import { buildEmulatorConfig } from './config'

export interface EmulatorOptions {
  host: string
  ports: Ports
  workingDirectory: string
  /** If set, data is imported from this directory on start and exported to it on stop. */
  dataDirectory?: string
  functionsEntryFile?: string
  onLogLine?: (line: string) => void
}

export interface Emulators {
  /** Rejects if the CLI exits first. */
  ready: Promise<void>
  exited: Promise<unknown>
  /** Exports to `dataDirectory` while the emulators keep running. */
  exportData: () => Promise<void>
  stop: () => Promise<void>
}

/** Copies the rules and builds the functions. Running emulators reload both. */
export async function stageBackend(
  workingDirectory: string,
  functionsEntryFile?: string,
): Promise<void> {
  await buildFunctions(path.join(workingDirectory, 'functions'), functionsEntryFile)
  // The CLI refuses a rules file outside the directory of its config file.
  await copyFile(
    resolveFromRoot('firebase/firestore.rules'),
    path.join(workingDirectory, 'firestore.rules'),
  )
}

/** Returns variables that keep the CLI off the network and apart from other running instances. */
async function createIsolatedEnvironment(homeDirectory: string): Promise<NodeJS.ProcessEnv> {
  await mkdir(path.join(homeDirectory, 'configstore'), { recursive: true })
  await writeFile(
    path.join(homeDirectory, 'configstore/firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  )
  return {
    XDG_CONFIG_HOME: homeDirectory,
    // An export finds its emulators through a temporary file that is named after the project ID.
    TMPDIR: homeDirectory,
    METADATA_SERVER_DETECTION: 'none',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '60',
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
  }
}

export async function startEmulators(options: EmulatorOptions): Promise<Emulators> {
  const { host, ports, workingDirectory, dataDirectory, functionsEntryFile, onLogLine } = options
  await stageBackend(workingDirectory, functionsEntryFile)
  await writeFile(
    path.join(workingDirectory, 'firebase.json'),
    JSON.stringify(buildEmulatorConfig(host, ports)),
  )

  const cliArguments = [
    'emulators:start',
    '--only',
    'auth,firestore,functions',
    '--project',
    PROJECT_ID,
  ]
  if (dataDirectory) cliArguments.push('--import', dataDirectory, '--export-on-exit')
  const homeDirectory = await mkdtemp(path.join(tmpdir(), 'keyday-'))
  const runCli = execa({
    cwd: workingDirectory,
    env: await createIsolatedEnvironment(homeDirectory),
    // Keeps the terminal's Ctrl-C from reaching the CLI, which skips its export on a second signal.
    detached: true,
  })
  const subprocess = runCli('firebase', cliArguments, { all: true, buffer: false, reject: false })

  const logFile = path.join(workingDirectory, 'emulators.log')
  subprocess.all.pipe(createWriteStream(logFile))
  const ready = new Promise<void>((resolve, reject) => {
    createInterface({ input: subprocess.all })
      .on('line', (line) => {
        onLogLine?.(line)
        if (line.includes('Failed to load function definition')) reject(new Error(line))
        if (line.includes('All emulators ready')) resolve()
      })
      .on('close', () => reject(new Error(`The emulators exited during startup. See ${logFile}`)))
  })

  return {
    ready,
    exited: subprocess,
    async exportData() {
      if (dataDirectory)
        await runCli('firebase', [
          'emulators:export',
          dataDirectory,
          '--force',
          '--project',
          PROJECT_ID,
        ])
    },
    async stop() {
      subprocess.kill('SIGINT')
      await subprocess
      await rm(homeDirectory, { recursive: true, force: true })
    },
  }
}
