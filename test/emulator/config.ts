import type { Ports } from '../../dev/ports'

/** Returns the contents of `firebase.json`. Paths are relative to the emulators' working directory. */
export function buildEmulatorConfig(host: string, ports: Ports): object {
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebsocket },
      functions: { host, port: ports.functions },
      hub: { host, port: ports.hub },
      logging: { host, port: ports.logging },
      eventarc: { host, port: ports.eventarc },
      tasks: { host, port: ports.tasks },
      ui: { enabled: false },
      // Rules tests use projects of their own.
      singleProjectMode: false,
    },
  }
}
