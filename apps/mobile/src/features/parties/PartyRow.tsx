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
import { StyleSheet, View } from 'react-native'
import { useInlineAction } from '../../shell'
import { RADIUS, TOUCH_TARGET } from '../../theme/tokens'
import {
  Avatar,
  DetailText,
  Icon,
  IconButton,
  type IconName,
  layoutStyles,
  Row,
  Touchable,
  useNow,
} from '../../ui'
import { openContactUrl } from './open-contact-url'

interface ContactLinkProps {
  icon: IconName
  label: string
  accessibilityLabel: string
  onPress: () => void
}

function ContactLink({ icon, label, accessibilityLabel, onPress }: ContactLinkProps): ReactNode {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={[layoutStyles.row, styles.link, icon === 'mail' && layoutStyles.shrink]}
    >
      <Icon name={icon} color="accent" size={16} />
      <DetailText color="accent" weight="500" numberOfLines={1} style={layoutStyles.shrink}>
        {label}
      </DetailText>
    </Touchable>
  )
}

interface PartyRowProps {
  party: Party
  isHighlighted: boolean
  onEdit: (party: Party) => void
}

export function PartyRow({ party, isHighlighted, onEdit }: PartyRowProps): ReactNode {
  const runInline = useInlineAction()
  const { name, role, email, phone } = party
  const hasContactDetails = phone !== null || email !== null
  const isRecentlyChanged = hasRecentContactChange(party, useNow())
  const openUrl = (url: string): void => runInline(() => openContactUrl(url))
  return (
    <>
      <Row
        title={name}
        leading={<Avatar name={name} tone="neutral" />}
        detail={joinDetails(PARTY_ROLE_LABELS[role], !hasContactDetails && 'No contact details')}
        trailingControl={
          <>
            {phone !== null && (
              <IconButton
                variant="tinted"
                icon="message"
                label={`Text ${name}`}
                onPress={() => openUrl(buildSmsUrl([phone]))}
              />
            )}
            <IconButton
              icon="edit"
              label={`Edit ${name}`}
              needsConnection
              onPress={() => onEdit(party)}
            />
          </>
        }
        isHighlighted={isHighlighted}
      >
        {isRecentlyChanged && (
          <DetailText color="soon">Contact details changed recently</DetailText>
        )}
      </Row>
      {hasContactDetails && (
        <View style={[layoutStyles.row, styles.contacts]}>
          {phone !== null && (
            <ContactLink
              icon="phone"
              label={phone}
              accessibilityLabel={`Call ${name} at ${phone}`}
              onPress={() => openUrl(buildCallUrl(phone))}
            />
          )}
          {email !== null && (
            <ContactLink
              icon="mail"
              label={email}
              accessibilityLabel={`Email ${name} at ${email}`}
              onPress={() => openUrl(buildEmailUrl([email]))}
            />
          )}
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  // The links' touch targets overlap the row's bottom padding.
  contacts: { marginTop: -9, paddingHorizontal: 12, columnGap: 14 },
  link: { minHeight: TOUCH_TARGET, maxWidth: '100%', gap: 6, borderRadius: RADIUS.control },
})
