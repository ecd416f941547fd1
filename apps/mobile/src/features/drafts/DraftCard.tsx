import {
  type DraftMessage,
  formatList,
  formatPartyRole,
  hasRecentContactChange,
  WIRE_FRAUD_WARNING,
} from '@keyday/shared'
import type { ReactNode } from 'react'
import type { Tone } from '../../theme/tokens'
import { Card, CardBody, DetailText, Notice, Pill, Row, Text, useNow } from '../../ui'
import { DraftControls, type DraftProps } from './DraftControls'

const STATUS_PILLS: Record<DraftMessage['draftStatus'], { label: string; tone: Tone }> = {
  pending: { label: 'Needs approval', tone: 'soon' },
  sent: { label: 'Sent', tone: 'accent' },
  discarded: { label: 'Discarded', tone: 'neutral' },
}

export function DraftCard(props: DraftProps): ReactNode {
  const now = useNow()
  const { draftRecipients, draftStatus, draftChannel, draftSubject, draftTo, body } = props.draft
  const changedRecipients =
    draftStatus === 'pending'
      ? draftRecipients.filter((recipient) => hasRecentContactChange(recipient, now))
      : []
  const roles = [...new Set(draftRecipients.map(({ role }) => formatPartyRole(role)))]
  const isDiscarded = draftStatus === 'discarded'
  return (
    <Card>
      <Row
        title={`To ${formatList(draftRecipients.map(({ name }) => name))}, ${formatList(roles)}`}
        detail={draftTo}
        trailing={<Pill {...STATUS_PILLS[draftStatus]} />}
      />
      <CardBody>
        {draftChannel === 'email' && (
          <Text weight="700" color={isDiscarded ? 'secondary' : 'text'} selectable>
            {draftSubject}
          </Text>
        )}
        <Text
          color={isDiscarded ? 'secondary' : 'text'}
          numberOfLines={isDiscarded ? 1 : undefined}
          selectable
        >
          {body}
        </Text>
        {draftChannel === 'email' && !isDiscarded && <DetailText>{WIRE_FRAUD_WARNING}</DetailText>}
        {changedRecipients.map(({ partyId, name }) => (
          <Notice
            key={partyId}
            message={`Contact details for ${name} changed in the last 7 days. Confirm them by phone, on a number you already know.`}
          />
        ))}
        <DraftControls {...props} />
      </CardBody>
    </Card>
  )
}
