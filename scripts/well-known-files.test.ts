import { expect, it } from 'vitest'
import { buildWellKnownFiles } from './well-known-files'

const files = buildWellKnownFiles({
  APPLE_TEAM_ID: ' abcde12345 ',
  ANDROID_CERTIFICATE_SHA256: 'ab:cd',
})

it('associates closing links with the signed iOS app', () => {
  expect(files['apple-app-site-association']).toEqual({
    applinks: {
      details: [{ appIDs: ['ABCDE12345.app.keyday.mobile'], components: [{ '/': '/closings*' }] }],
    },
  })
})

it('associates the domain with the signed Android app', () => {
  expect(files['assetlinks.json']).toMatchObject([
    { target: { package_name: 'app.keyday.mobile', sha256_cert_fingerprints: ['AB:CD'] } },
  ])
})

it('names no iOS app while the team ID is unset', () => {
  expect(buildWellKnownFiles({})['apple-app-site-association']).toEqual({
    applinks: { details: [] },
  })
})
