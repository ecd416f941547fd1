// Runs the full fault scenario against test servers that are already running. It goes through
// Vitest because Node loads the app's modules as CommonJS, with a second copy of the Firebase SDK.
import { startVitest } from 'vitest/node'

process.env.KEYDAY_FAULT_SCENARIO = 'full'
await startVitest('test', [], { project: 'faults', run: true, reporters: 'verbose' })
