import { registerRootComponent } from 'expo'
import { createBackend } from './src/data/backend'
import { readReleaseSettings } from './src/release-settings'
import { createApp } from './src/shell/create-app'

const { firebaseOptions, webDomain } = readReleaseSettings()

// docs/release.md explains how to supply a FileStore and a PushService.
registerRootComponent(
  createApp({
    backend: createBackend(firebaseOptions),
    webOrigin: `https://${webDomain}`,
    fileStore: null,
    pushService: null,
  }),
)
