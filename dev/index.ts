// Must be the first import for Fast Refresh on the web.
import '@expo/metro-runtime'
import { createBackend } from '@keyday/mobile/src/data/backend'
import { createApp } from '@keyday/mobile/src/shell/create-app'
import { registerRootComponent } from 'expo'
import Constants from 'expo-constants'
import { Platform } from 'react-native'
import { connectEmulators, EMULATOR_APP_OPTIONS } from './connect-emulators'
import { getPorts } from './ports'
import { createDeviceFileStore } from './services/device-file-store'
import { createHttpFileStore } from './services/http-file-store'
import { createLocalPushService } from './services/local-push-service'

// The emulators run on the host that served the app, at the same port offset.
const appUrl = new URL(
  Platform.OS === 'web' ? window.location.origin : `http://${Constants.expoConfig?.hostUri}`,
)
const ports = getPorts(Number(appUrl.port) - getPorts().web)

const backend = createBackend(EMULATOR_APP_OPTIONS)
connectEmulators(backend, appUrl.hostname, ports)

registerRootComponent(
  createApp({
    backend,
    webOrigin: appUrl.origin,
    fileStore:
      Platform.OS === 'web'
        ? createHttpFileStore(`http://${appUrl.hostname}:${ports.files}`)
        : createDeviceFileStore(),
    pushService: createLocalPushService(backend),
  }),
)
