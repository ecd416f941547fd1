import { afterEach, beforeEach, expect, it, vi } from 'vitest'
import addLinkSettings from '../app.config'
import { readReleaseSettings } from './release-settings'

beforeEach(() => {
  vi.stubEnv('EXPO_PUBLIC_FIREBASE_API_KEY', 'key')
  vi.stubEnv('EXPO_PUBLIC_FIREBASE_PROJECT_ID', 'project')
  vi.stubEnv('EXPO_PUBLIC_FIREBASE_APP_ID', 'app')
  vi.stubEnv('EXPO_PUBLIC_WEB_DOMAIN', ' https://App.Example.com/ ')
})
afterEach(() => vi.unstubAllEnvs())

it('reduces a pasted URL to its domain', () => {
  expect(readReleaseSettings().webDomain).toBe('app.example.com')
})

it('names every missing setting', () => {
  vi.stubEnv('EXPO_PUBLIC_FIREBASE_API_KEY', ' ')
  vi.stubEnv('EXPO_PUBLIC_WEB_DOMAIN', undefined)
  expect(readReleaseSettings).toThrow(
    'Missing settings: EXPO_PUBLIC_FIREBASE_API_KEY, EXPO_PUBLIC_WEB_DOMAIN.',
  )
})

it('derives the iOS and Android link settings from the domain', () => {
  expect(
    addLinkSettings({ config: {}, projectRoot: '', staticConfigPath: null, packageJsonPath: null }),
  ).toMatchObject({
    ios: { associatedDomains: ['applinks:app.example.com'] },
    android: {
      intentFilters: [{ autoVerify: true, data: [{ scheme: 'https', host: 'app.example.com' }] }],
    },
  })
})
