// Checks the output of `npm run build`.
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { CALLABLES } from '@keyday/shared'
import { execa } from 'execa'
import { expect, it, onTestFinished } from 'vitest'
import { getPorts, LOOPBACK_HOST, PROJECT_ID } from '../../dev/ports'
import { SAMPLE_ACCOUNTS, SAMPLE_PASSWORD } from '../../dev/sample/accounts'
import { resolveFromRoot } from '../../scripts/paths'

const APP_DIRECTORY = resolveFromRoot('apps/mobile/dist')
const FUNCTIONS_DIRECTORY = resolveFromRoot('apps/functions/dist')

function readTextFiles(directory: string) {
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => /\.(js|json|html)$/.test(fileName))
    .map((fileName) => readFileSync(path.join(directory, fileName), 'utf8'))
    .join('\n')
}

function readBundle(platform: string) {
  return readTextFiles(path.join(APP_DIRECTORY, '_expo/static/js', platform))
}

const releaseText = readTextFiles(APP_DIRECTORY) + readTextFiles(FUNCTIONS_DIRECTORY)

it.each(['web', 'ios', 'android'])('has a %s bundle of the app', (platform) => {
  expect(readBundle(platform).includes('Nothing needs attention.')).toBe(true)
})

it.each([
  ['web', true],
  ['ios', false],
  ['android', false],
])('the %s bundle includes the workspace page: %s', (platform, expected) => {
  expect(readBundle(platform).includes('Rename workspace')).toBe(expected)
})

it.each([
  PROJECT_ID,
  SAMPLE_PASSWORD,
  ...SAMPLE_ACCOUNTS.map(({ email }) => email),
  ...Object.values(getPorts()).map((port) => `${LOOPBACK_HOST}:${port}`),
  'firestoreWebsocket',
  'createHttpFileStore',
  'createDeviceFileStore',
  'createLocalPushService',
])('does not contain %s', (text) => {
  expect(releaseText.includes(text)).toBe(false)
})

it('has both link association files', () => {
  expect(readdirSync(path.join(APP_DIRECTORY, '.well-known'))).toEqual([
    'apple-app-site-association',
    'assetlinks.json',
  ])
})

it('has functions that load outside the checkout with only their declared dependencies', async () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'keyday-functions-'))
  onTestFinished(() => rmSync(directory, { recursive: true }))
  cpSync(FUNCTIONS_DIRECTORY, directory, { recursive: true })
  mkdirSync(path.join(directory, 'node_modules'))
  const { dependencies } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'))
  for (const name of Object.keys(dependencies)) {
    symlinkSync(resolveFromRoot('node_modules', name), path.join(directory, 'node_modules', name))
  }

  const { stdout } = await execa('node', ['--print', 'Object.keys(require("./")).join()'], {
    cwd: directory,
  })

  expect(stdout.split(',').sort()).toEqual([...Object.keys(CALLABLES), 'scheduledJobs'].sort())
})
