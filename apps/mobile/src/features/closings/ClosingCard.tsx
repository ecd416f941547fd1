import {
  type Closing,
  formatPrice,
  formatShortDate,
  getClosingPath,
  joinDetails,
  KEY_DATES,
  listKeyDeadlines,
  splitAddress,
} from '@keyday/shared'
import { memo, type ReactNode } from 'react'
import { View } from 'react-native'
import { openFromList } from '../../shell'
import { createThemedStyles } from '../../theme/theme'
import { RADIUS } from '../../theme/tokens'
import {
  DetailText,
  HStack,
  Icon,
  layoutStyles,
  preventLineBreaks,
  ProgressBar,
  Text,
  Touchable,
  useToday,
} from '../../ui'
import { CountdownPill } from '../timeline/due-labels'
import { StatusPill } from './StatusPill'

export const ClosingCard = memo(function ClosingCard({
  closing,
  isSelected,
}: {
  closing: Closing
  isSelected: boolean
}): ReactNode {
  const styles = useStyles()
  const today = useToday()
  const { street, locality } = splitAddress(closing.address)
  const deadlines = listKeyDeadlines(closing)
  const isActive = closing.status === 'active'
  const shownDeadline = deadlines.find(({ name, isMet }) =>
    isActive ? !isMet : name === 'funding',
  )
  const fallbackText = deadlines.length === 0 ? 'No key dates yet' : 'All key dates met'
  return (
    <Touchable
      testID="closing-card"
      onPress={() => openFromList(getClosingPath(closing.id))}
      style={[styles.card, isSelected && styles.selected]}
    >
      <HStack style={styles.heading}>
        <View style={layoutStyles.fill}>
          <Text weight="700" numberOfLines={2}>
            {street}
          </Text>
          <DetailText numberOfLines={2}>
            {joinDetails(locality, formatPrice(closing.purchasePriceCents))}
          </DetailText>
        </View>
        <StatusPill status={closing.status} />
      </HStack>
      <ProgressBar label="Key dates met" value={closing.metDates.length} total={deadlines.length} />
      {closing.status !== 'cancelled' && (
        <HStack gap={6}>
          <Icon name="flag" size={15} color={shownDeadline ? 'text' : 'secondary'} />
          <Text
            variant="detail"
            color={shownDeadline ? 'text' : 'secondary'}
            style={layoutStyles.fill}
          >
            {shownDeadline
              ? joinDetails(
                  KEY_DATES[shownDeadline.name].label,
                  preventLineBreaks(formatShortDate(shownDeadline.date, today)),
                )
              : fallbackText}
          </Text>
          {shownDeadline && isActive && <CountdownPill date={shownDeadline.date} />}
        </HStack>
      )}
    </Touchable>
  )
})

const useStyles = createThemedStyles((colors) => ({
  card: {
    marginBottom: 10,
    paddingHorizontal: 14,
    paddingVertical: 12,
    gap: 10,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
    outlineOffset: -2,
  },
  selected: { borderColor: colors.accent },
  heading: { alignItems: 'flex-start' },
}))
