import { existsSync } from 'node:fs'
import { readReleaseSettings } from '../apps/mobile/src/release-settings'
import { resolveFromRoot } from './paths'

export function exitWithError(error: unknown): never {
  console.error((error as Error).message)
  process.exit(1)
}

/** Reads the environment and `apps/mobile/.env`. Exits with one line if a setting is missing. */
export function loadReleaseSettings(): ReturnType<typeof readReleaseSettings> {
  const environmentFile = resolveFromRoot('apps/mobile/.env')
  if (existsSync(environmentFile)) process.loadEnvFile(environmentFile)
  try {
    return readReleaseSettings()
  } catch (error) {
    exitWithError(error)
  }
}
