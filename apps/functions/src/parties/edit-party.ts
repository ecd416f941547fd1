import { addressDraft, type Party, pickChangedFields, type RemovedParty } from '@keyday/shared'
import type { ClosingTransaction } from '../callable/closing-transaction'
import { defineClosingCallable } from '../callable/define-closing-callable'
import { type HistoryTarget, recordChanges, recordRemoval } from '../closings/history'
import { deleteWithTombstone } from '../closings/tombstones'

function getPartyTarget({ id, name }: Party): HistoryTarget {
  return { subject: 'party', subjectId: id, label: name }
}

export async function listRemovedParties(transaction: ClosingTransaction): Promise<RemovedParty[]> {
  const entries = await transaction.listChildren('history', { subject: 'party', action: 'removed' })
  return entries.map(({ label, changes }) => ({
    name: label,
    role: String(changes.find(({ field }) => field === 'role')?.from),
  }))
}

/** A party's first contact details are a change only if the party replaces a removed one. */
async function isContactChange(
  transaction: ClosingTransaction,
  party: Party,
  update: Partial<Party>,
): Promise<boolean> {
  if (!('email' in update || 'phone' in update)) return false
  if (party.email !== null || party.phone !== null) return true
  const removedParties = await listRemovedParties(transaction)
  const { draftRecipients } = addressDraft([{ ...party, ...update }], removedParties)
  return draftRecipients.some(({ contactChangedAt }) => contactChangedAt !== null)
}

export const updateParty = defineClosingCallable(
  'updateParty',
  async ({ partyId, changes }, transaction) => {
    const party = await transaction.requireChild('parties', partyId)
    const update = pickChangedFields(party, changes)
    const hasContactChanged = await isContactChange(transaction, party, update)

    if (update.role !== undefined) {
      for (const { id } of await transaction.listChildren('documents', {
        requestedFromPartyId: partyId,
      })) {
        transaction.updateChild('documents', id, { requestedFromRole: update.role })
      }
    }
    transaction.updateChild('parties', partyId, {
      ...update,
      ...(hasContactChanged && { contactChangedAt: transaction.now }),
    })
    recordChanges(transaction, getPartyTarget(party), party, update)
  },
)

export const deleteParty = defineClosingCallable(
  'deleteParty',
  async ({ partyId }, transaction) => {
    const [party, documents] = await Promise.all([
      transaction.findChild('parties', partyId),
      transaction.listChildren('documents', { requestedFromPartyId: partyId }),
    ])
    if (!party) return

    // The requests stay addressed to the role, so that a replacement party inherits them.
    for (const { id } of documents) {
      transaction.updateChild('documents', id, {
        requestedFromPartyId: null,
        requestedFromRole: party.role,
      })
    }
    deleteWithTombstone(transaction, 'parties', partyId)
    recordRemoval(transaction, getPartyTarget(party), party, ['role', 'email', 'phone'])
  },
)
