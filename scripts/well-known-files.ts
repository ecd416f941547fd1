import appConfig from '../apps/mobile/app.json' with { type: 'json' }

/** Returns the contents, by file name, of the files that let the phone apps open the domain's links. */
export function buildWellKnownFiles(environment: NodeJS.ProcessEnv): Record<string, object> {
  const teamId = environment.APPLE_TEAM_ID?.trim().toUpperCase()
  const fingerprint = environment.ANDROID_CERTIFICATE_SHA256?.trim().toUpperCase()
  const { ios, android } = appConfig.expo
  return {
    'apple-app-site-association': {
      applinks: {
        details: teamId
          ? [{ appIDs: [`${teamId}.${ios.bundleIdentifier}`], components: [{ '/': '/closings*' }] }]
          : [],
      },
    },
    'assetlinks.json': [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: android.package,
          sha256_cert_fingerprints: fingerprint ? [fingerprint] : [],
        },
      },
    ],
  }
}
