// Entry point of `npm run build`.
import { existsSync } from 'node:fs'
import { copyFile, mkdir, rm, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { buildFunctions } from './build-functions'
import { exportApp } from './export-app'
import { loadReleaseSettings } from './load-settings'
import { resolveFromRoot } from './paths'
import { buildWellKnownFiles } from './well-known-files'

const { webDomain } = loadReleaseSettings()

// Metro caches files with the settings inlined, so `--clear` is needed for a change to take effect.
await exportApp(resolveFromRoot('apps/mobile'), ['--platform', 'all', '--no-bytecode', '--clear'])

const wellKnownDirectory = resolveFromRoot('apps/mobile/dist/.well-known')
await mkdir(wellKnownDirectory)
for (const [fileName, contents] of Object.entries(buildWellKnownFiles(process.env))) {
  await writeFile(path.join(wellKnownDirectory, fileName), JSON.stringify(contents, null, 2))
}

const functionsDirectory = resolveFromRoot('apps/functions/dist')
const modelSettingsFile = resolveFromRoot('apps/functions/.env')
await rm(functionsDirectory, { recursive: true, force: true })
await buildFunctions(functionsDirectory)
if (existsSync(modelSettingsFile))
  await copyFile(modelSettingsFile, path.join(functionsDirectory, '.env'))

console.log(`Built apps/mobile/dist for https://${webDomain}, and apps/functions/dist.`)
