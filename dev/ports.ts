export const PROJECT_ID = 'demo-keyday'
export const LOOPBACK_HOST = '127.0.0.1'

const DEVELOPMENT_PORTS = {
  web: 8081,
  files: 9199,
  auth: 9099,
  firestore: 8080,
  functions: 5001,
  // The Firebase CLI opens the remaining ports for its own use.
  firestoreWebsocket: 9150,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
}
export type Ports = typeof DEVELOPMENT_PORTS

/** Tests and the benchmark add an `offset` to every port, so they run beside `npm run dev`. */
export function getPorts(offset = 0): Ports {
  return Object.fromEntries(
    Object.entries(DEVELOPMENT_PORTS).map(([name, port]) => [name, port + offset]),
  ) as Ports
}
