import { KeydayError } from '@keyday/shared'
import { queryActiveClosings, queryInactiveClosings } from '../../../apps/mobile/src/data/queries'
import { NoCandidateError } from '../random'
import * as closings from './closings'
import * as files from './files'
import * as items from './items'
import * as threads from './threads'

const OPERATIONS = { ...closings, ...items, ...files, ...threads }

async function pickClosing(client) {
  const visibleClosings = await Promise.all([
    client.readQuery(queryActiveClosings(client.user)),
    client.readQuery(queryInactiveClosings(client.user, 'cancelled')),
  ])
  return client.random.pickItem(visibleClosings.flat())
}

/** Returns the outcome that the user saw, or `skipped` if there was no record to act on. */
export async function runOperation(client, kind) {
  try {
    await OPERATIONS[kind](client, await pickClosing(client))
    return 'accepted'
  } catch (error) {
    if (error instanceof NoCandidateError) return 'skipped'
    if (error instanceof KeydayError) return error.retryable ? 'unanswered' : 'refused'
    throw error
  }
}
