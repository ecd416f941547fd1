import { type CalendarDate, formatShortDate, formatWeekday } from '@keyday/shared'
import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { createThemedStyles } from '../../theme/theme'
import { RADIUS } from '../../theme/tokens'
import { DetailText, HStack, Icon, layoutStyles, Text, Touchable, useToday } from '../../ui'
import { CountdownPill } from './due-labels'

export interface TimelineRowProps {
  marker: 'keyDate' | 'deadline' | 'item'
  title: string
  detail: string | null
  date: CalendarDate | null
  isComplete: boolean
  /** False on a closed or cancelled closing, where nothing is late. */
  isTracked: boolean
  isHighlighted: boolean
  onPress: () => void
}

/** The column is too narrow for the year on the date's own line. */
function formatWeekdayAndYear(date: CalendarDate, today: CalendarDate): string {
  const year = date.slice(0, 4)
  return today.startsWith(year) ? formatWeekday(date) : `${formatWeekday(date)} ’${year.slice(2)}`
}

function useDateColumnWidth(): number {
  return 52 * useWindowDimensions().fontScale
}

export function TimelineRow({
  marker,
  title,
  detail,
  date,
  isComplete,
  isTracked,
  isHighlighted,
  onPress,
}: TimelineRowProps): ReactNode {
  const styles = useStyles()
  const today = useToday()
  const isOpen = isTracked && !isComplete && date !== null
  const isLate = isOpen && date < today
  const restingColor = isComplete && marker !== 'keyDate' ? 'secondary' : 'text'
  return (
    <Touchable
      testID="row"
      onPress={onPress}
      style={[styles.row, isHighlighted && styles.highlighted]}
    >
      <View style={{ width: useDateColumnWidth() }}>
        <Text variant="pill" color="secondary" align="right">
          {date ? formatWeekdayAndYear(date, today) : 'No date'}
        </Text>
        {date ? (
          <Text variant="detail" weight="700" align="right">
            {formatShortDate(date, date)}
          </Text>
        ) : null}
      </View>
      <View style={styles.rail}>
        {date ? <View style={styles.railLine} /> : null}
        <View
          style={[
            styles.marker,
            styles[marker],
            date === null && styles.undated,
            isLate && styles.late,
            isComplete && styles.complete,
          ]}
        >
          {isComplete && marker === 'keyDate' && <Icon name="check" color="onBrand" size={13} />}
        </View>
      </View>
      <HStack wrap gap={4} style={styles.body}>
        <View style={styles.text}>
          <Text
            variant="row"
            weight={({ keyDate: '700', deadline: '600', item: '400' } as const)[marker]}
            color={isLate ? 'late' : restingColor}
          >
            {title}
          </Text>
          {detail ? <DetailText>{detail}</DetailText> : null}
        </View>
        {isOpen && (marker !== 'item' || date <= today) && <CountdownPill date={date} />}
      </HStack>
      {marker === 'keyDate' && <Icon name="forward" color="secondary" size={18} />}
    </Touchable>
  )
}

export function TodayLine(): ReactNode {
  return (
    <HStack gap={10} style={useStyles().today}>
      <Text
        variant="pill"
        weight="700"
        color="accent"
        align="right"
        style={{ width: useDateColumnWidth() }}
      >
        Today
      </Text>
      <View style={[layoutStyles.fill, useStyles().todayLine]} />
    </HStack>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    borderRadius: RADIUS.control,
    outlineOffset: -2,
  },
  highlighted: { backgroundColor: colors.accentTint },
  rail: { width: 36, alignSelf: 'stretch', alignItems: 'center', justifyContent: 'center' },
  railLine: { position: 'absolute', top: 0, bottom: 0, width: 2, backgroundColor: colors.border },
  marker: {
    borderWidth: 2,
    borderRadius: RADIUS.capsule,
    borderColor: colors.brand,
    backgroundColor: colors.page,
    alignItems: 'center',
    justifyContent: 'center',
  },
  keyDate: { width: 21, height: 21 },
  deadline: {
    width: 14,
    height: 14,
    borderRadius: 3,
    borderColor: colors.soon,
    transform: [{ rotate: '45deg' }],
  },
  item: { width: 10, height: 10, borderColor: colors.outline },
  undated: { borderColor: colors.outline },
  late: { borderColor: colors.late },
  complete: { borderColor: colors.brand, backgroundColor: colors.brand },
  body: { flex: 1, minWidth: 0, paddingVertical: 6 },
  text: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
  today: { paddingVertical: 6 },
  todayLine: { height: 2, backgroundColor: colors.brand },
}))
