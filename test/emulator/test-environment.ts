import { getPorts, LOOPBACK_HOST } from '../../dev/ports'
import { resolveFromRoot } from '../../scripts/paths'

const portOffset = Number(process.env.KEYDAY_PORT_OFFSET ?? 10_000)

export const TEST_PORTS = getPorts(portOffset)
export const TEST_WEB_URL = `http://${LOOPBACK_HOST}:${TEST_PORTS.web}`
export const TEST_OUTPUT_DIRECTORY = resolveFromRoot('test/output', String(portOffset))
export const TEST_WEB_DIRECTORY = resolveFromRoot(TEST_OUTPUT_DIRECTORY, 'web')
export const TEST_FILES_DIRECTORY = resolveFromRoot(TEST_OUTPUT_DIRECTORY, 'files')
