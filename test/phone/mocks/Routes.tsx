// `require.context` exists only in Metro, so this reads the same route files from disk.
import { readdirSync } from 'node:fs'
import path from 'node:path'
import { ExpoRoot } from 'expo-router'

const ROUTES_DIRECTORY = path.join(__dirname, '../../../apps/mobile/app')

const routeKeys = readdirSync(ROUTES_DIRECTORY, { recursive: true })
  .filter((fileName) => fileName.endsWith('.tsx'))
  .map((fileName) => `./${fileName.replaceAll(path.sep, '/')}`)

const context = Object.assign((key) => jest.requireActual(path.join(ROUTES_DIRECTORY, key)), {
  keys: () => routeKeys,
})

export function Routes() {
  return <ExpoRoot context={context} />
}
