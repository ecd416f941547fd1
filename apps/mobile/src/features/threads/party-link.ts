import { type Message, type Party, QUICK_ACTION_LABELS } from '@keyday/shared'
import { isReachable } from '../chase/recipients'
import type { ClosingRecord } from '../closings/use-closing-record'

export interface EditPartyAction {
  type: 'editParty'
  /** `undefined` adds a party. */
  party: Party | undefined
  resumesClientUpdate: boolean
}

type PartyLinkAction = EditPartyAction | { type: 'showParty' } | { type: 'draftClientUpdate' }

/**
 * Resolves a message's party link against the current record. A `null` `partyId` is the
 * assistant's prompt to add the client, who may have been added since.
 */
export function resolvePartyLink(
  partyId: string | null,
  { closing, parties }: Pick<ClosingRecord, 'closing' | 'parties'>,
  messages: Pick<Message, 'body'>[],
): PartyLinkAction {
  const clients = parties.filter(({ role }) => role === closing.side)
  if (partyId === null) {
    if (clients.some(isReachable)) return { type: 'draftClientUpdate' }
    return { type: 'editParty', party: clients[0], resumesClientUpdate: true }
  }

  const party = parties.find(({ id }) => id === partyId)
  if (!party || isReachable(party)) return { type: 'showParty' }
  const isUpdateRequested = messages.some(({ body }) => body === QUICK_ACTION_LABELS.clientUpdate)
  return {
    type: 'editParty',
    party,
    resumesClientUpdate: isUpdateRequested && clients.includes(party),
  }
}
