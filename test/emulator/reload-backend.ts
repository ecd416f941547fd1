// Loads the current rules and functions into test servers that are already running.
import { stageBackend } from './start-emulators'
import { TEST_OUTPUT_DIRECTORY } from './test-environment'

await stageBackend(TEST_OUTPUT_DIRECTORY)
