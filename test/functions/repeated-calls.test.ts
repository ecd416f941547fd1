import { CALLABLES } from '@keyday/shared'
import { expect, test } from 'vitest'
import { createTestWorkspace } from '../support/workspace'
import { callInProcess, getResultCode } from './support/call'
import { listNotifications, readAffectedRecords } from './support/records'
import { createPopulatedClosing, INPUT_BUILDERS } from './support/valid-inputs'

const workspace = await createTestWorkspace()
// A deleted closing is indistinguishable from one that never existed.
const REPEAT_CODES = { deleteClosing: 'not-found' }

test.each(Object.keys(CALLABLES))('repeating %s changes nothing', async (name) => {
  const closing = await createPopulatedClosing(workspace)
  const input = await INPUT_BUILDERS[name](closing)
  const readState = () =>
    Promise.all([readAffectedRecords(name, closing), listNotifications(workspace.agent)])
  await callInProcess(workspace.owner, name, input)
  const stateBefore = await readState()

  const code = await getResultCode(callInProcess(workspace.owner, name, input))

  expect(code).toBe(REPEAT_CODES[name] ?? 'ok')
  expect(await readState()).toEqual(stateBefore)
})
