// Exports the dev entry for the web, to the directory that the test web server serves.
import { exportApp } from '../../scripts/export-app'
import { resolveFromRoot } from '../../scripts/paths'
import { TEST_WEB_DIRECTORY } from './test-environment'

await exportApp(resolveFromRoot('dev'), ['--platform', 'web', '--output-dir', TEST_WEB_DIRECTORY])
