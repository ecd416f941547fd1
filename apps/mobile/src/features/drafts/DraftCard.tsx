import { type DraftMessage, hasRecentContactChange, WIRE_FRAUD_WARNING } from '@keyday/shared'
import type { ReactNode } from 'react'
import type { Tone } from '../../theme/tokens'
import {
  Card,
  CardBody,
  DetailText,
  HStack,
  layoutStyles,
  Notice,
  Pill,
  Text,
  useNow,
  VStack,
} from '../../ui'
import { describeRecipients } from './describe-draft'
import { DraftControls, type DraftProps } from './DraftControls'
import { Paragraphs } from './Paragraphs'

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
  const isDiscarded = draftStatus === 'discarded'
  return (
    <Card>
      <CardBody>
        <VStack gap={1}>
          <HStack>
            <Text variant="row" style={layoutStyles.fill}>
              {describeRecipients(props.draft)}
            </Text>
            <Pill {...STATUS_PILLS[draftStatus]} />
          </HStack>
          <DetailText selectable>{draftTo}</DetailText>
        </VStack>
      </CardBody>
      <CardBody>
        {draftChannel === 'email' && (
          <Text weight="700" color={isDiscarded ? 'secondary' : 'text'} selectable>
            {draftSubject}
          </Text>
        )}
        {isDiscarded ? (
          <Text color="secondary" numberOfLines={1}>
            {body}
          </Text>
        ) : (
          <Paragraphs text={body} />
        )}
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
