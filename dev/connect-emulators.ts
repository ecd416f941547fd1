import type { Backend } from '@keyday/mobile/src/data/backend'
import { connectAuthEmulator } from 'firebase/auth'
import { connectFirestoreEmulator } from 'firebase/firestore'
import { connectFunctionsEmulator } from 'firebase/functions'
import { type Ports, PROJECT_ID } from './ports'

export const EMULATOR_APP_OPTIONS = { projectId: PROJECT_ID, apiKey: 'emulator' }

export function connectEmulators(
  { auth, firestore, functions }: Backend,
  host: string,
  ports: Ports,
): void {
  connectAuthEmulator(auth, `http://${host}:${ports.auth}`, { disableWarnings: true })
  connectFirestoreEmulator(firestore, host, ports.firestore)
  connectFunctionsEmulator(functions, host, ports.functions)
}
