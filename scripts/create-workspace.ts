// Entry point of `npm run create-workspace`. Uses Google's application default credentials.
import { parseArgs } from 'node:util'
import { getSetPasswordPath } from '@keyday/shared'
import { initializeApp } from 'firebase-admin/app'
import { createWorkspace } from '../apps/functions/src/workspace/create-workspace'
import { exitWithError, loadReleaseSettings } from './load-settings'

const { workspace, name, email } = parseArgs({
  options: { workspace: { type: 'string' }, name: { type: 'string' }, email: { type: 'string' } },
}).values
if (!workspace || !name || !email) {
  exitWithError(
    new Error(
      'Usage: npm run create-workspace -- --workspace <name> --name <owner name> --email <owner email>',
    ),
  )
}

const { firebaseOptions, webDomain } = loadReleaseSettings()
initializeApp({ projectId: firebaseOptions.projectId })
const passwordCode = await createWorkspace({
  workspaceName: workspace,
  ownerName: name,
  ownerEmail: email,
}).catch(exitWithError)
console.log(`The owner sets a password at https://${webDomain}${getSetPasswordPath(passwordCode)}`)
