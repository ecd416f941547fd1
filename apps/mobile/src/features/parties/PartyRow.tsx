import {
  buildCallUrl,
  buildEmailUrl,
  buildSmsUrl,
  hasRecentContactChange,
  joinDetails,
  type Party,
  PARTY_ROLE_LABELS,
} from '@keyday/shared'
import type { ReactNode } from 'react'
import { useInlineAction } from '../../shell'
import { DetailText, IconButton, type IconName, Row, useNow } from '../../ui'
import { openContactUrl } from './open-contact-url'

function ContactButton({
  icon,
  label,
  url,
}: {
  icon: IconName
  label: string
  url: string
}): ReactNode {
  const runInline = useInlineAction()
  return (
    <IconButton
      variant="tinted"
      icon={icon}
      label={label}
      onPress={() => runInline(() => openContactUrl(url))}
    />
  )
}

export function PartyRow({
  party,
  isHighlighted,
  onEdit,
}: {
  party: Party
  isHighlighted: boolean
  onEdit: (party: Party) => void
}): ReactNode {
  const { name, role, email, phone } = party
  const isRecentlyChanged = hasRecentContactChange(party, useNow())
  return (
    <Row
      title={name}
      detail={joinDetails(PARTY_ROLE_LABELS[role], phone, !phone && !email && 'No contact details')}
      trailingControl={
        <>
          {phone !== null && (
            <ContactButton icon="phone" label={`Call ${name}`} url={buildCallUrl(phone)} />
          )}
          {phone !== null && (
            <ContactButton icon="message" label={`Text ${name}`} url={buildSmsUrl([phone])} />
          )}
          {email !== null && (
            <ContactButton icon="mail" label={`Email ${name}`} url={buildEmailUrl([email])} />
          )}
        </>
      }
      isHighlighted={isHighlighted}
      onPress={() => onEdit(party)}
    >
      {email !== null && <DetailText numberOfLines={1}>{email}</DetailText>}
      {isRecentlyChanged && <DetailText color="soon">Contact details changed recently</DetailText>}
    </Row>
  )
}
