import { once } from 'node:events'
import { createServer } from 'node:net'
import which from 'which'
import type { Ports } from '../../dev/ports'

const REQUIRED_PROGRAMS = {
  firebase: 'The Firebase CLI is not on PATH. Install it with: npm install -g firebase-tools@14',
  java: 'Java is not on PATH. The Firestore emulator needs Java 17 or later.',
}

async function findListenError(host: string, port: number): Promise<string | null> {
  const server = createServer().listen(port, host)
  try {
    await once(server, 'listening')
    await once(server.close(), 'close')
    return null
  } catch (error) {
    const { code, message } = error as NodeJS.ErrnoException
    return code === 'EADDRINUSE'
      ? `Port ${port} is in use. Stop the program that is using it and try again.`
      : message
  }
}

async function findPrerequisiteError(host: string, ports: Ports): Promise<string | null> {
  for (const [program, message] of Object.entries(REQUIRED_PROGRAMS)) {
    if (!(await which(program, { nothrow: true }))) return message
  }
  for (const port of Object.values(ports)) {
    const message = await findListenError(host, port)
    if (message) return message
  }
  return null
}

/** Prints one line and exits if a program is missing or a port is busy. */
export async function checkPrerequisites(host: string, ports: Ports): Promise<void> {
  const message = await findPrerequisiteError(host, ports)
  if (message === null) return
  console.error(message)
  process.exit(1)
}
