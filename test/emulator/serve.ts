// Usage: serve.ts [npm script]...
// Runs each script against the test servers. With no script, keeps the servers up until Ctrl-C.
import { execa } from 'execa'
import { waitForExitSignal } from '../../dev/server/exit-signal'
import { TEST_WEB_URL } from './test-environment'
import { runWithTestServers } from './test-servers'

const scriptNames = process.argv.slice(2)

await runWithTestServers(async () => {
  console.log(`Test servers are ready: ${TEST_WEB_URL}`)
  if (scriptNames.length === 0) await waitForExitSignal()
  for (const scriptName of scriptNames) {
    const { failed } = await execa('npm', ['run', scriptName], { stdio: 'inherit', reject: false })
    if (failed) return 1
  }
  return 0
})
