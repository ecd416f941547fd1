import { getApps, initializeApp } from 'firebase-admin/app'
import { type Ports, PROJECT_ID } from '../../dev/ports'

/** Points this process's default Admin SDK app at the emulators. */
export function connectAdmin(host: string, ports: Ports): void {
  process.env.FIRESTORE_EMULATOR_HOST = `${host}:${ports.firestore}`
  process.env.FIREBASE_AUTH_EMULATOR_HOST = `${host}:${ports.auth}`
  process.env.METADATA_SERVER_DETECTION = 'none'
  if (getApps().length === 0) initializeApp({ projectId: PROJECT_ID })
}
