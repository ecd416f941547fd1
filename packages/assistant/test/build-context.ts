import type { Closing } from '@keyday/shared'
import type { AssistantContext } from '../src/context'

/** A Wednesday. */
export const TODAY = '2027-03-10'
export const NOW = Date.parse('2027-03-10T15:00:00Z')

export function buildContext(
  closing: Closing,
  fields: Partial<AssistantContext> = {},
): AssistantContext {
  return {
    closing,
    parties: [],
    tasks: [],
    documents: [],
    now: NOW,
    timeZone: 'America/Chicago',
    today: TODAY,
    senderName: 'Jordan Reyes',
    workspaceName: 'Reyes Realty',
    userNamesById: { jordan: 'Jordan Reyes', priya: 'Priya Raman' },
    removedParties: [],
    ...fields,
  }
}
