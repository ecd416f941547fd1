import { millisecondsInWeek } from 'date-fns/constants'
import type { Instant } from '../records/fields'
import type { DraftChannel, DraftMessage, DraftRecipient } from '../records/message'
import type { Party } from '../records/party'
import { normalizeText } from '../text/text'

export interface RemovedParty {
  name: string
  role: string
}

export type DraftAddressing = Pick<DraftMessage, 'draftTo' | 'draftChannel' | 'draftRecipients'>

export function getPartyAddress(party: Party, channel: DraftChannel): string | null {
  return channel === 'email' ? party.email : party.phone
}

/** Replacing a party counts as a contact change, so that remove-then-add cannot hide one. */
function getContactChangedAt(party: Party, removedParties: RemovedParty[]): Instant | null {
  const isReplacement = removedParties.some(
    (removed) =>
      removed.role === party.role || normalizeText(removed.name) === normalizeText(party.name),
  )
  return party.contactChangedAt ?? (isReplacement ? party.createdAt : null)
}

/** Chooses the channel that reaches the most `parties`, email on a tie, and omits the others. */
export function addressDraft(parties: Party[], removedParties: RemovedParty[]): DraftAddressing {
  const emailCount = parties.filter((party) => party.email !== null).length
  const phoneCount = parties.filter((party) => party.phone !== null).length
  const draftChannel = emailCount >= phoneCount ? 'email' : 'sms'
  const draftRecipients = parties.flatMap((party): DraftRecipient[] => {
    const address = getPartyAddress(party, draftChannel)
    if (address === null) return []
    const contactChangedAt = getContactChangedAt(party, removedParties)
    return [{ partyId: party.id, name: party.name, role: party.role, address, contactChangedAt }]
  })
  return {
    draftChannel,
    draftRecipients,
    draftTo: draftRecipients.map(({ address }) => address).join(', '),
  }
}

export function hasRecentContactChange(
  { contactChangedAt }: Pick<DraftRecipient, 'contactChangedAt'>,
  now: Instant,
): boolean {
  return contactChangedAt !== null && now - contactChangedAt < millisecondsInWeek
}
