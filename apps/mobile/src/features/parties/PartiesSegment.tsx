import { listClients, type Party, PARTY_ROLES } from '@keyday/shared'
import { type ReactNode, useState } from 'react'
import { Button, CardList } from '../../ui'
import type { SegmentProps } from '../closings/use-closing-record'
import { PartyRow } from './PartyRow'
import { PartySheet } from './PartySheet'
import { TeamSection } from './TeamSection'

export function PartiesSegment({ record, focusedId }: SegmentProps): ReactNode {
  const { closing, parties } = record
  const [isAdding, setIsAdding] = useState(false)
  const [editedParty, setEditedParty] = useState<Party | null>(null)
  const clients = listClients(record)
  const otherParties = parties
    .filter((party) => !clients.includes(party))
    .sort(
      (left, right) =>
        PARTY_ROLES.indexOf(left.role) - PARTY_ROLES.indexOf(right.role) ||
        left.createdAt - right.createdAt,
    )
  const firstMissingRole = [closing.side ?? 'buyer', ...PARTY_ROLES].find(
    (role) => !parties.some((party) => party.role === role),
  )
  return (
    <>
      <CardList
        sections={[
          { title: clients.length > 1 ? 'Clients' : 'Client', items: clients },
          {
            title: clients.length > 0 ? 'Other parties' : 'Parties',
            items: otherParties,
            emptyText:
              'Add the people on this sale, so you can reach them and chase what they owe.',
          },
        ]}
        getKey={({ id }) => id}
        renderItem={(party) => (
          <PartyRow party={party} isHighlighted={party.id === focusedId} onEdit={setEditedParty} />
        )}
        focusedKey={focusedId}
        ListHeaderComponent={
          <Button
            variant="dashed"
            icon="add"
            label="Add party"
            needsConnection
            onPress={() => setIsAdding(true)}
          />
        }
        ListFooterComponent={<TeamSection record={record} />}
      />
      {isAdding && (
        <PartySheet
          record={record}
          defaultRole={firstMissingRole}
          onClose={() => setIsAdding(false)}
        />
      )}
      {editedParty && (
        <PartySheet record={record} party={editedParty} onClose={() => setEditedParty(null)} />
      )}
    </>
  )
}
