import { isDeepStrictEqual } from 'node:util'
import { addressDraft, type DraftAddressing, getPartyAddress, KeydayError } from '@keyday/shared'
import type { ClosingTransaction } from '../callable/closing-transaction'
import { defineClosingCallable } from '../callable/define-closing-callable'
import { listRemovedParties } from '../parties/edit-party'
import { assertNoBankDetails, assertPending, assertRevision, requireDraft } from './pending-draft'

async function addressParties(
  transaction: ClosingTransaction,
  partyIds: string[],
): Promise<DraftAddressing> {
  const [allParties, removedParties] = await Promise.all([
    transaction.listChildren('parties'),
    listRemovedParties(transaction),
  ])
  const parties = allParties.filter(({ id }) => partyIds.includes(id))
  if (parties.length !== new Set(partyIds).size) {
    throw new KeydayError(
      'failed-precondition',
      'One of those recipients is no longer on this closing.',
    )
  }
  const addressing = addressDraft(parties, removedParties)
  const unreachableParty = parties.find(
    (party) => getPartyAddress(party, addressing.draftChannel) === null,
  )
  if (unreachableParty) {
    const detail = addressing.draftChannel === 'email' ? 'email' : 'phone number'
    throw new KeydayError(
      'failed-precondition',
      `${unreachableParty.name} has no ${detail}. Add one under Parties first.`,
    )
  }
  return addressing
}

export const updateDraft = defineClosingCallable(
  'updateDraft',
  async ({ messageId, expectedRevision, changes }, transaction) => {
    const draft = await requireDraft(transaction, messageId)
    assertPending(draft)
    const editedDraft = {
      ...draft,
      ...(changes.partyIds && (await addressParties(transaction, changes.partyIds))),
      draftSubject: changes.subject ?? draft.draftSubject,
      body: changes.body ?? draft.body,
    }
    if (isDeepStrictEqual(editedDraft, draft)) return

    assertRevision(draft, expectedRevision)
    assertNoBankDetails(editedDraft)
    const { draftTo, draftChannel, draftRecipients, draftSubject, body } = editedDraft
    transaction.updateChild('messages', messageId, {
      draftTo,
      draftChannel,
      draftRecipients,
      draftSubject,
      body,
      draftRevision: draft.draftRevision + 1,
    })
  },
)
