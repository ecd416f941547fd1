import {
  type ClosingDocument,
  findOwingParties,
  formatPartyRole,
  joinDetails,
  type Party,
  PARTY_ROLE_LABELS,
} from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { Avatar, Button, Card, Row, Sheet } from '../../ui'
import type { RecordSheetProps } from '../closings/use-closing-record'
import { PartySheet } from '../parties/PartySheet'
import { isReachable } from './recipients'

interface RecipientPromptProps extends RecordSheetProps {
  document: ClosingDocument
  onSelect: (partyId: string) => void
}

/** Asks who to chase, and for their contact details if they have none. */
export function RecipientPrompt({
  record,
  document,
  onSelect,
  onClose,
}: RecipientPromptProps): ReactNode {
  const owingParties = findOwingParties(document, record.parties)
  const [editing, setEditing] = useState<{ party?: Party } | null>(
    owingParties.length === 1 ? { party: owingParties[0] } : null,
  )
  const role = document.requestedFromRole

  if (editing)
    return (
      <PartySheet
        record={record}
        party={editing.party}
        defaultRole={role ?? 'other'}
        onReachable={onSelect}
        onClose={onClose}
      />
    )
  return (
    <Sheet title="Who should get the chase?" subtitle={document.name} onClose={onClose}>
      {owingParties.length === 0 && (
        <Button
          variant="dashed"
          icon="add"
          label={role ? `Add the ${formatPartyRole(role)}` : 'Add a party'}
          onPress={() => setEditing({})}
        />
      )}
      <Card>
        {(owingParties.length > 0 ? owingParties : record.parties).map((party) => (
          <Row
            key={party.id}
            title={party.name}
            detail={joinDetails(
              PARTY_ROLE_LABELS[party.role],
              party.email ?? party.phone ?? 'No contact details',
            )}
            leading={<Avatar name={party.name} />}
            onPress={() => (isReachable(party) ? onSelect(party.id) : setEditing({ party }))}
          />
        ))}
      </Card>
    </Sheet>
  )
}
